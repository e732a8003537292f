// What did I miss, what should I revise, and the student's own notes.
import assert from 'node:assert/strict';
import { share, tick } from './support/actions.js';
import { event, GIULIA, homework, lesson, mark } from './support/records.js';
import { appTest } from './support/suite.js';

const A_LESSON = /^Hours? \d/;

async function writeNote(app, lessonName, text) {
  await app.press(lessonName);
  await app.field('My note').pressSequentially(text);
  await app.back();
}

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

const REVISED = {
  grades: [
    mark('Maths', '2026-09-21', '5'),
    mark('Maths', '2026-10-12', '6'),
    mark('Maths', '2026-11-04', '7'),
  ],
  topics: [
    lesson('Maths', '2026-09-15', 1, 'Sets'),
    lesson('Maths', '2026-09-28', 1, 'Lines'),
    lesson('Maths', '2026-10-19', 1, 'Circles'),
    lesson('Maths', '2026-11-10', 1, 'Limits'),
  ],
};

appTest('Revise lists a range, and remembers it', { giulia: REVISED }, async (app) => {
  const [sets, lines, circles] = [
    'Hour 1, Tue 15 Sep, Sets',
    'Hour 1, Mon 28 Sep, Lines',
    'Hour 1, Mon 19 Oct, Circles',
  ];
  const limits = 'Hour 1, Tue 10 Nov, Limits, My note: Hard, Missed';
  await app.press('Maths', 'Revise');
  await writeNote(app, 'Hour 1, Tue 10 Nov', 'Hard');
  await app.lists('button', A_LESSON, [limits]);
  assert.equal(
    await share(app, 'Share'),
    'Revise · Maths\n\nFrom Wed 4 Nov on\n• Tue 10 Nov · Hour 1 · Missed: Limits',
  );

  await app.choose('Since a mark');
  await app.lists('button', A_LESSON, [circles, limits]);
  await app.field('Mark').selectOption('2026-09-21');
  await app.lists('button', A_LESSON, [lines, circles, limits]);
  await app.choose('Between dates');
  await app.field('From').fill('2026-09-01');
  await app.field('To').fill('2026-09-28');
  await app.lists('button', A_LESSON, [sets, lines]);

  await app.open();
  await app.press('Maths', 'Revise');
  await app.has('tab', 'Between dates', { selected: true });
  await app.lists('button', A_LESSON, [sets, lines]);
});

appTest(
  'L4: what the student added follows a lesson that is edited, merged and split',
  async (app) => {
    const signed = async (...topics) => {
      const records = topics.map((topic, index) => lesson('Maths', '2026-11-10', index + 1, topic));
      await app.controls.replaceRecords(GIULIA, 'topics', records);
      await app.refresh();
    };
    const own = 'Missed, Caught up, Note, Bookmarked';
    await app.choose('Agenda', 'Lesson topics');
    await app.press('Previous week', 'Hour 1, Maths');
    await app.field('My note').fill('Ask again');
    await tick(app, 'Bookmark');
    await tick(app, 'Caught up');
    await app.back();

    await signed('Factoring, part 1');
    await app.lists('button', A_LESSON, [`Hour 1, Maths, Factoring, part 1, ${own}`]);
    await signed('Factoring', 'Factoring');
    await app.lists('button', A_LESSON, [`Hours 1–2, Maths, Factoring, ${own}`]);
    await signed('Factoring', 'Test');
    await app.lists('button', A_LESSON, [
      `Hour 1, Maths, Factoring, ${own}`,
      'Hour 2, Maths, Test, Missed',
    ]);
    await app.press('Hour 1, Maths');
    assert.equal(await app.field('My note').inputValue(), 'Ask again');
  },
);

appTest('Saved outlives a deleted lesson and Clear cache, and alone shares notes', async (app) => {
  await app.choose('Agenda', 'Lesson topics');
  await writeNote(app, 'Hour 2, History', 'Learn the dates');
  await app.press('Hour 1, Maths');
  await tick(app, 'Bookmark');
  await app.back();
  assert.doesNotMatch(await share(app, 'Share Tuesday'), /Learn the dates/);
  await app.press('Saved');
  const copy = await share(app, 'Share');
  assert.match(
    copy,
    /History · Tue 17 Nov · Hour 2\nThe French Revolution\nMy note: Learn the dates/,
  );
  assert.match(copy, /Maths · Mon 16 Nov · Hour 1 · Bookmarked\nQuadratic equations/);
  await app.back();

  await app.controls.deleteRecord(GIULIA, 'topics', 't3');
  await app.refresh();
  await app.lacks('The French Revolution');
  await app.openFromMore('Settings');
  await app.press('Clear cache', 'Clear now');
  await app.shows('Cache cleared');
  await app.back();
  await app.choose('Agenda');
  await app.press('Saved');
  await app.has('button', /^Hour 2, History, .*Tue 17 Nov, My note: Learn the dates/);
  await app.has('button', /^Hour 1, Maths, .*Mon 16 Nov.*Bookmarked/);
});
