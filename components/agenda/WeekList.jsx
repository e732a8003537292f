import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { AGENDA } from '../../constants/labels/agenda';
import { COMMON } from '../../constants/labels/common';
import { longDay } from '../../constants/labels/dates';
import { useToday } from '../../hooks/useToday';
import { textScale } from '../../theme/typography';
import { mondayOf } from '../../utils/days';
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

/** The row of the first day from `day` on. The week's first day is the list's top: 0. */
const rowOfDay = (rows, day) => rows.findIndex((row) => row.type === 'day' && row.day >= day);

function soughtRow({ target, today, monday }, rows, opensAtToday) {
  if (target?.isWholeWeek) return 0;
  if (!target)
    return opensAtToday && monday === mondayOf(today) ? Math.max(0, rowOfDay(rows, today)) : 0;
  const index = rowOfDay(rows, target.day);
  return index >= 0 ? index : Math.max(0, rows.map((row) => row.type).lastIndexOf('day'));
}

/** Scrolls to a row once for each `request`, as soon as its `index` is known. */
function useScrollToRow(request, index) {
  const list = useRef(null);
  const served = useRef();
  useEffect(() => {
    if (index === null || served.current === request) return;
    served.current = request;
    if (index) list.current.scrollToIndex({ index, animated: false });
    else list.current.scrollToOffset({ offset: 0, animated: false });
  }, [request, index]);
  return list;
}

/** A week of one section. `isCurrent` is false while `rows` are still those of the week before. */
export function WeekList({ section, week, marks, rows, isCurrent, shortcuts, header, ...props }) {
  const isPinned = useWindowDimensions().height / textScale() >= ROOM_TO_PIN;
  const index = isCurrent ? soughtRow(week, rows, isPinned) : null;
  const list = useScrollToRow(week.target, index);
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
        ref={list}
        rows={rows}
        refills
        drawsUpTo={index ?? 0}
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
