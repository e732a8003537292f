// What must hold after every step. `step` says what the step asked for, and what came of it.
import { everythingStored, phone } from '../harness/phone';
import { ACCOUNTS, STUDENTS } from './register';
import { documentOf, ownerOf } from './schoolYear';

export function ensure(holds, problem, ...details) {
  if (!holds) throw new Error(`${problem}: ${JSON.stringify(details)}`);
}

export const ownerOfProfile = ({ student, schoolYear }) => ownerOf(student, schoolYear);

function rowsAreTheirOwners({ after }) {
  ensure(!after.strays.length, 'Rows have no profile', after.strays);
  for (const profile of after.profiles.values()) {
    const owner = ownerOfProfile(profile);
    for (const { stamp } of Object.values(profile.rows).flat()) {
      ensure(stamp.startsWith(owner), 'A row is under the wrong profile', owner, stamp);
    }
    for (const { path } of profile.documents) {
      const text = after.files.get(`files/${path}`);
      const isWhole = text === documentOf(`${owner} ${/> (\S+) /.exec(text)?.[1]}`);
      ensure(
        (isWhole || !text) && path.startsWith(profile.id),
        'A document is not whole',
        owner,
        text,
      );
    }
  }
}

function nothingIsLost({ before, after, step }) {
  const filesOf = ({ documents }, { files }) =>
    documents
      .filter(({ path }) => files.has(`files/${path}`))
      .map((each) => each.section + each.recordKey);
  for (const earlier of before.profiles.values()) {
    const profile = after.profiles.get(earlier.id);
    ensure(profile || step.removes.has(earlier.id), 'A profile is lost', earlier);
    // On a full disk a removal deletes the files first, and may get no further.
    if (step.removes.has(earlier.id) || (step.clears && !(earlier.isLetGo && profile.isLetGo)))
      continue;
    const kept = filesOf(profile, after);
    for (const file of filesOf(earlier, before))
      ensure(kept.includes(file), 'A file is lost', file);
  }
  const owners = [...after.profiles.values()]
    .filter(({ id }) => !step.removes.has(id))
    .map(({ studentId }) => studentId);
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

export const INVARIANTS = [
  rowsAreTheirOwners,
  nothingIsLost,
  removedLeaveNothing,
  memoryMatchesDisk,
  nobodyIsLockedOut,
];
