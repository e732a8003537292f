// After a failed opening, expo-sqlite's worker stays broken for as long as the page lives.
export const retryOpening = () => location.reload();

const RELOADED = 'reloaded-to-open';
const HANDOVER_MS = 1000;

/** The page before can hold the database for a moment after it closed, so a failure reloads once. */
export async function withSecondChance(opening) {
  try {
    const opened = await opening;
    sessionStorage.removeItem(RELOADED);
    return opened;
  } catch (error) {
    if (sessionStorage.getItem(RELOADED)) throw error;
    sessionStorage.setItem(RELOADED, 'yes');
    return new Promise(() => setTimeout(retryOpening, HANDOVER_MS));
  }
}
