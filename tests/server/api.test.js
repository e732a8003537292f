import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECTION_NAMES } from '../../contract/sections.js';
import { backend, GRADES, standIn, STUDENT } from './client.js';

test('a sign-in lists the students, whatever the case and spacing of the codes', async (t) => {
  const api = await standIn(t);
  const { students } = await api.signIn({ schoolCode: ' demo01 ', userCode: ' parent ' });
  const common = { school: 'Liceo Demo', year: '2026/27' };
  assert.deepEqual(students, [
    { remoteStudentId: 's-1', name: 'Giulia Conti', class: '3A', ...common },
    { remoteStudentId: 's-2', name: 'Marco Conti', class: '1C', ...common },
  ]);
});

test('every refusal has its status, a code, a message and no-store', async (t) => {
  const api = await backend(t);
  const student = await api.signIn(STUDENT);
  const cases = [
    [400, 'bad_request', api.login({ schoolCode: 'a!' })],
    [400, 'bad_request', api.login({ role: 'teacher' })],
    [400, 'bad_request', api.post('/auth/login', '{"cut')],
    [400, 'bad_request', api.post('/auth/login', 'null')],
    [400, 'bad_request', api.call('/auth/login', { method: 'POST', body: new URLSearchParams() })],
    [400, 'bad_request', student.get('/students/%zz/grades')],
    [401, 'wrong_credentials', api.login({ password: 'demo ' })],
    [401, 'wrong_credentials', api.login({ role: 'student' })],
    [401, 'wrong_credentials', api.login({ userCode: 'nobody' })],
    [401, 'session_expired', api.call(GRADES)],
    [401, 'session_expired', api.readerFor(student.token.slice(0, -4)).get(GRADES)],
    [403, 'not_your_student', student.get('/students/s-2/grades')],
    [403, 'not_your_student', student.get('/students/s-2/documents/r-1')],
    [404, 'unknown_school', api.login({ schoolCode: 'NOWHERE' })],
    [404, 'unknown_address', student.get('/students/s-1/constructor')],
    [404, 'not_found', student.get('/students/s-1/documents/none')],
    [404, 'unknown_address', api.call('/stand-in/reset', { method: 'POST' })],
    [413, 'too_large', api.login({ padding: 'x'.repeat(9000) })],
  ];
  for (const [status, code, pending] of cases) {
    const response = await pending;
    const { error, message } = await response.json();
    assert.deepEqual([response.status, error, typeof message], [status, code, 'string']);
    assert.equal(response.headers.get('cache-control'), 'no-store');
  }
});

test('/health answers without a token', async (t) => {
  assert.equal((await (await backend(t)).call('/health')).status, 200);
});

test('/about names the platform, and only the stand-in tells its sign-ins', async (t) => {
  const about = async (api) => (await api.call('/about')).json();
  const real = await backend(t, { methods: { platform: 'Some register' } });
  assert.deepEqual(await about(real), { platform: 'Some register' });

  const api = await standIn(t);
  const { signIns } = await about(api);
  assert.equal(signIns.length, 3);
  for (const { students: names, ...credentials } of signIns) {
    const { students } = await api.signIn(credentials);
    assert.deepEqual(
      students.map(({ name }) => name),
      names,
    );
  }
  await api.controls.changePassword('parent', 'a secret');
  assert.deepEqual((await about(api)).signIns, signIns.slice(1));
});

test('two schools each have their own s-1', async (t) => {
  const api = await standIn(t);
  const [giulia, sofia] = [await api.signIn(), await api.signIn({ schoolCode: 'DEMO02' })];
  const document = await api.controls.putDocument('DEMO02/s-1', 'r-1');
  assert.notDeepEqual(await giulia.json(GRADES), await sofia.json(GRADES));
  assert.notDeepEqual(await giulia.bytes(document), await sofia.bytes(document));
  assert.equal(await sofia.status('/students/s-2/grades'), 403);
});

test('a section is compressed, and answers 304 until it changes', async (t) => {
  const api = await standIn(t);
  const parent = await api.signIn();
  for (const section of SECTION_NAMES) {
    const path = `/students/s-1/${section}`;
    const first = await parent.get(path);
    assert.ok((await first.json()).length > 0);
    if (section === 'topics') assert.equal(first.headers.get('content-encoding'), 'gzip');
    const headers = { 'if-none-match': first.headers.get('etag') };
    const again = await parent.get(path, { headers });
    assert.deepEqual([again.status, again.headers.get('cache-control')], [304, 'no-store']);
    await api.controls.addRecord('s-1', section, { id: 'new' });
    assert.equal(await parent.status(path, { headers }), 200);
  }
});

test('an error that comes again is still an error, whatever ETag is sent', async (t) => {
  const parent = await (await backend(t)).signIn();
  const path = '/students/s-1/documents/none';
  const headers = { 'if-none-match': (await parent.get(path)).headers.get('etag') };
  assert.equal(await parent.status(path, { headers }), 404);
});

test('HEAD and GET agree on a document, whose ETag follows its content', async (t) => {
  const api = await standIn(t);
  const parent = await api.signIn();
  const [{ documentUrl }] = await parent.json('/students/s-1/reportCards');
  const describe = async (method) => {
    const { headers } = await parent.get(documentUrl, { method });
    const names = ['etag', 'content-length', 'content-type', 'content-encoding', 'cache-control'];
    return names.map((name) => headers.get(name));
  };
  const [etag, ...rest] = await describe('HEAD');
  const { length } = await parent.bytes(documentUrl);
  assert.deepEqual(rest, [String(length), 'application/pdf', null, 'no-store']);
  assert.deepEqual(await describe('GET'), [etag, ...rest]);
  const headers = { 'if-none-match': etag };
  assert.equal(await parent.status(documentUrl, { headers }), 304);
  await api.controls.putDocument('s-1', documentUrl, { version: 2 });
  assert.equal(await parent.status(documentUrl, { headers }), 200);
});

test('a web build on another origin may send its headers and read ours', async (t) => {
  const api = await backend(t);
  const origin = 'http://localhost:5000';
  const asked = 'authorization,cache-control,if-none-match';
  const preflight = await api.call(GRADES, {
    method: 'OPTIONS',
    headers: {
      origin,
      'access-control-request-method': 'GET',
      'access-control-request-headers': asked,
    },
  });
  assert.equal(preflight.status, 204);
  assert.equal(preflight.headers.get('access-control-allow-headers'), asked);
  const { headers } = await api.call(GRADES, { headers: { origin } });
  assert.equal(headers.get('access-control-allow-origin'), '*');
  assert.equal(headers.get('access-control-expose-headers'), 'ETag, Retry-After, Content-Length');
});
