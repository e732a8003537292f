import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
// The library's own month view speaks English to screen readers, so its weeks are stacked here.
import Week from 'react-native-calendars/src/expandableCalendar/week';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { useToday } from '../../hooks/useToday';
import { SPACE } from '../../theme/metrics';
import { isToJustify } from '../../utils/attendance';
import { daysOfWeek, mondayOf } from '../../utils/days';
import { distinct, groupBy } from '../../utils/lists';
import { calendarMonths, monthOf, shiftMonth, weekStartsOf } from '../../utils/months';
import { GlyphButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Swipeable } from '../ui/Swipeable';
import { Heading, Meta } from '../ui/Text';
import { CalendarDay, useDayStyles } from './CalendarDay';
import { EVENT_LOOKS } from './eventWords';

const THEME = { calendarBackground: 'transparent' };
const WEEK = { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 };

const styles = StyleSheet.create({
  card: { padding: SPACE.xs, gap: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: SPACE.xs },
  legend: { justifyContent: 'center', padding: SPACE.sm, rowGap: SPACE.xs },
  ring: { width: 14, height: 14, borderRadius: 5, borderWidth: 2 },
});

/** Explains the signs that this month uses. */
function Legend({ events }) {
  const { ATTENDANCE } = useWording();
  const { toJustify } = useDayStyles();
  if (!events.length) return null;
  return (
    <Row aria-hidden wraps style={styles.legend}>
      {distinct(events.map((event) => event.type).sort()).map((type) => (
        <Row key={type} gap="xs">
          <Icon name={EVENT_LOOKS[type].icon} size="small" tone={EVENT_LOOKS[type].accent} />
          <Meta>{ATTENDANCE.types[type]}</Meta>
        </Row>
      ))}
      {events.some(isToJustify) && (
        <Row gap="xs">
          <View style={[styles.ring, toJustify]} />
          <Meta>{ATTENDANCE.toJustify}</Meta>
        </Row>
      )}
    </Row>
  );
}

function MonthGrid({ month, events, today }) {
  const { weekdayOf } = useWording();
  const days = Object.fromEntries(
    [...groupBy(events, (event) => event.date)].map(([day, own]) => [day, { events: own }]),
  );
  days[today] = { ...days[today], isToday: true };
  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {daysOfWeek(mondayOf(today)).map((day) => (
          <Meta key={day} variant="compact" centred fills>
            {weekdayOf(day)}
          </Meta>
        ))}
      </View>
      {weekStartsOf(month).map((day) => (
        <Week
          key={day}
          testID="month"
          current={day}
          firstDay={1}
          hideExtraDays
          markedDates={days}
          dayComponent={CalendarDay}
          theme={THEME}
          style={WEEK}
        />
      ))}
    </>
  );
}

/** The `events` a month at a time. `recordedDays` are the first and last with a lesson or event. */
export function MonthCalendar({ events, recordedDays }) {
  const { ATTENDANCE_CALENDAR, monthName } = useWording();
  const today = useToday();
  const { first, opening, last } = calendarMonths(recordedDays, today, useProfile().isPast);
  const [chosen, setChosen] = useState(null);
  const isInYear = (each) => each >= first && each <= last;
  const month = chosen && isInYear(chosen) ? chosen : opening;
  const step = (count) => {
    const next = shiftMonth(month, count);
    if (isInYear(next)) setChosen(next);
  };
  const ofMonth = events.filter((event) => monthOf(event.date) === month);
  return (
    <Card style={styles.card}>
      <Row gap="hair">
        <GlyphButton
          icon="chevron-left"
          label={ATTENDANCE_CALENDAR.previousMonth}
          disabled={month === first}
          onPress={() => step(-1)}
        />
        <Heading variant="tight" aria-live="polite" centred fills>
          {monthName(month)}
        </Heading>
        <GlyphButton
          icon="chevron-right"
          label={ATTENDANCE_CALENDAR.nextMonth}
          disabled={month === last}
          onPress={() => step(1)}
        />
      </Row>
      <Swipeable onSwipe={step}>
        <MonthGrid month={month} events={ofMonth} today={today} />
      </Swipeable>
      <Legend events={ofMonth} />
    </Card>
  );
}
