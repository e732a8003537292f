import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/appearance';
import { useIsPageUp } from '../../hooks/useIsPageUp';
import { useItemsInView } from '../../hooks/useItemsInView';
import { useRefresh } from '../../hooks/useSyncStatus';
import { SPACE } from '../../theme/metrics';
import { Skeleton } from './Skeleton';
import { VirtualList } from './VirtualList';

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section },
  stack: { gap: SPACE.md, paddingTop: SPACE.md },
  row: { paddingTop: SPACE.md },
  pinned: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
});

const NO_ROWS = [];
const keyOf = (row, index) => `${row.key ?? index}`;

function PullToRefresh({ everyone, ...props }) {
  const refresh = useRefresh({ everyone });
  const { primary, cardHigh } = usePalette();
  const [isPulled, setPulled] = useState(false);
  const pull = () => {
    setPulled(true);
    refresh().then(() => setPulled(false));
  };
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={pull}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={cardHigh}
      {...props}
    />
  );
}

/** A component, so that a row is drawn again only when it or the way to draw it changes. */
function ListRow({ row, renderRow }) {
  return <View style={styles.row}>{renderRow(row)}</View>;
}

/**
 * A list that draws only the rows near the view. `rows` is undefined while it is being read, and a
 * row is known by its `key`, or else by its index. `showing` names the rows as a whole, such as a
 * week or a search: the list scrolls to `startRow` when it opens, and whenever that name changes.
 * Under a tall header, `firstRows` says how many show. The others follow once the page is up.
 */
export function List(props) {
  const { rows, renderRow, header, empty, footer, showing, startRow = 0, firstRows } = props;
  const onRangeInView = useItemsInView(rows ?? NO_ROWS, props.onItemsInView);
  const isPageUp = useIsPageUp({ hasNothingToFollow: firstRows === undefined });
  const hasRowsToCome = !isPageUp && rows?.length > firstRows;
  return (
    <VirtualList
      data={hasRowsToCome ? rows.slice(0, firstRows) : (rows ?? NO_ROWS)}
      keyExtractor={keyOf}
      renderItem={({ item }) => <ListRow row={item} renderRow={renderRow} />}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={rows ? <View>{!hasRowsToCome && empty}</View> : <Skeleton />}
      ListFooterComponent={<>{!hasRowsToCome && footer}</>}
      showing={showing}
      startRow={startRow}
      onRangeInView={onRangeInView}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
      refreshControl={<PullToRefresh everyone={props.isForEveryone} />}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/** One part of a list's header. A part that has nothing to show leaves no gap. */
export function Spaced(props) {
  return <View style={styles.stack} {...props} />;
}

/** A scrolling page of a few cards, all drawn at once. */
export function Scroll({ refreshes, ...props }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshes && <PullToRefresh />}
      contentContainerStyle={[styles.content, styles.stack]}
      {...props}
    />
  );
}

/** Controls that stay in place above a list. */
export function Pinned(props) {
  return <View style={styles.pinned} {...props} />;
}
