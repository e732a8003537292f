import assert from 'node:assert/strict';
import { test } from 'node:test';
import { diceFor } from '../../server/connectors/demo/dice.js';
import { shiftDay } from '../../utils/days.js';
import { distinct, range } from '../../utils/lists.js';
import {
  HISTORY_DAYS,
  nextUsualDay,
  usualLessonsOn,
  usualTimetable,
} from '../../utils/timetable.js';

const FIRST_MONDAY = '2025-09-15';
const dayIn = (week, weekday) => shiftDay(FIRST_MONDAY, week * 7 + weekday - 1);
const THURSDAY = 4;

const row = (date, hour, subject, hasTopic = true) => ({
  date,
  hour,
  subject,
  subjectKey: subject.toLowerCase(),
  hasTopic,
});

/** A Thursday a week, each given as its subjects from the first hour on. */
const thursdays = (weeks) =>
  weeks.flatMap((subjects, week) =>
    subjects.flatMap((subject, index) =>
      subject ? [row(dayIn(week, THURSDAY), index + 1, subject)] : [],
    ),
  );

const times = (count, subjects) => Array(count).fill(subjects);
const withoutHours = (rows) => rows.map((each) => ({ ...each, hour: null }));

function nextThursday(rows, weekCount) {
  const timetable = usualTimetable(rows, dayIn(weekCount, 1));
  return usualLessonsOn(timetable, dayIn(weekCount, THURSDAY)).map(({ subject, hours }) =>
    [subject, ...hours].join(' '),
  );
}

const usualAfter = (weeks, change = (rows) => rows) =>
  nextThursday(change(thursdays(weeks)), weeks.length);

test('three weeks of a new subject replace ten of the old, wherever a substitute came in', () => {
  for (const place of range(10, 13)) {
    const weeks = [...times(10, ['Latin']), ...times(3, ['Physics'])].toSpliced(place, 0, ['Art']);
    assert.deepEqual(usualAfter(weeks), ['Physics 1']);
    assert.deepEqual(usualAfter(weeks, withoutHours), ['Physics']);
  }
});

test('a substitute, an extra hour or an unsigned hour last week changes nothing', () => {
  const weeks = [...times(5, ['Latin', 'Maths', 'Maths']), ['Art', 'Maths', null, 'Music']];
  assert.deepEqual(usualAfter(weeks), ['Latin 1', 'Maths 2 3']);
  assert.deepEqual(usualAfter(weeks, withoutHours), ['Latin', 'Maths']);
});

test('an hour that has been empty for three weeks is gone', () => {
  assert.deepEqual(usualAfter([...times(5, ['Latin', 'Art']), ...times(3, ['Latin'])]), [
    'Latin 1',
  ]);
});

test('a weekday without lessons for three school weeks is gone, and a holiday is not that', () => {
  const mondays = range(0, 7).map((week) => row(dayIn(week, 1), 1, 'Maths'));
  const rows = [...mondays, ...thursdays(times(5, ['Latin']))];
  const until = (week) => rows.filter(({ date }) => date < dayIn(week, 1));
  assert.deepEqual(nextThursday(until(7), 7), ['Latin 1']);
  assert.deepEqual(nextThursday(until(8), 8), []);
  assert.deepEqual(nextThursday(until(5), 7), ['Latin 1']);
});

test("a support teacher's rows and lessons without a subject are no part of it", () => {
  const weeks = [...times(4, ['Maths']), ['Art']];
  const others = range(0, 4).flatMap((week) => [
    row(dayIn(week, THURSDAY), 1, 'Support', false),
    row(dayIn(week, THURSDAY), 2, ''),
  ]);
  assert.deepEqual(nextThursday([...others, ...thursdays(weeks)], 5), ['Maths 1']);
});

test('hour 0 is an hour, and a subject sent both with and without hours shows once', () => {
  const rows = range(0, 3).flatMap((week) => [
    row(dayIn(week, THURSDAY), 0, 'Maths'),
    row(dayIn(week, THURSDAY), null, 'Maths'),
    row(dayIn(week, THURSDAY), null, 'Art'),
  ]);
  assert.deepEqual(nextThursday(rows, 4), ['Maths 0', 'Art']);
});

test('there is none in the first two weeks, nor once the lessons have long stopped', () => {
  assert.deepEqual(usualTimetable([], FIRST_MONDAY), []);
  assert.deepEqual(usualAfter(times(2, ['Latin'])), []);
  assert.deepEqual(usualAfter(times(3, ['Latin'])), ['Latin 1']);
  assert.deepEqual(nextThursday(thursdays(times(10, ['Latin'])), 13), []);
});

test("a subject's next usual day is after the given one, and unknown if it is never taught", () => {
  const mondays = range(0, 3).map((week) => row(dayIn(week, 1), 1, 'Latin'));
  const rows = [...mondays, ...thursdays(times(4, ['Latin', 'Art']))];
  const timetable = usualTimetable(rows, dayIn(4, 1));
  assert.equal(nextUsualDay(timetable, 'latin', dayIn(4, 1)), dayIn(4, THURSDAY));
  assert.equal(nextUsualDay(timetable, 'latin', dayIn(4, THURSDAY)), dayIn(5, 1));
  assert.equal(nextUsualDay(timetable, 'art', dayIn(4, THURSDAY)), dayIn(5, THURSDAY));
  assert.equal(nextUsualDay(timetable, 'music', dayIn(4, 1)), null);
});

const SUBJECTS = 'Maths Italian Latin English History Physics Science Art Sport Religion'.split(
  ' ',
);
const WEEKS = 36;
const HOLIDAY_WEEKS = [14, 15, 28];

/** A year with two changes of timetable, holidays, substitutes and hours left unsigned. */
function seededYear(seed) {
  const dice = diceFor('timetable', seed);
  const changes = [dice.between(4, 12), dice.between(17, 27)];
  const plans = range(0, 2).map(() =>
    range(1, 6).flatMap((weekday) =>
      range(1, dice.between(4, 6)).map((hour) => ({ weekday, hour, subject: dice.pick(SUBJECTS) })),
    ),
  );
  const planOf = (week) => plans[changes.filter((change) => change <= week).length];
  const rows = range(0, WEEKS - 1).flatMap((week) => {
    const freeWeekday = dice.chance(0.2) && dice.between(1, 6);
    return planOf(week)
      .filter(({ weekday }) => !HOLIDAY_WEEKS.includes(week) && weekday !== freeWeekday)
      .filter(() => !dice.chance(0.02))
      .map(({ weekday, hour, subject }) =>
        row(dayIn(week, weekday), hour, dice.chance(0.04) ? dice.pick(SUBJECTS) : subject),
      );
  });
  const isSettled = (week) =>
    [0, ...changes].every((change) => week < change || week >= change + 3);
  return { rows, weeks: range(0, WEEKS - 1).filter(isSettled) };
}

for (const [kind, asSent] of [
  ['with hours', (rows) => rows],
  ['without hours', withoutHours],
]) {
  test(`over a year ${kind}, 9 in 10 of next week's subjects are foretold, and foretold rightly`, () => {
    for (const seed of range(1, 12)) {
      const year = seededYear(seed);
      const rows = asSent(year.rows);
      const counts = { taught: 0, foretold: 0, right: 0 };
      for (const week of year.weeks) {
        const sunday = dayIn(week, 0);
        const between = (first, last) => rows.filter(({ date }) => date >= first && date <= last);
        const timetable = usualTimetable(between(shiftDay(sunday, -HISTORY_DAYS), sunday), sunday);
        const coming = between(dayIn(week, 1), dayIn(week, 7));
        const taught = distinct(coming.map((each) => `${each.date} ${each.hour} ${each.subject}`));
        const foretold = distinct(coming.map(({ date }) => date)).flatMap((date) =>
          usualLessonsOn(timetable, date).flatMap(({ hours, subject }) =>
            (hours.length ? hours : [null]).map((hour) => `${date} ${hour} ${subject}`),
          ),
        );
        counts.taught += taught.length;
        counts.foretold += foretold.length;
        counts.right += foretold.filter((each) => taught.includes(each)).length;
      }
      const outcome = `seed ${seed}: ${JSON.stringify(counts)}`;
      assert.ok(counts.taught > 400, outcome);
      assert.ok(counts.right >= 0.9 * Math.max(counts.taught, counts.foretold), outcome);
    }
  });
}
