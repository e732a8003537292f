import { createContext, useContext, useEffect, useRef } from 'react';

export const KeepInViewScope = createContext(null);

/**
 * Has the `FormScroll` around a view keep it clear of the keyboard: when its `message` appears, and
 * from `show` until `release`. The view takes the `ref`.
 */
export function useKeepInView(message) {
  const form = useContext(KeepInViewScope);
  const ref = useRef(null);
  useEffect(() => {
    if (message) form?.showMessage(ref.current);
  }, [form, message]);
  useEffect(() => {
    const view = ref.current;
    return () => form?.release(view);
  }, [form]);
  return { ref, show: () => form?.show(ref.current), release: () => form?.release(ref.current) };
}
