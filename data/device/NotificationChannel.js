import { createStore } from '../../utils/store';

/** The local NotificationChannel. It reaches no vendor and carries only test messages. */
export function createNotificationChannel() {
  const messages = createStore(null);
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    /** Gives a function that stops the handler. */
    onMessage: messages.subscribe,
    emitTestMessage() {
      if (isRegistered) messages.set({ kind: 'test' });
    },
  };
}
