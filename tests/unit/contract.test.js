import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { recordSchemas, SECTION_NAMES } from '../../contract/records.js';
import { credentialsSchema, sessionSchema } from '../../contract/signIn.js';
import { anyText, forAll, textOf } from './helpers.js';

const date = '2026-03-02';
const LEAST = {
  grades: { id: 1, subject: 'Maths', date, valueText: '7' },
  homework: { id: 1, dueOn: date, text: 'Read' },
  topics: { id: 1, subject: 'Maths', date, hour: 1 },
  attendance: { id: 1, date, type: 'absence', justified: false },
  notes: { id: 1, date, text: 'Late' },
  reportCards: { id: 1, period: 'First term', publishedOn: date, marks: [] },
  communications: { id: 1, title: 'Trip', date: `${date}T08:00:00Z` },
};
const read = (section, changes) =>
  recordSchemas[section].safeParse({ ...LEAST[section], ...changes }).data;

const anyValue = fc.oneof(
  fc.jsonValue(),
  anyText,
  textOf(date, '9999-12-31', 'T', ' ', '25:61', '00:00', '+01:00', 'Z', '\0', '1', 'true', 'late'),
);

for (const section of SECTION_NAMES) {
  const schema = recordSchemas[section];

  test(`${section}: a record needs its required fields, and no others`, () => {
    assert.equal(read(section, { unknown: 1 }).id, '1');
    assert.deepEqual(read(section, { unknown: 1 }), read(section));
    for (const field of Object.keys(LEAST[section])) {
      assert.equal(read(section, { [field]: null }), undefined, field);
    }
  });

  test(`${section}: any JSON is refused, or read into values that can be stored`, () => {
    const fields = Object.keys(schema.shape);
    const changes = fc.dictionary(fc.constantFrom(...fields), anyValue, { maxKeys: 2 });
    const spoilt = changes.map((change) => ({ ...LEAST[section], ...change }));
    forAll(fc.oneof({ arbitrary: spoilt, weight: 9 }, anyValue), (record) => {
      const { success, data } = schema.safeParse(record);
      if (!success) return;
      assert.deepEqual(Object.keys(data).sort(), fields.toSorted());
      assert.match(data.id, /\S/);
      for (const value of Object.values(data)) {
        assert.ok(value !== undefined && !Number.isNaN(value) && !`${value}`.includes('\0'));
      }
    });
  });
}

test('fields are read as registers really send them', () => {
  const cases = [
    ['grades', 'valueText', 7.5, '7.5'],
    ['grades', 'kind', 'Oral', 'oral'],
    ['grades', 'kind', 'project', 'other'],
    ['grades', 'period', 'T3', null],
    ['grades', 'date', '2026-02-30', undefined],
    ['grades', 'date', '02/03/2026', undefined],
    ['homework', 'text', ' x < 3 e <b>y</b> > 2', ' x < 3 e <b>y</b> > 2'],
    ['homework', 'assignedOn', '', null],
    ['topics', 'hour', '3', 3],
    ['topics', 'hour', 11, undefined],
    ['attendance', 'type', 'EARLY_EXIT', 'earlyExit'],
    ['attendance', 'justified', 'false', false],
    ['attendance', 'justified', 1, true],
    ['attendance', 'hours', '', null],
    ['communications', 'date', '2026-03-02T00:30:00+01:00', '2026-03-01T23:30:00.000Z'],
    ['communications', 'attachments', null, []],
  ];
  for (const [section, field, sent, value] of cases) {
    assert.deepEqual(read(section, { [field]: sent })?.[field], value, `${field}: ${sent}`);
  }
});

test('the codes are tidied, the password is not, and each refusal names its cause', () => {
  const typed = { schoolCode: ' demo01 ', userCode: ' Anna ', password: ' p ', role: 'parent' };
  assert.deepEqual(credentialsSchema.parse(typed), {
    ...typed,
    schoolCode: 'DEMO01',
    userCode: 'Anna',
  });
  const cases = [
    [{ schoolCode: ' ' }, /Enter the school code/],
    ...['abc', 'a'.repeat(13), 'DEMO-1'].map((schoolCode) => [{ schoolCode }, /4–12/]),
    [{ userCode: ' ' }, /Enter the user code/],
    [{ password: '' }, /Enter the password/],
    [{ password: 'p'.repeat(501) }, /at most 500/],
    [{ role: 'teacher' }, /Student or Parent/],
  ];
  for (const [change, message] of cases) {
    assert.match(
      credentialsSchema.safeParse({ ...typed, ...change }).error.issues[0].message,
      message,
    );
  }
});

test('a sign-in may list a student by number, and without a year', () => {
  const { students } = sessionSchema.parse({
    token: 't',
    students: [{ remoteStudentId: 12, name: 'Ada' }],
  });
  assert.deepEqual(students, [
    { remoteStudentId: '12', name: 'Ada', class: null, school: null, year: null },
  ]);
});
