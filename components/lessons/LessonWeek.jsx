import { longDay } from '../../constants/labels/dates';
import { LESSONS } from '../../constants/labels/lessons';
import { dayText } from '../../constants/labels/sharedText';
import { PATHS } from '../../constants/routes';
import { subjectNames } from '../../data/reads/grades';
import { lessonWeek } from '../../data/reads/lessons';
import { taughtSubjects } from '../../data/reads/subjectLessons';
import { openPage } from '../../hooks/navigation';
import { useWeekRead } from '../../hooks/useAgendaWeek';
import { useMissedTitle } from '../../hooks/useMissedTitle';
import { useReadAhead } from '../../hooks/useRead';
import { totalOf } from '../../utils/lessons';
import { DayHeading, rowsByDay } from '../agenda/dayRows';
import { WeekList } from '../agenda/WeekList';
import { Chip } from '../ui/Choices';
import { Row } from '../ui/Layout';
import { LessonCard } from './LessonCard';
import { ShareButton } from './ShareButton';

function Shortcuts() {
  return (
    <Row wraps gap="sm">
      <Chip
        icon="menu-book"
        title={LESSONS.bySubject}
        onPress={() => openPage(PATHS.taughtSubjects)}
      />
      <Chip icon="event-busy" title={useMissedTitle()} onPress={() => openPage(PATHS.missed())} />
      <Chip icon="bookmark" title={LESSONS.saved} onPress={() => openPage(PATHS.saved)} />
    </Row>
  );
}

function LessonDayHeading({ day, items }) {
  return (
    <DayHeading day={day} meta={LESSONS.hourCount(totalOf(items).hours)}>
      <ShareButton label={LESSONS.shareDay(longDay(day))} compose={() => dayText(day, items)} />
    </DayHeading>
  );
}

const renderRow = (row) =>
  row.type === 'day' ? (
    <LessonDayHeading day={row.day} items={row.items} />
  ) : (
    <LessonCard lesson={row} />
  );

export function LessonWeek({ week }) {
  const loaded = useWeekRead(lessonWeek, week.monday);
  useReadAhead(loaded ? [taughtSubjects, subjectNames] : []);
  const dots = Object.fromEntries([
    ...(loaded?.lessons ?? []).map((lesson) => [lesson.date, 'lessons']),
    ...(loaded?.absentDays ?? []).map((day) => [day, 'absent']),
  ]);
  return (
    <WeekList
      section="topics"
      week={week}
      dots={dots}
      rows={loaded && rowsByDay(loaded.lessons, (lesson) => lesson.date)}
      shownMonday={loaded?.monday}
      renderRow={renderRow}
      above={<Shortcuts />}
    />
  );
}
