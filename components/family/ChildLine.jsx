import { accessibleName } from '../../constants/labels/common';
import { useDiary } from '../../context/diary';
import { openPage, openTab } from '../../hooks/navigation';
import { displayName } from '../../utils/profiles';
import { LinkRow } from '../ui/LinkRow';

/** Opens a child at the place that the line is about. */
export function ChildLine({ child, line: { tab, page, ...line }, ...props }) {
  const { household } = useDiary();
  const open = () => {
    household.activate(child.id);
    if (tab) openTab(tab);
    else openPage(page);
  };
  return (
    <LinkRow
      titleVariant="strong"
      label={accessibleName(line.title, line.meta, displayName(child))}
      onPress={open}
      {...line}
      {...props}
    />
  );
}
