import { useWindowDimensions } from 'react-native';
import { AGENDA } from '../../constants/labels/agenda';
import { textScale } from '../../theme/typography';
import { mondayOf } from '../../utils/days';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { List, Pinned, Spaced } from '../ui/List';
import { WeekBar } from './WeekBar';

/** On a shorter screen the week's controls scroll away with the list. */
const ROOM_TO_PIN = 640;

/** The row of the first day from `day` on. The week's first day is the list's top: 0. */
const rowOfDay = (rows, day) => rows.findIndex((row) => row.type === 'day' && row.day >= day);

function soughtRow({ target, today, monday }, rows, opensAtToday) {
  if (target?.isWholeWeek) return 0;
  if (!target)
    return opensAtToday && monday === mondayOf(today) ? Math.max(0, rowOfDay(rows, today)) : 0;
  const index = rowOfDay(rows, target.day);
  return index >= 0 ? index : Math.max(0, rows.map((row) => row.type).lastIndexOf('day'));
}

/** A week of one section. `rows` are those of `shownMonday`, which may still be the week before. */
export function WeekList({ section, week, marks, rows, shownMonday, shortcuts, header, ...props }) {
  const isPinned = useWindowDimensions().height / textScale() >= ROOM_TO_PIN;

  const controls = (
    <>
      {shortcuts}
      <WeekBar week={week} marks={marks} />
      <SectionNotices isInline section={section} />
    </>
  );
  return (
    <>
      {isPinned && <Pinned>{controls}</Pinned>}
      <List
        rows={rows}
        showing={`${shownMonday} ${week.target?.move}`}
        startRow={shownMonday === week.monday ? soughtRow(week, rows, isPinned) : 0}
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
            hint={AGENDA.emptyHint}
          />
        }
        {...props}
      />
    </>
  );
}
