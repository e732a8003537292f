import { COMMON } from '../../constants/labels/common';
import { longDay } from '../../constants/labels/dates';
import { useToday } from '../../hooks/useToday';
import { groupBy } from '../../utils/lists';
import { Pill } from '../ui/Accented';
import { GroupHeading } from '../ui/GroupHeading';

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
