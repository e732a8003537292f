import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { usualWeek } from '../../data/reads/timetable';
import { openPage } from '../../hooks/navigation';
import { useRead } from '../../hooks/useRead';
import { useTodayInYear } from '../../hooks/useTodayInYear';
import { subjectLook } from '../../theme/subjects';
import { metaLine } from '../../utils/phrases';
import { usualDaysOfWeek, weeklySubjects } from '../../utils/timetable';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { Pill } from '../ui/Accented';
import { Card } from '../ui/Card';
import { GroupHeading } from '../ui/GroupHeading';
import { LinkRow } from '../ui/LinkRow';
import { Scroll } from '../ui/List';
import { Text } from '../ui/Text';
import { TimetableGrid, useCellLetters } from './TimetableGrid';

function SubjectRow({ subjectKey, subject, meta }) {
  return (
    <LinkRow
      isBare
      {...subjectLook(subjectKey)}
      title={subject}
      meta={meta}
      onPress={() => openPage(PATHS.subjectYear(subjectKey))}
    />
  );
}

/** In place of the grid, where its cells could not be read. */
function DayList({ day, lessons, isToday }) {
  const { COMMON, LESSONS, weekdayName } = useWording();
  return (
    <>
      <GroupHeading
        title={weekdayName(day)}
        tag={isToday && <Pill accent="good">{COMMON.today}</Pill>}
      />
      <Card>
        {lessons.map(({ subjectKey, subject, hours }) => (
          <SubjectRow
            key={`${hours} ${subjectKey}`}
            subjectKey={subjectKey}
            subject={subject}
            meta={LESSONS.hours(hours)}
          />
        ))}
      </Card>
    </>
  );
}

function Week({ timetable, today }) {
  const { TIMETABLE, listOf, weekdayOf } = useWording();
  const days = usualDaysOfWeek(timetable, today);
  const letters = useCellLetters(days.length);
  const hasHours = timetable.some((lesson) => lesson.hours.length);
  return (
    <>
      <Text tone="secondary">{TIMETABLE.basis}</Text>
      {letters ? (
        <TimetableGrid days={days} today={today} letters={letters} />
      ) : (
        days.map((each) => <DayList key={each.day} {...each} isToday={each.day === today} />)
      )}
      {!hasHours && <Text tone="secondary">{TIMETABLE.noHours}</Text>}
      <GroupHeading title={TIMETABLE.subjects} />
      <Card>
        {weeklySubjects(days).map((each) => (
          <SubjectRow
            key={each.subjectKey}
            {...each}
            meta={metaLine(TIMETABLE.weeklyLoad(each), listOf(each.days.map(weekdayOf)))}
          />
        ))}
      </Card>
    </>
  );
}

export function TimetablePage() {
  const { TIMETABLE } = useWording();
  const today = useTodayInYear();
  const timetable = useRead(usualWeek, { today });
  return (
    <StudentPage title={TIMETABLE.title} section="topics">
      <Scroll refreshes>
        <SectionNotices isInline section="topics" />
        {timetable?.length > 0 && <Week timetable={timetable} today={today} />}
        {timetable?.length === 0 && (
          <SectionEmpty
            section="topics"
            icon="calendar-view-week"
            title={today ? TIMETABLE.unknown : TIMETABLE.yearOver}
            hint={today ? TIMETABLE.unknownHint : TIMETABLE.yearOverHint}
          />
        )}
      </Scroll>
    </StudentPage>
  );
}
