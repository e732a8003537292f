import { SECTION_NAMES } from '../contract/sections';
import { useDiary } from '../context/diary';
import { useProfile } from '../context/profile';
import { showToast, currentToast } from '../context/toasts';
import { NEWS_SECTIONS } from '../data/db/flags';
import { sectionStates, newsCounts } from '../data/reads/status';
import { jobKey } from '../data/sync/sync';
import { canSync, isServed } from '../utils/profiles';
import { useRead, useReadOnce } from './useRead';
import { useIsOffline, useStore } from './useStore';

const namesOf = (section) => (section ? [section] : SECTION_NAMES);

/** Whether the section is syncing, or any section when none is named. */
export function useIsSyncing(section) {
  const { id } = useProfile();
  const hasJob = useStore(useDiary().sync.jobs, (jobs) =>
    namesOf(section).some((name) => jobs[jobKey(id, name)]),
  );
  // Offline, a job is only waiting to fail.
  const isOffline = useIsOffline();
  return hasJob && !isOffline;
}

/** The header and the tab bar use these reads, and must stay up when one fails. */
const FOR_THE_FRAME = { throwOnError: false };

/** When a section last synced, or the oldest of all when none is named. Null for never. */
export function useLastSynced(section) {
  const select = (states) =>
    states
      .filter((state) => state.lastSyncedAt && namesOf(section).includes(state.section))
      .map((state) => state.lastSyncedAt)
      .sort()[0] ?? null;
  return useRead(sectionStates, undefined, { select, ...FOR_THE_FRAME });
}

/** What a screen must say about each section. It does not change when a sync finds nothing new. */
export function useSectionHealth() {
  const profile = useProfile();
  const unrecorded = useStore(useDiary().sync.unrecordedFailures);
  const select = (states) =>
    Object.fromEntries(
      SECTION_NAMES.map((name) => {
        const state = states.find(({ section }) => section === name);
        const failure = isServed(profile) ? (unrecorded[jobKey(profile.id, name)] ?? state) : null;
        return [
          name,
          {
            isDownloaded: Boolean(state?.lastSyncedAt),
            isUnused: Boolean(state?.isUnused),
            wasUsed: state?.lastKey > 0,
            errorCode: failure?.errorCode ?? null,
            errorField: failure?.errorField ?? null,
            skippedCount: state?.skippedCount ?? 0,
            skippedField: state?.skippedField ?? null,
          },
        ];
      }),
    );
  return useRead(sectionStates, undefined, { select });
}

const NO_NEWS = Object.fromEntries(NEWS_SECTIONS.map((name) => [name, 0]));

export function useNewsCounts() {
  return useRead(newsCounts, undefined, FOR_THE_FRAME) ?? NO_NEWS;
}

/** Syncs the profile in scope, or with `everyone` all of them, or says why it cannot. */
export function useRefresh({ everyone = false } = {}) {
  const { sync, connection, household } = useDiary();
  const profile = useProfile();
  const readStates = useReadOnce(sectionStates);
  return async () => {
    // It may tell of the last try's failure.
    currentToast.set(null);
    if (connection.isOffline.get()) return showToast(({ STATUS }) => STATUS.offlineToast);
    if (everyone) return sync.syncEveryone({ asksForStudents: true });
    if (!isServed(profile)) return showToast(({ STATUS }) => STATUS.notSynced);
    if (profile.account.lastAuthError) return showToast(({ STATUS }) => STATUS.signInNeeded);
    await sync.syncProfile(profile.id);
    // A sync that met a new year or a rejected password left only older failures on record.
    const synced = household.find(profile.id);
    if (!synced || !canSync(synced)) return undefined;
    // A section's own notice may be scrolled away, or on another screen.
    const states = await readStates().catch(() => []);
    const failed = states.filter((state) => state.errorCode);
    return (
      failed.length > 0 &&
      showToast(({ STATUS }) => STATUS.refreshFailed(failed.map((state) => state.section)))
    );
  };
}
