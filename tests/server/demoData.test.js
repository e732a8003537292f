import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument } from 'pdf-lib';
import { readRecord } from '../../contract/records.js';
import { schoolDaysAround } from '../../server/connectors/demo/calendar.js';
import { isHoliday } from '../../server/connectors/demo/holidays.js';
import { createConnector } from '../../server/connectors/demo/index.js';
import { DemoRegister } from '../../server/connectors/demo/register.js';
import { daysOfWeek, mondayOf, shiftDay } from '../../utils/days.js';

const TODAY = '2026-11-18';
const [GIULIA, MARCO, SOFIA] = ['s-1', 's-2', 'DEMO02/s-1'];

const datesFrom = (first, count, step = 1) =>
  Array.from({ length: count }, (_, index) => shiftDay(first, index * step));

function contentOf(key, options) {
  const register = new DemoRegister({ today: TODAY, ...options });
  return register.contentOf(register.student(key));
}

const sectionsOf = (key, options) => contentOf(key, options).sections;

function assertReadable(sections) {
  for (const [name, records] of Object.entries(sections)) {
    const ids = records.map(({ id }, index) => id ?? index);
    assert.equal(new Set(ids).size, records.length, `${name} ids`);
    for (const record of records) assert.ok(readRecord(name, { id: 1, ...record }).record, name);
    assert.doesNotMatch(JSON.stringify(records), /undefined|NaN|{\w*}/);
  }
}

function assertLively({ grades, homework, topics, attendance, notes, communications }, today) {
  for (const records of [grades, topics, attendance, notes, communications]) {
    assert.ok(records.length > 0 && records.every(({ date }) => date <= today), today);
  }
  assert.deepEqual([...new Set(grades.map(({ period }) => period))], ['T1', 'T2'], today);
  // Without a due day, what was set on the last school day is still to do.
  const isAhead = ({ dueOn, assignedOn }) =>
    dueOn ? dueOn > today : assignedOn === topics.at(-1).date;
  assert.ok(homework.some(isAhead), today);
  assert.ok(
    homework.every(({ assignedOn }) => !(assignedOn > today)),
    today,
  );
  assert.ok(
    attendance.every(({ justification }) => !(justification?.date > today)),
    today,
  );
  assert.equal(attendance.filter(({ justified }) => justified === false).length, 1, today);

  // On a Monday that is a public holiday, the week has had no school day yet.
  const hasBegun = daysOfWeek(mondayOf(today)).some((day) => day <= today && !isHoliday(day));
  assert.equal(topics.at(-1).date >= mondayOf(today), hasBegun, today);
  assert.equal(grades.at(-1).date >= mondayOf(today), hasBegun, today);
  if (hasBegun) assert.equal(grades.at(-1).date, topics.at(-1).date, today);
}

/** The subjects whose latest term with marks has no pass in it. */
function failingSubjects({ grades }) {
  const numbered = grades.filter(({ valueText }) => /^\d/.test(valueText));
  const valueOf = ({ valueText }) => parseInt(valueText, 10) - (valueText.endsWith('-') ? 0.25 : 0);
  return [...new Set(numbered.map(({ subject }) => subject))].filter((subject) => {
    const own = numbered.filter((mark) => mark.subject === subject);
    return own.filter(({ period }) => period === own.at(-1).period).every((m) => valueOf(m) < 6);
  });
}

test('on every date of a year there are marks in both terms, lessons this week and homework ahead', () => {
  for (const [turn, today] of datesFrom('2026-09-01', 365).entries()) {
    assertLively(sectionsOf([GIULIA, MARCO, SOFIA][turn % 3], { today }), today);
  }
});

test('any seed, year and child gives a readable and lively register', () => {
  for (const [seed, today] of datesFrom('2027-09-01', 30, 37).entries()) {
    const key = [GIULIA, MARCO, SOFIA, 's-3', 's-4', 's-5', 's-6'][seed % 7];
    const sections = sectionsOf(key, { today, seed, extraChildren: 4 });
    assertReadable(sections);
    assertLively(sections, today);
  }
});

test('from November to June the year starts in September', () => {
  for (const first of ['2026-11-01', '2027-11-01']) {
    for (const today of datesFrom(first, 243)) {
      assert.ok(schoolDaysAround(today)[0].date.startsWith(`${first.slice(0, 4)}-09-`), today);
    }
  }
});

test('public holidays, Christmas and Easter have no lessons, marks or homework due', () => {
  const { grades, topics, homework } = sectionsOf(GIULIA, { today: '2028-06-09' });
  const busy = new Set([...grades, ...topics, ...homework].map(({ date, dueOn }) => date ?? dueOn));
  const holidays = ['2027-10-04', '2027-11-01', '2027-12-08', '2028-04-25', '2028-05-01'];
  const breaks = [...datesFrom('2027-12-23', 15), ...datesFrom('2028-04-13', 6)];
  assert.deepEqual(
    [...holidays, '2028-06-02', ...breaks].filter((day) => busy.has(day)),
    [],
  );
  for (const day of ['2027-12-22', '2028-01-07', '2028-04-12', '2028-04-19']) {
    assert.ok(busy.has(day), day);
  }
  for (const easterMonday of ['2027-03-29', '2038-04-26', '2049-04-19', '2076-04-20']) {
    assert.ok(isHoliday(easterMonday), easterMonday);
  }
});

test('a week that starts in a break has lessons while it lasts, but not on its holiday', () => {
  const { topics } = sectionsOf(GIULIA, { today: '2027-01-06' });
  const days = [...new Set(topics.map(({ date }) => date))];
  assert.deepEqual(days.slice(-3), ['2026-12-22', '2027-01-04', '2027-01-05']);
});

test('Giulia passes everything, and Marco fails several subjects', () => {
  for (const today of datesFrom('2026-09-01', 24, 15)) {
    assert.deepEqual(failingSubjects(sectionsOf(GIULIA, { today })), [], today);
    assert.ok(failingSubjects(sectionsOf(MARCO, { today })).length >= 2, today);
  }
});

test('a written test is announced a week or more before it is held and marked', () => {
  const { grades, homework } = sectionsOf(MARCO);
  const announced = homework.filter(({ text }) => /^(Written test|Verifica):/.test(text));
  assert.ok(announced.some(({ dueOn }) => dueOn > TODAY));
  const written = grades.filter(({ kind }) => kind === 'written');
  assert.ok(written.length > 5);
  for (const { subject, date } of written) {
    const entry = announced.find((each) => each.subject === subject && each.dueOn === date);
    assert.ok(entry.assignedOn <= shiftDay(date, -7));
  }
});

test("siblings share the school's circulars, and not those of a class", () => {
  const [hers, his] = [GIULIA, MARCO].map((key) =>
    sectionsOf(key).communications.map(({ title, date, body }) => title + date + body),
  );
  const shared = hers.filter((circular) => his.includes(circular));
  assert.ok(shared.length > hers.length / 3 && shared.length < hers.length);
});

test('the second school sends only what a register like LAMPSchool has', async () => {
  const { grades, homework, topics, attendance } = sectionsOf(SOFIA);
  const shapes = (records) =>
    [...new Set(records.map((each) => Object.keys(each).join(' ')))].sort();
  assert.deepEqual(shapes(grades), ['subject date valueText period kind counts comment']);
  assert.deepEqual(shapes(topics), ['subject date topic']);
  assert.deepEqual(shapes(homework), ['dueOn text expires', 'subject assignedOn text']);
  assert.deepEqual(shapes(attendance), ['date type justification', 'date type justified']);
  assert.ok([...grades, ...topics].every(({ subject }) => subject === subject.toUpperCase()));
  assert.ok(homework.every(({ dueOn }) => !(dueOn < TODAY)));

  const connector = createConnector();
  const signIn = { schoolCode: 'DEMO02', userCode: 'parent', password: 'demo', role: 'parent' };
  const { session } = await connector.signIn(signIn);
  const read = connector.readSection({ session, studentId: 's-1', section: 'reportCards' });
  await assert.rejects(read, { code: 'not_found' });
});

test('the seed fixes the data, and the next day only adds to it', () => {
  const sections = sectionsOf(GIULIA);
  assert.deepEqual(sectionsOf(GIULIA), sections);
  assert.notDeepEqual(sectionsOf(GIULIA, { seed: 2 }).grades, sections.grades);
  const tomorrow = sectionsOf(GIULIA, { today: shiftDay(TODAY, 1) });
  for (const [name, records] of Object.entries(sections)) {
    assert.deepEqual(tomorrow[name].slice(0, records.length), records);
  }
});

test('scale 1 is a full year in any month, and scale 10 about ten times that', () => {
  const [one, ten] = [1, 10].map((scale) => sectionsOf(GIULIA, { scale }));
  assertReadable(ten);
  assert.ok(one.topics.length > 1300);
  for (const name of ['grades', 'homework', 'topics', 'communications']) {
    const ratio = ten[name].length / one[name].length;
    assert.ok(ratio > 9 && ratio < 11, `${name}: ${ratio}`);
  }
});

test('every linked document is a PDF, with the same bytes each time', async () => {
  const { sections, documents } = contentOf(MARCO);
  const urls = [
    ...sections.reportCards.map(({ documentUrl }) => documentUrl),
    ...sections.communications.flatMap(({ attachments }) => attachments.map(({ url }) => url)),
  ];
  const openers = urls.map((url) => documents.get(url.split('/').at(-1)));
  assert.ok(openers.every(Boolean));
  for (const open of openers.slice(0, 8)) {
    const { body } = await open();
    assert.equal((await PDFDocument.load(body)).getPageCount(), 1);
    assert.deepEqual((await open()).body, body);
  }
});
