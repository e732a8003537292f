// What is for tomorrow: the opening day, news, the student's own entries, tests and the study list.
import assert from 'node:assert/strict';
import { isInReach, share, tick } from './support/actions.js';
import { eventually } from './support/eventually.js';
import { event, GIULIA, homework, lesson, mark } from './support/records.js';
import { appTest } from './support/suite.js';

const heading = (app, name) => app.control('heading', name);

appTest(
  'at 14:00 Homework moves on from today to tomorrow, under the next test',
  {
    now: '2026-11-18T13:50:00+01:00',
    giulia: {
      homework: [
        ...['16', '17', '18', '19'].flatMap((day) =>
          ['Maths', 'History'].map((subject) =>
            homework(subject, `2026-11-${day}`, `Exercises of day ${day} in ${subject}`),
          ),
        ),
        homework('Maths', '2026-11-20', 'Written test on limits'),
        homework('Maths', '2026-11-24', 'Next week’s page'),
      ],
    },
  },
  async (app) => {
    await app.choose('Agenda');
    await app.has('button', 'Wed 18 Nov', { pressed: true });
    await app.has('button', 'In 2 days, Maths test');
    await isInReach(heading(app, 'Today'));
    await isInReach(heading(app, 'Tomorrow'));
    await app.page.clock.fastForward('11:00');
    await app.has('button', 'Thu 19 Nov', { pressed: true });
    await app.shows('Tomorrow Thu 19 Nov 2 left');
    await tick(app, 'Exercises of day 19 in Maths');
    await tick(app, 'Exercises of day 19 in History');
    await app.shows('Tomorrow Thu 19 Nov All done');
    await app.has('button', 'Thu 19 Nov, homework done', { pressed: true });
    await app.press('1 homework item due next week');
    await app.has('button', 'Tue 24 Nov', { pressed: true });
  },
);

appTest(
  'on Sunday evening Homework opens on Monday, headed Tomorrow',
  {
    now: '2026-11-22T20:00:00+01:00',
    giulia: {
      homework: ['16', '23'].map((day) => homework('Latin', `2026-11-${day}`, `Page ${day}`)),
    },
  },
  async (app) => {
    await app.choose('Agenda');
    await app.shows('Tomorrow Mon 23 Nov 1 left Latin Page 23');
    await isInReach(heading(app, 'Tomorrow'));
  },
);

appTest(
  'Homework opens after the holidays, and an empty week leads there',
  {
    now: '2026-12-23T16:00:00+01:00',
    giulia: { homework: [homework('Latin', '2027-01-07', 'Translate the letter')] },
  },
  async (app) => {
    await app.choose('Agenda');
    await app.has('button', 'Thu 7 Jan 2027', { pressed: true });
    await app.choose('Lesson topics');
    await app.has('button', 'Wed 23 Dec', { pressed: true });
    await app.choose('Homework');
    await app.press('Today');
    await app.shows('Nothing for this week');
    await app.press('Next work: Thu 7 Jan 2027');
    await app.shows('Translate the letter');
  },
);

appTest('new and changed homework says so, and none is out of reach', async (app) => {
  await app.choose('Agenda');
  await tick(app, 'Exercises 4 to 9');
  await app.choose('Grades');
  await app.controls.editRecord(GIULIA, 'homework', 'h1', { text: 'Exercises 4 to 12' });
  await app.controls.addRecord(GIULIA, 'homework', homework('Art', '2026-10-02', 'Late entry'));
  await app.refresh();
  await app.has('tab', 'Agenda, 2 new');
  await app.choose('Agenda');
  await app.shows('Maths Changed Exercises 4 to 12');
  await app.has('checkbox', 'Exercises 4 to 12', { checked: true });
  await app.has('tab', 'Agenda, 1 new');
  await app.press('1 new in other weeks');
  await app.shows('Friday 2 October 1 left Art New Late entry');
  await app.button('Mark all as seen').waitFor({ state: 'detached' });
  await app.shows('Late entry');
  await app.back();
  await app.lists('tab', /^Agenda/, ['Agenda']);
  await app.lacks('new in other weeks');
});

appTest('the student adds, changes and deletes an entry of their own', async (app) => {
  await app.choose('Agenda');
  await app.press('Add a task or test', 'Save');
  await app.shows('Write a few words about it');
  await app.field('What to do').fill('x'.repeat(2001));
  await app.shows('An entry holds at most 2,000 characters');
  await app.field('What to do').fill('  Bring the <b>atlas</b> ');
  await app.press('Back');
  await app.shows('Leave without saving?');
  await app.press('Cancel');
  await app.field('Subject').selectOption('History');
  await app.field('Day').fill('2026-11-25');
  await app.press('Save');
  await app.shows('Wednesday 25 November 1 left History Added by me Bring the <b>atlas</b>');
  await tick(app, 'Bring the');

  await app.press('Edit Bring the');
  await app.control('radio', 'Test').click();
  await app.field('What it is on').fill('Napoleon');
  await app.press('Save');
  await app.has('button', 'In 7 days, History test, Napoleon');
  await app.has('checkbox', 'Napoleon', { checked: true });

  await app.press('Edit Napoleon', 'Delete', 'Delete entry');
  await app.shows('Nothing for this week');
  await app.lacks('Napoleon');
});

appTest(
  'the student corrects which entries are tests, and picks a missing subject',
  {
    giulia: {
      homework: [
        homework(null, '2026-11-19', 'Verifica sui limiti'),
        homework('History', '2026-11-20', 'Questions on Napoleon'),
      ],
    },
  },
  async (app) => {
    await app.choose('Agenda');
    await app.press('In 1 day, Test, Verifica sui limiti');
    await app.field('Subject').selectOption('Maths');
    await app.has('button', 'Study list');
    await app.back();
    await app.press('Options for Questions');
    await app.control('switch', 'This is a test').click();
    await app.back();
    await app.press('+1, all coming tests');
    await app.shows(/Maths test Verifica sui limiti .* History test Questions on Napoleon/);
    await app.back();
    await app.press('Options for Verifica');
    await app.control('switch', 'This is a test').click();
    await app.back();
    await app.lists('button', /^(In \d|\+\d)/, [
      'In 2 days, History test, Questions on Napoleon, Fri 20 Nov · 0 of 1 revised',
    ]);
  },
);

const BEFORE_A_TEST = {
  grades: [mark('Maths', '2026-11-02', '6'), mark('Maths', '2026-11-12', '7', { kind: 'oral' })],
  topics: [
    lesson('Maths', '2026-10-26', 1, 'Sets'),
    lesson('Maths', '2026-11-02', 1, 'Written test. Sets'),
    lesson('Maths', '2026-11-05', 2, 'Limits'),
    lesson('Maths', '2026-11-09', 1, null),
    lesson('Maths', '2026-11-10', 1, 'limits'),
    lesson('Maths', '2026-11-12', 2, 'Continuity'),
    lesson('Maths', '2026-11-16', 1, 'Asymptotes'),
  ],
  attendance: [event('absence', '2026-11-10')],
  homework: [
    homework('Maths', '2026-11-09', 'Exercises 1 to 5', { assignedOn: '2026-11-05' }),
    homework('Maths', '2026-11-20', 'Written test on limits', { assignedOn: '2026-11-12' }),
  ],
};

appTest(
  'offline, a test on Friday leads to its study list, whose progress outlives a restart',
  { giulia: BEFORE_A_TEST, onDisk: true },
  async (app) => {
    await app.waitUntilInstalled();
    await app.stopServer();
    await app.setOffline(true);
    await app.choose('Agenda');
    await app.press('In 2 days, Maths test, Written test on limits, Fri 20 Nov · 0 of 3 revised');
    await app.lists('checkbox', /./, ['Limits', 'Continuity', 'Asymptotes']);
    await app.shows(
      'Test in 2 days, on Friday 20 November',
      'Since the last written test From Mon 2 Nov on',
      'Limits 5 Nov (hour 2), 10 Nov (hour 1) Missed · 10 Nov Homework set • Exercises 1 to 5',
    );
    await tick(app, 'Limits');
    await tick(app, 'Asymptotes');
    await app.shows('2 of 3');

    await app.restartBrowser();
    await app.setOffline(true);
    await app.open();
    await app.choose('Agenda');
    await app.press(/Maths test, .* 2 of 3 revised$/);
    await app.has('checkbox', 'Limits', { checked: true });
    await app.has('checkbox', 'Continuity', { checked: false });
    await app.has('checkbox', 'Asymptotes', { checked: true });
  },
);

appTest(
  'the study list takes other ranges, remembers them, and shares no note',
  { giulia: BEFORE_A_TEST },
  async (app) => {
    const listsTopics = (...topics) => app.lists('checkbox', /./, topics);
    const chooseRange = (name) => app.control('radio', name).click();
    await app.open('/lessons/revise?subjectKey=maths');
    await app.press('Continuity');
    await app.field('My note').fill('Hard');
    await app.back();
    await app.shows('Continuity 12 Nov (hour 2) My note: Hard');

    await app.press('Change what to revise');
    await chooseRange('Since the newest mark of any kind');
    await listsTopics('Continuity', 'Asymptotes');
    assert.equal(
      await share(app, 'Share'),
      'Revise · Maths\n\nFrom Thu 12 Nov on\n• Thu 12 Nov · Hour 2: Continuity\n• Mon 16 Nov · Hour 1: Asymptotes',
    );
    await chooseRange('From a mark that I pick');
    await listsTopics('Limits', 'Continuity', 'Asymptotes');
    await app.field('Mark').selectOption('2026-11-12');
    await listsTopics('Continuity', 'Asymptotes');
    await chooseRange('Between two dates');
    await app.field('From').fill('2026-10-01');
    await app.field('To').fill('2026-10-31');
    await listsTopics('Sets');

    await app.page.reload();
    await app.shows('Between two dates From Thu 1 Oct to Sat 31 Oct');
    await listsTopics('Sets');
  },
);

appTest(
  'a past year’s homework and study list are there to read, and a link opens a day',
  {
    giulia: {
      ...BEFORE_A_TEST,
      homework: [
        ...BEFORE_A_TEST.homework,
        homework('Art', null, 'Finish the sketch', { assignedOn: '2026-11-17' }),
      ],
    },
  },
  async (app) => {
    await app.choose('Agenda');
    await app.shows('For the next lesson 1 left Art Finish the sketch');
    await app.press('Study list of Maths');
    await tick(app, 'Limits');
    await app.back();

    await app.controls.startNewYear(GIULIA);
    await app.refresh();
    await app.shows('2027/28');
    await app.press('School year', '2026/27');
    await app.shows('Written test on limits');
    await app.lists('button', /^(Add a task|In \d|Options for)/, []);
    await app.open('/agenda?view=homework&day=2026-11-09');
    await app.has('button', 'Mon 9 Nov', { pressed: true });
    await app.open('/lessons/revise?subjectKey=maths');
    await app.shows('1 of 3');
    await app.has('checkbox', 'Limits', { checked: true, disabled: true });
  },
);

appTest('the browser’s own Back asks before it drops a typed task', async (app) => {
  await app.choose('Agenda');
  await app.press('Add a task or test');
  await app.field('What to do').fill('Bring the atlas');
  const address = app.page.url();
  async function goBackInBrowser() {
    await app.page.evaluate(() => history.back());
    await app.shows('Leave without saving?');
    await eventually(() => assert.equal(app.page.url(), address));
  }
  await goBackInBrowser();
  await app.press('Cancel');
  assert.equal(await app.field('What to do').inputValue(), 'Bring the atlas');
  await goBackInBrowser();
  await app.press('Leave');
  await app.has('tab', 'Homework', { selected: true });
  await eventually(() => assert.match(app.page.url(), /agenda/));
});
