import { act, screen } from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { PATHS } from '../../../constants/routes';
import { shiftDay } from '../../../utils/days';
import { find, go, openTab, press, quit, see, seeNo, start, startSynced } from '../harness/app';
import { launch } from '../harness/diary';
import { phone } from '../harness/phone';
import { controls, fillRegisters, grade, PARENT, serve, TODAY } from '../harness/register';
import { eventually } from '../harness/waiting';

/** Old enough not to be new in a first download. */
const LONG_AGO = shiftDay(TODAY, -35);

async function startWith(...marks) {
  const grades = marks.map((fields, id) => grade(id, { date: LONG_AGO, ...fields }));
  await serve('s-1', { grades });
  await startSynced(PARENT);
}

const valued = (...texts) => texts.map((valueText) => ({ valueText }));
const nameOf = async (role, name) => (await find(role, name)).props.accessibilityLabel;
const seenCount = () =>
  phone.database.prepare(`SELECT count(*) FROM flags WHERE kind = 'seen'`).pluck().get();
const hasNoNews = () =>
  eventually(async () => expect(await nameOf('tab', 'Grades')).toBe('Grades'));

async function relaunch(settings) {
  await quit();
  const diary = await launch();
  await diary.preferences.changeSettings(settings);
  await diary.close();
  start();
}

beforeEach(fillRegisters);

test('Grades opens on the mean of the subjects, its trend and each latest mark’s effect', async () => {
  await startWith(
    { valueText: '8' },
    { valueText: '5', subject: 'Art' },
    { valueText: '6', date: TODAY },
  );
  for (const text of ['Overall average', '6.00', '−0.50', 'subject below 6', '8.00 → 7.00']) {
    await see(text);
  }
  await find('button', '6, Maths, New, Today, 8.00 → 7.00');
  await find('button', 'Art, average 5.00, Below 6');
});

test('a term counts however the register spells it, and a third needs a mark', async () => {
  await startWith(
    { valueText: '7,5', weight: '0,5' },
    { valueText: '4', period: '1' },
    { valueText: '4', period: 'Q1' },
  );
  await openTab('First term');
  await find('tab', 'First term', { selected: true });
  await find('button', 'Maths, average 4.70');
  await seeNo('Third term');
});

test('a third term has its filter, and a term owns up to a mark that has none', async () => {
  const notice = '1 mark has no term, and counts in the whole year only.';
  const periods = { 4: 'T1', 6: 'T2', 9: 'T3', 5: 'recovery' };
  await startWith(...Object.entries(periods).map(([valueText, period]) => ({ valueText, period })));
  await find('button', 'Maths, average 6.00');
  await seeNo(notice);
  await openTab('Third term');
  await find('button', 'Maths, average 9.00');
  await see(notice);
});

test('a mark that the register does not count is listed with the reason, by both methods', async () => {
  await startWith({ valueText: '6' }, { valueText: '10', counts: false });
  await find('button', 'Maths, average 6.00');
  await relaunch({ averageMethod: 'simple' });
  await press('Maths, average 6.00');
  await see('Simple average');
  await see('Not averaged: the register says that it does not count');
});

test('a judgement counts with its number, and only what is not obvious is explained', async () => {
  await startWith(
    { valueText: 'sufficient', valueNumeric: 6 },
    { valueText: 'good', valueNumeric: 0 },
    { valueText: '7,5', kind: 'oral', weight: 2 },
    { valueText: '9', kind: 'written' },
  );
  await press('Maths, average 7.50');
  for (const text of ['Counts as 6', 'Not averaged', 'Weight 2', '3 of 4', '9.00']) await see(text);
  expect(screen.queryAllByText(/^(Counts as|Weight \d)/)).toHaveLength(2);
});

test('a mark that comes again unreadable stays in the average, and Grades says so', async () => {
  await startWith(...valued('6', '8'));
  await serve('s-1', {
    grades: [grade(0, { valueText: '6', date: LONG_AGO }), grade(1, { date: 'some day' })],
  });
  await press('Refresh');
  await see(/1 record could not be read/);
  await find('button', 'Maths, average 7.00');
});

test('the period is remembered for each student, and hides no new mark in silence', async () => {
  await startWith({ valueText: '6' }, { valueText: '8', period: 'T2', date: TODAY });
  await openTab('First term');
  await press('Switch profile');
  await press('Marco Conti');
  await find('tab', 'Whole year', { selected: true });
  await press('Switch profile');
  await press('Giulia Conti');
  await find('button', 'Maths, average 6.00');
  await relaunch({});
  await find('tab', 'First term', { selected: true });
  await see('1 new mark outside this term');
  await press('Show the year');
  await find('button', '8, Maths, New');
});

test('a failing second term is below 6 though the year passes, and is answered first', async () => {
  await startWith({ valueText: '6,9' }, { valueText: '5,36', period: 'T2' });
  await see('below 6 in the latest term');
  await press('Maths, average 6.13, Below 6: 5.36 in the second term');
  await see('One more mark of 6¾');
  expect(screen.getAllByText(/^to (reach|keep)/).map(({ props }) => props.children)).toEqual([
    'to reach 6 in the second term · now 5.36',
    'to keep 6 over the year · now 6.13',
  ]);
});

test.each([
  [['4', '5', '5'], 'One more mark of 10'],
  [['4', '4', '5'], 'One is not enough: 2 marks of 8½'],
  [['7', '8'], 'Safe down to 3'],
])('What I need is answered at once for %j', async (texts, answer) => {
  await startWith(...valued(...texts));
  await press('Maths');
  await see('What I need');
  await see(answer);
});

test('the target and the next mark’s weight are kept, and tried marks are not', async () => {
  await startWith({ valueText: '5' }, { valueText: '10', weight: 0 });
  await press('Maths');
  await see('One more mark of 7');
  await press('Adjust and try');
  await press('Raise the weight');
  await see(/at weight 1.5$/);
  await press('Raise the weight');
  await see('One more mark of 6½');
  await press('Raise the target');
  await see('One more mark of 7¼');

  await press('Try 9');
  await press('Raise tried mark 1');
  await press('Raise tried mark 1');
  await see('8.00');
  await see('to reach 6½ over the year · now 5.00 · at weight 2');
  await press('Remove tried mark 1');
  await seeNo('8.00');

  await relaunch({});
  await press('Maths, average 5.00');
  await see('One more mark of 7¼');
});

test('a mark entered five weeks late is new until it is seen in the list by date', async () => {
  await startWith({ valueText: '8', date: shiftDay(TODAY, -20) });
  await controls.addRecord('s-1', 'grades', grade(9, { valueText: '6', date: LONG_AGO }));
  await press('Refresh');
  await find('button', '6, Maths, New');
  await find('button', 'Maths, average 7.00, 1 new');
  await find('tab', 'Grades, 1 new');
  await press('All marks');
  await see('Marks by date');
  await eventually(() => expect(seenCount()).toBe(1));
  await see('New');
  await press('Back');
  await hasNoNews();
});

test.each([
  ['the same', 0],
  ['a new', 7],
])('an 8 corrected to a 3 under %s id is one mark, new again', async (_, id) => {
  await startWith({ valueText: '8' });
  await hasNoNews();
  await serve('s-1', { grades: [grade(id, { valueText: '3', date: LONG_AGO })] });
  await press('Refresh');
  await see(/ · changed from 8$/);
  await see('8.00 → 3.00');
  await find('button', 'Maths, average 3.00, Below 6, 1 new, 3 (1 mark)');
  await press('Mark all as read');
  await hasNoNews();
});

test('a mark that arrives while its subject lies under another page is still new', async () => {
  await startWith({ valueText: '8' });
  await press('Maths');
  await see('What I need');
  go(PATHS.reportCards);
  await see('Term of Giulia');
  await controls.addRecord('s-1', 'grades', grade(9));
  await press('Refresh');
  await eventually(() =>
    expect(screen.queryByText('Safe down to 3', { includeHiddenElements: true })).not.toBeNull(),
  );
  go(PATHS.settings);
  await see(/^App version/);
  act(() => router.dismissTo(PATHS.grades));
  await find('tab', 'Grades, 1 new');
});
