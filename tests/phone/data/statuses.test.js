// Every row of the status table in docs/api.md.
import { TIMING } from '../../../config/timing';
import { allReportCards } from '../../../data/reads/documents';
import { afterThisTest } from '../harness/cleanups';
import { launch, QUICK, signedIn } from '../harness/diary';
import { phone, setConnected } from '../harness/phone';
import { controls, fillRegisters, PARENT, requestsTo, STUDENT } from '../harness/register';

beforeEach(fillRegisters);

describe('on sign-in', () => {
  const failing = (status) => () => controls.fail('signIn', { status });

  test.each([
    ['badRequest', { schoolCode: '!' }],
    ['rejected', { password: 'demo ' }],
    ['rejected', { role: 'student' }],
    ['unknownSchool', { schoolCode: 'NOWHERE' }],
    ['tooManyAttempts', {}, failing(429)],
    ['unreachable', {}, failing(503)],
    ['unreadable', {}, () => controls.showPortal('signIn')],
    ['unreadable', {}, () => controls.answerRaw('signIn', { body: '{"token":"t"}' })],
    ['timeout', {}, () => controls.hold('signIn')],
    ['offline', {}, () => setConnected(false)],
  ])('%s %j stores nothing and is not repeated', async (code, change, arrange = null) => {
    const diary = await launch(code === 'timeout' ? { ...QUICK, requestTimeoutMs: 50 } : QUICK);
    await arrange?.();
    await expect(diary.add({ ...PARENT, ...change })).rejects.toMatchObject({ code });
    expect(phone.requests).toHaveLength(code === 'offline' ? 0 : 1);
    expect([diary.accountIds(), phone.keychain.size]).toEqual([[], 0]);
  });
});

const READS = [
  [401, 'expired', 2],
  [403, 'forbidden', 2],
  [404, 'missing', 1],
  [429, 'tooManyAttempts', 4],
  [500, 'unreachable', 4],
  [504, 'unreachable', 4],
];

test.each(READS)('%i on a section is %s after %i tries', async (status, errorCode, tries) => {
  const diary = await signedIn(STUDENT);
  await controls.fail('notes', { status });
  await diary.refresh();
  expect(await diary.stateOf('notes')).toMatchObject({ errorCode });
  expect(await diary.rows('notes')).toHaveLength(1);
  expect(await requestsTo('notes')).toHaveLength(tries);
  expect(await requestsTo('login')).toHaveLength([401, 403].includes(status) ? 1 : 0);
  expect((await diary.stateOf('grades')).errorCode).toBeNull();
  expect(diary.household.active().account.lastAuthError).toBeNull();
});

test.each(READS)('%i on a document is %s after %i tries', async (status, code, tries) => {
  await controls.fail('documents', { status: 404 });
  const diary = await signedIn(STUDENT);
  const [{ document }] = await diary.read(allReportCards);
  await controls.fail('documents', { status });
  const opening = diary.documents.obtain(diary.household.active().id, document);
  await expect(opening).rejects.toMatchObject({ code });
  expect(await requestsTo('documents')).toHaveLength(tries);
});

test('a retry that succeeds leaves no error', async () => {
  const diary = await signedIn(STUDENT);
  await controls.editRecord('s-1', 'notes', 1, { text: 'Reworded' });
  await controls.fail('notes', { times: 3 });
  await diary.refresh();
  expect(await diary.rows('notes')).toMatchObject([{ text: 'Reworded' }]);
  expect((await diary.stateOf('notes')).errorCode).toBeNull();
});

describe('with the real timing, on a clock that the test moves', () => {
  /** The seconds at which notes were asked for and the sync ended, when `answer` is their reply. */
  async function secondsOf(answer) {
    const diary = await signedIn(STUDENT, TIMING);
    jest.useFakeTimers({ doNotFake: ['performance', 'nextTick', 'setImmediate'] });
    afterThisTest(() => jest.useRealTimers());
    const start = Date.now();
    const seconds = [];
    const note = () => seconds.push((Date.now() - start) / 1000);
    phone.fetch = async (url) =>
      url.endsWith('notes') ? note() && answer() : new Response(null, { status: 404 });
    let hasEnded = false;
    diary.sync.syncProfile(diary.household.active().id).then(() => (hasEnded = note()));
    while (!hasEnded) await jest.advanceTimersByTimeAsync(500);
    return [seconds, (await diary.stateOf('notes')).errorCode];
  }
  const tooMany = (wait) => () =>
    new Response(null, { status: 429, headers: { 'retry-after': wait } });

  test.each([
    ['no answer', () => new Promise(() => {})],
    ['a body that stalls', () => ({ status: 200, headers: new Headers(), body: STALLED })],
  ])('%s times out at 15 s, and is retried after 1, 3 and 9 s', async (_, answer) => {
    expect(await secondsOf(answer)).toEqual([[0, 16, 34, 58, 73], 'timeout']);
  });
  const STALLED = { getReader: () => ({ read: () => new Promise(() => {}) }) };

  test('429 waits as Retry-After says', async () => {
    expect(await secondsOf(tooMany('20'))).toEqual([[0, 20, 40, 60, 60], 'tooManyAttempts']);
  });

  test('429 with a wait of an hour ends the sync', async () => {
    expect(await secondsOf(tooMany('3600'))).toEqual([[0, 0], 'tooManyAttempts']);
  });
});
