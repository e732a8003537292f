import { FlashList } from '@shopify/flash-list';

const typeOf = (row) => row.type ?? 'item';
// A new week or search starts at its top, not at the row that was in view before.
const NO_ANCHORING = { disabled: true };

export function Recycler({ drawsUpTo, ...props }) {
  return (
    <FlashList
      initialScrollIndex={drawsUpTo || undefined}
      keyboardDismissMode="on-drag"
      getItemType={typeOf}
      maintainVisibleContentPosition={NO_ANCHORING}
      {...props}
    />
  );
}
