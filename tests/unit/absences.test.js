import assert from 'node:assert/strict';
import { test } from 'node:test';
import { attendanceTotals } from '../../utils/attendance.js';
import {
  hasKnownHours,
  isHomeworkOfSpell,
  missedPartOf,
  spellsOf,
  undatedHomeworkHorizon,
} from '../../utils/missed.js';
import { eventOn } from './helpers.js';

const [THU, FRI, SAT, MON, TUE, WED] = ['05', '06', '07', '09', '10', '11'].map(
  (day) => `2026-03-${day}`,
);
const noWeekendLessons = () => false;
const spellDays = (events, hasLessons = noWeekendLessons) =>
  spellsOf(events, hasLessons).map((spell) => spell.days);

test('a day absent counts once, and parts of a day are totalled apart', () => {
  const events = [
    eventOn(THU),
    eventOn(THU),
    eventOn(FRI, 'absence', 2),
    eventOn(FRI, 'late', 1, { justified: false }),
    eventOn(FRI, 'earlyExit', 1),
  ];
  assert.deepEqual(attendanceTotals(events), {
    daysAbsent: 1,
    lateEntries: 1,
    earlyExits: 1,
    hoursAbsent: 2,
    toJustify: 1,
  });
});

test('days away in a row are one spell, also across a weekend, newest first', () => {
  const events = [MON, WED, THU, FRI, FRI].map((day) => eventOn(day));
  assert.deepEqual(spellDays(events), [[WED], [THU, FRI, MON]]);
});

test('a Saturday at school ends a spell, and a part of a day is its own', () => {
  assert.deepEqual(
    spellDays([eventOn(FRI), eventOn(MON)], (day) => day === SAT),
    [[MON], [FRI]],
  );
  assert.deepEqual(spellDays([eventOn(MON), eventOn(TUE, 'late', 1), eventOn(WED)]), [
    [WED],
    [TUE],
    [MON],
  ]);
});

test('the hours missed follow from the event, and are never guessed', () => {
  const cases = [
    ['absence', null, [1, 2, 3, 4, 5], 'missed'],
    ['late', 2, [1, 2], 'missed'],
    ['earlyExit', 2, [4, 5], 'probably'],
    ['absence', 2, [], null],
    ['late', null, [], null],
    ['earlyExit', null, [], null],
  ];
  for (const [type, hours, missedHours, away] of cases) {
    const event = eventOn(MON, type, hours, { lastHour: 5 });
    assert.deepEqual(missedPartOf({ hours: [1, 2, 3, 4, 5] }, [event]), { missedHours, away });
    assert.equal(hasKnownHours(event), away !== null);
  }
});

test("a spell's homework was set in it or, with no such date, is due within a week of the return", () => {
  const [spell] = spellsOf([eventOn(THU), eventOn(FRI)], noWeekendLessons);
  const horizon = undatedHomeworkHorizon(spell, noWeekendLessons);
  const cases = [
    [FRI, '2026-05-01', true],
    [MON, TUE, false],
    [null, '2026-03-04', false],
    [null, THU, true],
    [null, '2026-03-16', true],
    [null, '2026-03-17', false],
  ];
  for (const [assignedOn, dueOn, isListed] of cases) {
    assert.equal(isHomeworkOfSpell({ assignedOn, dueOn }, spell.days, horizon), isListed, dueOn);
  }
});
