import assert from 'node:assert/strict';
import { test } from 'node:test';
import { annotateLessons } from '../../utils/annotations.js';
import { mergeLessons } from '../../utils/lessons.js';
import { lessonRow } from './helpers.js';

const rowAt = (hour, topic) => ({ ...lessonRow(hour, topic), key: `row ${hour}` });

const written = (hours, change) =>
  hours.map((hour) => ({
    ...rowAt(hour),
    groupId: `${hours}`,
    note: '',
    isBookmarked: false,
    ...change,
  }));

function shown(topicsByHour, annotations) {
  const rows = Object.entries(topicsByHour).map(([hour, topic]) => rowAt(Number(hour), topic));
  return annotateLessons(mergeLessons(rows), annotations).map((lesson) => [
    lesson.hours,
    lesson.note,
    ...['isBookmarked', 'isOrphan'].filter((flag) => lesson[flag]),
  ]);
}

const everything = written([3, 4], { note: 'Ask', isBookmarked: true });
const kept = ['Ask', 'isBookmarked'];

test('a note and a bookmark stay when a lesson is rewritten, split or cut', () => {
  assert.deepEqual(shown({ 3: 'New', 4: 'New' }, everything), [[[3, 4], ...kept]]);
  assert.deepEqual(shown({ 3: 'One', 4: 'Two' }, everything), [
    [[3], ...kept],
    [[4], ...kept],
  ]);
  assert.deepEqual(shown({ 3: 'One' }, everything), [[[3], ...kept]]);
});

test('lessons that merge keep the notes of both', () => {
  const apart = [
    ...written([3], { note: 'First' }),
    ...written([4], { note: 'Second', isBookmarked: true }),
  ];
  assert.deepEqual(shown({ 3: 'One', 4: 'One' }, apart), [
    [[3, 4], 'First\n\nSecond', 'isBookmarked'],
  ]);
});

test('a note outlives its lesson', () => {
  assert.deepEqual(shown({}, everything), [[[3, 4], ...kept, 'isOrphan']]);
});

test('a lesson keeps the note of an hour that it has lost', () => {
  const [noted, bare] = written([3, 4], { isBookmarked: true });
  assert.deepEqual(shown({ 4: 'One' }, [{ ...noted, note: 'Ask' }, bare]), [[[4], ...kept]]);
});
