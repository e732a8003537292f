import assert from 'node:assert/strict';
import { test } from 'node:test';
import { comingDaysOf, comingLessons } from '../../utils/comingLessons.js';
import { shortName } from '../../utils/timetable.js';

const [MONDAY, WEDNESDAY, THURSDAY] = ['2026-03-02', '2026-03-04', '2026-03-05'];

const usual = (weekday, subjectKey, ...hours) => ({ weekday, subjectKey, hours });
const signed = (date, subjectKey, ...hours) => ({ date, subjectKey, hours });

const TIMETABLE = [3, 4].flatMap((weekday) => [
  usual(weekday, 'art', 1),
  usual(weekday, 'maths', 2, 3),
  usual(weekday, 'latin', 4),
  usual(weekday, 'maths', 5),
]);

const coming = (more) =>
  comingLessons({
    days: [WEDNESDAY, THURSDAY],
    today: WEDNESDAY,
    timetable: TIMETABLE,
    recorded: [],
    lastTopics: [],
    homework: [],
    ...more,
  });

const outline = (more) =>
  coming(more).map(({ lessons }) =>
    lessons.map(({ subjectKey, hours }) => `${subjectKey}${hours.join('')}`).join(' '),
  );

test('the timetable speaks for today and the next four weeks, and never in a past year', () => {
  assert.equal(comingDaysOf(MONDAY, WEDNESDAY)[0], WEDNESDAY);
  assert.equal(comingDaysOf('2026-03-30', WEDNESDAY).length, 7);
  assert.deepEqual(comingDaysOf('2026-04-06', WEDNESDAY), []);
  assert.deepEqual(comingDaysOf('2026-02-23', WEDNESDAY), []);
  assert.deepEqual(comingDaysOf(MONDAY, null), []);
});

test('today goes on after its last recorded hour, and a day ahead around those signed early', () => {
  const recorded = [signed(WEDNESDAY, 'maths', 2), signed(THURSDAY, 'music', 4)];
  assert.deepEqual(outline({ recorded }), ['maths3 latin4 maths5', 'art1 maths23 maths5']);
  assert.equal(coming({ recorded: [signed(WEDNESDAY, 'music', 5)] })[0].day, THURSDAY);
});

test('without hours, a day goes on with the subjects that it has not had', () => {
  const timetable = [usual(3, 'art'), usual(3, 'maths')];
  assert.deepEqual(outline({ timetable, recorded: [signed(WEDNESDAY, 'maths')] }), ['art']);
  assert.equal(outline({ recorded: [signed(WEDNESDAY, 'maths')] })[0], 'art1 latin4');
});

test("homework shows once, at its subject's first lesson or else after the lessons", () => {
  const due = (subjectKey) => ({ subjectKey, dueOn: THURSDAY });
  const [wednesday, thursday] = coming({ homework: [due('maths'), due('music'), due(null)] });
  assert.deepEqual(
    thursday.lessons.map((lesson) => lesson.due),
    [[], [due('maths')], [], []],
  );
  assert.deepEqual([wednesday.alsoDue, thursday.alsoDue], [[], [due('music'), due(null)]]);
});

test('a cell holds the first and last word of a name, cut where they are too long', () => {
  const names = ['Maths', 'Philosophy', 'Physical education', 'Lingua e cultura inglese'];
  assert.deepEqual(
    names.map((name) => shortName(name, 7).join(' ')),
    ['Maths', 'Phil.', 'Phys. educ.', 'Lingua inglese'],
  );
});
