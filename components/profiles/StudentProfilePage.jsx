import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { openPage } from '../../hooks/navigation';
import { useProgress } from '../../hooks/useOverview';
import { NoMarks } from '../grades/NoMarks';
import { OverallCard } from '../grades/OverallCard';
import { StudentPage } from '../shell/Page';
import { SectionNotices } from '../status/SectionNotices';
import { LinkRow } from '../ui/LinkRow';
import { List, Spaced } from '../ui/List';
import { AttendanceTiles } from './AttendanceTiles';
import { CourseChart } from './CourseChart';
import { Freshness } from './Freshness';
import { Highlights } from './Highlights';
import { Identity } from './Identity';
import { SubjectTable } from './SubjectTable';
import { TermTiles } from './TermTiles';
import { WorkTiles } from './WorkTiles';
import { LastYear, useYears, YearTiles } from './Years';

function YearCard({ progress }) {
  const { colour } = useProfile();
  const { yearMarks, method, trend } = progress;
  return (
    <OverallCard summary={progress} accent={colour}>
      {trend && <CourseChart marks={yearMarks} method={method} accent={colour} />}
    </OverallCard>
  );
}

function Opening({ progress }) {
  const { EVENING } = useWording();
  const { colour } = useProfile();
  const hasMarks = progress.yearMarks.length > 0;
  return (
    <>
      {hasMarks ? <YearCard progress={progress} /> : <LastYear />}
      <SectionNotices isInline section="grades" />
      {!hasMarks && <NoMarks />}
      <LinkRow
        icon="forum"
        accent={colour}
        title={EVENING.title}
        meta={EVENING.hint}
        onPress={() => openPage(PATHS.evening)}
      />
    </>
  );
}

/** The parts under the opening. Each is a row of the list, so it reads only once it is near. */
function useParts(progress) {
  const { isPast } = useProfile();
  const years = useYears();
  if (!progress) return undefined;
  const { terms, highlights, subjects } = progress;
  const highlighted = (kind) =>
    highlights[kind].length > 0 && <Highlights kind={kind} subjects={highlights[kind]} />;
  const parts = {
    belowSix: highlighted('belowSix'),
    terms: terms.length > 1 && <TermTiles terms={terms} />,
    slipping: highlighted('slipping'),
    strongest: highlighted('strongest'),
    attendance: <AttendanceTiles />,
    work: !isPast && <WorkTiles />,
    subjects: <SubjectTable subjects={subjects} terms={terms} />,
    years: years.length > 1 && <YearTiles years={years} />,
    freshness: <Freshness />,
  };
  return Object.entries(parts)
    .filter(([, view]) => view)
    .map(([key, view]) => ({ key, type: key, view }));
}

export function StudentProfilePage() {
  const { PROFILES } = useWording();
  const progress = useProgress();
  return (
    <StudentPage title={PROFILES.title}>
      <List
        rows={useParts(progress)}
        firstRows={1}
        renderRow={(part) => part.view}
        header={
          <Spaced>
            <Identity />
            {progress && <Opening progress={progress} />}
          </Spaced>
        }
      />
    </StudentPage>
  );
}
