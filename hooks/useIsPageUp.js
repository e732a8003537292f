import { useDeferredValue } from 'react';

/** False for the first drawing and true right after, for parts that the page should not wait for. */
export const useIsPageUp = () => useDeferredValue(true, false);
