import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import { PDFDocument } from 'pdf-lib';
import { MAX_AUTOMATIC_DOCUMENT_BYTES } from '../../contract/limits.js';
import { addSwitchRoute } from '../../server/stand-in/switchRoute.js';
import { GRADES, standIn, STUDENT } from './client.js';

const NOTES = '/students/s-1/notes';
const DOCUMENT = '/students/s-1/documents/r-1';

async function signedIn(t) {
  const api = await standIn(t);
  return { api, controls: api.controls, parent: await api.signIn() };
}

test('a failure hits its target, student and number of times only', async (t) => {
  const { api, controls, parent } = await signedIn(t);
  await controls.fail('notes', { times: 2, student: 's-1' });
  const statuses = [];
  for (const path of [GRADES, '/students/s-2/notes', NOTES, NOTES, NOTES]) {
    statuses.push(await parent.status(path));
  }
  assert.deepEqual(statuses, [200, 200, 500, 500, 200]);

  await controls.fail('signIn', { status: 429, retryAfter: 3 });
  await controls.fail('documents', { status: 404 });
  const refused = await api.login();
  assert.deepEqual([refused.status, refused.headers.get('retry-after')], [429, '3']);
  await controls.clearFaults('signIn');
  assert.deepEqual([(await api.login()).status, await parent.status(DOCUMENT)], [200, 404]);
  await assert.rejects(controls.fail('marks'), /The target is one of/);
});

test('a section can be one that the school does not use, unlike any other 404', async (t) => {
  const { controls, parent } = await signedIn(t);
  await controls.leaveUnused('notes', { student: 's-1' });
  await controls.fail('grades', { status: 404 });
  assert.deepEqual(
    [await parent.status(NOTES), (await parent.json(NOTES)).error],
    [404, 'not_found'],
  );
  assert.equal((await parent.json(GRADES)).error, 'switched_off');
  assert.equal(await parent.status('/students/s-2/notes'), 200);
  await controls.clearFaults('notes');
  assert.equal(await parent.status(NOTES), 200);
});

test('a slow or held request waits while others answer', async (t) => {
  const { controls, parent } = await signedIn(t);
  await controls.clearRequests();
  await controls.hold('notes');
  await controls.slow('documents', 600_000);
  const held = parent.status(NOTES);
  parent.get(DOCUMENT).catch(() => {});
  await parent.json(GRADES);
  let log = [];
  while (log.length < 3) log = await controls.requests();
  const statuses = Object.fromEntries(log.map(({ path, status }) => [path, status]));
  assert.deepEqual(statuses, { [NOTES]: null, [DOCUMENT]: null, [GRADES]: 200 });
  await controls.release();
  assert.equal(await held, 200);
});

test('a portal page or a cut-off body replaces sections and documents', async (t) => {
  const { controls, parent } = await signedIn(t);
  for (const [target, path] of Object.entries({ grades: GRADES, documents: DOCUMENT })) {
    const whole = await parent.bytes(path);
    await controls.showPortal(target, { times: 1 });
    assert.match(String(await parent.bytes(path)), /^<!doctype html>/);
    await controls.answerRaw(target, { body: '[{"id":', times: 1 });
    assert.equal(String(await parent.bytes(path)), '[{"id":');
    await controls.cutOff(target, { times: 1 });
    await assert.rejects(parent.bytes(path));
    assert.deepEqual(await parent.bytes(path), whole);
  }
});

test('tokens outlive a restart, and die with the password or on demand', async (t) => {
  const {
    api: before,
    parent: { token },
  } = await signedIn(t);
  await before.close();
  const api = await standIn(t);
  const [parent, student] = [api.readerFor(token), await api.signIn(STUDENT)];
  assert.equal(await parent.status(GRADES), 200);

  await api.controls.changePassword('parent', 'new one');
  assert.deepEqual([await parent.status(GRADES), await student.status(GRADES)], [401, 200]);
  assert.equal((await api.login()).status, 401);

  await api.controls.expireTokens();
  assert.equal(await student.status(GRADES), 401);
  assert.equal(await (await api.signIn({ password: 'new one' })).status(GRADES), 200);
});

test('records pass through unchecked', async (t) => {
  const { controls, parent } = await signedIn(t);
  await controls.replaceRecords('s-1', 'notes', [null, { id: 1 }, { id: 'b', text: 'old' }]);
  await controls.addRecord('s-1', 'notes', 'not a record');
  await controls.editRecord('s-1', 'notes', 'b', { text: 5 });
  await controls.deleteRecord('s-1', 'notes', '1');
  const expected = [null, { id: 'b', text: 5 }, 'not a record'];
  assert.deepEqual(await parent.json(NOTES), expected);
  assert.deepEqual(await controls.listRecords('DEMO01/s-1', 'notes'), expected);
  await assert.rejects(controls.deleteRecord('s-1', 'notes', 'gone'), /no record "gone"/);
});

test('a record without an id is listed and edited by the id that the API gives it', async (t) => {
  const { controls, parent } = await signedIn(t);
  await controls.replaceRecords('s-1', 'notes', [{ text: 'old' }]);
  const [{ id }] = await parent.json(NOTES);
  assert.deepEqual(await controls.listRecords('s-1', 'notes'), [{ id, text: 'old' }]);
  await controls.editRecord('s-1', 'notes', id, { text: 'new' });
  const [edited] = await parent.json(NOTES);
  assert.deepEqual([edited.text, edited.id === id], ['new', false]);
});

test('a document can lie on either side of 20 MB, with or without a length', async (t) => {
  const { controls, parent } = await signedIn(t);
  const limit = MAX_AUTOMATIC_DOCUMENT_BYTES;
  for (const options of [
    { size: limit },
    { size: limit + 1 },
    { size: 5000, unknownLength: true },
  ]) {
    const url = await controls.putDocument('s-1', 'large one', options);
    const length = options.unknownLength ? null : String(options.size);
    for (const method of ['HEAD', 'GET']) {
      const response = await parent.get(url, { method });
      assert.equal(response.headers.get('content-length'), length);
      await response.body?.cancel();
    }
    assert.equal((await parent.bytes(url)).length, options.size);
  }
  const padded = await parent.bytes('/students/s-1/documents/large%20one');
  assert.equal((await PDFDocument.load(padded)).getPageCount(), 1);
});

test('summer empties the register, and a new year ends the tokens for that student', async (t) => {
  const { api, controls, parent } = await signedIn(t);
  await controls.emptyRegister('s-1');
  assert.deepEqual([await parent.json(GRADES), await parent.status(DOCUMENT)], [[], 404]);

  await controls.editStudent('s-1', { year: null });
  const summer = await api.signIn();
  assert.deepEqual([summer.students[0].year, await summer.status(GRADES)], [null, 200]);

  await controls.startNewYear('s-1');
  for (const old of [parent, summer]) {
    assert.deepEqual([await old.status(GRADES), await old.status(DOCUMENT)], [401, 401]);
    assert.equal(await old.status('/students/s-2/grades'), 200);
  }
  const autumn = await api.signIn();
  assert.deepEqual([autumn.students[0].year, autumn.students[0].class], ['2027/28', '4A']);
  assert.deepEqual(await autumn.json(GRADES), []);
});

test('students join, leave and change name', async (t) => {
  const { api, controls, parent } = await signedIn(t);
  const { remoteStudentId } = await controls.addStudent('parent', { name: 'Li Wei 李' });
  await controls.removeStudent('parent', 's-2');
  await controls.editStudent('s-1', { name: 'Giulia Maria Conti' });
  assert.equal(await parent.status('/students/s-2/grades'), 403);
  const later = await api.signIn();
  assert.deepEqual(
    later.students.map(({ name }) => name),
    ['Giulia Maria Conti', 'Li Wei 李'],
  );
  assert.equal(await later.status(`/students/${remoteStudentId}/documents/r-1`), 200);
});

test('the request log holds no secret, and reset undoes everything', async (t) => {
  const { api, controls, parent } = await signedIn(t);
  const grades = await parent.json(`${GRADES}?token=secret`);
  await api.call(NOTES);
  assert.deepEqual(await controls.requests(), [
    { method: 'POST', path: '/auth/login', status: 200, hadToken: false },
    { method: 'GET', path: GRADES, status: 200, hadToken: true },
    { method: 'GET', path: NOTES, status: 401, hadToken: false },
  ]);

  await controls.changePassword('parent', 'other');
  while ((await api.login()).status !== 429);
  await controls.startNewYear('s-1');
  await controls.fail('sections');
  await controls.reset();
  assert.deepEqual(await controls.requests(), []);
  assert.deepEqual(await (await api.signIn()).json(GRADES), grades);
});

test('the switches refuse other machines, web pages and proxies', async () => {
  const app = Fastify();
  let flips = 0;
  addSwitchRoute(app, { flip: () => (flips += 1) });
  // Injected: the addresses are only labels, and no socket is opened.
  const flip = async (options) =>
    (await app.inject({ method: 'POST', url: '/stand-in/flip', ...options })).statusCode;
  assert.equal(await flip({ remoteAddress: '192.0.2.7' }), 403);
  assert.equal(await flip({ headers: { origin: 'https://example.org' } }), 403);
  assert.equal(await flip({ headers: { host: '127.0.0.1.example.org' } }), 403);
  assert.equal(await flip({ headers: { 'x-forwarded-for': '192.0.2.7' } }), 403);
  assert.equal(await flip({ method: 'GET' }), 404);
  assert.deepEqual([await flip(), flips], [200, 1]);
});
