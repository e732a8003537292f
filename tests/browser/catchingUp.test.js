// What did I miss.
import assert from 'node:assert/strict';
import { share, tick } from './support/actions.js';
import { event, homework, lesson } from './support/records.js';
import { appTest } from './support/suite.js';

const A_LESSON = /^Hours? \d/;

const ILLNESS = {
  attendance: [event('absence', '2026-11-13'), event('absence', '2026-11-16')],
  topics: [
    lesson('Maths', '2026-11-12', 1, 'Sets'),
    lesson('Maths', '2026-11-13', 1, 'Limits'),
    lesson('Art', '2026-11-13', 2, 'Giotto'),
    lesson('Maths', '2026-11-16', 2, 'Asymptotes'),
    lesson('Art', '2026-11-17', 1, 'Masaccio'),
  ],
  homework: [
    homework('Maths', '2026-11-19', 'Page 40', { assignedOn: '2026-11-13' }),
    homework('Maths', '2026-11-16', 'Set before', { assignedOn: '2026-11-12' }),
    homework('Art', '2026-11-24', 'Bring a pencil'),
    homework('Art', '2026-11-25', 'Due much later'),
  ],
};

appTest(
  'offline, a student catches up after two days’ illness',
  { giulia: ILLNESS },
  async (app) => {
    await app.setOffline(true);
    await app.choose('Attendance');
    await app.press('Absence, Mon 16 Nov');
    await app.shows('Fri 13 Nov – Mon 16 Nov 2 days absent', '3 of 3 lessons left');
    await tick(app, 'Caught up, Maths, Fri 13 Nov');
    await tick(app, 'Page 40');
    await app.shows('2 of 3 lessons left', 'Bring a pencil Due Tue 24 Nov · No date of setting');

    await app.press('Hour 1, Fri 13 Nov, Limits');
    await app.shows('Never sent to the school, but anyone using this device can see it.');
    await app.has('checkbox', 'Caught up', { checked: true });
    await app.has('checkbox', 'Page 40', { checked: true });
    await app.field('My note').pressSequentially('Ask Zoë about epsilon');
    await app.back();
    assert.equal(
      await share(app, 'Share catch-up list'),
      `What I missed · Fri 13 Nov – Mon 16 Nov

Art
• Fri 13 Nov · Hour 2 · Missed: Giotto

Maths
• Fri 13 Nov · Hour 1 · Missed: Limits
• Mon 16 Nov · Hour 2 · Missed: Asymptotes

Homework
• Maths · Due Thu 19 Nov: Page 40
• Art · Due Tue 24 Nov: Bring a pencil`,
    );
    await tick(app, 'Caught up on all');
    await app.shows('All caught up');

    await app.back();
    await app.choose('Agenda', 'Lesson topics');
    await app.field('Search lessons').fill('epsilon zoe');
    await app.lists('button', A_LESSON, [
      'Hour 1, Maths, Limits, Fri 13 Nov, My note: Ask Zoë about epsilon, Missed, Caught up, Homework set',
    ]);
  },
);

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
  homework: [],
};

appTest(
  'part-days miss only their hours, and unknown hours are not guessed',
  { giulia: PART_DAYS },
  async (app) => {
    await app.choose('Agenda', 'Lesson topics');
    await app.press('What I missed');
    await app.lists('button', A_LESSON, [
      'Hour 4, Wed 11 Nov, Cicero, Probably missed',
      'Hour 1, Mon 9 Nov, Giotto, Missed',
      'Hours 2–3, Mon 9 Nov, Limits, Missed hour 2',
    ]);
    await app.shows(
      'Fri 13 Nov Absence · 2 hours The register does not say which hours were missed.',
    );
    await app.press('Lessons of that day');
    await app.has('tab', 'Lesson topics', { selected: true });
    await app.has('heading', 'Friday 13 November');
  },
);
