import { StyleSheet } from 'react-native';
import Week from 'react-native-calendars/src/expandableCalendar/week';
import { useWording } from '../../context/language';
import { SPACE } from '../../theme/metrics';
import { hasLargeText } from '../../theme/typography';
import { daysOfWeek, shiftDay } from '../../utils/days';
import { Button, GlyphButton } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Swipeable } from '../ui/Swipeable';
import { Text } from '../ui/Text';
import { StripDay } from './StripDay';

const CALENDAR_THEME = { calendarBackground: 'transparent' };

const styles = StyleSheet.create({
  // The days reach into the gutter, to stay a thumb wide on the narrowest phones.
  bar: { marginHorizontal: -SPACE.md },
  strip: { marginTop: 0, marginBottom: SPACE.xs, paddingLeft: 0, paddingRight: 0 },
});

/** The week's days and the ways to another week. `dots` maps a day to a kind of dot. */
export function WeekBar({ week, dots }) {
  const { AGENDA, COMMON, weekSpan } = useWording();
  const { monday, today } = week;
  const markedDates = Object.fromEntries(
    daysOfWeek(monday).map((day) => [
      day,
      { day, dot: dots[day], isToday: day === today, isChosen: day === week.day },
    ]),
  );
  return (
    <Swipeable onSwipe={week.step} style={styles.bar}>
      <Row gap="hair">
        <GlyphButton
          icon="chevron-left"
          label={AGENDA.previousWeek}
          onPress={() => week.step(-1)}
        />
        <Text
          variant={hasLargeText() ? 'control' : 'tight'}
          role="heading"
          aria-level={2}
          aria-live="polite"
          centred
          fills
        >
          {weekSpan(monday, shiftDay(monday, 6))}
        </Text>
        <GlyphButton icon="chevron-right" label={AGENDA.nextWeek} onPress={() => week.step(1)} />
        <Button isPinned variant="plain" title={COMMON.today} onPress={week.showToday} />
      </Row>
      <Week
        testID="week-strip"
        current={monday}
        firstDay={1}
        markedDates={markedDates}
        dayComponent={StripDay}
        onDayPress={week.showDay}
        theme={CALENDAR_THEME}
        style={styles.strip}
      />
    </Swipeable>
  );
}
