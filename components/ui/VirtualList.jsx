import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

const typeOf = (row) => row.type ?? 'item';
// A new week or search starts at its top, not at the row that was in view before.
const NO_ANCHORING = { disabled: true };
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 10, minimumViewTime: 0 };

/** FlashList throws when a row's layout arrives after the row has gone (Shopify/flash-list#2291). */
function Cell({ index, onLayout, ...props }) {
  const list = useFlashListContext();
  const onLayoutIfListed = (event) => list.getRef()?.getLayout(index) && onLayout(event);
  return <View onLayout={onLayoutIfListed} {...props} />;
}

export function VirtualList({ showing, startRow, onRangeInView, ...props }) {
  const list = useRef(null);
  const hasRows = props.data.length > 0;
  const goToStart = useEffectEvent(() => {
    if (startRow) list.current.scrollToIndex({ index: startRow, animated: false });
    else list.current.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => {
    if (hasRows) goToStart();
  }, [showing, hasRows]);
  const reportRange = ({ viewableItems }) =>
    onRangeInView(viewableItems[0]?.index ?? 0, viewableItems.length);
  return (
    <FlashList
      ref={list}
      getItemType={typeOf}
      CellRendererComponent={Cell}
      initialScrollIndex={startRow || undefined}
      maintainVisibleContentPosition={NO_ANCHORING}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={onRangeInView && reportRange}
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
