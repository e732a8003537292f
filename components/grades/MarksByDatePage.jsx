import { useMemo, useState } from 'react';
import { useWording } from '../../context/language';
import { allMarks } from '../../data/reads/grades';
import { useRead } from '../../hooks/useRead';
import { marksOfPeriod, offeredPeriod } from '../../utils/subjects';
import { StudentPage } from '../shell/Page';
import { SectionNotices } from '../status/SectionNotices';
import { Spaced } from '../ui/List';
import { MarkList } from './MarkList';
import { NoMarks } from './NoMarks';
import { OutsidePeriod, PeriodFilter } from './PeriodFilter';

function MarksByDate({ yearMarks, linkedPeriod }) {
  const [wantedPeriod, setPeriod] = useState(linkedPeriod);
  const period = offeredPeriod(yearMarks, wantedPeriod);
  const marks = useMemo(() => marksOfPeriod(yearMarks, period), [yearMarks, period]);
  return (
    <MarkList
      marks={marks}
      withSubject
      header={
        <Spaced>
          <PeriodFilter yearMarks={yearMarks} value={period} onChange={setPeriod} />
          <SectionNotices isInline section="grades" />
          <OutsidePeriod marks={yearMarks} period={period} onChange={setPeriod} />
        </Spaced>
      }
      empty={<NoMarks hasOthers={yearMarks.length > 0} />}
    />
  );
}

export function MarksByDatePage({ period }) {
  const { GRADES } = useWording();
  const yearMarks = useRead(allMarks);
  return (
    <StudentPage title={GRADES.byDate} section="grades">
      {yearMarks && <MarksByDate yearMarks={yearMarks} linkedPeriod={period} />}
    </StudentPage>
  );
}
