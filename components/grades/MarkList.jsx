import { useSeen } from '../../hooks/useSeen';
import { List } from '../ui/List';
import { MarkCard } from './MarkCard';

/** Marks in full. This is the one place where a mark that comes into view counts as seen. */
export function MarkList({ marks, withSubject, ...props }) {
  const { onItemsInView, isShownAsNew } = useSeen('grades');
  return (
    <List
      rows={marks}
      renderRow={(mark) => (
        <MarkCard mark={mark} isNew={isShownAsNew(mark)} withSubject={withSubject} />
      )}
      onItemsInView={onItemsInView}
      {...props}
    />
  );
}
