import { useMemo, useRef } from 'react';
import { KeepInViewScope } from '../../context/keepInView';
import { SPACE } from '../../theme/metrics';
import { Scroll } from './List';

/**
 * A `Scroll` for a page with fields. `Page` shrinks it when the keyboard opens, and it then keeps
 * the field in use, or the newest message, in the room that is left.
 */
export function FormScroll(props) {
  const scroll = useRef(null);
  const view = useRef({ top: 0, height: 0, target: null, isSettling: false });

  const form = useMemo(() => {
    function showTarget() {
      const content = scroll.current?.getInnerViewRef();
      if (!content) return;
      view.current.target?.measureLayout(content, (_x, y, _width, targetHeight) => {
        const { top, height } = view.current;
        // Where not all of it fits, its end wins: the message is there.
        const next = Math.max(Math.min(top, y - SPACE.sm), y + targetHeight + SPACE.sm - height);
        if (height && next !== top) scroll.current?.scrollTo({ y: Math.max(0, next) });
      });
    }
    function show(target) {
      Object.assign(view.current, { target, isSettling: true });
      requestAnimationFrame(() => {
        view.current.isSettling = false;
        showTarget();
      });
    }
    return {
      show,
      showTarget,
      /** Of messages that appear together, the first is shown. */
      showMessage: (target) => view.current.isSettling || show(target),
      release(target) {
        if (view.current.target === target) view.current.target = null;
      },
    };
  }, []);

  return (
    <KeepInViewScope value={form}>
      <Scroll
        ref={scroll}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
        onScrollBeginDrag={() => (view.current.target = null)}
        onContentSizeChange={form.showTarget}
        onLayout={({ nativeEvent }) => {
          view.current.height = nativeEvent.layout.height;
          form.showTarget();
        }}
        {...props}
      />
    </KeepInViewScope>
  );
}
