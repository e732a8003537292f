import assert from 'node:assert/strict';
import { event, GIULIA, lesson } from './support/records.js';
import { appTest } from './support/suite.js';

const AN_ENTRY = /^(Absence|Late entry|Early exit),/;
const A_DAY = /^\w+day \d/;
const flu = { justified: true, justification: { id: 1, date: '2026-11-04', reason: 'Flu' } };

const AUTUMN = {
  attendance: [
    event('late', '2026-10-20', { hours: 0.25, justified: true }),
    event('absence', '2026-11-02', flu),
    event('absence', '2026-11-03', { hours: 4, ...flu }),
    event('absence', '2026-11-05', { hours: 2 }),
    event('earlyExit', '2026-11-05', { justified: undefined }),
  ],
  topics: ['2026-10-20', '2026-11-02', '2026-11-03', '2026-11-05', '2026-11-06'].flatMap((date) =>
    [1, 2, 3, 4].map((hour) => lesson('Maths', date, hour, `Part ${hour}`)),
  ),
  homework: [],
};

appTest('the share, the calendar and the list tell one story', { giulia: AUTUMN }, async (app) => {
  await app.choose('Attendance');
  await app.shows(
    'Attended 49% of 20 recorded lesson hours',
    '1 early exit · 2 hours of part-day absence',
    'Not in the share: 1 event',
    '2 Days absent 1 Late entries 1 Still to justify',
  );
  await app.lists('button', AN_ENTRY, [
    'Absence, Thu 5 Nov · 2 hours, To justify',
    'Early exit, Thu 5 Nov',
    'Absence, Mon 2 Nov – Tue 3 Nov · 2 days, Justified, Flu · on Wed 4 Nov',
    'Late entry, Tue 20 Oct · 15 minutes, Justified',
  ]);
  await app.lists('button', A_DAY, [
    'Monday 2 November, Absence, Justified',
    'Tuesday 3 November, Absence, Justified',
    'Thursday 5 November, Absence, Early exit, To justify',
  ]);

  await app.press('Thursday 5 November');
  await app.shows('done in the school’s register', 'Also that day Early exit');
  await app.back();
  await app.press('Tuesday 3 November');
  await app.shows('Reason Flu Justified on Wednesday 4 November', 'What I missed 8 lessons');
  await app.lacks('Justified by', 'done in the school’s register');
  await app.back();

  await app.press('Previous month');
  await app.lists('button', A_DAY, ['Tuesday 20 October, Late entry, Justified']);
  assert.equal(await app.button('Previous month').isDisabled(), true);
});

appTest('with no lessons recorded there is no share', { giulia: { topics: [] } }, async (app) => {
  await app.choose('Attendance');
  await app.shows('Days absent 1 0 Late entries');
  await app.lacks('%');
});

appTest(
  'a justification and a new event are news until their rows were in view',
  { viewport: { width: 390, height: 1200 } },
  async (app) => {
    const justification = { id: 1, date: '2026-11-12', reason: 'Flu', justifiedBy: 'Elena Conti' };
    await app.controls.editRecord(GIULIA, 'attendance', 'a1', { justified: true, justification });
    await app.controls.addRecord(GIULIA, 'attendance', event('late', '2026-11-17'));
    await app.refresh();
    await app.choose('Attendance, 2 new');
    await app.lists('tab', 'Attendance', ['Attendance']);
    await app.lists('button', AN_ENTRY, [
      'Late entry, Tue 17 Nov, To justify, New',
      'Absence, Tue 10 Nov · Whole day, Justified, Changed, Flu · on Thu 12 Nov · by Elena Conti',
    ]);
    await app.choose('Grades', 'Attendance');
    await app.lacks('Changed', 'New');
  },
);
