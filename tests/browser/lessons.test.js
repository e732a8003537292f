// What did we do: the week, a lesson's page, a subject's year and the search.
import assert from 'node:assert/strict';
import { isInReach, share, tick } from './support/actions.js';
import { eventually } from './support/eventually.js';
import { event, homework, lesson, mark } from './support/records.js';
import { appTest } from './support/suite.js';

const A_LESSON = /^Hours? \d/;
const by = (teacher) => ({ teacher });

const WEEK = {
  topics: [
    lesson('Physics', '2026-11-16', 4, 'Friction', by('Luca Gallo')),
    lesson('Physics', '2026-11-16', 3, 'Friction', by('Luca Gallo')),
    lesson('Maths', '2026-11-16', 1, 'Limits', by('Paola Ferrari')),
    lesson('Support', '2026-11-16', 1, null, by('Marta Costa')),
    lesson('English', '2026-11-16', 2, 'Macbeth', by('Anna Ricci')),
    lesson('English', '2026-11-16', 2, 'Macbeth', by('John Hill')),
    lesson('Art', '2026-11-17', 1, 'Giotto'),
  ],
  attendance: [event('absence', '2026-11-17')],
};

appTest(
  'a day merges hours and teachers, and counts each hour once',
  { giulia: WEEK },
  async (app) => {
    await app.choose('Agenda', 'Lesson topics');
    await app.lists('button', A_LESSON, [
      'Hour 1, Maths, Limits, Paola Ferrari, Homework set',
      'Hour 1, Support, No topic recorded, Marta Costa',
      'Hour 2, English, Macbeth, Anna Ricci, John Hill',
      'Hours 3–4, Physics, Friction, Luca Gallo',
      'Hour 1, Art, Giotto, Missed',
    ]);
    await app.shows('Monday 16 November 4 hours');
    await app.lists('button', /(has lessons|absent)$/, [
      'Mon 16 Nov, has lessons',
      'Tue 17 Nov, absent',
    ]);
    assert.equal(
      await share(app, 'Share Monday 16 November'),
      `Monday 16 November
• Hour 1 · Maths: Limits
• Hour 1 · Support: No topic recorded
• Hour 2 · English: Macbeth
• Hours 3–4 · Physics: Friction`,
    );
    await app.shows('Copied to the clipboard');
  },
);

appTest(
  'on a full year the strip jumps to a day, and Today comes back',
  { demoYear: true },
  async (app) => {
    await app.choose('Agenda', 'Lesson topics');
    await isInReach(app.control('heading', 'Wednesday 18 November'));
    await app.press('Previous week');
    for (const day of ['Friday 13 November', 'Tuesday 10 November', 'Monday 9 November']) {
      await app.press(day.replace(/(...)\w+ (\d+ ...).*/, '$1 $2'));
      await isInReach(app.control('heading', day));
    }
    await app.press('Today');
    await isInReach(app.control('heading', 'Wednesday 18 November'));
  },
);

const MATHS = {
  topics: [
    lesson('Maths', '2026-10-27', 1, 'Sets', by('Paola Ferrari')),
    lesson('Maths', '2026-10-27', 2, 'Sets', by('Paola Ferrari')),
    lesson(
      'Maths',
      '2026-11-16',
      1,
      'See https://example.org/a?b=1, not http://example.org',
      by('Paola Ferrari'),
    ),
    lesson('History', '2026-11-16', 2, 'Napoleon'),
    lesson('Maths', '2026-11-18', 3, 'Parabolas', by('Carlo Serra')),
  ],
  homework: [
    homework('Maths', '2026-11-19', 'Page 40', { assignedOn: '2026-11-16' }),
    homework('Maths', '2026-11-18', 'Graphs'),
    homework('History', '2026-11-19', 'Timeline', { assignedOn: '2026-11-16' }),
  ],
  grades: [mark('Maths', '2026-11-16', '7+'), mark('History', '2026-11-16', '4½')],
};

appTest(
  'a lesson’s page has its links, homework, marks and neighbours',
  { giulia: MATHS },
  async (app) => {
    await app.choose('Agenda', 'Lesson topics');
    await app.press('Hour 1, Maths');
    await app.shows(
      'Monday 16 November Hour 1 · Paola Ferrari',
      /Homework set that day .*Page 40.* Due Thu 19 Nov/,
      /Marks of that day 7\+/,
    );
    await app.lacks('Timeline', '4½');
    const link = app.control('link', /^https:/);
    assert.equal(await link.getAttribute('href'), 'https://example.org/a?b=1');
    await tick(app, 'Page 40');

    await app.press('Next lesson');
    await app.has('heading', 'Parabolas');
    await app.shows('Homework due that day', 'Graphs', 'Next lesson None recorded yet');
    await app.press('Previous lesson, Mon 16 Nov');
    await app.press('Previous lesson, Tue 27 Oct, Sets');
    await app.shows('Tuesday 27 October Hours 1–2', 'None recorded before this one');
    await app.back();
    await app.choose('Homework');
    await app.has('checkbox', 'Page 40', { checked: true });
  },
);

appTest(
  'a subject’s year goes month by month, and is shared whole',
  { giulia: MATHS },
  async (app) => {
    await app.choose('Agenda', 'Lesson topics');
    await app.press('By subject');
    await app.lists('button', /taught/, [
      'History, 1 hour taught',
      'Maths, 4 hours taught · Carlo Serra, Paola Ferrari',
    ]);
    await app.press('Maths');
    await app.shows(/November 2026 2 hours .*Parabolas .* October 2026 2 hours .*Sets/);
    assert.equal(
      await share(app, 'Share'),
      `Maths · Carlo Serra, Paola Ferrari

October 2026
• Tue 27 Oct · Hours 1–2: Sets

November 2026
• Mon 16 Nov · Hour 1: See https://example.org/a?b=1, not http://example.org
• Wed 18 Nov · Hour 3: Parabolas`,
    );
  },
);

const UNITY = "Perché l’Unità d'Italia";
const SEARCHED = [
  lesson('History', '2026-03-02', 1, UNITY, by('Nicolò Ferrara')),
  lesson('Maths', '2026-11-16', 1, 'Growth of 100% (or more)'),
  lesson('Maths', '2026-11-17', 1, '1000 terms of a_n'),
  lesson('Physics', '2026-11-18', 1, 'Growth of crystals'),
];

appTest(
  'search ignores accents and order, takes signs literally and finds homework',
  { giulia: { topics: SEARCHED, homework: [homework('German', '2026-11-19', 'Die Straße')] } },
  async (app) => {
    const finds = (...topics) =>
      eventually(async () => {
        const names = await app.names('button', A_LESSON);
        assert.deepEqual(
          names.map((name) => name.split(', ')[2]),
          topics,
        );
      });
    const search = async (query, ...topics) => {
      await app.field('Search lessons').fill(query);
      await finds(...topics);
    };
    await app.choose('Agenda', 'Lesson topics');
    await app.field('Search lessons').pressSequentially("perche l'unita");
    await finds(UNITY);
    await eventually(async () =>
      assert.deepEqual(await app.page.getByTestId('match').allInnerTexts(), ['Perché', 'l’Unità']),
    );
    await search('100%', 'Growth of 100% (or more)');
    await search("'", UNITY);
    await search('_', '1000 terms of a_n');
    await search('NICOLO history', UNITY);
    await search('(', 'Growth of 100% (or more)');
    await search('of growth', 'Growth of crystals', 'Growth of 100% (or more)');
    await app.control('radio', 'Physics').click();
    await app.lists('button', /Growth/, ['Wed 18 Nov, Growth of crystals, Hour 1']);
    await search('strasse');
    await app.shows('No lesson or homework matches');
    await app.control('radio', 'All subjects').click();
    await search('"strasse",');
    await tick(app, 'Die Straße');
    assert.deepEqual(await app.page.getByTestId('match').allInnerTexts(), ['Straße']);
    await app.press('Clear search');
    await app.shows('16 Nov – 22 Nov');
  },
);

appTest(
  'a long list loads on, down to the year’s first lesson',
  { demoYear: true },
  async (app) => {
    const topics = await app.controls.listRecords('s-1', 'topics');
    const [first] = topics
      .filter(({ subject }) => subject === 'Civics')
      .map(({ date }) => date)
      .sort();
    const month = new Date(first).toLocaleDateString('en-GB', {
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
    });
    await app.press('Civics', 'Lesson topics');
    await app.shows('November 2026');
    await app.page.mouse.move(200, 500);
    await eventually(async () => {
      await app.page.mouse.wheel(0, 1500);
      assert.equal(await app.control('heading', month).count(), 1);
    });
  },
);
