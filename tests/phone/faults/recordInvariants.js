// What must hold of the records after every step, whatever the school has done to them.
import { SECTION_NAMES } from '../../../contract/sections';
import { ensure, ownerOfProfile } from './invariants';
import { documentOf, ownerOf, serialOf } from './schoolYear';

const stampsOf = (profile, section) => profile?.rows[section].map(({ stamp }) => stamp) ?? [];
const holdsAll = (stamps, others) => others.every((stamp) => stamps.includes(stamp));
const same = (a, b) => a.length === b.length && holdsAll(a, b);

/** A list sent without a year belongs to the student's current profile. */
const listsSent = (register, profile, section) =>
  [ownerOfProfile(profile), ownerOf(profile.student, null)].flatMap(
    (owner) => register.sent.get(owner + section) ?? [],
  );

function historyOf(history, { id }) {
  if (!history.has(id)) history.set(id, { held: new Set(), deeds: new Map() });
  return history.get(id);
}

const hasSyncedCleanly = (profile, { step, register }) =>
  profile.isServed &&
  !profile.lastAuthError &&
  step.synced.has(profile.id) &&
  !register.forbidden.has(`${profile.userCode} ${profile.student}`);

function sectionsAreWhole({ before, after, step, register }) {
  for (const profile of after.profiles.values()) {
    const earlier = before.profiles.get(profile.id);
    for (const section of SECTION_NAMES) {
      const [old, now] = [stampsOf(earlier, section), stampsOf(profile, section)];
      const sent = earlier?.isPast ? [] : listsSent(register, profile, section);
      const allowed = [old, ...sent, ...(step.clears && !earlier?.isPast ? [[]] : [])];
      // A year that is let go has its withdrawn records beside the listed ones, until it reopens.
      const isWhole =
        allowed.some((stamps) => (profile.isLetGo ? holdsAll : same)(now, stamps)) ||
        (earlier?.isLetGo && earlier.isPast === 0 && holdsAll(old, now));
      ensure(isWhole, 'A section is neither old nor new', section, now, old, sent);
      ensure(!earlier?.isPast || same(now, old), 'A past year has changed', section, now, old);
    }
  }
}

/** Whether the register lists nothing of the year, and the phone has had enough of it to tell. */
function isEmptied(year, held) {
  const hasLost = (section) => year.inSection(section).some(({ serial }) => held.has(serial));
  return (
    ['grades', 'homework', 'topics', 'attendance', 'notes'].every(
      (name) => !year.listed(name).length,
    ) && ['homework', 'topics', 'attendance'].filter(hasLost).length >= 2
  );
}

/** Once the register has let go of a year, it holds all that the phone had and nobody deleted. */
function noYearIsLost(world) {
  const { before, after, step, register, history } = world;
  for (const profile of after.profiles.values()) {
    const { held } = historyOf(history, profile);
    const year = register.years.get(ownerOfProfile(profile));
    if (!year) continue;
    const wasLetGo = before.profiles.get(profile.id)?.isLetGo && profile.isLetGo;
    if (step.clears?.evenUnconfirmed && !wasLetGo) held.clear();
    for (const section of step.clears ? SECTION_NAMES : []) {
      const confirmed = listsSent(register, profile, section).flat();
      for (const stamp of confirmed) held.delete(Number(serialOf(stamp)));
    }
    const rows = Object.values(profile.rows).flat();
    const shown = new Set(rows.map(({ stamp }) => Number(serialOf(stamp))));
    if (profile.isLetGo || (hasSyncedCleanly(profile, world) && isEmptied(year, held))) {
      const lost = [...held].filter(
        (serial) => !shown.has(serial) && !year.records[serial].isRemoved,
      );
      ensure(
        !lost.length,
        'A year has lost records',
        lost.map((serial) => year.records[serial]),
      );
    }
    for (const serial of shown) held.add(serial);
  }
}

/** Ticks, read marks and notes. `deeds` has what each version of a record may show. */
function deedsStayOnTheirRecords({ before, after, step, history }) {
  const isSameRecord = (a, b) => serialOf(a) === serialOf(b);
  for (const profile of after.profiles.values()) {
    const { deeds } = historyOf(history, profile);
    const earlier = before.profiles.get(profile.id);
    const rows = Object.values(profile.rows).flat();
    const asked = step.rowDeed?.profileId === profile.id && step.rowDeed;
    if (asked) {
      const isSure =
        step.isDone && rows.some((row) => row.stamp === asked.stamp) && !step.isDuringSync;
      deeds.set(asked.stamp, [asked.deed, ...(isSure ? [] : deeds.get(asked.stamp))]);
    }
    for (const { section, stamp, deed } of rows) {
      const versions = deeds.has(stamp)
        ? [stamp]
        : [...deeds.keys()].filter((other) => isSameRecord(stamp, other));
      // A record that was edited while it was withdrawn comes back as another one.
      const wasListed =
        !earlier?.isLetGo && stampsOf(earlier, section).some((other) => isSameRecord(stamp, other));
      const allowed = [
        ...versions.flatMap((version) => deeds.get(version)),
        ...(deeds.has(stamp) || wasListed ? [] : [null]),
      ];
      ensure(allowed.includes(deed), 'A tick or note has moved or gone', stamp, deed, allowed);
      deeds.set(stamp, [deed]);
    }
  }
}

/** Whatever went wrong before, a sync that meets no trouble leaves the register's truth. */
function cleanSyncCatchesUp(world) {
  const { after, register } = world;
  for (const profile of after.profiles.values()) {
    if (!hasSyncedCleanly(profile, world)) continue;
    const year = register.students.get(profile.student);
    const truthOf = (section) => year.listed(section).map(({ stamp }) => stamp);
    const isUntouched = year.records.every(
      (each) => !each.isHidden && !each.isRemoved && each.version === 1,
    );
    ensure(!isUntouched || !profile.isClosed, 'A year in progress counts as closed', profile);
    for (const section of SECTION_NAMES) {
      const [now, truth] = [stampsOf(profile, section), truthOf(section)];
      const agrees = profile.isClosed ? holdsAll : same;
      ensure(agrees(now, truth), 'A clean sync left a section behind', section, now, truth);
    }
    const texts = profile.documents.map(({ path }) => after.files.get(`files/${path}`));
    const truth = truthOf('reportCards').map(documentOf);
    ensure(holdsAll(texts, truth), 'A clean sync left a document behind', texts, truth);
  }
}

export const RECORD_INVARIANTS = [
  sectionsAreWhole,
  noYearIsLost,
  deedsStayOnTheirRecords,
  cleanSyncCatchesUp,
];
