// A walk through every screen, sheet and dialog, on a register full of long names.
import { restoreBackup, tick } from './actions.js';
import { PARENT } from './App.js';
import {
  documentAt,
  event,
  GIULIA,
  homework,
  lesson,
  mark,
  MARCO,
  note,
  communication,
  reportCard,
} from './records.js';
import { breakQueries } from './storage.js';

export const LONG_SUBJECT = 'TECNOLOGIE E TECNICHE DI RAPPRESENTAZIONE GRAFICA APPLICATA';
/** As the app shows it. */
export const LONG_SUBJECT_NAME = 'Tecnologie e tecniche di rappresentazione grafica applicata';
const STUDENT = 'Maria Antonietta Giuseppina Castiglioni-Montefeltro';
const SCHOOL = 'Istituto di Istruzione Superiore Statale Leonardo da Vinci';
const teacher = 'Pierfrancesco Massimiliano Buonarroti-Simoni';
const TEXT =
  'Orthogonal projections, see https://example.org/drawing/orthogonal-projections/sheet-12';
const justification = {
  id: 1,
  date: '2026-11-17',
  reason: 'Medical appointment',
  justifiedBy: teacher,
};

export const TOUR = {
  accounts: [],
  giulia: {
    grades: [
      mark(LONG_SUBJECT, '2026-11-16', '8+', { teacher, comment: TEXT }),
      mark(LONG_SUBJECT, '2026-11-02', 'more than sufficient', { teacher }),
      mark(LONG_SUBJECT, '2026-10-05', '5½', { teacher }),
      mark('Italian', '2026-10-05', '4', { period: 'T3' }),
      mark('Italian', '2026-09-28', '9'),
    ],
    homework: [
      homework(LONG_SUBJECT, '2026-11-19', TEXT, { assignedOn: '2026-11-16' }),
      homework('Italian', '2026-11-24', 'Essay'),
      homework(LONG_SUBJECT, '2026-11-20', `Written test. ${TEXT}`),
      homework(null, '2026-11-27', 'Verifica sulle proiezioni'),
      homework(LONG_SUBJECT, null, 'Finish the second sheet', { assignedOn: '2026-11-17' }),
    ],
    topics: [
      ...[9, 10].map((hour) => lesson(LONG_SUBJECT, '2026-11-16', hour, TEXT, { teacher })),
      ...['2026-10-29', '2026-11-05', '2026-11-12'].flatMap((thursday) => [
        lesson('Italian', thursday, 1, 'Dante'),
        lesson('Lingua e cultura straniera, conversazione', thursday, 3, TEXT),
      ]),
    ],
    attendance: [
      event('absence', '2026-11-16', { justified: true, justification }),
      event('late', '2026-11-10'),
      event('earlyExit', '2026-11-04', { hours: 1 }),
    ],
    notes: [note('2026-11-13', TEXT, { teacher }), note('2026-11-12', 'Noise', { kind: 'class' })],
    reportCards: [
      reportCard('First term, interim', documentAt('card'), {
        marks: [{ subject: LONG_SUBJECT, mark: 'more than sufficient' }],
      }),
    ],
    communications: [
      communication('2026-11-17', `Circular 112: ${SCHOOL}`, {
        sender: teacher,
        body: TEXT,
        attachments: [{ name: 'Circolare_112_uscita_didattica_2026.pdf', url: documentAt('file') }],
      }),
    ],
  },
  prepare: (app) => app.controls.editStudent(GIULIA, { name: STUDENT, school: SCHOOL }),
};

/** Calls `inspect` with the name of each screen, once that screen shows its data. */
export async function walkEveryScreen(app, inspect) {
  const at = async (screen, ...texts) => {
    await app.shows(...texts);
    await inspect(screen);
  };
  const visit = async (button, ...texts) => {
    await app.press(button);
    await at(button, ...texts);
  };
  const glance = async (button, ...texts) => {
    await visit(button, ...texts);
    await app.back();
  };
  const ask = async (button, question) => {
    await visit(button, question);
    await app.press('Cancel');
  };

  await at('Welcome', 'Your school must use');
  await restoreBackup(app, Buffer.from('A holiday photo'));
  await at('A refused backup', 'is not a backup');
  await app.press('Add account');
  await visit('Add account', 'Enter the password');
  await app.fillCredentials(PARENT);
  await ask('Back', 'Leave without adding');
  await app.press('Add account');
  await app.waitForSync();
  await app.waitForFamilySync();

  await at('Grades', '6.88');
  await app.press(LONG_SUBJECT_NAME);
  await app.field('Trend chart, oldest mark first: 5.5, 8.25').waitFor();
  await at('A subject', 'What I need');
  await app.press('Adjust and try');
  await visit('Try 4', 'would be');
  await app.back();
  await glance('All marks', 'Marks by date', 'Counts as 8.25');
  await app.choose('Agenda');
  await at('Homework', TEXT, '0 of 1 revised');
  await visit('+1, all coming tests', 'Pick its subject');
  await glance('In 9 days', 'This is a test', 'The school named none');
  await app.back();
  await app.press('Add a task or test');
  await visit('Save', 'Write a few words');
  await app.field('What to do').fill('Bring the set square');
  await ask('Back', 'Leave without saving?');
  await visit('Save', 'Added by me');
  await visit('Edit Bring the set square', 'Edit my entry');
  await ask('Delete', 'Delete this entry?');
  await app.back();
  await app.controls.addRecord(GIULIA, 'homework', homework(LONG_SUBJECT, '2026-12-10', TEXT));
  await app.refresh();
  await glance('1 new in other weeks', 'New homework', '10 Dec');
  await app.press('Mon 16 Nov');
  await app.choose('Lesson topics');
  await at('Lesson topics', '9–10');
  await app.press('Thu 19 Nov');
  await at('A day ahead', 'Last time: Dante', 'Also due');
  await glance('Timetable', '1 hour a week');
  await app.press('Mon 16 Nov', 'Hours 9–10');
  await app.field('My note').fill('Ask about the second example');
  await tick(app, 'Bookmark');
  await at('A lesson', 'Marks of that day');
  await visit('All lessons of this subject', '2 hours taught');
  await visit('Revise', 'My note');
  await app.press('Change what to revise');
  for (const [range, control] of [
    ['From a mark that I pick', 'Mark'],
    ['Between two dates', 'To'],
  ]) {
    await app.control('radio', range).click();
    await app.field(control).waitFor();
    await at(range, 'My note');
  }
  await app.back(3);
  await glance('By subject', '2 hours taught');
  await glance(/^What \w+ missed/, '1 of 1 lesson left');
  await glance('Saved', 'My note');
  await app.field('Search lessons').fill('projections');
  await at('Search', 'All subjects', 'My note');
  await app.field('Search lessons').fill('nothing like this');
  await at('A search without matches', 'Try fewer');
  await app.choose('Attendance');
  await at('Attendance', 'Medical appointment');
  await glance('Monday 16 November', 'Justified by', '1 lesson');
  await glance('Tuesday 10 November', 'not in this app');
  await app.choose('Notes');
  await at('Notes', 'Noise');

  await app.choose('More');
  await at('More', 'Report cards');
  await app.press('Profile');
  await app.field(/^Chart of the overall average/).waitFor();
  await at('Profile', 'Term against term', 'Subject by subject');
  await glance('Personalise', 'Nickname');
  await app.press("Parents' evening", 'Add a question, Italian');
  await app.field('My question, Italian').fill(TEXT);
  await at("Parents' evening", 'Notes from this teacher', 'Other notes');
  await app.back(2);
  await visit('Family', 'Marco Conti');
  await visit(/more for Maria/, 'Show less');
  await glance('Below 6', 'What I need');
  await glance('2 attendance events to justify', 'Early exit');
  await glance('My profile', 'Order of the children');
  await app.back();
  await glance('Report cards', 'Available offline');
  await visit('Communications', 'Circular 112');
  await glance('Circular 112', 'Attachments');
  await app.back();
  await visit('Settings', 'App version');
  await ask('Save a backup', 'contains school records');
  await ask('Clear cache', 'Clear downloaded data?');
  await visit('Privacy', 'What is sent');
  await app.back();
  await app.back();

  await app.choose('Grades');
  await app.controls.fail('grades', { status: 404 });
  await app.refresh();
  await at('A failed section', 'Retry');
  await app.controls.clearFaults();
  await app.controls.startNewYear(GIULIA);
  await app.controls.removeStudent('parent', MARCO);
  await app.refresh();
  await at('An empty year', '2027/28', 'Last school year', 'No grades recorded yet');
  await app.openFromMore('Profile');
  await at('An empty year’s profile', 'Last school year', 'Year by year');
  await app.back();
  await app.choose('Grades');
  await app.controls.changePassword('parent', 'changed');
  await app.refresh();
  await glance('Sign in again', 'Enter the current password');
  await app.setOffline(true);
  await visit('Refresh', 'You are offline', 'Offline –', 'Sign in again');
  await visit('School year', 'Past, read-only');
  await ask('Delete 2026/27', 'Delete the school year');
  await app.press('2026/27');
  await at('A past year', 'Past school year', '6.88');
  await app.choose('Agenda', 'Lesson topics');
  await at('A past year’s lessons', '9–10');
  await visit('Switch profile', 'No longer listed');
  await visit('Manage accounts', 'Delete profile');
  await ask('Remove', 'Remove the parent account');
  await app.setOffline(false);
  await breakQueries(app, 'FROM grades');
  await at('A crashed screen', 'ran into a problem');
  await breakQueries(app, 'user_version');
  await at('A diary that does not open', 'could not be opened');
  await ask('Start over', 'Erase everything on this device?');
  await breakQueries(app, null);
  await app.open('/no/such/page');
  await at('An unknown address', 'There is no such page');

  const otherTab = await app.context.newPage();
  await otherTab.goto(app.url);
  await otherTab.getByText('open in another tab').waitFor();
  await app.page.bringToFront();
  await app.open();
  await at('A second tab', 'open in another tab');
}
