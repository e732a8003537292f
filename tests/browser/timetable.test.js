// What comes next: the usual lessons, the timetable, and room to read them.
import { isInReach } from './support/actions.js';
import { PARENT } from './support/App.js';
import { homework, lesson } from './support/records.js';
import { appTest } from './support/suite.js';

const USUAL = /^Usually/;

/** Three weeks of Wednesdays and Thursdays, and today's first lesson. */
const topicsWith = (hourOf) => [
  ...[
    ['2026-10-28', '2026-10-29'],
    ['2026-11-04', '2026-11-05'],
    ['2026-11-11', '2026-11-12'],
  ].flatMap(([wednesday, thursday], week) => [
    lesson('Art', wednesday, hourOf(1), `Giotto ${week + 1}`),
    lesson('Latin', wednesday, hourOf(2), `Cicero ${week + 1}`),
    ...[1, 2].map((hour) => lesson('Maths', thursday, hourOf(hour), `Limits ${week + 1}`)),
  ]),
  lesson('Art', '2026-11-18', hourOf(1), 'Masaccio'),
];

appTest(
  'offline, the days ahead say what is usual, where it left off and what is due',
  {
    accounts: [PARENT],
    giulia: {
      topics: topicsWith((hour) => hour),
      homework: [
        homework('Maths', '2026-11-19', 'Page 40'),
        homework('Maths', '2026-11-26', 'Written test: limits'),
      ],
    },
  },
  async (app) => {
    await app.setOffline(true);
    await app.choose('Agenda', 'Lesson topics');
    await app.has('button', 'What Giulia missed');
    await app.lists('button', USUAL, [
      'Usually, Hour 2, Latin, Last time: Cicero 3',
      'Usually, Hours 1–2, Maths, Last time: Limits 3, Due: Page 40',
    ]);
    await app.shows('Wednesday 18 November Today 1 hour');
    await app.press('Usually, Hours 1–2');
    await app.has('heading', 'Limits 3');
    await app.shows('Next lesson Usually Thu 19 Nov');
    await app.back();

    await app.press('Next week', 'Test, Written test: limits');
    await app.has('heading', /^Revise/);
    await app.back();
    await app.press('Timetable');
    await app.lists('button', /day, Hour/, [
      'Wednesday, Hour 1, Art',
      'Wednesday, Hour 2, Latin',
      'Thursday, Hours 1–2, Maths',
    ]);
    await app.back();

    await app.switchTo('Marco');
    await app.choose('Agenda', 'Lesson topics');
    await app.has('button', 'What Marco missed');
    await app.lacks('Usually');
    await app.press('Timetable');
    await app.shows('No usual timetable to show');
  },
);

appTest(
  'a register without hours gives subjects by weekday, and totals in lessons',
  { giulia: { topics: topicsWith(() => null), homework: [] } },
  async (app) => {
    await app.choose('Agenda', 'Lesson topics');
    await app.shows('Wednesday 18 November Today 1 lesson');
    await app.lists('button', USUAL, [
      'Usually, Latin, Last time: Cicero 3',
      'Usually, Maths, Last time: Limits 3',
    ]);
    await app.press('Timetable');
    await app.lists('button', /day, /, ['Wednesday, Art', 'Wednesday, Latin', 'Thursday, Maths']);
    await app.press('Thursday, Maths');
    await app.shows('6 lessons taught');
  },
);

appTest(
  "on the smallest phone today's first lesson is in view, offline or after a failed update",
  { viewport: { width: 320, height: 568 }, demoYear: true, accounts: [PARENT] },
  async (app) => {
    const topics = await app.controls.listRecords('s-1', 'topics');
    const { subject, topic } = topics.find(({ date, hour }) => date === '2026-11-18' && hour === 1);
    const card = app
      .button(new RegExp(`^Hours? 1(–\\d)?, ${subject}, .*`))
      .filter({ hasText: topic });
    await app.controls.fail('topics', { status: 400 });
    await app.refresh();
    await app.choose('Agenda', 'Lesson topics');
    await app.has('button', 'Retry');
    await isInReach(card.last().getByText(topic));
    await app.controls.clearFaults();
    await app.refresh();
    await app.setOffline(true);
    await app.shows('Offline');
    await isInReach(card.last().getByText(topic));
  },
);
