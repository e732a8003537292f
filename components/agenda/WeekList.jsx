import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AGENDA } from '../../constants/labels/agenda';
import { SPACE } from '../../theme/metrics';
import { textScale } from '../../theme/typography';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { List, Spaced } from '../ui/List';
import { WeekBar } from './WeekBar';

/** With less room, which takes large text, the week's controls scroll away with the list. */
const ROOM_TO_PIN = 480;

const styles = StyleSheet.create({ pinned: { paddingHorizontal: SPACE.gutter } });

/** The heading of the first day from `day` on, or else the last. One with no day comes after all. */
function rowOfDay(rows, day) {
  const index = rows.findIndex((row) => row.type === 'day' && (row.day ?? day) >= day);
  return index >= 0 ? index : Math.max(0, rows.map((row) => row.type).lastIndexOf('day'));
}

/**
 * A week of one section, from the chosen day. `rows` are those of `shownMonday`, which may still be
 * the week before. `above` and `below` stand with the strip.
 */
export function WeekList(props) {
  const { section, week, dots, rows, shownMonday, above, below, header, emptyAction, ...rest } =
    props;
  const isPinned = useWindowDimensions().height / textScale() >= ROOM_TO_PIN;
  // Controls that scroll stay in view until the user asks for a day.
  const seeksDay = shownMonday === week.monday && (isPinned || week.move > 0);

  const controls = (
    <>
      {above}
      <WeekBar week={week} dots={dots} />
      {below}
      <SectionNotices isInline section={section} />
    </>
  );
  return (
    <>
      {isPinned && <View style={styles.pinned}>{controls}</View>}
      <List
        rows={rows}
        showing={`${shownMonday} ${week.day} ${week.move}`}
        startRow={seeksDay ? rowOfDay(rows, week.day) : 0}
        header={
          <>
            {!isPinned && <Spaced>{controls}</Spaced>}
            {header}
          </>
        }
        empty={
          <SectionEmpty
            section={section}
            icon="event-note"
            title={AGENDA.empty}
            hint={!emptyAction && AGENDA.emptyHint}
            action={emptyAction}
          />
        }
        {...rest}
      />
    </>
  );
}
