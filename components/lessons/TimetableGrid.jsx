import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { COLUMN_WIDTH, RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { textScale } from '../../theme/typography';
import { range } from '../../utils/lists';
import { accessibleName } from '../../utils/phrases';
import { shortName } from '../../utils/timetable';
import { useInkFills, useTintFills } from '../ui/Accented';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Heading, Text } from '../ui/Text';

const GAP = 3;
const HOUR_HEIGHT = 68;
const HEADING_HEIGHT = 32;
const HOUR_COLUMN = 18;
/** The grid reaches into the gutter, so that six days stay a thumb wide on the narrowest phones. */
const MARGIN = SPACE.sm;
const LETTER_WIDTH = 8;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: GAP, marginHorizontal: MARGIN - SPACE.gutter },
  hours: { width: HOUR_COLUMN, gap: GAP, paddingTop: HEADING_HEIGHT + GAP },
  hour: { height: HOUR_HEIGHT, justifyContent: 'center' },
  day: { flex: 1, gap: GAP },
  heading: { height: HEADING_HEIGHT, justifyContent: 'center', borderRadius: RADIUS.pill },
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
  word: { maxWidth: '100%' },
});

const heightOf = (hourCount) => hourCount * (HOUR_HEIGHT + GAP) - GAP;

/** How many letters a cell holds, or 0 where the days are too many or the text too large. */
export function useCellLetters(dayCount) {
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * MARGIN - HOUR_COLUMN;
  const width = (room / dayCount - GAP) / textScale();
  return width < TOUCH_TARGET ? 0 : Math.floor(width / LETTER_WIDTH);
}

function Cell({ day, lesson: { subjectKey, subject, hours }, freeHoursBefore, letters }) {
  const { LESSONS, weekdayName } = useWording();
  const { icon, accent } = subjectLook(subjectKey);
  const lines = shortName(subject, letters);
  const shown = lines.join(' ');
  const size = {
    height: heightOf(hours.length || 1),
    marginTop: freeHoursBefore * (HOUR_HEIGHT + GAP),
  };
  return (
    <Tap
      label={accessibleName(
        weekdayName(day),
        LESSONS.hours(hours),
        subject,
        shown !== subject && shown,
      )}
      onPress={() => openPage(PATHS.subjectYear(subjectKey))}
      style={[styles.cell, useTintFills()[accent], size]}
    >
      <Icon name={icon} size="small" tone={accent} />
      {lines.map((word, line) => (
        <Text key={line} variant="control" tone={accent} numberOfLines={1} style={styles.word}>
          {word}
        </Text>
      ))}
    </Tap>
  );
}

function DayColumn({ day, lessons, isToday, hours, letters }) {
  const { COMMON, weekdayName, weekdayOf } = useWording();
  const fills = useInkFills();
  // Lessons without an hour stand under the last hour of the week.
  const firstHourOf = (lesson) => lesson.hours[0] ?? hours.at(-1) + 1;
  const freeHoursBefore = (lesson, before) => {
    if (!hours.length || before?.hours.length === 0) return 0;
    return firstHourOf(lesson) - (before ? before.hours.at(-1) + 1 : hours[0]);
  };
  return (
    <View style={styles.day}>
      <View style={[styles.heading, isToday && fills.violet]}>
        <Heading
          aria-label={accessibleName(weekdayName(day), isToday && COMMON.today)}
          variant="control"
          tone={isToday ? 'onPrimary' : 'secondary'}
          centred
        >
          {weekdayOf(day)}
        </Heading>
      </View>
      {lessons.map((lesson, index) => (
        <Cell
          key={`${lesson.hours} ${lesson.subjectKey}`}
          day={day}
          lesson={lesson}
          freeHoursBefore={freeHoursBefore(lesson, lessons[index - 1])}
          letters={letters}
        />
      ))}
    </View>
  );
}

/** A column for each of `days`, which are `{ day, lessons }`, and a row for each hour. */
export function TimetableGrid({ days, today, letters }) {
  const taught = days.flatMap(({ lessons }) => lessons.flatMap((lesson) => lesson.hours));
  const hours = taught.length ? range(Math.min(...taught), Math.max(...taught)) : [];
  return (
    <View style={styles.grid}>
      {hours.length > 0 && (
        <View aria-hidden style={styles.hours}>
          {hours.map((hour) => (
            <View key={hour} style={styles.hour}>
              <Text variant="compactBold" tone="secondary" centred>
                {hour}
              </Text>
            </View>
          ))}
        </View>
      )}
      {days.map((each) => (
        <DayColumn
          key={each.day}
          {...each}
          isToday={each.day === today}
          hours={hours}
          letters={letters}
        />
      ))}
    </View>
  );
}
