import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWording } from '../../context/language';
import { SPACE } from '../../theme/metrics';
import { hasLargeText } from '../../theme/typography';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { List, Spaced } from '../ui/List';
import { WeekBar } from './WeekBar';

/** With large text on a shorter screen, the week's controls scroll away with the list. */
const ROOM_TO_PIN = 720;

const styles = StyleSheet.create({ pinned: { paddingHorizontal: SPACE.gutter } });

/** The heading over the item sought, or of the first day from `day` on, or else the last. */
function soughtRow(rows, { day, itemKey }) {
  const headings = rows.filter((row) => row.type === 'day');
  const heading =
    (itemKey && headings.find((row) => row.items?.some((item) => item.key === itemKey))) ||
    headings.find((row) => !row.day || row.day >= day) ||
    headings.at(-1);
  return Math.max(0, rows.indexOf(heading));
}

/**
 * A week of one section, from the chosen day. `rows` are those of `shownMonday`, which may still be
 * the week before. What is `above` the strip stays in place with it.
 */
export function WeekList(props) {
  const { AGENDA } = useWording();
  const { section, week, dots, rows, shownMonday, above, header, emptyAction, ...rest } = props;
  const isPinned = useWindowDimensions().height >= ROOM_TO_PIN || !hasLargeText();

  const controls = (
    <>
      {above}
      <WeekBar week={week} dots={dots} />
      <SectionNotices isInline section={section} />
    </>
  );
  return (
    <>
      {isPinned && <View style={styles.pinned}>{controls}</View>}
      <List
        rows={rows}
        showing={`${shownMonday} ${week.day} ${week.move}`}
        startRow={shownMonday === week.monday ? soughtRow(rows, week) : 0}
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
