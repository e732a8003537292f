import { failureCode } from '../data/Failure';
import { createStore } from '../utils/store';

export const currentToast = createStore(null);

/** `messageIn(labels)` words the toast. */
export const showToast = (messageIn) => currentToast.set({ messageIn });

export function showFailure(error) {
  const code = failureCode(error);
  showToast(({ FAILURES }) => FAILURES[code]);
}
