// What can happen in a step. Each gets the world, and two random numbers to choose with.
import fc from 'fast-check';
import { SECTION_NAMES } from '../../../contract/sections';
import { annotate } from '../../../data/db/annotations';
import { setFlags } from '../../../data/db/flags';
import { attachmentDocuments } from '../../../data/sections';
import { phone } from '../harness/phone';
import { BAD_REPLY_KINDS } from './register';
import { serialOf } from './schoolYear';

const pick = ([...items], number) => items[number % items.length];

/** Skips the step on a phone without profiles. */
const onProfile = (act) => (world, a, b) => {
  const profile = pick(world.before.profiles.values(), a);
  return profile && act(world, profile, b);
};

function deed({ step }, owner, name, value) {
  step.deed = { name: `${owner} ${name}`, value };
}

function removing({ step, before }, isRemoved) {
  step.removes = new Set([...before.profiles.values()].filter(isRemoved).map(({ id }) => id));
}

export const USER_STEPS = {
  signIn({ diary, register }, a) {
    const account = pick(register.accounts, a);
    account.refusals = 0;
    return diary.accounts.add(account).then(() => (account.typedPassword = account.password));
  },
  sync: onProfile(({ diary, step }, { id }) => {
    step.synced.add(id);
    return diary.sync.syncProfile(id);
  }),
  syncEveryone({ diary, step, before }) {
    step.synced = new Set(before.profiles.keys());
    return diary.sync.syncEveryone();
  },
  flag: onProfile(({ diary, step }, { id, rows }, b) => {
    const section = pick(['homework', 'homework', 'notes', 'grades', 'communications'], b >> 3);
    const row = pick(rows[section], b);
    if (!row) return undefined;
    const [kind, isOn] = [section === 'homework' ? 'done' : 'seen', b % 8 > 1];
    step.rowDeed = { ...row, deed: isOn ? 'on' : null };
    return diary.db.write((sql) => setFlags(sql, id, { section, kind, keys: [row.key], isOn }));
  }),
  note: onProfile(({ diary, step }, { id, rows }, b) => {
    const row = pick(rows.topics, b);
    if (!row) return undefined;
    const note = b % 5 ? `Note ${b} in ${id}` : '';
    step.rowDeed = { ...row, deed: note || null };
    return diary.db.write((sql) => annotate(sql, id, { keys: [row.key], note }));
  }),
  nickname: onProfile((world, { studentId, student }, b) => {
    deed(world, studentId, 'nickname', `${student} ${b}`);
    return world.diary.students.setNickname(studentId, `${student} ${b}`);
  }),
  photo: onProfile((world, { studentId, student }, b) => {
    phone.photoToPick = `Photo ${b} of ${student}`;
    deed(world, studentId, 'photo', phone.photoToPick);
    return world.diary.students.choosePhoto(studentId);
  }),
  switchProfile: onProfile(({ diary }, { id }) => diary.household.activate(id)),
  openAttachment: onProfile(({ diary }, { id, student, rows }, b) => {
    const row = pick(rows.communications, b);
    if (!row) return undefined;
    const url = `/students/${student.split('/')[1]}/communications/${serialOf(row.stamp)}`;
    const [document] = attachmentDocuments({ ...row, attachments: [{ name: 'a.pdf', url }] });
    return diary.documents.obtain(id, document);
  }),
  clearCache({ diary, step }, a) {
    step.clears = { evenUnconfirmed: a % 5 === 0 };
    return diary.clearCache(step.clears);
  },
  removeAccount: onProfile((world, { accountId }) => {
    removing(world, (profile) => profile.accountId === accountId);
    return world.diary.accounts.remove(accountId);
  }),
  deleteProfile(world, a) {
    const unserved = [...world.before.profiles.values()].filter(({ isServed }) => !isServed);
    const chosen = pick(unserved, a);
    if (!chosen || world.step.isDuringSync) return undefined;
    const isSameChild = (each) =>
      each.accountId === chosen.accountId && each.studentId === chosen.studentId;
    removing(world, chosen.isPast ? (each) => each === chosen : isSameChild);
    return world.diary.accounts.deleteProfile(chosen.id);
  },
  relaunch: (world) => (world.step.relaunches = true),
};

const onStudent = (act) => (world, a, b) =>
  act(pick(world.register.students.values(), a), b, world);

const inSection = (act) => onStudent((year, b) => act(year, pick(SECTION_NAMES, b), b >> 3));

export const SCHOOL_STEPS = {
  add: inSection((year, section, b) => year.add(section, b)),
  edit: inSection((year, section, b) => year.edit(pick(year.changeable(section), b))),
  remove: inSection((year, section, b) => year.remove(pick(year.changeable(section), b))),
  renumber: inSection((year, section, b) => year.renumber(section, b)),
  emptySection: inSection((year, section) => year.hide((record) => record.section === section)),
  emptyPart: onStudent((year, b) =>
    year.hide((record) => record.part === pick(['T1', 'T2', 'bulk'], b)),
  ),
  addResit: onStudent((year) => year.listed('grades').length || year.add('grades', 0)),
  expireTokens: ({ register }) => register.tokens.clear(),
  changePassword({ register }, a, b) {
    const account = pick(register.accounts, a);
    account.password += `-${b}`;
    register.tokens.forEach(
      (token, key) => token.account === account && register.tokens.delete(key),
    );
  },
  emptyForSummer: onStudent((year, b) => {
    year.hide((record) => b % 3 > 0 || record.section !== 'communications');
    year.hidesYear ||= b % 3 === 1;
  }),
  comeBack: onStudent((year) => year.listAll()),
  newYear: onStudent(({ key, year }, _, { register }) => register.startYear(key, year + 1)),
  leaveOrReturn({ register }, a, b) {
    const { listed, students } = pick(register.accounts, a);
    const id = pick(students, b);
    if (b % 3 || !listed.delete(id)) listed.add(id);
  },
};

const WEIGHTS = {
  sync: 9,
  syncEveryone: 4,
  signIn: 3,
  flag: 4,
  note: 2,
  add: 3,
  edit: 3,
  remove: 2,
  renumber: 2,
  comeBack: 2,
};
const names = Object.keys({ ...USER_STEPS, ...SCHOOL_STEPS });
const sometimes = (arbitrary, oneIn) =>
  fc.oneof({ arbitrary: fc.constant(null), weight: oneIn - 1 }, { arbitrary, weight: 1 });
const below = (limit) => fc.noBias(fc.nat(limit - 1));

export const stepArbitrary = fc.record(
  {
    name: fc.noBias(
      fc.constantFrom(...names.flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))),
    ),
    a: below(60),
    b: below(840),
    /** The turns of the event loop that each request takes, which decide the order of replies. */
    delays: fc.array(below(3), { minLength: 1, maxLength: 5 }),
    /** The step happens this many turns into a sync. */
    duringSync: sometimes(below(4), 6),
    trouble: sometimes(
      fc.record({
        kind: fc.constantFrom('crash', 'fullDisk'),
        after: fc.oneof(below(8), below(40), below(160)),
      }),
      3,
    ),
    bad: sometimes(
      fc.record({
        kind: fc.constantFrom(...BAD_REPLY_KINDS),
        targets: fc.subarray([...SECTION_NAMES, 'documents', 'signIn']),
        times: fc.constantFrom(1, 3, 100),
      }),
      4,
    ),
  },
  { noNullPrototype: true },
);
