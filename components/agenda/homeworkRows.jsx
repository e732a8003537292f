import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { useSeen } from '../../hooks/useSeen';
import { useToday } from '../../hooks/useToday';
import { countLeft } from '../../utils/homework';
import { GroupHeading } from '../ui/GroupHeading';
import { Text } from '../ui/Text';
import { rowsByDay, useDayTitle } from './dayRows';
import { HomeworkCard } from './HomeworkCard';
import { StudyListButton } from './StudyListButton';

function DueDayHeading({ day, items }) {
  const { AGENDA, HOMEWORK, shortDay } = useWording();
  const today = useToday();
  const { isPast } = useProfile();
  const nearName = day && AGENDA.nearDay(day, today);
  const titleOf = useDayTitle();
  const hasHomework = items.some((item) => !item.isTest);
  return (
    <GroupHeading
      level={3}
      title={day ? (nearName ?? titleOf(day)) : AGENDA.nextLesson}
      tag={nearName && <Text tone="secondary">{shortDay(day)}</Text>}
      meta={hasHomework && !isPast && HOMEWORK.left(countLeft(items))}
    />
  );
}

/** A list's props for homework under its due days. What comes into view is saved as seen. */
export function useHomeworkRows(items, soughtKey) {
  const { onItemsInView, isShownAsNew } = useSeen('homework');
  const renderRow = (row) =>
    row.type === 'day' ? (
      <DueDayHeading day={row.day} items={row.items} />
    ) : (
      <HomeworkCard homework={row} isNew={isShownAsNew(row)} isSought={row.key === soughtKey}>
        <StudyListButton homework={row} />
      </HomeworkCard>
    );
  return { rows: items && rowsByDay(items, (item) => item.dueOn), renderRow, onItemsInView };
}
