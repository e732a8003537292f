import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSameAccount, findSameStudentId } from '../../utils/identity.js';
import { scopeOfRemoval } from '../../utils/removals.js';
import { isSameYear, yearEndedBy } from '../../utils/schoolYears.js';

const account = (id, userCode = id) => ({ id, userCode, schoolCode: 'ABCD', role: 'parent' });
const [mother, father] = [account('mother'), account('father')];
const profile = (id, owner, fields) => ({
  ...{ id, account: owner, accountId: owner.id, studentId: 'giulia', remoteStudentId: '1' },
  ...{ studentName: 'Giulia Conti', isPast: false, isListed: true, createdAt: id, ...fields },
});
const student = (name) => ({ remoteStudentId: '1', name });

test('a respelled year is the same year', () => {
  for (const label of ['2026/2027', '2026-27', 'a.s. 2026 – 2027', '26/27', '2026']) {
    assert.ok(isSameYear('2026/27', label), label);
  }
  for (const label of ['2027/28', '25/26', 'Fifth', null]) assert.ok(!isSameYear('2026/27', label));
  assert.ok(isSameYear('Fifth', 'FIFTH'));
});

test('a label ends a year that starts in another calendar year, and no label ends none', () => {
  const current = { schoolYear: '2026/27' };
  assert.deepEqual(yearEndedBy('2027-2028', current), current);
  assert.equal(yearEndedBy('2026-2027', current), null);
  assert.equal(yearEndedBy(null, current), null);
});

test('a first label makes records from before its August the year before', () => {
  const ended = (fields) => yearEndedBy('2026/27', { schoolYear: null, ...fields });
  assert.deepEqual(ended({ middleDay: '2026-07-31' }), { schoolYear: '2025/26' });
  assert.equal(ended({ middleDay: '2026-08-01', isClosed: true }), null);
  assert.equal(ended({ middleDay: null, isClosed: false }), null);
});

test('a student is known by id within an account, and also by name across accounts', () => {
  const profiles = [profile('a', mother)];
  assert.equal(findSameStudentId(profiles, mother, student('Giulia Rossi')), 'giulia');
  assert.equal(findSameStudentId(profiles, father, student('CONTI  Giùlia')), 'giulia');
  assert.equal(findSameStudentId(profiles, father, student('Luca Verdi')), undefined);
  const elsewhere = { ...father, schoolCode: 'WXYZ' };
  assert.equal(findSameStudentId(profiles, elsewhere, student('Giulia Conti')), undefined);
});

test('a user code in another case is the same account only if it sees the same student', () => {
  const household = { accounts: [mother], profiles: [profile('a', mother)] };
  const typed = account('', 'MOTHER');
  assert.equal(findSameAccount(household, typed, [student('Giulia Conti')]), mother);
  assert.equal(findSameAccount(household, typed, [student('Luca Verdi')]), undefined);
  assert.equal(findSameAccount(household, account('', 'mother'), []), mother);
  assert.equal(findSameAccount(household, { ...mother, role: 'student' }, []), undefined);
});

test('a removal takes a past year alone, a student who left whole, and an empty account', () => {
  const all = [
    profile('past', mother, { isPast: true }),
    profile('left', mother, { isListed: false }),
    profile('served', father),
  ];
  const scope = (removal) => {
    const { profiles, accountId, students } = scopeOfRemoval(all, removal);
    return [profiles.map(({ id }) => id), accountId, students[0]?.staysOnDevice];
  };
  assert.deepEqual(scope({ profileId: 'past' }), [['past'], undefined, true]);
  assert.deepEqual(scope({ profileId: 'left' }), [['left', 'past'], 'mother', true]);
  assert.deepEqual(scope({ profileId: 'served' }), [[], undefined, undefined]);
  assert.deepEqual(scope({ accountId: 'father' }), [['served'], 'father', true]);
});
