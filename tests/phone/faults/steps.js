// What can happen in a step. Each gets the world, and two random numbers to choose with.
import fc from 'fast-check';
import { SECTION_NAMES } from '../../../contract/records';
import { annotate } from '../../../data/db/annotations';
import { setFlags } from '../../../data/db/flags';
import { attachmentDocuments } from '../../../data/sections';
import { phone } from '../harness/phone';
import { TODAY } from '../harness/register';
import { BAD_REPLY_KINDS } from './register';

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
  flag: onProfile((world, { id }, b) => {
    const section = pick(['homework', 'notes', 'grades', 'communications'], b >> 3);
    const [key, isOn] = [`${b % 2}#0`, b % 8 > 1];
    deed(world, id, `${section} ${key}`, isOn ? 'on' : undefined);
    return world.diary.db.write((sql) => setFlags(sql, id, { section, keys: [key], isOn }));
  }),
  note: onProfile((world, { id }, b) => {
    const lesson = { date: TODAY, subjectKey: 'maths', subject: 'Maths', hours: [1 + (b % 2)] };
    const note = b % 5 ? `Note ${b} in ${id}` : '';
    deed(world, id, `note ${lesson.hours}`, note || undefined);
    return world.diary.db.write((sql) => annotate(sql, id, { lessons: [lesson], note }));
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
  openAttachment: onProfile(({ diary }, { id, student, stamps }, b) => {
    const record = pick(stamps.communications.keys(), b) ?? 0;
    const url = `/students/${student.split('/')[1]}/communications/${record}`;
    const notice = { key: `${record}#0`, attachments: [{ name: 'a.pdf', url }] };
    return diary.documents.obtain(id, attachmentDocuments(notice)[0]);
  }),
  clearCache({ diary, step }) {
    step.clears = true;
    return diary.clearCache();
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
  act(world.register, pick(world.register.students.values(), a), b);

export const SCHOOL_STEPS = {
  edit: onStudent((register, student, b) =>
    register.put(student, pick(SECTION_NAMES, b), (b >> 4) % 3),
  ),
  withdraw: onStudent((_, student, b) =>
    student.stamps[pick(SECTION_NAMES, b)].delete((b >> 4) % 2),
  ),
  expireTokens: ({ register }) => register.tokens.clear(),
  changePassword({ register }, a, b) {
    const account = pick(register.accounts, a);
    account.password += `-${b}`;
    register.tokens.forEach(
      (token, key) => token.account === account && register.tokens.delete(key),
    );
  },
  emptyForSummer: onStudent((_, student, b) =>
    Object.assign(student, { isEmptied: true, hidesYear: b % 2 === 0 }),
  ),
  comeBack: onStudent((_, student) =>
    Object.assign(student, { isEmptied: false, hidesYear: false }),
  ),
  newYear: onStudent((register, student) => {
    student.year++;
    register.fill(student);
  }),
  leaveOrReturn({ register }, a, b) {
    const { listed, students } = pick(register.accounts, a);
    const id = pick(students, b);
    if (b % 3 || !listed.delete(id)) listed.add(id);
  },
};

const WEIGHTS = { sync: 6, edit: 5, signIn: 3, flag: 3, note: 2, syncEveryone: 2, withdraw: 2 };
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
