import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWording } from '../../context/language';
import { lessonWeek } from '../../data/reads/lessonWeek';
import { useWeekRead } from '../../hooks/useAgendaWeek';
import { ROOMY_WIDTH, SPACE } from '../../theme/metrics';
import { daysOfWeek } from '../../utils/days';
import { totalOf } from '../../utils/lessons';
import { dayText } from '../../utils/sharedText';
import { DayHeading } from '../agenda/dayRows';
import { WeekList } from '../agenda/WeekList';
import { LessonCard } from './LessonCard';
import { ShareButton } from './ShareButton';
import { UsualDay } from './UsualDay';

const styles = StyleSheet.create({ share: { marginRight: -SPACE.md } });

const rowsOfWeek = ({ monday, lessons, coming }) =>
  daysOfWeek(monday).flatMap((day) => {
    const recorded = lessons.filter((lesson) => lesson.date === day);
    const usual = coming.find((each) => each.day === day);
    if (!recorded.length && !usual) return [];
    return [
      { type: 'day', key: day, day, recorded },
      ...recorded,
      ...(usual ? [{ type: 'usual', key: `usual ${day}`, usual }] : []),
    ];
  });

const dotsOfWeek = ({ lessons, coming, absentDays }) =>
  Object.fromEntries([
    ...coming.map(({ day }) => [day, 'usual']),
    ...lessons.map(({ date }) => [date, 'lessons']),
    ...absentDays.map((day) => [day, 'absent']),
  ]);

function LessonDayHeading({ day, recorded }) {
  const labels = useWording();
  const { LESSONS, longDay, shortDay } = labels;
  // A long name would take three lines on a narrow screen, and push the first lesson out of view.
  const title = useWindowDimensions().width < ROOMY_WIDTH ? shortDay(day) : longDay(day);
  if (!recorded.length) return <DayHeading day={day} title={title} />;
  return (
    <DayHeading day={day} title={title} meta={LESSONS.total(totalOf(recorded))}>
      <View style={styles.share}>
        <ShareButton
          label={LESSONS.shareDay(longDay(day))}
          compose={() => dayText(labels, day, recorded)}
        />
      </View>
    </DayHeading>
  );
}

function renderRow(row) {
  if (row.type === 'day') return <LessonDayHeading day={row.day} recorded={row.recorded} />;
  return row.type === 'usual' ? <UsualDay {...row.usual} /> : <LessonCard lesson={row} />;
}

export function LessonWeek({ week }) {
  const loaded = useWeekRead(lessonWeek, week.monday);
  return (
    <WeekList
      section="topics"
      week={week}
      dots={loaded ? dotsOfWeek(loaded) : {}}
      rows={loaded && rowsOfWeek(loaded)}
      shownMonday={loaded?.monday}
      renderRow={renderRow}
    />
  );
}
