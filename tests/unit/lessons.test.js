import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spellingKey } from '../../utils/folding.js';
import { mergeLessons, totalOf } from '../../utils/lessons.js';
import { anyLessonRows, forAll, lessonRow, withShuffle } from './helpers.js';

const cards = (rows) =>
  mergeLessons(rows).map(({ subject, hours, topic, teachers }) => [
    subject,
    hours,
    topic,
    teachers,
  ]);

test('neighbouring hours with one topic are one lesson, in whatever order they arrive', () => {
  const rows = [
    lessonRow(4, 'LIMITS'),
    lessonRow(3, 'Limits'),
    lessonRow(5, 'Series'),
    lessonRow(7, 'Series'),
  ];
  assert.deepEqual(cards(rows), [
    ['Maths', [3, 4], 'Limits', ['Rossi']],
    ['Maths', [5], 'Series', ['Rossi']],
    ['Maths', [7], 'Series', ['Rossi']],
  ]);
});

test('two teachers of one hour share a lesson, which counts once', () => {
  const rows = [lessonRow(2, 'Limits'), lessonRow(2, 'Limits', { teacher: 'Neri' })];
  assert.deepEqual(cards(rows), [['Maths', [2], 'Limits', ['Neri', 'Rossi']]]);
  assert.equal(totalOf(mergeLessons(rows)).hours, 1);
});

test("a support teacher's row without a topic is kept, after the lesson of its hour", () => {
  const rows = [
    lessonRow(2, null, { subject: 'Learning support', teacher: 'Neri' }),
    lessonRow(2, 'Limits'),
  ];
  assert.deepEqual(cards(rows), [
    ['Maths', [2], 'Limits', ['Rossi']],
    ['Learning support', [2], null, ['Neri']],
  ]);
  assert.equal(totalOf(mergeLessons(rows)).hours, 1);
});

test('merging loses no row, invents no hour and counts none twice', () => {
  const countOf = (rows, keyOf) => new Set(rows.map(keyOf)).size;
  forAll(anyLessonRows, (rows) => {
    const lessons = mergeLessons(rows);
    for (const { date, subject, hour, topic, teacher } of rows) {
      const holders = lessons.filter(
        (lesson) =>
          lesson.date === date && lesson.subject === subject && lesson.hours.includes(hour),
      );
      assert.equal(holders.length, 1);
      if (topic) assert.ok(holders[0].topic.toLowerCase().includes(topic.trim().toLowerCase()));
      if (teacher)
        assert.ok(holders[0].teachers.join().toLowerCase().includes(teacher.toLowerCase()));
    }
    assert.equal(
      lessons.flatMap((lesson) => lesson.hours).length,
      countOf(rows, (row) => row.date + row.subject + row.hour),
    );
    assert.equal(
      totalOf(lessons).hours,
      countOf(rows, (row) => row.date + row.hour),
    );
  });
});

test("the rows' order changes no lesson", () => {
  forAll(withShuffle(anyLessonRows), ([rows, shuffled]) => {
    assert.deepEqual(cards(shuffled), cards(rows));
  });
});

test('spellings of a subject are one subject', () => {
  assert.equal(new Set(['MATEMATICA', 'Matematica', 'Matematica '].map(spellingKey)).size, 1);
  assert.equal(spellingKey("ATTIVITA'  ALTERNATIVA"), spellingKey('Attività alternativa'));
});

test('rows without an hour never join, come last in their day and count as lessons', () => {
  const rows = [null, 1, null, 0].map((hour) => lessonRow(hour, 'Limits'));
  const lessons = mergeLessons(rows);
  assert.deepEqual(
    lessons.map((lesson) => lesson.hours),
    [[0, 1], [], []],
  );
  assert.deepEqual(totalOf(lessons), { hours: 2, lessonsWithoutHour: 2 });
});
