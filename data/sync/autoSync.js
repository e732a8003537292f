import { AppState } from 'react-native';

/** Syncs now, on each reconnect, and on a return to the app after a while. Gives a way to stop. */
export function startAutoSync({ sync, connection, preferences, timing }) {
  let lastRunAt = -Infinity;

  function run() {
    if (!preferences.settings.get().autoSync || connection.isOffline.get()) return;
    lastRunAt = Date.now();
    sync.syncEveryone();
  }

  // The store reports changes only, so netinfo's repeated events start nothing.
  const stopWatching = connection.isOffline.subscribe(run);
  const foreground = AppState.addEventListener('change', async (state) => {
    if (state !== 'active') return;
    await connection.refresh();
    // The last run lies ahead if the clock was set forward and then corrected.
    if (Math.abs(Date.now() - lastRunAt) >= timing.resyncAfterMs) run();
  });
  run();

  return () => {
    stopWatching();
    foreground.remove();
  };
}
