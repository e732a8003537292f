// What must hold after every step. `step` says what the step asked for, and what came of it.
import { SECTION_NAMES } from '../../../contract/records';
import { everythingStored, phone } from '../harness/phone';
import { ACCOUNTS, documentOf, ownerOf, STUDENTS } from './register';

function ensure(holds, problem, ...details) {
  const withMaps = (_, value) => (value instanceof Map ? [...value] : value);
  if (!holds) throw new Error(`${problem}: ${JSON.stringify(details, withMaps)}`);
}

const holdsAll = (stamps, others) => [...others].every(([id, stamp]) => stamps.get(id) === stamp);
const same = (a, b) => a.size === b.size && holdsAll(a, b);
const ownerOfProfile = ({ student, schoolYear }) => ownerOf(student, schoolYear);
const NO_ROWS = new Map();

function sectionsAreWhole({ before, after, step, register }) {
  for (const profile of after.profiles.values()) {
    const earlier = before.profiles.get(profile.id);
    // A sync in the same step may close or reopen the year first.
    const mayBeCleared = step.clears && [earlier, profile].some((p) => p?.isServed && !p.isClosed);
    for (const section of SECTION_NAMES) {
      const old = earlier?.stamps[section] ?? NO_ROWS;
      // A list sent without a year belongs to the student's current profile.
      const owners = [ownerOfProfile(profile), !earlier?.isPast && ownerOf(profile.student, null)];
      const sent = owners.flatMap((owner) => register.sent.get(owner + section) ?? []);
      const allowed = [old, ...sent, ...(mayBeCleared ? [NO_ROWS] : [])];
      // While it may be closed, a year takes in new rows and deletes none.
      if (earlier?.isClosed || profile.isClosed) {
        allowed.push(...sent.map((list) => new Map([...old, ...list])));
      }
      const now = profile.stamps[section];
      const isWhole = allowed.some((stamps) => same(now, stamps));
      ensure(isWhole, 'A section is neither old nor new', section, now, old, sent);
    }
  }
}

function rowsAreTheirOwners({ after }) {
  ensure(!after.strays.length, 'Rows have no profile', after.strays);
  for (const profile of after.profiles.values()) {
    const owner = ownerOfProfile(profile);
    for (const stamp of Object.values(profile.stamps).flatMap((stamps) => [...stamps.values()])) {
      ensure(stamp.startsWith(owner), 'A row is under the wrong profile', owner, stamp);
    }
    for (const { path } of profile.documents) {
      const text = after.files.get(`files/${path}`);
      const isWhole = text === documentOf(`${owner} ${/> (\d+) /.exec(text)?.[1]}`);
      ensure(isWhole && path.startsWith(profile.id), 'A document is not whole', owner, text);
    }
  }
}

function nothingIsLost({ before, after, step, register }) {
  for (const earlier of before.profiles.values()) {
    const profile = after.profiles.get(earlier.id);
    ensure(profile || step.removes.has(earlier.id), 'A profile is lost', earlier);
    const student = register.students.get(earlier.student);
    const isSummer = student.isEmptied && earlier.stamps.grades.size && earlier.stamps.topics.size;
    const years = [earlier.schoolYear, register.yearOf(student)];
    const isOver = earlier.isPast || (!years.includes(null) && years[0] !== years[1]);
    const wasOver = earlier.isPast || (isSummer && earlier.isClosed);
    if (!profile || (step.clears ? !wasOver : !isSummer && !isOver)) continue;
    if (step.changesRegister && !earlier.isPast) continue;
    const isKept =
      SECTION_NAMES.every((name) => same(profile.stamps[name], earlier.stamps[name])) &&
      earlier.documents.every(({ path }) => profile.documents.some((each) => each.path === path));
    ensure(isKept, 'A year that is over has changed', earlier, profile);
  }
  const owners = [...after.profiles.values()].flatMap(({ id, studentId }) => [id, studentId]);
  for (const name of new Set([...before.deeds.keys(), ...after.deeds.keys(), step.deed?.name])) {
    if (!owners.some((owner) => name?.startsWith(owner))) continue;
    const old = before.deeds.get(name);
    const asked =
      step.deed?.name === name ? [step.deed.value, ...(step.isDone ? [] : [old])] : [old];
    const now = after.deeds.get(name);
    ensure(asked.includes(now), 'Something that the user did is lost', name, now, asked);
  }
}

function removedLeaveNothing({ before, after, step }) {
  const left = [...step.removes].filter((id) => after.profiles.has(id));
  const isUndone = !step.isDone && left.length === step.removes.size;
  ensure(!left.length || isUndone, 'A removed profile is still there', left);
  const profiles = [...after.profiles.values()];
  const named = profiles.flatMap(({ documents }) => documents.map(({ path }) => path));
  const paths = new Set([...named, ...after.photoPaths].map((path) => `files/${path}`));
  for (const path of after.files.keys()) ensure(paths.has(path), 'A file has no owner', path);
  for (const key of phone.keychain.keys()) {
    const isOwned = after.accounts.some(({ credentialRef }) => key.startsWith(credentialRef));
    ensure(isOwned || key === 'credential-index', 'A secret has no account', key);
  }
  if (!step.removes.size) return;
  const gone = [
    ...ACCOUNTS.map(({ userCode }) => userCode).filter(
      (code) => !after.accounts.some(({ userCode }) => userCode === code),
    ),
    ...STUDENTS.filter((key) => !profiles.some(({ student }) => student === key)),
    ...[...before.profiles.values()]
      .map(ownerOfProfile)
      .filter((owner) => !profiles.some((profile) => ownerOfProfile(profile) === owner)),
    // A full disk can keep the choice of profile from being saved, until the next change.
    ...(step.hadFullDisk ? [] : [...step.removes].filter((id) => !after.profiles.has(id))),
    'secret-of',
  ];
  const stored = everythingStored();
  for (const trace of gone) ensure(!stored.includes(trace), 'A removal left a trace', trace);
}

function memoryMatchesDisk({ after, diary }) {
  const { profiles, activeId } = diary.household.state.get();
  const describe = (list, errorOf) =>
    list.map((p) => [p.id, +p.isPast, +p.isListed, +p.isClosed, errorOf(p)].join()).sort();
  const shown = describe(profiles, ({ account }) => account.lastAuthError);
  const stored = describe([...after.profiles.values()], ({ lastAuthError }) => lastAuthError);
  ensure(
    `${shown}` === `${stored}`,
    'The screens’ profiles are not the stored ones',
    shown,
    stored,
  );
  ensure(!profiles.length || after.profiles.has(activeId), 'No profile is active', activeId);
}

function nobodyIsLockedOut({ after, register }) {
  for (const { userCode, refusals, password, typedPassword } of register.accounts) {
    ensure(refusals <= 1, 'A rejected password was sent again', userCode);
    const { lastAuthError } = after.accounts.find((each) => each.userCode === userCode) ?? {};
    ensure(!lastAuthError || typedPassword !== password, 'A good password is doubted', userCode);
  }
}

/** Whatever went wrong before, a sync that meets no trouble leaves the register's truth. */
function cleanSyncCatchesUp({ after, step, register }) {
  for (const profile of after.profiles.values()) {
    const student = register.students.get(profile.student);
    const isReadable = profile.isServed && !profile.lastAuthError && step.synced.has(profile.id);
    if (!isReadable || student.isEmptied) continue;
    if (register.forbidden.has(`${profile.userCode} ${profile.student}`)) continue;
    const hasWitness = student.stamps.grades.size || student.stamps.topics.size;
    if (!hasWitness) continue;
    ensure(!profile.isClosed, 'A year in progress counts as closed', profile);
    for (const section of SECTION_NAMES) {
      const [now, truth] = [profile.stamps[section], student.stamps[section]];
      ensure(same(now, truth), 'A clean sync left a section behind', section, now, truth);
    }
    const cached = profile.documents.filter(({ section }) => section === 'reportCards');
    const texts = cached.map(({ path }) => after.files.get(`files/${path}`)).sort();
    const truth = [...student.stamps.reportCards.values()].map(documentOf).sort();
    ensure(`${texts}` === `${truth}`, 'A clean sync left a document behind', texts, truth);
  }
}

export const INVARIANTS = [
  rowsAreTheirOwners,
  sectionsAreWhole,
  nothingIsLost,
  removedLeaveNothing,
  memoryMatchesDisk,
  nobodyIsLockedOut,
  cleanSyncCatchesUp,
];
