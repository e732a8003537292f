import { OTHER_SCHOOL, PARENT } from './support/App.js';
import { GIULIA, mark, MARCO } from './support/records.js';
import { appTest } from './support/suite.js';

const AS_PARENT = { accounts: [PARENT] };
const TALL = { width: 390, height: 2400 };

appTest(
  'offline, a parent of three in two schools goes from an absence to a new mark',
  { accounts: [PARENT, OTHER_SCHOOL] },
  async (app) => {
    await app.setOffline(true);
    await app.press('Switch profile', 'Family');
    await app.lists('group', /Conti/, ['Giulia Conti', 'Marco Conti', 'Sofia Conti']);
    await app.within('group', 'Giulia Conti').press('1 unjustified absence, Tue 10 Nov');
    await app.has('button', 'Switch profile, Giulia Conti');
    await app.has('tab', 'Attendance', { selected: true });
    await app.shows('Offline – showing data from', 'Absence Tue 10 Nov · Whole day To justify');

    await app.openFromMore('Family');
    await app.within('group', 'Sofia Conti').press('New mark: 7½ in English');
    await app.shows('English Sofia Conti', '7½ Written New Fri 13 Nov');
    await app.back();
    await app.within('group', 'Sofia Conti').lacks('New mark');
    await app.within('group', 'Marco Conti').press('1 homework item for Fri 20 Nov');
    await app.shows('Marco Conti', 'Learn the irregular verbs', 'Ticks are kept on this device');
  },
);

appTest(
  'Family lists what is recent, and marks nothing read',
  { ...AS_PARENT, viewport: TALL },
  async (app) => {
    await app.openFromMore('Family');
    await app
      .within('group', 'Giulia Conti')
      .lists('button', /, Giulia Conti$/, [
        '1 unjustified absence, Tue 10 Nov, Giulia Conti',
        '1 unread note, For this student, Giulia Conti',
        'New mark: good in Maths, Mon 16 Nov, Giulia Conti',
        '1 unread communication, Trip to Turin, Giulia Conti',
        '1 homework item for Thu 19 Nov, Maths, Giulia Conti',
      ]);
    await app.shows(
      'Tuesday 17 November Trip to Turin Communication Giulia Conti 9 in Spanish Marco Conti',
      /Monday 16 November .*Late entry 1 hour · Justified Marco Conti.* Friday 13 November/,
    );
    await app.lacks('Tuesday 10 November');
    await app.has('button', 'Giulia Conti · 3A · Liceo Demo · Last updated today');

    await app.controls.addRecord(GIULIA, 'grades', mark('Latin', '2026-11-18', '4'));
    await app.controls.addRecord(MARCO, 'grades', mark('French', '2026-11-18', '8'));
    await app.press('Refresh all');
    await app.shows('New mark: 4 in Latin', 'New mark: 8 in French');
    await app.back();
    await app.lists('tab', /\d/, ['Grades, 5 new', 'Notes, 1 unread', 'More, 1 unread']);
  },
);

appTest(
  'a new order holds in Family and the switcher, after a relaunch too',
  AS_PARENT,
  async (app) => {
    await app.openFromMore('Family');
    await app.press('Reorder', 'Move Marco Conti up');
    await app.lists('group', /Conti/, ['Marco Conti', 'Giulia Conti']);
    await app.open();
    await app.press('Switch profile, Giulia Conti');
    await app.within('dialog').shows(/Marco Conti .* Giulia Conti/);
  },
);
