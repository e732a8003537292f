/**
 * Has the browser keep the app's files, and asks it not to evict them or the data. It never
 * rejects: where the browser refuses either, the app still works while it is open.
 */
export async function keepAppOffline() {
  if (__DEV__) return;
  await Promise.allSettled([
    navigator.serviceWorker?.register('/sw.js', { updateViaCache: 'none' }),
    navigator.storage?.persist(),
  ]);
}
