import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readRecord } from '../../contract/records.js';
import { SECTION_NAMES } from '../../contract/sections.js';
import { credentialsSchema, sessionSchema } from '../../contract/signIn.js';
import { anyText, forAll, textOf } from './helpers.js';

const date = '2026-03-02';
const LEAST = {
  grades: { id: 1, subject: 'Maths', date, valueText: '7' },
  homework: { id: 1, dueOn: date, text: 'Read' },
  topics: { id: 1, date },
  attendance: { id: 1, date, type: 'absence' },
  notes: { id: 1, date, text: 'Late' },
  reportCards: { id: 1, period: 'First term', publishedOn: date },
  communications: { id: 1, title: 'Trip', date: `${date}T08:00:00Z` },
};
const read = (section, changes) => readRecord(section, { ...LEAST[section], ...changes }).record;

const anyValue = fc.oneof(
  fc.jsonValue(),
  anyText,
  textOf(date, '9999-12-31', 'T', ' ', '25:61', '00:00', '+01:00', 'Z', '\0', '1', 'true', 'late'),
);

for (const section of SECTION_NAMES) {
  const fields = Object.keys(read(section));

  test(`${section}: a record needs its required fields, and no others`, () => {
    assert.equal(read(section, { unknown: 1 }).id, '1');
    assert.deepEqual(read(section, { unknown: 1 }), read(section));
    for (const field of Object.keys(LEAST[section])) {
      assert.deepEqual(readRecord(section, { ...LEAST[section], [field]: null }), { field });
    }
  });

  test(`${section}: an odd optional field never drops its record`, () => {
    const optional = fields.filter((field) => !(field in LEAST[section]));
    forAll(fc.dictionary(fc.constantFrom(...optional), anyValue), (changes) => {
      assert.equal(read(section, changes).id, '1');
    });
  });

  test(`${section}: any JSON is refused, or read into values that can be stored`, () => {
    const changes = fc.dictionary(fc.constantFrom(...fields), anyValue, { maxKeys: 2 });
    const spoilt = changes.map((change) => ({ ...LEAST[section], ...change }));
    forAll(fc.oneof({ arbitrary: spoilt, weight: 9 }, anyValue), (record) => {
      const data = readRecord(section, record).record;
      if (!data) return;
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
    ['grades', 'period', 'T3', 'T3'],
    ['grades', 'period', 1, 'T1'],
    ['grades', 'period', ' q2', 'T2'],
    ['grades', 'period', 'recovery', null],
    ['grades', 'counts', 'false', false],
    ['grades', 'counts', null, true],
    ['grades', 'date', '2026-02-30', undefined],
    ['grades', 'date', '02/03/2026', undefined],
    ['homework', 'text', ' x < 3 e <b>y</b> > 2', ' x < 3 e <b>y</b> > 2'],
    ['homework', 'assignedOn', '', null],
    ['topics', 'hour', '3', 3],
    ['topics', 'hour', 11, 11],
    ['topics', 'hour', 0, 0],
    ['topics', 'hour', 'first', null],
    ['attendance', 'type', 'EARLY_EXIT', 'earlyExit'],
    ['attendance', 'justified', 'false', false],
    ['attendance', 'justified', 1, true],
    ['attendance', 'justified', undefined, null],
    ['attendance', 'hours', '', null],
    ['attendance', 'hours', 'n/a', null],
    ['attendance', 'hours', '0,25', 0.25],
    ['reportCards', 'marks', null, []],
    ['reportCards', 'marks', [{}, { subject: 'Art', mark: 8 }], [{ subject: 'Art', mark: '8' }]],
    ['communications', 'attachments', [{ name: null, url: '/a' }, null], [{ name: '', url: '/a' }]],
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
    [{ schoolCode: ' ' }, 'schoolCodeMissing'],
    ...['abc', 'a'.repeat(13), 'DEMO-1'].map((schoolCode) => [{ schoolCode }, 'schoolCodeInvalid']),
    [{ userCode: ' ' }, 'userCodeMissing'],
    [{ password: '' }, 'passwordMissing'],
    [{ password: 'p'.repeat(501) }, 'passwordTooLong'],
    [{ role: 'teacher' }, 'roleInvalid'],
  ];
  for (const [change, message] of cases) {
    assert.equal(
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
