import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as en from '../../constants/labels/en/index.js';
import * as it from '../../constants/labels/it/index.js';
import { dayText } from '../../utils/sharedText.js';

const LABELS = new URL('../../constants/labels/', import.meta.url);
const OTHER_LANGUAGES = readdirSync(LABELS, { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== 'en')
  .map(({ name }) => name);

/** Every label as a pair of its path and its value. */
const leavesOf = (value, path = []) =>
  typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => leavesOf(inner, [...path, key]))
    : [[path.join('.'), value]];

const shapeOf = (labels) =>
  leavesOf(labels).map(([path, value]) =>
    typeof value === 'function' ? `${path}(${value.length})` : path,
  );

const folderOf = async (language) => ({
  ...(await import(new URL(`${language}/index.js`, LABELS))),
  language: JSON.parse(readFileSync(new URL(`${language}/language.json`, LABELS))),
});

for (const language of OTHER_LANGUAGES) {
  test(`${language} has the labels of English, and functions that take as much`, async () => {
    const [own, english] = (await Promise.all([language, 'en'].map(folderOf))).map(shapeOf);
    const missing = english.filter((label) => !own.includes(label));
    const extra = own.filter((label) => !english.includes(label));
    assert.deepEqual({ missing, extra }, { missing: [], extra: [] });
  });
}

test('no Italian label is left in English', () => {
  const english = new Map(leavesOf(en));
  const same = leavesOf(it).filter(([path, value]) => value === english.get(path));
  assert.deepEqual([...new Set(same.map(([, text]) => text))].sort(), [
    'Agenda',
    'Backup',
    'Password',
    'Privacy',
    'School Grade Diary',
    '—',
  ]);
});

test('Italian decimals have a comma, and a list of them has semicolons', () => {
  assert.deepEqual([it.averageText(7.5), it.decimal(0.25), it.decimal(8)], ['7,50', '0,25', '8']);
  assert.equal(it.GRADES.trendFigure(-0.3), '−0,30');
  assert.equal(it.ATTENDANCE.length(1.5), '1,5 ore');
  assert.match(it.GRADES.trendName([5.5, 8.25]), /: 5,5; 8,25$/);
});

test('Italian dates take a capital only where they stand alone', (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: new Date(2026, 10, 18, 10) });
  assert.equal(it.longDay('2026-11-18'), 'Mercoledì 18 novembre');
  assert.equal(it.shortDay('2025-12-01'), 'Lun 1 dic 2025');
  assert.equal(it.monthName('2026-11'), 'Novembre 2026');
  assert.equal(it.AGENDA.due({ dueOn: '2026-11-19' }), 'Per gio 19 nov');
  assert.equal(it.STATUS.lastUpdated('2026-11-17T08:05', '2026-11-18'), 'Aggiornato ieri, 08:05');
  assert.deepEqual(
    ['2026-11-07', '2026-11-08', '2026-11-11', '2026-11-18'].map(it.GRADES.trendSince),
    ['dal 7 nov', 'dall’8 nov', 'dall’11 nov', 'dal 18 nov'],
  );
});

test('Italian words agree with their number', () => {
  const { LESSONS, ATTENDANCE, listOf } = it;
  const taught = (hours, lessonsWithoutHour) => LESSONS.taught({ hours, lessonsWithoutHour });
  assert.deepEqual(
    [taught(1, 0), taught(2, 0), taught(1, 1)],
    ['1 ora svolta', '2 ore svolte', '1 ora e 1 lezione svolte'],
  );
  assert.equal(ATTENDANCE.missedOfSubject({ hours: 0, lessons: 1 }), '1 lezione persa');
  assert.deepEqual([[], ['A'], ['A', 'B', 'C']].map(listOf), ['', 'A', 'A, B e C']);
});

test('a term is a quadrimestre, or a trimestre where there are three', () => {
  assert.equal(it.TERMS_BY_COUNT[2].toReach(6, 'T2'), 'per arrivare a 6 nel 2° quadrimestre');
  assert.equal(it.TERMS_BY_COUNT[3].toReach(6.5, 'T2'), 'per arrivare a 6½ nel 2° trimestre');
});

test('shared text is in the language given, and keeps what the teacher wrote', () => {
  const lessons = [
    { hours: [1, 2], subject: 'English', topic: 'Page 7.5' },
    { hours: [3], subject: 'Storia', topic: null },
  ];
  assert.equal(
    dayText(it, '2020-11-16', lessons),
    'Lunedì 16 novembre 2020\n• 1ª–2ª ora · English: Page 7.5\n• 3ª ora · Storia: Argomento non registrato',
  );
});
