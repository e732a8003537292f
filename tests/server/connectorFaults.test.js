import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { PassThrough, Readable } from 'node:stream';
import { test } from 'node:test';
import { backend, gate, GRADES } from './client.js';

const DOCUMENT = '/students/s-1/documents/any';
const SEVEN = { subject: 'Maths', date: '2026-11-12', valueText: '7' };

const signIn = async () => ({ students: [{ remoteStudentId: 's-1', name: 'Ada' }] });

async function parentOf(t, methods, options) {
  return (await backend(t, { methods: { signIn, ...methods }, ...options })).signIn();
}

const serving = (bodyOf) => ({
  openDocument: async () => ({
    file: { body: await bodyOf(), size: 5, version: 'v 1', contentType: 'application/pdf' },
  }),
});

const missingFile = () => createReadStream(new URL('no-such-file.pdf', import.meta.url));

test('records without ids get steady ones, and two 7s on one day stay two', async (t) => {
  let records = [SEVEN, { ...SEVEN, valueText: '8', id: null }, SEVEN, { ...SEVEN, id: 0 }];
  const parent = await parentOf(t, { readSection: async () => ({ records }) });
  const ids = async () => (await parent.json(GRADES)).map(({ id }) => id);
  const [first, eight, second, own] = await ids();
  assert.deepEqual([new Set([first, eight, second]).size, own], [3, 0]);

  const reordered = Object.fromEntries(Object.entries(SEVEN).reverse());
  records = [{ ...SEVEN, valueText: '9' }, reordered, SEVEN, records[1]];
  assert.deepEqual((await ids()).slice(1), [first, second, eight]);
});

test('unreadable records are passed on, and logged by section, field and count alone', async (t) => {
  const lines = [];
  const logger = { stream: { write: (line) => lines.push(line) } };
  const records = [
    { ...SEVEN, id: 1, date: '12/11/2026' },
    { ...SEVEN, id: 2, date: '12/11/2026' },
    { ...SEVEN, id: 3, period: 'recovery' },
    null,
  ];
  const parent = await parentOf(t, { readSection: async () => ({ records }) }, { logger });
  assert.deepEqual(await parent.json(GRADES), records);
  const logged = lines.map((line) => JSON.parse(line)).filter(({ section }) => section);
  assert.deepEqual(
    logged.map(({ msg, section, field, count }) => [msg, section, field, count]),
    [
      ['unreadable records', 'grades', 'date', 2],
      ['unreadable records', 'grades', 'record', 1],
      ['unreadable optional values', 'grades', 'period', 1],
    ],
  );
  assert.doesNotMatch(lines.join(''), /12\/11|recovery|Maths/);
});

test('a Date in place of a day is refused by name, and never becomes the day before', async (t) => {
  const midnightInRome = new Date('2026-11-12T00:00:00+01:00');
  const recordOf = {
    grades: { ...SEVEN, date: midnightInRome },
    homework: { text: 'Read', assignedOn: { toJSON: () => midnightInRome.toJSON() } },
    attendance: { date: '2026-11-10', type: 'absence', justification: { date: midnightInRome } },
    communications: { title: 'Trip', date: midnightInRome },
  };
  const readSection = async ({ section }) => ({ records: [recordOf[section]] });
  const parent = await parentOf(t, { readSection });
  for (const section of ['grades', 'homework', 'attendance']) {
    const response = await parent.get(`/students/s-1/${section}`);
    assert.equal(response.status, 502);
    assert.match((await response.json()).message, new RegExp(`a Date for "\\w+" in ${section}`));
  }
  const [{ date }] = await parent.json('/students/s-1/communications');
  assert.equal(date, '2026-11-11T23:00:00.000Z');
});

test('a streamed document keeps its size, and an unread stream is closed', async (t) => {
  let body;
  const parent = await parentOf(
    t,
    serving(() => body),
  );
  for (body of [Readable.from(['%PD', 'F-']), new Response('%PDF-').body]) {
    assert.equal(String(await parent.bytes(DOCUMENT)), '%PDF-');
  }

  body = new PassThrough();
  body.write('%');
  const closed = once(body, 'close');
  const { headers } = await parent.get(DOCUMENT, { method: 'HEAD' });
  assert.deepEqual([headers.get('content-length'), headers.get('etag')], ['5', '"v%201"']);
  await closed;
});

test('a file that cannot be opened fails alone, in the form of every error', async (t) => {
  const destroyed = () => new PassThrough().destroy(new Error('reset'));
  for (const bodyOf of [missingFile, destroyed, () => undefined, () => ({})]) {
    const parent = await parentOf(t, serving(bodyOf));
    assert.equal(await parent.status(DOCUMENT, { method: 'HEAD' }), 502);
    const response = await parent.get(DOCUMENT);
    assert.deepEqual([response.status, (await response.json()).error], [502, 'register_failed']);
  }
});

test('a file that breaks halfway never looks whole', async (t) => {
  const body = new PassThrough();
  body.write('%PD');
  const parent = await parentOf(
    t,
    serving(() => body),
  );
  const response = await parent.get(DOCUMENT);
  body.destroy(new Error('reset'));
  await assert.rejects(response.arrayBuffer());
  assert.equal(await parent.status('/health'), 200);
});

test('a file that never starts, or comes after the deadline, is closed', async (t) => {
  const [late, silent] = [gate(), new PassThrough()];
  const bodies = [silent, late.opened];
  const parent = await parentOf(
    t,
    serving(() => bodies.shift()),
    { limits: { connectorMs: 20 } },
  );
  assert.deepEqual([await parent.status(DOCUMENT), silent.destroyed], [504, true]);
  assert.equal(await parent.status(DOCUMENT), 504);
  const file = missingFile();
  late.open(file);
  await new Promise((resolve) => file.once('close', resolve));
  assert.equal(await parent.status('/health'), 200);
});
