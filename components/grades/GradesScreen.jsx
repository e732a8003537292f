import { useState } from 'react';
import { GRADES } from '../../constants/labels/grades';
import { useSubjectSummaries } from '../../hooks/useGrades';
import { useShownSection } from '../../hooks/useShownSection';
import { WHOLE_YEAR } from '../../utils/subjects';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { UnreadNotice } from '../status/UnreadNotice';
import { List, Spaced } from '../ui/List';
import { PeriodFilter } from './PeriodFilter';
import { SubjectAverageCard } from './SubjectAverageCard';

export function GradesScreen() {
  useShownSection('grades');
  const [period, setPeriod] = useState(WHOLE_YEAR);
  const summaries = useSubjectSummaries(period);
  return (
    <List
      rows={summaries?.subjects}
      showing="subjects"
      renderRow={(summary) => <SubjectAverageCard summary={summary} period={period} />}
      header={
        <>
          <Spaced>
            <PeriodFilter value={period} onChange={setPeriod} />
          </Spaced>
          <SectionNotices section="grades" />
          <UnreadNotice section="grades" describe={GRADES.newMarks} />
        </>
      }
      empty={
        <SectionEmpty section="grades" icon="grade" title={GRADES.empty} hint={GRADES.emptyHint} />
      }
    />
  );
}
