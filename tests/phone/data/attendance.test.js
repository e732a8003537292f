// Attendance and What I missed, from real SQLite. 2 March 2026 is a Monday.
import { setAllCaughtUp, setCaughtUp } from '../../../data/db/caughtUp';
import { attendanceRecord, subjectsMissed } from '../../../data/reads/attendance';
import { missedWork } from '../../../data/reads/missed';
import { missedLately } from '../../../data/reads/overview';
import { shiftDay } from '../../../utils/days';
import { signedIn } from '../harness/diary';
import { absence, controls, fillRegisters, homework, PARENT } from '../harness/register';
import { serve, TODAY, topic } from '../harness/register';

const march = (day) => `2026-03-${`${day}`.padStart(2, '0')}`;
const taught = (date, hour, text, subject = 'Maths') =>
  topic(`${date}-${hour}-${text}`, { date, hour, topic: text, subject });
const schoolDay = (date, ...hours) =>
  hours.map((hour) => taught(date, hour, `${date.slice(8)}.${hour}`));
const topicsOf = (lessons) => lessons.map((lesson) => lesson.topic);

let diary;
async function synced(sections) {
  await fillRegisters();
  await controls.emptyRegister('s-1');
  await serve('s-1', sections);
  diary = await signedIn(PARENT);
}
const timesAway = async (params) =>
  (await diary.read(missedWork, { limit: 9, today: march(13), ...params })).timesAway;

test('times away hold the lessons missed and the homework set meanwhile', async () => {
  await synced({
    attendance: [
      absence(1, { date: march(6), hours: 2 }),
      absence(2, { date: march(9), hours: 0 }),
      absence(3, { date: march(11), type: 'late', hours: 1 }),
      absence(4, { date: march(12), type: 'earlyExit', hours: 1, justified: undefined }),
      absence(5, { date: march(13), hours: 1 }),
      absence(6, { date: march(5), type: 'late', hours: 0.25 }),
    ],
    topics: [5, 6, 9, 11, 12, 13].flatMap((day) => schoolDay(march(day), 1, 2)),
    homework: [
      homework(1, { assignedOn: march(6), dueOn: march(30), text: 'Set while away' }),
      homework(2, { assignedOn: march(5), dueOn: march(9), text: 'Set before' }),
      homework(3, { dueOn: march(10), text: 'Undated' }),
      homework(4, { assignedOn: march(2), dueOn: march(9), text: 'Written test' }),
    ],
  });
  const all = await timesAway();
  expect(all.map(({ days, lessons, remark }) => [days, topicsOf(lessons), remark])).toEqual([
    [[march(13)], [], 'unknownHours'],
    [[march(12)], ['12.2'], null],
    [[march(11)], ['11.1'], null],
    [[march(6), march(9)], ['06.1', '06.2', '09.1', '09.2'], null],
    [[march(5)], [], 'noWholeLesson'],
  ]);
  expect(all[3]).toMatchObject({
    stillDue: [{ text: 'Set while away' }],
    tests: [{ text: 'Written test' }],
    pastDue: [{ text: 'Undated' }],
  });
  expect(await timesAway({ date: march(9) })).toEqual([all[3]]);
  expect(await diary.read(attendanceRecord)).toMatchObject({
    totals: { daysAbsent: 2, lateEntries: 2, earlyExits: 1, hoursAbsent: 1, toJustify: 5 },
    share: { total: 12, missed: 7.25, percent: 40, hasHours: true, uncounted: 0 },
  });
  expect(await diary.read(missedLately, { today: march(13) })).toHaveLength(6);
  expect([...(await diary.read(subjectsMissed))]).toEqual([['maths', { hours: 6, lessons: 0 }]]);
});

test('a register without hours counts lessons', async () => {
  await synced({
    attendance: [absence(1, { date: march(2) }), absence(2, { date: march(3), type: 'late' })],
    topics: [2, 3].flatMap((day) =>
      ['Sets', 'Lines'].map((text) => taught(march(day), null, text)),
    ),
    homework: [homework(1, { assignedOn: march(2), dueOn: null })],
  });
  const [late, absent] = await timesAway();
  expect(late).toMatchObject({ lessons: [], pastDue: [], remark: 'unknownHours' });
  expect(topicsOf(absent.lessons).sort()).toEqual(['Lines', 'Sets']);
  expect(absent.pastDue).toMatchObject([{ dueOn: march(3), isInferred: true }]);
  const { share } = await diary.read(attendanceRecord);
  expect(share).toEqual({ percent: 50, total: 4, missed: 2, hasHours: false, uncounted: 1 });
  expect([...(await diary.read(subjectsMissed))]).toEqual([['maths', { hours: 0, lessons: 2 }]]);
});

test('an early exit today counts back from where that weekday usually ends', async () => {
  const lastWeek = schoolDay(shiftDay(TODAY, -7), 1, 2, 3, 4, 5);
  await synced({
    attendance: [absence(1, { type: 'earlyExit', hours: 2 })],
    topics: [...lastWeek, ...schoolDay(TODAY, 1, 2, 3)],
  });
  expect((await timesAway())[0].lessons).toEqual([]);
  await serve('s-1', { topics: [...lastWeek, ...schoolDay(TODAY, 1, 2, 3, 4, 5)] });
  await diary.refresh();
  expect((await timesAway())[0].lessons).toMatchObject([{ hours: [4] }, { hours: [5] }]);
});

test('unticking all lessons leaves those that were ticked by hand', async () => {
  await synced({
    attendance: [absence(1, { date: march(2) })],
    topics: schoolDay(march(2), 1, 2, 3),
  });
  const [{ lessons }] = await timesAway();
  const keys = lessons.flatMap((lesson) => lesson.keys);
  async function ticksAfter(change, params) {
    await diary.write(change, params);
    return (await timesAway())[0].lessons.map((lesson) => Number(lesson.isCaughtUp)).join('');
  }
  expect(await ticksAfter(setCaughtUp, { keys: lessons[0].keys, isOn: true })).toBe('100');
  expect(await ticksAfter(setAllCaughtUp, { keys, isOn: true })).toBe('111');
  expect(await ticksAfter(setAllCaughtUp, { keys, isOn: false })).toBe('100');
  expect(await ticksAfter(setCaughtUp, { keys, isOn: true })).toBe('111');
  expect(await ticksAfter(setAllCaughtUp, { keys, isOn: false })).toBe('000');
});
