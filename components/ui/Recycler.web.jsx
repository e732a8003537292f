import { useDeferredValue, useImperativeHandle, useRef } from 'react';
import { FlatList } from 'react-native';

const FIRST_ROWS = 6;

/**
 * FlashList reuses rows out of order, and in a browser the keyboard and screen readers follow that.
 * `drawsUpTo` is a row that is about to be scrolled to.
 */
export function Recycler({ ref, data, refills, drawsUpTo = 0, ...props }) {
  const rowsInView = drawsUpTo + FIRST_ROWS;
  // New rows reach the screen first, and the part below it in a render that can be interrupted.
  const settled = useDeferredValue(data);
  const isStaged = refills && settled !== data && data.length > rowsInView;
  const shown = isStaged ? [...data.slice(0, rowsInView), ...settled.slice(rowsInView)] : data;
  const list = useRef(null);
  // Rows are drawn a few at a time, so a jump is repeated as they come, until the user takes over.
  const soughtIndex = useRef(null);
  const stopSeeking = () => (soughtIndex.current = null);

  function seek() {
    if (soughtIndex.current === null) return;
    const scroller = list.current.getScrollableNode();
    const row = scroller.querySelector(`[data-row="${soughtIndex.current}"]`);
    const distance = row && row.getBoundingClientRect().top - scroller.getBoundingClientRect().top;
    scroller.scrollTop = row ? scroller.scrollTop + distance : scroller.scrollHeight;
  }

  useImperativeHandle(ref, () => ({
    scrollToIndex({ index }) {
      soughtIndex.current = index;
      seek();
    },
    scrollToOffset({ offset }) {
      stopSeeking();
      list.current.getScrollableNode().scrollTop = offset;
    },
  }));

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={shown}
      initialNumToRender={rowsInView}
      maxToRenderPerBatch={4}
      windowSize={9}
      onContentSizeChange={seek}
      onWheel={stopSeeking}
      onPointerDown={stopSeeking}
      onFocus={stopSeeking}
      {...props}
    />
  );
}
