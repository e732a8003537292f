import { AGENDA } from '../../constants/labels/agenda';
import { longDay } from '../../constants/labels/dates';
import { useToday } from '../../hooks/useToday';
import { groupBy } from '../../utils/lists';
import { Pill } from '../ui/Accented';
import { GroupHeading } from '../ui/GroupHeading';

/** Items as list rows, under a row for each day. */
export const rowsByDay = (items, dayOfItem) =>
  [...groupBy(items, dayOfItem)].flatMap(([day, own]) => [
    { type: 'day', key: `${day}`, day, items: own },
    ...own,
  ]);

export function DayHeading({ day, tag, ...props }) {
  const today = useToday();
  const nearName = AGENDA.nearDay(day, today);
  const tags = (
    <>
      {nearName && <Pill accent={day === today ? 'good' : 'violet'}>{nearName}</Pill>}
      {tag}
    </>
  );
  return <GroupHeading title={longDay(day)} tag={tags} level={3} {...props} />;
}
