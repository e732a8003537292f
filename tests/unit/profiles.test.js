import assert from 'node:assert/strict';
import { test } from 'node:test';
import { activeProfileOf, familyOf, initialsOf } from '../../utils/profiles.js';

const profile = (
  id,
  studentId,
  { role = 'parent', lastAuthError = null, isPast = false } = {},
) => ({
  id,
  studentId,
  isPast,
  isListed: true,
  account: { role, lastAuthError },
});

test("a child is in the family once, through a parent's account even if that is signed out", () => {
  const [own, past] = [
    profile('own', 'ada', { role: 'student' }),
    profile('past', 'ada', { isPast: true }),
  ];
  const ids = (parents) =>
    familyOf([past, own, parents, profile('brother', 'leo')]).map(({ id }) => id);
  assert.deepEqual(ids(profile('parents', 'ada')), ['parents', 'brother']);
  assert.deepEqual(ids(profile('parents', 'ada', { lastAuthError: 'rejected' })), [
    'parents',
    'brother',
  ]);
});

test('with no active profile on record, a current year is shown', () => {
  const profiles = [profile('past', 'ada', { isPast: true }), profile('now', 'ada')];
  assert.deepEqual(
    ['past', 'gone', null].map((id) => activeProfileOf(profiles, id).id),
    ['past', 'now', 'now'],
  );
  assert.equal(activeProfileOf([], 'gone'), null);
});

test('initials are the first and last, as whole characters', () => {
  assert.deepEqual([' anna  maria élan ', 'Leo', '🦊'].map(initialsOf), ['AÉ', 'L', '🦊']);
});
