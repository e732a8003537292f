import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { jwtDecrypt } from 'jose';
import { DEFAULT_LIMITS } from '../../server/app.js';
import { Refusal } from '../../server/refusals.js';
import { backend, gate, GRADES, STUDENT, TOKEN_KEY } from './client.js';

const MARKER = 'marker-Pa55word';
const acceptAnyone = async () => ({
  session: 'cookie',
  students: [{ remoteStudentId: 's-1', name: 'Ada' }],
});
const statusesOf = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();

test('a token from one copy reads from another with the same key, and no other', async (t) => {
  const { token } = await (await backend(t)).signIn();
  assert.equal(await (await backend(t)).readerFor(token).status(GRADES), 200);
  const stranger = await backend(t, { tokenKey: `another ${TOKEN_KEY}` });
  assert.equal(await stranger.readerFor(token).status(GRADES), 401);
});

test('a token holds no password and lasts an hour', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const readSection = async () => ({ records: [] });
  const api = await backend(t, { methods: { signIn: acceptAnyone, readSection } });
  const parent = await api.signIn({ password: MARKER });
  const key = createHash('sha256').update(TOKEN_KEY).digest();
  const { payload } = await jwtDecrypt(parent.token, key);
  assert.equal(payload.session, 'cookie');
  assert.ok(!JSON.stringify(payload).includes(MARKER));
  t.mock.timers.tick(59 * 60_000);
  assert.equal(await parent.status(GRADES), 200);
  t.mock.timers.tick(2 * 60_000);
  assert.equal(await parent.status(GRADES), 401);
});

test('ownership is checked even when the connector does not', async (t) => {
  const readSection = t.mock.fn(async () => ({ records: [] }));
  const methods = { signIn: acceptAnyone, readSection, openDocument: readSection };
  const parent = await (await backend(t, { methods })).signIn();
  assert.equal(await parent.status('/students/s-2/grades'), 403);
  assert.equal(await parent.status('/students/s-2/documents/any', { method: 'HEAD' }), 403);
  assert.equal(readSection.mock.callCount(), 0);
});

test('failed sign-ins lock that account alone, and only for a while', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const api = await backend(t, { limits: { failedSignIns: 3 } });
  for (let count = 0; count < 5; count += 1) assert.equal((await api.login()).status, 200);
  const guesses = ['parent', ' parent', 'PARENT', 'parent', 'parent'].map((userCode) =>
    api.login({ userCode, password: 'guess' }),
  );
  assert.deepEqual(await statusesOf(guesses), [401, 401, 401, 429, 429]);
  const locked = await api.login();
  assert.deepEqual([locked.status, locked.headers.get('retry-after')], [429, '900']);
  assert.equal((await api.login(STUDENT)).status, 200);
  t.mock.timers.tick(DEFAULT_LIMITS.failedSignInWindowMs);
  assert.equal((await api.login()).status, 200);
});

test('another role or spelling of a user code gives no fresh guesses', async (t) => {
  const api = await backend(t, { limits: { failedSignIns: 1 } });
  assert.equal((await api.login({ password: 'guess' })).status, 401);
  for (const changes of [
    { role: 'student' },
    { userCode: 'Pàrént' },
    { userCode: 'par\u200bent' },
  ]) {
    assert.equal((await api.login(changes)).status, 429);
  }
});

test("a stranger's guesses do not stop a device that shows an earlier token", async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const api = await backend(t, { limits: { failedSignIns: 1 } });
  const [parent, student] = [await api.signIn(), await api.signIn(STUDENT)];
  t.mock.timers.tick(200 * 24 * 60 * 60_000);
  await api.login({ password: 'guess' });
  for (const token of [undefined, 'made-up', parent.token.slice(0, -4), student.token]) {
    assert.equal((await api.login({}, token)).status, 429);
  }
  assert.equal((await api.login({}, parent.token)).status, 200);
  assert.equal(await parent.status(GRADES), 401);
});

test('each device has one budget over all its tokens, and the devices share a ceiling', async (t) => {
  const api = await backend(t, { limits: { failedSignIns: 1, failedSignInsOfKnownDevices: 2 } });
  const [phone, tablet, laptop] = [await api.signIn(), await api.signIn(), await api.signIn()];
  const renewed = await (await api.login({}, phone.token)).json();
  const statuses = [];
  for (const { token } of [phone, renewed, tablet, laptop]) {
    statuses.push((await api.login({ password: 'guess' }, token)).status);
  }
  assert.deepEqual(statuses, [401, 429, 401, 429]);
  assert.equal((await api.login()).status, 200);
});

test('a register that is down locks nobody out', async (t) => {
  const signIn = () => Promise.reject(new Error('down'));
  const api = await backend(t, { methods: { signIn }, limits: { failedSignIns: 1 } });
  for (let count = 0; count < 3; count += 1) assert.equal((await api.login()).status, 502);
});

test('reads are limited per token', async (t) => {
  const api = await backend(t, { limits: { readsPerMinute: 2 } });
  const parent = await api.signIn();
  assert.deepEqual(await statusesOf([1, 2, 3].map(() => parent.get(GRADES))), [200, 200, 429]);
  assert.equal(await (await api.signIn()).status(GRADES), 200);
});

test('a slow connector is aborted and answers 504, before the app gives up', async (t) => {
  const readSection = t.mock.fn(() => new Promise(() => {}));
  const methods = { signIn: acceptAnyone, readSection };
  const parent = await (await backend(t, { methods, limits: { connectorMs: 20 } })).signIn();
  assert.equal(await parent.status(GRADES), 504);
  assert.ok(readSection.mock.calls[0].arguments[0].signal.aborted);
  assert.ok(DEFAULT_LIMITS.connectorMs < 15_000);
});

test("a connector's failure is never an empty list or a wrong password", async (t) => {
  const answers = [
    [502, async () => ({ records: '<html>' })],
    [502, async () => undefined],
    [502, () => Promise.reject(Object.assign(new Error('upstream'), { statusCode: 401 }))],
    [429, () => Promise.reject(new Refusal('too_many_requests', { retryAfter: 7 }))],
  ];
  for (const [status, readSection] of answers) {
    const api = await backend(t, { methods: { signIn: acceptAnyone, readSection } });
    assert.equal(await (await api.signIn()).status(GRADES), status);
  }
});

test('no log line or error message holds a password or a token', async (t) => {
  const lines = [];
  const leak = (secret) => {
    throw Object.assign(new Error(`Refused\n    at ${secret}`), { request: { secret } });
  };
  const api = await backend(t, {
    logger: { level: 'trace', stream: { write: (line) => lines.push(line) } },
    methods: {
      signIn: ({ userCode, password }) => (userCode === 'leaky' ? leak(password) : acceptAnyone()),
      readSection: () => leak(MARKER),
    },
  });
  const parent = await api.signIn({ password: MARKER });
  const replies = await Promise.all([
    api.login({ userCode: 'leaky', password: MARKER }),
    api.login({ password: MARKER.repeat(40) }),
    api.login({ password: MARKER, role: MARKER }),
    api.post('/auth/login', `{"password": ${MARKER}}`),
    api.call(`/auth/login?password=${MARKER}`),
    api.call(`/students/%zz${MARKER}/grades`),
    parent.get(`${GRADES}?token=${parent.token}`),
  ]);
  const bodies = await Promise.all(replies.map((reply) => reply.text()));
  const said = [...lines, ...bodies].join('\n');
  assert.match(lines.join(''), /"frames":\["leak /);
  assert.ok(!said.includes(MARKER));
  assert.ok(!said.includes(parent.token));
});

test('closing lets a reply under way finish', { timeout: 60_000 }, async (t) => {
  const [asked, answered] = [gate(), gate()];
  const readSection = () => (asked.open(), answered.opened);
  const api = await backend(t, {
    methods: { signIn: acceptAnyone, readSection },
    limits: { shutdownMs: 120_000 },
  });
  const reply = (await api.signIn()).json(GRADES);
  await asked.opened;
  const closed = api.app.close();
  while (api.app.server.listening) await new Promise(setImmediate);
  answered.open({ records: [{ id: 1 }] });
  assert.deepEqual(await reply, [{ id: 1 }]);
  await closed;
});
