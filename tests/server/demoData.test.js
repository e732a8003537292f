import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument } from 'pdf-lib';
import { recordSchemas } from '../../contract/records.js';
import { DemoRegister } from '../../server/connectors/demo/register.js';
import { mondayOf, shiftDay } from '../../utils/days.js';

const TODAY = '2026-11-18';
const SIZES = { grades: 120, homework: 400, topics: 1400, communications: 500 };

function contentOf(key, options) {
  const register = new DemoRegister({ today: TODAY, ...options });
  return register.contentOf(register.student(key));
}

function assertReadable(sections) {
  for (const [name, records] of Object.entries(sections)) {
    assert.equal(new Set(records.map(({ id }) => id)).size, records.length, `${name} ids`);
    for (const record of records) recordSchemas[name].parse(record);
    assert.doesNotMatch(JSON.stringify(records), /undefined|NaN|{\w*}/);
  }
}

function assertLively({ grades, homework, topics, attendance, notes, communications }, today) {
  const within = (days) => (record) => record.date >= shiftDay(today, -days);
  const past = [grades, topics, attendance, notes, communications];
  for (const records of past) {
    assert.ok(records.some(within(13)));
    assert.ok(records.every(({ date }) => date <= today));
  }
  assert.ok(attendance.every(({ justification }) => !(justification?.date > today)));
  assert.ok(topics.some(({ date }) => date === today || date === shiftDay(mondayOf(today), 4)));
  assert.ok(homework.some(({ dueOn }) => dueOn > shiftDay(today, 7)));
  assert.ok(attendance.filter(within(13)).some(({ justified }) => !justified));
  assert.equal(new Set(grades.map(({ subject, period }) => subject + period)).size, 24);
  assert.equal(new Set(notes.map(({ kind }) => kind)).size, 2);

  const illness = attendance.filter(within(20)).filter((a) => a.justification?.reason === 'Flu');
  assert.equal(illness.length, 2);
  for (const { date } of illness) {
    assert.ok(homework.some(({ assignedOn }) => assignedOn === date));
    assert.ok(!grades.some((grade) => grade.date === date));
  }
}

test('every student has a full, lively register in any month and on any weekday', () => {
  for (let step = 0; step < 15; step += 1) {
    const today = shiftDay('2027-09-01', step * 26);
    for (const key of ['s-1', 's-2', 'DEMO02/s-1', `s-${3 + (step % 4)}`]) {
      const { sections } = contentOf(key, { today, seed: step, extraChildren: 4 });
      assertReadable(sections);
      assertLively(sections, today);
      for (const [name, size] of Object.entries(SIZES)) {
        assert.ok(Math.abs(sections[name].length / size - 1) < 0.15, `${name} of ${key}, ${today}`);
      }
    }
  }
});

test('the seed fixes the data, and the next day only adds to it', () => {
  const { sections } = contentOf('s-1');
  assert.deepEqual(contentOf('s-1').sections, sections);
  assert.notDeepEqual(contentOf('s-1', { seed: 2 }).sections.grades, sections.grades);
  const tomorrow = contentOf('s-1', { today: shiftDay(TODAY, 1) }).sections;
  for (const [name, records] of Object.entries(sections)) {
    assert.deepEqual(tomorrow[name].slice(0, records.length), records);
  }
});

test('scale 10 gives about ten times the rows of every section', () => {
  const [one, ten] = [1, 10].map((scale) => contentOf('s-1', { scale }).sections);
  assertReadable(ten);
  for (const name of Object.keys(one)) {
    const ratio = ten[name].length / one[name].length;
    assert.ok(ratio > 8 && ratio < 12, `${name}: ${ratio}`);
  }
});

test('every linked document is a PDF, with the same bytes each time', async () => {
  const { sections, documents } = contentOf('s-2');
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
