import assert from 'node:assert/strict';
import { range } from '../../utils/lists.js';
import { isInReach } from './support/actions.js';
import { eventually } from './support/eventually.js';
import { PARENT } from './support/App.js';
import { GIULIA, homework, lesson, mark, TODAY } from './support/records.js';
import { breakQueries } from './support/storage.js';
import { appTest } from './support/suite.js';

appTest('Grades opens on the whole year, and each period has its average', async (app) => {
  await app.has('tab', 'Whole year', { selected: true });
  await app.has('button', 'History, average 5.00');
  await app.choose('First term');
  await app.has('button', 'History, average —');
  await app.has('button', 'Maths, average 7.50');
  await app.choose('Second term');
  await app.has('button', 'History, average 5.00');
  await app.press('Maths, average —');
  await app.shows('No marks in this period');
  await app.choose('Whole year');
  await app.shows('7.50');
});

const FEW_MARKS = [
  mark('Art', '2026-11-02', '7-'),
  mark('Latin', '2026-11-03', '7'),
  mark('Latin', '2026-11-03', '7'),
];

appTest(
  'the chart draws one mark, or two of one day',
  { giulia: { grades: FEW_MARKS } },
  async (app) => {
    for (const [subject, values, dots] of [
      ['Art', '6.75', 1],
      ['Latin', '7, 7', 2],
    ]) {
      await app.press(subject);
      const chart = app.field(`Trend chart, oldest mark first: ${values}`);
      await eventually(async () => {
        const places = await chart
          .locator('circle')
          .evaluateAll((all) => all.map((dot) => dot.getBoundingClientRect().x));
        assert.equal(new Set(places).size, dots);
      });
      await app.back();
    }
  },
);

const SPELLINGS = {
  grades: [mark('MATEMATICA', '2026-11-02', '6'), mark('Matematica ', '2026-11-16', '8')],
  homework: [homework('MATEMATICA', '2026-11-19', 'Pagina 12', { assignedOn: '2026-11-16' })],
  topics: [
    lesson('Matematica', '2026-11-16', 1, 'Limiti'),
    lesson('MATEMATICA', '2026-11-17', 1, 'Derivate'),
  ],
};

appTest('three spellings are one subject', { giulia: SPELLINGS }, async (app) => {
  await app.lists('button', /average/, ['Matematica, average 7.00, 1 new, 8; 6 (2 marks)']);
  await app.press('Matematica', 'Lesson topics');
  await app.shows('2 hours taught', 'Limiti', 'Derivate');
  await app.press('Mon 16 Nov, Limiti');
  await app.shows('Homework set that day Matematica Pagina 12', 'Marks of that day 8 Written');
});

appTest(
  'a launch shows the overall average and today’s mark without scrolling',
  { demoYear: true },
  async (app) => {
    await app.controls.addRecord(GIULIA, 'grades', mark('Astronomy', TODAY, '9'));
    await app.refresh();
    await app.open();
    await isInReach(app.root.getByText('Overall average'));
    await isInReach(app.button('9, Astronomy, New, Today').getByText('— → 9.00'));
  },
);

const FAILING = ['4', 'sufficient', '7.25', 'good', '5', '8/9'].map((valueText, place) =>
  mark(`Subject ${place}`, `2026-11-1${7 - place}`, valueText),
);

appTest(
  'a launch names the subjects below 6 without scrolling, and marks in words keep rows in line',
  { giulia: { grades: FAILING } },
  async (app) => {
    await isInReach(app.root.getByText('Below 6: Subject 0, Subject 4'));
    const rows = app.button(/, New, /).getByText(/^Subject/);
    const lefts = await rows.evaluateAll((all) =>
      all.map((each) => each.getBoundingClientRect().x),
    );
    assert.deepEqual(lefts, Array(5).fill(lefts[0]));
    await app.press('Below 6');
    await app.lists('button', /average/, [
      'Subject 0, average 4.00, Below 6, 1 new, 4 (1 mark)',
      'Subject 4, average 5.00, Below 6, 1 new, 5 (1 mark)',
    ]);
  },
);

appTest(
  'a failed read of the badges or the times leaves the tabs up',
  { accounts: [PARENT] },
  async (app) => {
    await breakQueries(app, ') AS reportCards');
    await app.has('button', 'Maths, average 7.50');
    await app.lists('tab', 'Notes', ['Notes']);
    await breakQueries(app, 'SELECT * FROM syncStates');
    await app.shows('ran into a problem');
    await app.openFromMore('Settings');
    await app.has('button', 'Clear cache');
  },
);

/** The tab bar lies hidden under a page, and still follows what is seen there. */
const gradesTabNames = (app) =>
  app.root
    .getByRole('tab', { name: /^Grades/, includeHidden: true })
    .evaluateAll((tabs) => tabs.map((tab) => tab.ariaLabel));

const MANY_MARKS = range(10, 29).map((day) => mark('Maths', `2026-10-${day}`, '7'));

appTest(
  'a new mark is seen only once its own row has been in view',
  { giulia: { grades: MANY_MARKS } },
  async (app) => {
    await app.controls.addRecord(GIULIA, 'grades', mark('Maths', '2026-09-20', '4'));
    await app.controls.addRecord(GIULIA, 'grades', mark('Maths', TODAY, '10'));
    await app.refresh();
    await app.has('tab', 'Grades, 2 new');
    await app.press(/^4, Maths, New, .*, well below 6$/);
    await eventually(async () => assert.deepEqual(await gradesTabNames(app), ['Grades, 1 new']));
    await app.shows('10 Written New Wed 18 Nov');
    await app.back();
    await app.press('All marks');
    await app.page.mouse.move(200, 500);
    await app.shows('10 Maths · Written Wed 18 Nov');
    await app.shows('4 Maths · Written New Sun 20 Sep');
    await app.page.mouse.wheel(0, 5000);
    await eventually(async () => assert.deepEqual(await gradesTabNames(app), ['Grades']));
    await app.shows('4 Maths · Written New Sun 20 Sep');
    await app.back();
    await app.lists('tab', 'Grades', ['Grades']);
  },
);

appTest('an unreadable record is owned up to wherever averages show', async (app) => {
  const warning = 'Grades: 1 record could not be read';
  await app.controls.addRecord(GIULIA, 'grades', mark('Maths', 'some day', '2'));
  await app.controls.addRecord(GIULIA, 'grades', mark('Maths', '2026-11-17', '3', { weight: -1 }));
  await app.refresh();
  await app.shows(warning, '7.50');
  await app.press('Maths');
  await app.shows(warning, '7.50', 'Not averaged: its weight is negative');
  await app.back();
  await app.openFromMore('Profile');
  await app.shows(warning, '7.50');
});

const NOTHING = { grades: [], homework: [], topics: [], attendance: [], notes: [] };

appTest('an empty register says so on each tab', { giulia: NOTHING }, async (app) => {
  for (const [tab, message] of [
    ['Grades', 'No grades recorded yet'],
    ['Agenda', 'Nothing for this week'],
    ['Lesson topics', 'Nothing for this week'],
    ['Attendance', 'No absences recorded'],
    ['Notes', 'No notes'],
  ]) {
    await app.choose(tab);
    await app.shows(message);
  }
});
