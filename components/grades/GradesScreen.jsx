import { useWording } from '../../context/language';
import { subjectNames, subjectTargets } from '../../data/reads/grades';
import { openPage } from '../../hooks/navigation';
import { useChosenPeriod } from '../../hooks/useChosenPeriod';
import { useGradeSummary } from '../../hooks/useGrades';
import { useReadAhead } from '../../hooks/useRead';
import { useShownSection } from '../../hooks/useShownSection';
import { LastYear } from '../profiles/Years';
import { SectionNotices } from '../status/SectionNotices';
import { UnreadNotice } from '../status/UnreadNotice';
import { GroupHeading } from '../ui/GroupHeading';
import { List, Spaced } from '../ui/List';
import { BelowSixLink } from './BelowSixLink';
import { LatestMarks } from './LatestMarks';
import { NoMarks } from './NoMarks';
import { OverallCard } from './OverallCard';
import { OutsidePeriod, PeriodFilter } from './PeriodFilter';
import { SubjectRow } from './SubjectRow';

function Overview({ summary, onChoosePeriod }) {
  const { GRADES } = useWording();
  const { yearMarks, marks, period, method, belowSix } = summary;
  const hasMarks = yearMarks.length > 0;
  return (
    <>
      <Spaced>
        <PeriodFilter yearMarks={yearMarks} value={period} onChange={onChoosePeriod} />
        {hasMarks ? <OverallCard summary={summary} /> : <LastYear />}
        {belowSix.length > 0 && <BelowSixLink subjects={belowSix} onOpen={openPage} />}
        <SectionNotices isInline section="grades" />
        <OutsidePeriod marks={yearMarks} period={period} onChange={onChoosePeriod} />
      </Spaced>
      {marks.length > 0 && <LatestMarks marks={marks} period={period} method={method} />}
      <UnreadNotice section="grades" describe={GRADES.newMarks} />
      {hasMarks && (
        <Spaced>
          <GroupHeading title={GRADES.subjects} />
        </Spaced>
      )}
    </>
  );
}

export function GradesScreen() {
  useShownSection('grades');
  const [chosenPeriod, choosePeriod] = useChosenPeriod();
  const summary = useGradeSummary(chosenPeriod);
  const period = summary?.period;
  useReadAhead([subjectNames, subjectTargets]);
  return (
    <List
      rows={summary?.subjects}
      firstRows={3}
      renderRow={(row) => <SubjectRow summary={row} period={period} />}
      header={summary && <Overview summary={summary} onChoosePeriod={choosePeriod} />}
      empty={<NoMarks />}
    />
  );
}
