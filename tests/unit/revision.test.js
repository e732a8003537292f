import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_RANGE, revisionDays, studyList, studyProgress } from '../../utils/revision.js';

const march = (day) => `2026-03-0${day}`;
const lesson = (day, topic, more) => ({ date: march(day), topic, keys: [`k${day}`], ...more });
const listOf = (lessons, more) =>
  studyList({ lessons, homework: [], revisedKeys: new Set(), ...more });
const titles = (topics) => topics.map(({ topic }) => topic);

test('revision starts from the last written test, not from a later oral mark', () => {
  const marks = [
    { date: march(9), kind: 'oral' },
    { date: march(5), kind: 'written' },
    { date: march(2), kind: 'written' },
  ];
  assert.deepEqual(revisionDays(DEFAULT_RANGE, marks), { from: march(5), to: null });
  assert.deepEqual(revisionDays(DEFAULT_RANGE, [marks[0]]), { from: null, to: null });
  assert.deepEqual(revisionDays({ kind: 'lastMark' }, marks), { from: march(9), to: null });
  assert.deepEqual(revisionDays({ kind: 'lastMark' }, []), { from: null, to: null });
});

test('revision runs from a chosen mark, or between two dates in either order', () => {
  const [from, to] = [march(2), march(5)];
  assert.deepEqual(revisionDays({ kind: 'mark', from }, []), { from, to: null });
  assert.deepEqual(revisionDays({ kind: 'dates', from, to }, []), { from, to });
  assert.deepEqual(revisionDays({ kind: 'dates', from: to, to: from }, []), { from, to });
});

test('a repeated topic is one item with its lessons and notes, and an empty one is left out', () => {
  const topics = listOf([
    lesson(2, 'Continuità', { note: 'Hard' }),
    lesson(3, null),
    lesson(4, 'Limits'),
    lesson(5, "CONTINUITA' .", { note: 'Ask' }),
  ]);
  assert.deepEqual(titles(topics), ['Continuità', 'Limits']);
  assert.deepEqual(topics[0].keys, ['k2', 'k5']);
  assert.deepEqual(topics[0].notes, ['Hard', 'Ask']);
});

test('homework stands once, with the last topic of the day that set it', () => {
  const homework = [{ assignedOn: march(2) }, { assignedOn: march(3) }];
  const topics = listOf([lesson(2, 'Sets'), lesson(2, 'Lines'), lesson(3, 'Sets')], { homework });
  assert.deepEqual(
    topics.map((topic) => topic.homework),
    [[homework[1]], [homework[0]]],
  );
});

test('a revised topic that is taught again is to revise again', () => {
  const revisedKeys = new Set(['k2', 'k3']);
  const lessons = [lesson(2, 'Sets'), lesson(3, 'Lines')];
  assert.deepEqual(studyProgress(listOf(lessons, { revisedKeys })), { revised: 2, total: 2 });
  const later = listOf([...lessons, lesson(4, 'Sets')], { revisedKeys });
  assert.deepEqual(studyProgress(later), { revised: 1, total: 2 });
});

test('the last test itself is nothing to revise, but a new topic of its day is', () => {
  const lessons = [
    lesson(2, 'Written test. Sets'),
    lesson(2, 'Lines'),
    lesson(4, 'The ratio test'),
  ];
  assert.deepEqual(titles(listOf(lessons, { testDay: march(2) })), ['Lines', 'The ratio test']);
});

test('how a lesson was spent does not make its topic another one, but its content does', () => {
  const titlesOf = (...topics) => titles(listOf(topics.map((topic) => lesson(2, topic))));
  assert.deepEqual(
    titlesOf('Limits: exercises', 'Oral tests. Limits', 'Limits (part 2)', 'Limits - review'),
    ['Limits'],
  );
  assert.deepEqual(titlesOf('Correzione compiti\nLa parabola', 'La parabola; esercizi.'), [
    'La parabola',
  ]);
  const others = [
    'Grammar: the passive',
    'Grammar: the past',
    'Inferno: 1',
    'Inferno: 5',
    'Limiti. Esercizi sulle derivate',
    'Esercizi',
    'x: y = 1.5',
    '...',
  ];
  assert.deepEqual(titlesOf(...others), others);
});
