import { useEffect, useRef, useState } from 'react';

/** Moves the focus to a page's title, and back to what opened it after. Gives the title's props. */
export function usePageFocus() {
  const title = useRef(null);
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    // A field that took the focus for itself keeps it.
    const isUnclaimed = () => [opener, document.body].includes(document.activeElement);
    const frame = requestAnimationFrame(() => isUnclaimed() && title.current?.focus());
    return () => {
      cancelAnimationFrame(frame);
      requestAnimationFrame(() => isUnclaimed() && opener.focus({ preventScroll: true }));
    };
  }, [opener]);
  return { ref: title, tabIndex: -1, style: { outlineStyle: 'none' } };
}
