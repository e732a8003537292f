import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { AGENDA } from '../../constants/labels/agenda';
import { COMMON } from '../../constants/labels/common';
import { longDay } from '../../constants/labels/dates';
import { useToday } from '../../hooks/useToday';
import { textScale } from '../../theme/typography';
import { groupBy } from '../../utils/lists';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { Pill } from '../ui/Accented';
import { GroupHeading } from '../ui/GroupHeading';
import { List, Pinned, Spaced } from '../ui/List';
import { WeekBar } from './WeekBar';

/** On a shorter screen the week's controls scroll away with the list. */
const ROOM_TO_PIN = 640;

/** Items as list rows, under a row for each day. */
export const rowsByDay = (items, dayOfItem) =>
  [...groupBy(items, dayOfItem)].flatMap(([day, own]) => [
    { type: 'day', key: day, day, items: own },
    ...own,
  ]);

export function DayHeading({ day, ...props }) {
  const tag = day === useToday() && <Pill accent="good">{COMMON.today}</Pill>;
  return <GroupHeading title={longDay(day)} tag={tag} level={3} {...props} />;
}

/** Scrolls to the day that the user asked for, once for each time of asking. */
function useScrollToDay({ target }, rows) {
  const list = useRef(null);
  const served = useRef(null);
  useEffect(() => {
    if (!rows || !target || served.current === target) return;
    served.current = target;
    const days = rows.filter((row) => row.type === 'day');
    const heading = days.find((row) => row.day >= target.day) ?? days.at(-1);
    if (target.isWholeWeek || heading === days[0]) {
      list.current.scrollToOffset({ offset: 0, animated: false });
    } else {
      list.current.scrollToIndex({ index: rows.indexOf(heading), animated: false });
    }
  }, [rows, target]);
  return list;
}

/** A week of one section. `isCurrent` is false while `rows` are still those of the week before. */
export function WeekList({ section, week, marks, rows, isCurrent, shortcuts, header, ...props }) {
  const isPinned = useWindowDimensions().height / textScale() >= ROOM_TO_PIN;
  const list = useScrollToDay(week, isCurrent && rows);
  const controls = (
    <>
      {shortcuts}
      <WeekBar week={week} marks={marks} />
    </>
  );
  return (
    <>
      {isPinned && <Pinned>{controls}</Pinned>}
      <List
        ref={list}
        rows={rows}
        header={
          <>
            {!isPinned && <Spaced>{controls}</Spaced>}
            <SectionNotices section={section} />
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
