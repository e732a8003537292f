import {
  Fragment,
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { View } from './elements';

const ROWS_AT_A_TIME = 3;
/** About a phone's screenful. The rows after these are dropped, so that no old one stays. */
const REFILLED_ROWS = 6;
/** Rows are drawn this far below the view. */
const LOOKAHEAD = '0% 0% 150% 0%';

const styles = StyleSheet.create({
  scroller: { flex: 1, overflowX: 'hidden', overflowY: 'auto' },
  end: { height: 1 },
});

/** Reports the items that are in view, but for those that have only entered its lowest tenth. */
function useItemsInView(scroller, rows, items, onChange) {
  useEffect(() => {
    if (!onChange) return undefined;
    const elements = [...rows.current.children];
    const inView = new Set();
    const observer = new IntersectionObserver(
      (entries) => {
        for (const { target, isIntersecting } of entries) {
          inView[isIntersecting ? 'add' : 'delete'](items[elements.indexOf(target)]);
        }
        onChange([...inView]);
      },
      { root: scroller.current, rootMargin: '0% 0% -10% 0%' },
    );
    elements.forEach((element) => observer.observe(element));
    return () => observer.disconnect();
  });
}

/**
 * FlashList reuses rows out of order, and in a browser the keyboard and screen readers follow that.
 * So here the rows stay in order: those in view are drawn first, and the rest as they come near.
 */
export function Recycler(props) {
  const { items, renderItem, header, empty, footer, showing, startRow, contentStyle } = props;
  const scroller = useRef(null);
  const rows = useRef(null);
  const end = useRef(null);
  const [grown, setGrown] = useState({ showing, count: ROWS_AT_A_TIME });
  const count = grown.showing === showing ? grown.count : REFILLED_ROWS;
  const drawn = items.slice(0, startRow + count);
  const hasUndrawn = drawn.length < items.length;
  const drawMore = (rowCount) => setGrown({ showing, count: count + rowCount });

  const placedFor = useRef(null);
  /** Goes to the start row, once there are enough rows under it to fill the view. */
  const place = useEffectEvent(() => {
    const view = scroller.current;
    if (placedFor.current === showing) return;
    placedFor.current = null;
    if (!items.length || !view.clientHeight) return;
    const topOf = (element) => element.getBoundingClientRect().top;
    const start = startRow && topOf(rows.current.children[startRow]) - topOf(view.firstChild);
    view.scrollTop = start;
    const unfilled = start + view.clientHeight - view.firstChild.offsetHeight;
    const rowHeight = rows.current.offsetHeight / drawn.length;
    if (hasUndrawn && unfilled > 0) drawMore(Math.ceil(unfilled / rowHeight));
    else placedFor.current = showing;
  });
  useLayoutEffect(() => place(), [showing, count, items]);
  // A list that changed under another page has no size until it is back in sight.
  useEffect(() => {
    const observer = new ResizeObserver(() => place());
    observer.observe(scroller.current);
    return () => observer.disconnect();
  }, []);

  const onNearEnd = useEffectEvent(() => {
    if (hasUndrawn) startTransition(() => drawMore(ROWS_AT_A_TIME));
    else props.onEndReached?.();
  });
  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => entries.at(-1).isIntersecting && onNearEnd(),
      { root: scroller.current, rootMargin: LOOKAHEAD },
    );
    observer.observe(end.current);
    return () => observer.disconnect();
  }, [showing, count, items]);

  useItemsInView(scroller, rows, items, props.onItemsInView);

  return (
    <View ref={scroller} tabIndex={0} style={styles.scroller}>
      <View style={contentStyle}>
        {header}
        <View ref={rows}>
          {drawn.map((item, index) => (
            <Fragment key={props.keyOf(item, index)}>{renderItem(item)}</Fragment>
          ))}
        </View>
        {!items.length && empty}
        {!hasUndrawn && footer}
        <View ref={end} style={styles.end} />
      </View>
    </View>
  );
}
