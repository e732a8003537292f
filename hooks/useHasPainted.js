import { useEffect, useState } from 'react';
import { AFTER_PAINT_MS } from '../config/timing';

/** False for a component's first paint, so that what is not in view can wait. */
export function useHasPainted() {
  const [hasPainted, setPainted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setPainted, AFTER_PAINT_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return hasPainted;
}
