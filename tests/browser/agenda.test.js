import assert from 'node:assert/strict';
import { tick } from './support/actions.js';
import { eventually } from './support/eventually.js';
import { homework, lesson } from './support/records.js';
import { appTest } from './support/suite.js';

const A_DAY = /^\w{3} \d+ \w{3}/;

const showsDays = (app, numbers) =>
  eventually(async () => {
    const days = await app.names('button', A_DAY);
    assert.deepEqual(
      days.map((name) => Number(/\d+/.exec(name))),
      numbers,
    );
  });

appTest('homework shows by due day, with its days marked and a tick that undoes', async (app) => {
  await app.choose('Agenda');
  await app.has('tab', 'Homework', { selected: true });
  await app.shows(
    'Tomorrow Thu 19 Nov 1 left Maths Exercises 4 to 9 Set Mon 16 Nov Friday 20 November 1 left History',
  );
  await app.lists('button', /homework due|current day/, [
    'Wed 18 Nov, current day',
    'Thu 19 Nov, homework due',
    'Fri 20 Nov, homework due',
  ]);
  await tick(app, 'Read chapter 3');
  await app.checkbox('Read chapter 3').click();
  await app.press('Next week');
  await app.shows('23 Nov – 29 Nov', 'Nothing for this week');
  await app.press('Today');
  await app.has('checkbox', 'Read chapter 3', { checked: false });
});

appTest(
  'west of Greenwich a lesson keeps its day',
  {
    timezoneId: 'America/Martinique',
    now: '2025-11-25T22:00:00-04:00',
    giulia: {
      topics: [
        lesson('Maths', '2025-11-27', 1, 'Limits'),
        lesson('Art', '2025-11-27T00:00:00+01:00', 2, 'Giotto'),
      ],
    },
  },
  async (app) => {
    await app.choose('Agenda', 'Lesson topics');
    await app.shows(/Thursday 27 November 2 hours .*Limits .*Giotto/);
    await app.lists('button', /has lessons|current day/, [
      'Tue 25 Nov, current day',
      'Thu 27 Nov, has lessons',
    ]);
  },
);

appTest(
  'half past midnight on a Monday is that week',
  { now: '2026-03-30T00:30:00+02:00', giulia: { homework: [] } },
  async (app) => {
    await app.choose('Agenda');
    await app.shows('30 Mar – 5 Apr');
    await app.has('button', 'Mon 30 Mar, current day');
  },
);

appTest(
  'weeks stay whole across the clock change',
  { now: '2025-10-20T12:00:00+02:00', giulia: { homework: [] } },
  async (app) => {
    await app.choose('Agenda');
    await showsDays(app, [20, 21, 22, 23, 24, 25, 26]);
    await app.press('Next week');
    await app.shows('27 Oct – 2 Nov');
    await showsDays(app, [27, 28, 29, 30, 31, 1, 2]);
  },
);

appTest(
  'a week holds the turn of the year, and its weekend',
  {
    now: '2026-12-29T12:00:00+01:00',
    giulia: {
      homework: [
        homework('Maths', '2026-12-31', 'Old year'),
        homework('Art', '2027-01-02', 'New year'),
      ],
      topics: [lesson('Art', '2027-01-03', 1, 'Museum visit')],
    },
  },
  async (app) => {
    await app.choose('Agenda');
    await app.shows(
      '28 Dec – 3 Jan 2027',
      'Thursday 31 December 1 left Maths Old year Saturday 2 January 2027 1 left Art New year',
    );
    await app.choose('Lesson topics');
    await app.shows(/Sunday 3 January 2027 .*Museum visit/);
  },
);

appTest(
  'on Sunday Agenda opens on Monday’s homework, and today moves at midnight',
  {
    now: '2026-11-22T23:00:00+01:00',
    giulia: { homework: [homework('Maths', '2026-11-23', 'Learn the formulas')] },
  },
  async (app) => {
    await app.choose('Agenda');
    await app.shows('Tomorrow Mon 23 Nov 1 left Maths Learn the formulas');
    await app.press('Today');
    await app.has('button', 'Sun 22 Nov, current day');
    await app.page.clock.fastForward('01:01:00');
    await app.has('button', 'Mon 23 Nov, current day');
    await app.shows('Last updated yesterday', 'Today Mon 23 Nov 1 left Maths Learn the formulas');
  },
);

const MARKUP = 'x < 3 e <b>y</b> > 2 &amp; 100%';
const LONG = `${'Translate the passage. '.repeat(130)}Last word.`;

appTest(
  'long homework and markup read exactly as written',
  {
    giulia: {
      homework: [homework('Art', '2026-11-19', MARKUP), homework('Latin', '2026-11-20', LONG)],
    },
  },
  async (app) => {
    await app.choose('Agenda');
    await app.shows(MARKUP, LONG);
    const isWhole = (text) => text.scrollHeight <= text.clientHeight + 1;
    assert.ok(await app.page.getByText(LONG).evaluate(isWhole));
    await tick(app, MARKUP);
  },
);
