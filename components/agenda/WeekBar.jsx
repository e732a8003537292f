import { View, View as GestureView } from 'react-native';
import Week from 'react-native-calendars/src/expandableCalendar/week';
import { AGENDA } from '../../constants/labels/agenda';
import { COMMON, accessibleName } from '../../constants/labels/common';
import { shortDay, weekdayOf, weekSpan } from '../../constants/labels/dates';
import { themedStyles } from '../../context/appearance';
import { useSidewaysSwipe } from '../../hooks/useSidewaysSwipe';
import { RADIUS, SPACE } from '../../theme/metrics';
import { hasLargeText } from '../../theme/typography';
import { daysOfWeek, shiftDay } from '../../utils/days';
import { Button, GlyphButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const CALENDAR_THEME = { calendarBackground: 'transparent' };
const STRIP = { marginTop: 0, marginBottom: SPACE.xs, paddingLeft: 0, paddingRight: 0 };

const useStyles = themedStyles((palette) => ({
  // The days reach into the gutter, to stay a thumb wide on the narrowest phones.
  bar: { marginHorizontal: -SPACE.md },
  day: { alignItems: 'center', paddingTop: SPACE.xs, borderRadius: RADIUS.chip },
  chosen: { backgroundColor: palette.chosen },
  today: { backgroundColor: palette.primary },
  marker: { height: 16, justifyContent: 'center' },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: palette.primary },
  dotOnToday: { backgroundColor: palette.onPrimary },
}));

function StripDay({ marking: { day, mark, isToday, isChosen }, onPress }) {
  const styles = useStyles();
  return (
    <Tap
      label={accessibleName(shortDay(day), isToday && AGENDA.currentDay, AGENDA.dayMarks[mark])}
      onPress={() => onPress(day)}
      style={[styles.day, isChosen && styles.chosen, isToday && styles.today]}
    >
      <Text variant="compact" tone={isToday ? 'onPrimary' : 'secondary'}>
        {weekdayOf(day)}
      </Text>
      <Text variant="tight" tone={isToday ? 'onPrimary' : 'text'}>
        {Number(day.slice(-2))}
      </Text>
      <View style={styles.marker}>
        {mark === 'absent' ? (
          <Icon name="close" size="small" tone={isToday ? 'onPrimary' : 'bad'} />
        ) : (
          mark && <View style={[styles.dot, isToday && styles.dotOnToday]} />
        )}
      </View>
    </Tap>
  );
}

/** The week's days and the ways to another week. `marks` maps a day to a key of `AGENDA.dayMarks`. */
export function WeekBar({ week, marks }) {
  const styles = useStyles();
  const { monday, today, target } = week;
  const markedDates = Object.fromEntries(
    daysOfWeek(monday).map((day) => [
      day,
      {
        day,
        mark: marks[day],
        isToday: day === today,
        isChosen: day === target?.day && !target.isWholeWeek,
      },
    ]),
  );
  return (
    <GestureView style={styles.bar} {...useSidewaysSwipe(week.step)}>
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
        style={STRIP}
      />
    </GestureView>
  );
}
