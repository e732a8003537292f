import assert from 'node:assert/strict';
import { test } from 'node:test';
import { annotateLessons } from '../../utils/annotations.js';
import { mergeLessons } from '../../utils/lessons.js';
import { anyLessonRows, forAll, lessonRow } from './helpers.js';

const written = (hours, change) =>
  hours.map((hour) => ({
    ...lessonRow(hour),
    note: '',
    isBookmarked: false,
    isCaughtUp: false,
    ...change,
  }));

function shown(topicsByHour, annotations) {
  const rows = Object.entries(topicsByHour).map(([hour, topic]) => lessonRow(Number(hour), topic));
  return annotateLessons(mergeLessons(rows), annotations).map((lesson) => [
    lesson.hours,
    lesson.note,
    ...['isBookmarked', 'isCaughtUp', 'isOrphan'].filter((flag) => lesson[flag]),
  ]);
}

const everything = written([3, 4], { note: 'Ask', isBookmarked: true, isCaughtUp: true });
const kept = ['Ask', 'isBookmarked', 'isCaughtUp'];

test('a note, a bookmark and "Caught up" stay when a lesson is rewritten, split or cut', () => {
  assert.deepEqual(shown({ 3: 'New', 4: 'New' }, everything), [[[3, 4], ...kept]]);
  assert.deepEqual(shown({ 3: 'One', 4: 'Two' }, everything), [
    [[3], ...kept],
    [[4], ...kept],
  ]);
  assert.deepEqual(shown({ 3: 'One' }, everything), [[[3], ...kept]]);
});

test('lessons that merge keep the notes of both', () => {
  const apart = [
    ...written([3], { note: 'First', isCaughtUp: true }),
    ...written([4], { note: 'Second', isBookmarked: true }),
  ];
  assert.deepEqual(shown({ 3: 'One', 4: 'One' }, apart), [
    [[3, 4], 'First\n\nSecond', 'isBookmarked', 'isCaughtUp'],
  ]);
});

test('a note outlives its lesson, and a bare tick does not show', () => {
  assert.deepEqual(shown({}, everything), [[[3, 4], ...kept, 'isOrphan']]);
  assert.deepEqual(shown({}, written([3], { isCaughtUp: true })), []);
});

test('whatever the school does to the lessons, each note shows on its day and subject', () => {
  forAll(anyLessonRows, anyLessonRows, (before, after) => {
    const annotations = mergeLessons(before).flatMap(({ key, hours, date, subjectKey }) =>
      written(hours, { date, subjectKey, note: `About ${key}.` }),
    );
    const lessons = annotateLessons(mergeLessons(after), annotations);
    for (const { date, subjectKey, note } of annotations) {
      assert.ok(
        lessons.some(
          (each) =>
            each.date === date && each.subjectKey === subjectKey && each.note.includes(note),
        ),
      );
    }
  });
});
