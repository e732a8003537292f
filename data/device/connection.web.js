import { createStore } from '../../utils/store';

// In Chromium netinfo listens to `navigator.connection` alone, and not to these two events.
export async function watchConnection() {
  const isOffline = createStore(!navigator.onLine);
  const refresh = async () => isOffline.set(!navigator.onLine);
  const listening = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, refresh, { signal: listening.signal });
  }
  return { isOffline, refresh, stop: () => listening.abort() };
}
