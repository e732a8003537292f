import { View } from 'react-native';
import { PATHS } from '../../constants/routes';
import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { isToJustify } from '../../utils/attendance';
import { distinct } from '../../utils/lists';
import { accessibleName } from '../../utils/phrases';
import { useTintFills } from '../ui/Accented';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { EVENT_LOOKS, statusOf } from './eventWords';

/** As many icons as fit under a day's number. */
const MOST_ICONS = 2;
const TILE_WIDTH = 38;
const NUMBER_HEIGHT = 20;

export const useDayStyles = themedStyles((palette) => ({
  plain: { paddingVertical: (TOUCH_TARGET - NUMBER_HEIGHT) / 2 },
  today: {
    width: TILE_WIDTH,
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
    backgroundColor: palette.chosen,
  },
  todayOnTile: { textDecorationLine: 'underline' },
  // On the narrowest phones a target is wider than its column, so the tile lies inside it.
  target: { alignItems: 'center', justifyContent: 'center' },
  tile: {
    width: TILE_WIDTH,
    minHeight: 42,
    alignItems: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  toJustify: { borderColor: palette.accents.bad.ink },
  icons: { flexDirection: 'row' },
}));

function EventDay({ day, number, events, isToday }) {
  const labels = useWording();
  const { ATTENDANCE, longDay } = labels;
  const styles = useDayStyles();
  const types = distinct(events.map((event) => event.type)).sort();
  const { accent } = EVENT_LOOKS[types[0]];
  const tint = useTintFills()[accent];
  const opened = events.find(isToJustify) ?? events[0];
  const kinds = types.map((type) => ATTENDANCE.types[type]);
  return (
    <Tap
      label={accessibleName(longDay(day), ...kinds, statusOf(labels, opened)?.text)}
      onPress={() => openPage(PATHS.attendanceEvent(opened.key))}
      style={styles.target}
    >
      <View style={[styles.tile, tint, isToJustify(opened) && styles.toJustify]}>
        <Text variant="control" tone={accent} style={isToday && styles.todayOnTile}>
          {number}
        </Text>
        <View style={styles.icons}>
          {types.slice(0, MOST_ICONS).map((type) => (
            <Icon key={type} name={EVENT_LOOKS[type].icon} size="small" tone={accent} />
          ))}
        </View>
      </View>
    </Tap>
  );
}

/** A day with events opens them. Any other is only a number, which screen readers pass over. */
export function CalendarDay({ date, marking: { events, isToday } = {} }) {
  const styles = useDayStyles();
  if (events) {
    return <EventDay day={date.dateString} number={date.day} events={events} isToday={isToday} />;
  }
  return (
    <Text
      aria-hidden
      variant={isToday ? 'control' : 'banner'}
      tone={isToday ? 'onChosen' : 'secondary'}
      centred
      style={[styles.plain, isToday && styles.today]}
    >
      {date.day}
    </Text>
  );
}
