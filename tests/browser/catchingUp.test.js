// What did I miss.
import assert from 'node:assert/strict';
import { share, tick } from './support/actions.js';
import { PARENT } from './support/App.js';
import { event, GIULIA, homework, lesson } from './support/records.js';
import { appTest } from './support/suite.js';

const ILLNESS = {
  attendance: [event('absence', '2026-11-13'), event('absence', '2026-11-16')],
  topics: [
    lesson('Maths', '2026-11-12', 1, 'Sets'),
    lesson('Maths', '2026-11-13', 1, 'Limits'),
    lesson('Art', '2026-11-13', 2, 'Giotto'),
    lesson('Maths', '2026-11-16', 2, null, { id: 'unsigned' }),
    lesson('Art', '2026-11-17', 1, 'Masaccio'),
  ],
  homework: [
    homework('Maths', '2026-11-19', 'Page 40', { assignedOn: '2026-11-13' }),
    homework('Maths', '2026-11-16', 'Set before', { assignedOn: '2026-11-12' }),
    homework('Art', '2026-11-13', 'Written test', { assignedOn: '2026-11-06' }),
    homework('Art', '2026-11-24', 'Bring a pencil'),
    homework('Art', '2026-11-25', 'Due much later'),
  ],
};

appTest('offline, a student catches up after an illness', { giulia: ILLNESS }, async (app) => {
  await app.setOffline(true);
  await app.choose('Attendance');
  await app.press('Monday 16 November', 'What I missed');
  await app.shows(
    'Fri 13 Nov – Mon 16 Nov 2 days absent 3 of 3 lessons left · 2 homework items to do',
    /Homework still due .*Page 40.*Tests missed Written test.*Lessons of Fri 13 Nov Limits/,
    'Bring a pencil Due Tue 24 Nov · No date of setting',
  );
  assert.equal(
    await share(app, 'Share catch-up list'),
    `What I missed · Fri 13 Nov – Mon 16 Nov

Homework still due
• Maths · Due Thu 19 Nov: Page 40
• Art · Due Tue 24 Nov: Bring a pencil

Tests missed
• Art · Fri 13 Nov: Written test

Maths
• Fri 13 Nov · Hour 1 · Missed: Limits
• Mon 16 Nov · Hour 2 · Missed: No topic recorded

Art
• Fri 13 Nov · Hour 2 · Missed: Giotto`,
  );

  await tick(app, 'Caught up, Maths, Fri 13 Nov');
  await tick(app, 'Caught up on all');
  await app.shows('2 days absent 2 homework items to do');
  await app.checkbox('Caught up on all').click();
  await app.shows('2 of 3 lessons left');
  await app.press('Limits');
  await app.has('checkbox', 'Caught up', { checked: true });
  await app.back();
  for (const name of ['Caught up on all', 'Page 40', 'Bring a pencil']) await tick(app, name);
  await app.shows('All caught up');

  await app.setOffline(false);
  await app.controls.editRecord(GIULIA, 'topics', 'unsigned', { topic: 'Asymptotes' });
  await app.refresh();
  await app.shows('1 of 3 lessons left', 'Asymptotes');
  await app.has('checkbox', 'Caught up, Maths, Mon 16 Nov', { checked: false });
});

const PART_DAYS = {
  attendance: [
    event('late', '2026-11-09', { hours: 2 }),
    event('earlyExit', '2026-11-11', { hours: 1 }),
    event('absence', '2026-11-13', { hours: 2 }),
  ],
  topics: ['2026-11-09', '2026-11-11', '2026-11-13'].flatMap((date) => [
    lesson('Art', date, 1, 'Giotto'),
    lesson('Maths', date, 2, 'Limits'),
    lesson('Maths', date, 3, 'Limits'),
    lesson('Latin', date, 4, 'Cicero'),
  ]),
  homework: [
    homework('Art', '2026-11-20', 'Draw a chapel', { assignedOn: '2026-11-09' }),
    homework('Latin', '2026-11-20', 'Translate a letter', { assignedOn: '2026-11-09' }),
  ],
};

appTest(
  'part-days miss only their hours and homework, and unknown hours are not guessed',
  { giulia: PART_DAYS },
  async (app) => {
    await app.choose('Agenda', 'Lesson topics');
    await app.press('What I missed');
    await app.lists('button', /^(Giotto|Limits|Cicero),/, [
      'Cicero, Latin · Hour 4 · Probably missed',
      'Giotto, Art · Hour 1',
      'Limits, Maths · Hours 2–3 · Missed hour 2',
    ]);
    await app.shows(
      'Fri 13 Nov Absence · 2 hours The register does not say which hours were missed.',
      /Homework still due .*Draw a chapel.*Fri 13 Nov Absence/,
    );
    await app.lacks('Translate a letter');
    await app.press('Lessons of that day');
    await app.has('tab', 'Lesson topics', { selected: true });
    await app.has('heading', 'Friday 13 November');
  },
);

appTest(
  'lessons that were never downloaded are not said to be unrecorded',
  { prepare: (app) => app.controls.fail('topics', { status: 400 }) },
  async (app) => {
    await app.choose('Attendance');
    await app.press('Tuesday 10 November', 'What I missed');
    await app.shows('The lessons are not downloaded yet.');
    await app.lacks('No lessons are recorded');
  },
);

const WITHOUT_HOURS = {
  attendance: [event('absence', '2026-11-13')],
  topics: ['Limits', 'Series'].map((topic) => lesson('MATHS', '2026-11-13', null, topic)),
  homework: [homework('MATHS', null, 'Page 40', { assignedOn: '2026-11-13' })],
};

appTest(
  'a parent reads what a child missed on a register without hours, also once the year is past',
  { accounts: [PARENT], giulia: WITHOUT_HOURS },
  async (app) => {
    async function openList() {
      await app.choose('Attendance');
      await app.shows('of 2 recorded lessons');
      await app.press('Friday 13 November', 'What Giulia missed');
      await app.lists('button', /^(Limits|Series),/, ['Limits, Maths', 'Series, Maths']);
    }
    await openList();
    await app.shows(/Homework still due .*Page 40/);
    await app.back(2);

    await app.controls.startNewYear(GIULIA);
    await app.refresh();
    await app.shows('2027/28');
    await app.press('School year', '2026/27');
    await openList();
    await app.shows(/Earlier homework .*Page 40/);
    assert.equal(await app.checkbox('Caught up on all').isDisabled(), true);
  },
);
