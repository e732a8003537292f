import { ATTENDANCE } from '../../constants/labels/attendance';
import { GRADES } from '../../constants/labels/grades';
import { PROFILES } from '../../constants/labels/profiles';
import { studentFigures, subjectOverview } from '../../data/reads/overview';
import { useGradeSummary } from '../../hooks/useGrades';
import { useRead } from '../../hooks/useRead';
import { useSectionHealth } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { SubjectRow } from '../grades/SubjectRow';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { GroupHeading } from '../ui/GroupHeading';
import { Scroll } from '../ui/List';
import { Meta } from '../ui/Text';
import { Identity } from './Identity';
import { OverviewTiles } from './OverviewTiles';
import { SectionAges } from './SectionAges';

const NO_MARKS = {
  average: null,
  markCount: 0,
  newCount: 0,
  lastMarks: [],
  standing: { isBelowSix: false },
};

/** The page to take to a parents' evening. */
function SubjectRows({ summaries, knowsAbsences }) {
  const subjects = useRead(subjectOverview);
  if (!subjects) return null;
  if (!subjects.length) {
    return (
      <SectionEmpty section="grades" icon="grade" title={GRADES.empty} hint={GRADES.emptyHint} />
    );
  }
  const summaryOf = ({ subjectKey }) => summaries.find((each) => each.subjectKey === subjectKey);
  return (
    <>
      {subjects.map((each) => (
        <SubjectRow
          key={each.subjectKey}
          summary={summaryOf(each) ?? { ...each, ...NO_MARKS }}
          details={[
            each.teachers.join(', '),
            knowsAbsences && ATTENDANCE.missedOfSubject(each.missed),
          ]}
        />
      ))}
      <Meta>{PROFILES.hoursMissedNote}</Meta>
    </>
  );
}

export function StudentProfilePage() {
  const grades = useGradeSummary();
  const health = useSectionHealth();
  const overview = useRead(studentFigures, { today: useToday() });
  return (
    <StudentPage title={PROFILES.title}>
      <Scroll refreshes>
        <Identity />
        {overview && grades && health && (
          <>
            <OverviewTiles overview={overview} mean={grades.average} health={health} />
            <GroupHeading title={PROFILES.subjects} />
            <SubjectRows
              summaries={grades.subjects}
              knowsAbsences={health.attendance.isDownloaded && health.topics.isDownloaded}
            />
            <GroupHeading title={PROFILES.dataAge} />
            <SectionAges health={health} />
          </>
        )}
      </Scroll>
    </StudentPage>
  );
}
