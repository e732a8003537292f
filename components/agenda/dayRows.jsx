import { useWindowDimensions } from 'react-native';
import { useWording } from '../../context/language';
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

const WIDTH_FOR_LONG_DAY = 360;

/** How to write a day in a heading, so that its tags stay on the same line. */
export const useDayTitle = () => {
  const { longDay, shortDay } = useWording();
  return useWindowDimensions().width < WIDTH_FOR_LONG_DAY ? shortDay : longDay;
};

export function DayHeading({ day, tag, ...props }) {
  const { AGENDA } = useWording();
  const today = useToday();
  const titleOf = useDayTitle();
  const nearName = AGENDA.nearDay(day, today);
  const tags = (
    <>
      {nearName && <Pill accent={day === today ? 'good' : 'violet'}>{nearName}</Pill>}
      {tag}
    </>
  );
  return <GroupHeading title={titleOf(day)} tag={tags} level={3} {...props} />;
}
