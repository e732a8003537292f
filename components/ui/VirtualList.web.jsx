// FlashList keeps its rows out of order in the page, and a browser's keyboard and screen readers
// follow that order. FlatList keeps them in order, but in a browser it is not told when a row moves,
// so the page itself is asked where the rows are.
import { useLayoutEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';

const FIRST_ROWS = 8;

function Cell({ index, onLayout, children }) {
  return (
    <View dataSet={{ row: index }} onLayout={onLayout}>
      {children}
    </View>
  );
}

/** As on a phone: the whole row shows, or it fills a tenth of the view. */
function isInView(row, view) {
  const shown = Math.min(row.bottom, view.bottom) - Math.max(row.top, view.top);
  return shown > 0 && shown >= Math.min(row.height - 1, view.height / 10);
}

function indicesInView(scroller) {
  const view = scroller.getBoundingClientRect();
  return [...scroller.querySelectorAll('[data-row]')]
    .filter((row) => isInView(row.getBoundingClientRect(), view))
    .map((row) => Number(row.dataset.row));
}

/** Says whether it got there, which takes the row and those that fill the view under it. */
function scrollToRow(scroller, index, rowCount) {
  const rowAt = (place) => scroller.querySelector(`[data-row="${place}"]`);
  if (!scroller.clientHeight || !rowAt(index)) return false;
  const top = index && rowAt(index).offsetTop;
  scroller.scrollTop = top;
  return scroller.scrollTop >= top - 1 || Boolean(rowAt(rowCount - 1));
}

export function VirtualList({ showing, startRow, onRangeInView, ...props }) {
  const list = useRef(null);
  const started = useRef(null);
  function onRowsMoved() {
    const scroller = list.current?.getScrollableNode();
    if (!scroller) return;
    if (!started.current || started.current.showing !== showing) {
      started.current = scrollToRow(scroller, startRow, props.data.length) && { showing };
    }
    const indices = onRangeInView && indicesInView(scroller);
    onRangeInView?.(indices[0] ?? 0, indices.length);
  }
  useLayoutEffect(onRowsMoved);
  return (
    <FlatList
      ref={list}
      tabIndex={0}
      CellRendererComponent={Cell}
      initialNumToRender={startRow + FIRST_ROWS}
      onScroll={onRowsMoved}
      onLayout={onRowsMoved}
      onContentSizeChange={onRowsMoved}
      {...props}
    />
  );
}
