import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';

const typeOf = (row) => row.type ?? 'item';
// A new week or search starts at its top, not at the row that was in view before.
const NO_ANCHORING = { disabled: true };
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 10, minimumViewTime: 0 };

export function Recycler(props) {
  const { items, renderItem, header, empty, footer, showing, startRow, onItemsInView } = props;
  const list = useRef(null);
  const place = useEffectEvent(() => {
    if (startRow) list.current.scrollToIndex({ index: startRow, animated: false });
    else list.current.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => {
    place();
  }, [showing]);
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={props.keyOf}
      getItemType={typeOf}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      contentContainerStyle={props.contentStyle}
      refreshControl={props.refreshControl}
      initialScrollIndex={startRow || undefined}
      maintainVisibleContentPosition={NO_ANCHORING}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={
        onItemsInView &&
        (({ viewableItems }) => onItemsInView(viewableItems.map(({ item }) => item)))
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
