import { startTransition, useEffect, useState } from 'react';

/** False until the first frame is drawn, for the parts that a page should not wait for. */
export function useIsPageUp({ hasNothingToFollow = false } = {}) {
  const [isUp, setUp] = useState(hasNothingToFollow);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setUp(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isUp;
}
