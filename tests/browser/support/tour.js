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
  TODAY,
} from './records.js';
import { breakQueries } from './storage.js';

export const LONG_SUBJECT = 'TECNOLOGIE E TECNICHE DI RAPPRESENTAZIONE GRAFICA APPLICATA';
/** As the app shows it. */
export const LONG_SUBJECT_NAME = 'Tecnologie e tecniche di rappresentazione grafica applicata';
const STUDENT = 'Maria Antonietta Giuseppina Castiglioni-Montefeltro';
const SCHOOL = 'Istituto di Istruzione Superiore Statale Leonardo da Vinci';
const teacher = 'Pierfrancesco Massimiliano Buonarroti-Simoni';
const TEXT =
  'Proiezioni ortogonali, vedi https://example.org/disegno/proiezioni-ortogonali/tavola-12';
const justification = {
  id: 1,
  date: '2026-11-17',
  reason: 'Visita medica',
  justifiedBy: teacher,
};

export const TOUR = {
  accounts: [],
  giulia: {
    grades: [
      mark(LONG_SUBJECT, '2026-11-16', '8+', { teacher, comment: TEXT }),
      mark(LONG_SUBJECT, '2026-11-02', 'più che sufficiente', { teacher }),
      mark(LONG_SUBJECT, '2026-10-05', '5½', { teacher }),
      mark('Italiano', '2026-10-05', '4', { period: 'T3' }),
      mark('Italiano', '2026-09-28', '9'),
    ],
    homework: [
      homework(LONG_SUBJECT, '2026-11-19', TEXT, { assignedOn: '2026-11-16' }),
      homework('Italiano', '2026-11-24', 'Tema'),
      homework(LONG_SUBJECT, '2026-11-20', `Verifica scritta. ${TEXT}`),
      homework(null, '2026-11-27', 'Verifica sulle proiezioni'),
      homework(LONG_SUBJECT, null, 'Finire la seconda tavola', { assignedOn: '2026-11-17' }),
    ],
    topics: [
      ...[9, 10].map((hour) => lesson(LONG_SUBJECT, '2026-11-16', hour, TEXT, { teacher })),
      ...['2026-10-29', '2026-11-05', '2026-11-12'].flatMap((thursday) => [
        lesson('Italiano', thursday, 1, 'Dante'),
        lesson('Lingua e cultura straniera, conversazione', thursday, 3, TEXT),
      ]),
    ],
    attendance: [
      event('absence', '2026-11-16', { justified: true, justification }),
      event('late', '2026-11-10'),
      event('earlyExit', '2026-11-04', { hours: 1 }),
    ],
    notes: [
      note('2026-11-13', TEXT, { teacher }),
      note('2026-11-12', 'Chiasso', { kind: 'class' }),
    ],
    reportCards: [
      reportCard('Primo trimestre, pagellino', documentAt('card'), {
        marks: [{ subject: LONG_SUBJECT, mark: 'più che sufficiente' }],
      }),
    ],
    communications: [
      communication('2026-11-17', `Circolare 112: ${SCHOOL}`, {
        sender: teacher,
        body: TEXT,
        attachments: [{ name: 'Circolare_112_uscita_didattica_2026.pdf', url: documentAt('file') }],
      }),
    ],
  },
  marco: {
    grades: [mark('Spagnolo', '2026-11-17', '9')],
    homework: [homework('Spagnolo', '2026-11-20', 'Studiare i verbi irregolari')],
    topics: [lesson('Spagnolo', '2026-11-16', 3, 'Ser y estar')],
    reportCards: [reportCard('Pagellino')],
    communications: [communication('2026-11-16', 'Gara di nuoto')],
  },
  prepare: (app) => app.controls.editStudent(GIULIA, { name: STUDENT, school: SCHOOL }),
};

/** The page's clock is not this one, so a date may come with a year that the page leaves out. */
const yearless = (date) => date.replace(/ \d{4}$/, '');

/**
 * Calls `inspect` with the name of each screen, once that screen shows its data. It finds its way
 * by `app.labels`, so it walks in any language.
 */
export async function walkEveryScreen(app, inspect) {
  const { ACCOUNTS, ATTENDANCE, ATTENDANCE_EVENT, COMMON, CONCERNS } = app.labels;
  const { COMMUNICATIONS, DOCUMENTS, FAMILY, GRADES, HOMEWORK, LESSONS, MISSED } = app.labels;
  const { NEEDS, OPENING, PARENT: PARENT_PAGE, PRIVACY, PROFILES, REVISION } = app.labels;
  const { SECTION_TITLES, SETTINGS, SHELL, STATUS, TASKS, TESTS, TIMETABLE } = app.labels;
  const { averageText, dayAndMonth, longDay, shortDay, TERMS_BY_COUNT } = app.labels;
  const { BACKUP, EVENING, FAILURES, OVERVIEW } = app.labels;
  const { tabs } = SHELL;
  const [monday, thursday] = ['2026-11-16', '2026-11-19'].map(shortDay).map(yearless);
  const twoHours = LESSONS.taught({ hours: 2, lessonsWithoutHour: 0 });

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
    await app.press(COMMON.cancel);
  };

  await at('Welcome', ACCOUNTS.tagline);
  await app.press(ACCOUNTS.add);
  await visit(ACCOUNTS.add, ACCOUNTS.faults.passwordMissing);
  await app.fillCredentials(PARENT);
  await ask(COMMON.back, ACCOUNTS.discardTitle);
  await app.press(ACCOUNTS.add);
  await app.waitForSync();
  await app.waitForFamilySync();

  await at('Grades', averageText(6.88));
  await app.press(LONG_SUBJECT_NAME);
  await app.field(GRADES.trendName([5.5, 8.25])).waitFor();
  await at('A subject', NEEDS.title);
  await app.press(NEEDS.adjust);
  await visit(NEEDS.tryMark(4), TERMS_BY_COUNT[3].wouldBe('year'));
  await app.back();
  await glance(GRADES.allMarks, GRADES.byDate, GRADES.countsAs(8.25));
  await app.choose(tabs.agenda);
  await at('Homework', TEXT, REVISION.revised({ revised: 0, total: 1 }));
  await visit(TESTS.moreName(1), TESTS.pickSubject);
  await glance(TESTS.countdown('2026-11-27', TODAY).words, HOMEWORK.isTest, HOMEWORK.subjectHint);
  await app.back();
  await app.press(TASKS.add);
  await visit(TASKS.save, TASKS.noText);
  await app.field(TASKS.text).fill('Portare la squadra');
  await ask(COMMON.back, TASKS.discardTitle);
  await visit(TASKS.save, HOMEWORK.own);
  await visit(HOMEWORK.edit('Portare la squadra'), TASKS.edit);
  await ask(TASKS.delete, TASKS.deleteTitle);
  await app.back();
  await app.controls.addRecord(GIULIA, 'homework', homework(LONG_SUBJECT, '2026-12-10', TEXT));
  await app.refresh();
  await glance(HOMEWORK.newElsewhere(1), HOMEWORK.news, dayAndMonth('2026-12-10'));
  await app.press(monday);
  await app.choose(SECTION_TITLES.topics);
  await at('Lesson topics', LESSONS.hourSpan([9, 10]));
  await app.press(thursday);
  await at('A day ahead', TIMETABLE.lastTopic('Dante'), TIMETABLE.alsoDue);
  await glance(TIMETABLE.title, TIMETABLE.weeklyLoad({ hours: 1 }));
  await app.press(monday, LESSONS.hours([9, 10]));
  await app.field(LESSONS.myNote).fill('Chiedere del secondo esempio');
  await tick(app, LESSONS.bookmark);
  await at('A lesson', LESSONS.marksOfDay);
  await visit(LESSONS.wholeSubject, twoHours);
  await visit(REVISION.title, LESSONS.myNote);
  await app.press(REVISION.changeName);
  for (const [range, control] of [
    [REVISION.kinds.mark, REVISION.mark],
    [REVISION.kinds.dates, REVISION.to],
  ]) {
    await app.control('radio', range).click();
    await app.field(control).waitFor();
    await at(range, LESSONS.myNote);
  }
  await app.back(3);
  await glance(LESSONS.bySubject, twoHours);
  await glance(
    MISSED.title('Maria'),
    MISSED.left({ lessons: { left: 1, total: 1 }, homework: {} }),
  );
  await glance(LESSONS.saved, LESSONS.myNote);
  await app.field(LESSONS.search).fill('proiezioni');
  await at('Search', LESSONS.allSubjects, LESSONS.myNote);
  await app.field(LESSONS.search).fill('niente di simile');
  await at('A search without matches', LESSONS.noMatches);
  await app.choose(tabs.attendance);
  await at('Attendance', 'Visita medica');
  await glance(yearless(longDay('2026-11-16')), ATTENDANCE_EVENT.justifiedBy, MISSED.contents(1));
  await glance(yearless(longDay('2026-11-10')), ATTENDANCE_EVENT.howToJustify);
  await app.choose(tabs.notes);
  await at('Notes', 'Chiasso');

  await app.choose(tabs.more);
  await at('More', SECTION_TITLES.reportCards);
  await app.press(PROFILES.title);
  await app.root.getByLabel(OVERVIEW.courseName([])).waitFor();
  await at('Profile', OVERVIEW.terms, OVERVIEW.subjects);
  await glance(PROFILES.personalise, PROFILES.nickname);
  await app.press(EVENING.title, `${EVENING.addQuestion}, Italiano`);
  await app.field(`${EVENING.question}, Italiano`).fill(TEXT);
  await at(EVENING.title, EVENING.teacherNotes(1), EVENING.otherNotes);
  await app.back(2);
  await visit(FAMILY.title, 'Marco Conti');
  await visit(/^\+\d+ .* Maria/, FAMILY.less);
  await glance(FAMILY.belowSix(['Italiano']), NEEDS.title);
  await glance(CONCERNS.toJustify.mixed(2), ATTENDANCE.types.earlyExit);
  await glance(PARENT_PAGE.title, PARENT_PAGE.order);
  await app.back();
  await glance(SECTION_TITLES.reportCards, DOCUMENTS.stored);
  await visit(SECTION_TITLES.communications, 'Circolare 112');
  await glance('Circolare 112', COMMUNICATIONS.attachments);
  await app.back();
  await visit(SETTINGS.title, SETTINGS.language);
  await ask(SETTINGS.clearCache, SETTINGS.clearTitle);
  await restoreBackup(app, Buffer.from('A holiday photo'));
  await at('A refused backup', FAILURES.notABackup);
  await ask(BACKUP.save, BACKUP.saveTitle);
  await visit(PRIVACY.title, PRIVACY.parts.sent.title);
  await app.back();
  await app.back();

  await app.choose(tabs.grades);
  await app.controls.fail('grades', { status: 404 });
  await app.refresh();
  await at('A failed section', STATUS.retry);
  await app.controls.clearFaults();
  await app.controls.startNewYear(GIULIA);
  await app.controls.removeStudent('parent', MARCO);
  await app.refresh();
  await at('An empty year', '2027/28', OVERVIEW.lastYear, GRADES.empty);
  await app.openFromMore(PROFILES.title);
  await at('An empty year’s profile', OVERVIEW.lastYear, OVERVIEW.years);
  await app.back();
  await app.choose(tabs.grades);
  await app.controls.changePassword('parent', 'changed');
  await app.refresh();
  await glance(STATUS.signInAgain, ACCOUNTS.passwordFor(PARENT));
  await app.setOffline(true);
  const [offline] = STATUS.offlineBanner(null, TODAY).match(/^.* –/);
  await visit(SHELL.refresh, STATUS.offlineToast, offline, STATUS.signInAgain);
  await visit(SHELL.schoolYear, PROFILES.past);
  await ask(PROFILES.deleteYear('2026/27'), PROFILES.deleteYearTitle('2026/27'));
  await app.press('2026/27');
  await at('A past year', STATUS.pastYear('2026/27'), averageText(6.88));
  await app.choose(tabs.agenda, SECTION_TITLES.topics);
  await at('A past year’s lessons', LESSONS.hourSpan([9, 10]));
  await visit(SHELL.switchProfile, ACCOUNTS.unlisted);
  await visit(ACCOUNTS.manage, ACCOUNTS.deleteProfile);
  await ask(ACCOUNTS.remove, ACCOUNTS.removeTitle('parent', SCHOOL));
  await app.setOffline(false);
  await breakQueries(app, 'FROM grades');
  await at('A crashed screen', SHELL.crashTitle);
  await breakQueries(app, 'user_version');
  await at('A diary that does not open', OPENING.title);
  await ask(OPENING.startOver, OPENING.startOverTitle);
  await breakQueries(app, null);
  await app.open('/no/such/page');
  await at('An unknown address', SHELL.notFoundTitle);

  const otherTab = await app.context.newPage();
  await otherTab.goto(app.url);
  await otherTab.getByText(SHELL.otherTabTitle).waitFor();
  await app.page.bringToFront();
  await app.open();
  await at('A second tab', SHELL.otherTabTitle);
}
