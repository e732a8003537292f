import { memo, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { usePalette } from '../../context/appearance';
import { useProfile } from '../../context/profile';
import { useRefresh } from '../../hooks/useSyncStatus';
import { SPACE } from '../../theme/metrics';
import { View } from './elements';
import { Recycler } from './Recycler';

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section },
  stack: { gap: SPACE.md, paddingTop: SPACE.md },
  row: { paddingTop: SPACE.md },
  pinned: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
});

const NO_ROWS = [];
const ownKey = (row) => row.key;
const keyByPlace = (_, index) => `${index}`;

const ListRow = memo(function ListRow({ row, renderRow }) {
  return <View style={styles.row}>{renderRow(row)}</View>;
});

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

/**
 * A list that draws its `rows`, each with a `key`, as they come near. They are undefined until read.
 * A list whose rows are replaced all at once names what it is `showing`. When that or the child
 * changes, it refills its rows, which is quicker than drawing new ones, and goes to `startRow`.
 */
export function List({ rows, renderRow, empty, showing, startRow = 0, isForEveryone, ...props }) {
  const { id } = useProfile();
  const whose = isForEveryone ? 'everyone' : id;
  const refills = showing !== undefined;
  return (
    <Recycler
      // Nothing of one child's list, its place included, carries over to the next.
      key={refills || whose}
      showing={`${whose} ${showing}`}
      startRow={startRow}
      items={rows ?? NO_ROWS}
      keyOf={refills ? keyByPlace : ownKey}
      renderItem={(row) => <ListRow row={row} renderRow={renderRow} />}
      empty={rows && empty}
      refreshControl={<PullToRefresh everyone={isForEveryone} />}
      contentStyle={styles.content}
      {...props}
    />
  );
}

/** One part of a list's header. A part that has nothing to show leaves no gap. */
export function Spaced(props) {
  return <View style={styles.stack} {...props} />;
}

/** A page's few cards, which need no virtualising. */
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
