import { act, fireEvent, screen } from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { PATHS } from '../../../constants/routes';
import { go, labelled, openTab, press, quit, ROUTES, see, seeNo } from '../harness/app';
import { start, startSynced } from '../harness/app';
import { launch } from '../harness/diary';
import { phone, setConnected } from '../harness/phone';
import { controls, fillRegisters, PARENT, TODAY } from '../harness/register';

const NOT_DOWNLOADED = 'Nothing downloaded yet';
const keyIn = (table, column) =>
  phone.database.prepare(`SELECT key FROM ${table} WHERE ${column} LIKE '%Giulia'`).pluck().get();
const lesson = () => ({ key: keyIn('topics', 'topic') });
const eventKey = () => keyIn('attendance', 'reason');
const communicationPath = () => PATHS.communication(keyIn('communications', 'title'));
const accountId = () => phone.database.prepare('SELECT id FROM accounts').pluck().get();

// A route's file, its address, what it shows, and what it shows before the first sync.
const PAGES = () => [
  ['(tabs)/agenda', PATHS.agenda('topics', TODAY), 'Topic of Giulia', NOT_DOWNLOADED],
  ['(tabs)/agenda', PATHS.agenda('homework', TODAY), 'Homework of Giulia', NOT_DOWNLOADED],
  ['(tabs)/attendance', PATHS.attendance, 'Fever of Giulia', NOT_DOWNLOADED],
  ['(tabs)/notes', PATHS.notes, 'Note of Giulia', NOT_DOWNLOADED],
  ['(tabs)/more', '/more', 'Final marks and documents'],
  ['(tabs)/index', PATHS.grades, 'Subject of Giulia', NOT_DOWNLOADED],
  ['(student)/subject', PATHS.subject('subject of giulia'), 'What I need', NOT_DOWNLOADED],
  ['(student)/marks', PATHS.marks(), 'Subject of Giulia · Other', NOT_DOWNLOADED],
  ['(student)/attendance-event', PATHS.attendanceEvent(eventKey()), 'Reason', NOT_DOWNLOADED],
  ['(student)/report-cards', PATHS.reportCards, 'Available offline', NOT_DOWNLOADED],
  ['(student)/communications', PATHS.communications, 'Notice of Giulia', NOT_DOWNLOADED],
  ['(student)/communication', communicationPath(), 'Notice of Giulia', NOT_DOWNLOADED],
  ['(student)/homework/entry', PATHS.homework('gone'), /no longer here$/, NOT_DOWNLOADED],
  ['(student)/homework/new', PATHS.homeworkNews, 'No new homework', NOT_DOWNLOADED],
  ['(student)/homework/tests', PATHS.tests, 'No test is announced', NOT_DOWNLOADED],
  ['(student)/homework/task', PATHS.task({ day: TODAY }), 'What to do'],
  ['(student)/lessons/lesson', PATHS.lesson(lesson()), 'My note', NOT_DOWNLOADED],
  ['(student)/lessons/subjects', PATHS.taughtSubjects, /1 hour taught/, NOT_DOWNLOADED],
  ['(student)/lessons/subject', PATHS.subjectYear('maths'), 'Topic of Giulia', NOT_DOWNLOADED],
  ['(student)/lessons/revise', PATHS.revise('maths'), 'Topic of Giulia', NOT_DOWNLOADED],
  ['(student)/lessons/missed', PATHS.missed(), 'Topic of Giulia', NOT_DOWNLOADED],
  ['(student)/lessons/timetable', PATHS.timetable, 'No usual timetable to show', NOT_DOWNLOADED],
  ['(student)/lessons/saved', PATHS.saved, 'Nothing saved yet', NOT_DOWNLOADED],
  ['(student)/withdrawn', PATHS.withdrawn('grades'), 'Removed from the register'],
  ['(student)/profile', PATHS.profile, 'Subject by subject', NOT_DOWNLOADED],
  ['(student)/parents-evening', PATHS.evening, 'Note of Giulia', NOT_DOWNLOADED],
  ['(student)/personalise', PATHS.personalise, 'Nickname'],
  ['(household)/family', PATHS.family, /Note of Marco/, NOT_DOWNLOADED],
  ['(household)/parent', PATHS.parent, 'My name'],
  ['(student)/attention', PATHS.attention('belowSix'), /nothing here now$/, NOT_DOWNLOADED],
  ['(sheets)/switcher', PATHS.switcher, 'Marco Conti'],
  ['(sheets)/years', PATHS.years, /^When the school starts a new year/],
  ['(household)/accounts', PATHS.accounts, 'Signed in'],
  ['(household)/settings', PATHS.settings, /^App version \d/],
  ['(household)/sign-in', PATHS.signInAgain(accountId()), /^Enter the current password/],
  ['privacy', PATHS.privacy, 'What is sent'],
  ['add-account', PATHS.addAccount, 'School code'],
  ['+not-found', '/nowhere', 'There is no such page'],
];

async function visit(path, text) {
  go(path);
  await see(text);
  expect(screen.queryByText('This screen ran into a problem')).toBeNull();
  if (router.canDismiss()) act(() => router.back());
}

beforeEach(fillRegisters);

test('every route opens', async () => {
  await startSynced(PARENT);
  const listed = [...PAGES().map(([file]) => file), 'welcome'];
  const files = ROUTES.keys().filter((file) => !file.endsWith('_layout.jsx'));
  expect(new Set(files)).toEqual(new Set(listed.map((file) => `./${file}.jsx`)));
  for (const [, path, text] of PAGES()) await visit(path, text);
});

test('offline and never synced, every route opens and claims no empty list', async () => {
  await controls.hold('sections');
  const diary = await launch();
  await diary.accounts.add(PARENT);
  await diary.close();
  setConnected(false);
  start();
  await see('Offline – no data on this device yet');
  for (const [, path, text, instead] of PAGES()) {
    await visit(path, instead ?? text);
    expect(screen.queryByText(/^(No grades|No absences|No notes|Nothing for this)/)).toBeNull();
  }
});

test.each([PATHS.notes, PATHS.reportCards, PATHS.settings, PATHS.switcher])(
  'a link to %s without an account leads to Welcome',
  async (path) => {
    start(path);
    await see(/^Your school must use the register platform/);
  },
);

test('a full school year draws on every tab', async () => {
  await controls.reset();
  await startSynced(PARENT);
  fireEvent.press(await labelled(/average \d/));
  await labelled(/^Trend chart/);
  await press('Back');
  const tabs = {
    Agenda: 'Lesson topics',
    Attendance: 'Justified',
    Notes: /^For th/,
    More: 'Family',
  };
  for (const [tab, text] of Object.entries(tabs)) {
    await openTab(tab);
    await see(text);
  }
});

test('a crash in one screen shows a message, a way back and a way to try again', async () => {
  await startSynced(PARENT);
  const setMarks = (json) => phone.database.prepare('UPDATE reportCards SET marks = ?').run(json);
  setMarks('not JSON');
  go(PATHS.reportCards);
  await see('This screen ran into a problem');
  await press('Back');
  await see('Subject of Giulia');
  go(PATHS.reportCards);
  await see('This screen ran into a problem');
  setMarks('[]');
  await press('Try again');
  await see('Term of Giulia');
  await seeNo('This screen ran into a problem');
  await quit();
  expect(phone.consoleLines.splice(0).join()).toMatch(/JSON/);
});

test('a detail page leaves the first child’s data when the child changes', async () => {
  await startSynced(PARENT);
  go(communicationPath());
  await see('Notice of Giulia');
  go(PATHS.switcher);
  await press('Marco Conti');
  await see(/^Marco Conti · Last updated/);
  expect(screen.queryAllByText(/of Giulia/)).toHaveLength(0);
});
