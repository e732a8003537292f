import { memo, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/appearance';
import { useProfile } from '../../context/profile';
import { useRefresh } from '../../hooks/useSyncStatus';
import { SPACE } from '../../theme/metrics';
import { Recycler } from './Recycler';

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section },
  stack: { gap: SPACE.md, paddingTop: SPACE.md },
  row: { paddingTop: SPACE.md },
  pinned: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
});

const NO_ROWS = [];
const keyOf = (row) => row.key;

const keyByPlace = (_, index) => `${index}`;

const ListRow = memo(function ListRow({ row, index, renderRow }) {
  return (
    <View dataSet={{ row: index }} style={styles.row}>
      {renderRow(row)}
    </View>
  );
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
 * A virtualised list of `rows`, each with a `key`. They are undefined until they have been read.
 * A list whose rows are replaced all at once `refills` them, which is quicker than drawing new ones.
 */
export function List({ rows, renderRow, header, empty, isForEveryone, ...props }) {
  const { id } = useProfile();
  return (
    <Recycler
      // Nothing of one child's list, its place included, carries over to the next.
      key={isForEveryone || id}
      data={rows ?? NO_ROWS}
      keyExtractor={props.refills ? keyByPlace : keyOf}
      renderItem={({ item, index }) => <ListRow row={item} index={index} renderRow={renderRow} />}
      ListHeaderComponent={header}
      ListEmptyComponent={rows && empty}
      refreshControl={<PullToRefresh everyone={isForEveryone} />}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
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
