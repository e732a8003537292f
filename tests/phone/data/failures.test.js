import { createBackoff, withRetries } from '../../../data/api/retry';
import { createRegisterApi } from '../../../data/api/register';
import { Failure, failureCode } from '../../../data/Failure';
import { QUICK } from '../harness/diary';
import { phone } from '../harness/phone';
import { controls, STUDENT } from '../harness/register';
import { pause } from '../harness/waiting';

test.each([
  'Error code 13: database or disk is full',
  "Unable to write to a file handle: 'write failed: ENOSPC (No space left on device)'",
  'Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=640',
  "QuotaExceededError: Failed to execute 'write' on 'FileSystemSyncAccessHandle'",
])('"%s" is a full disk', (message) => {
  expect(failureCode(new Error(message))).toBe('diskFull');
});

test('any other error is unexpected, and is logged once without its message', () => {
  const error = new TypeError('Cannot read Giulia’s note:\n    at school she talks');
  expect([failureCode(error), failureCode(error)]).toEqual(['unexpected', 'unexpected']);
  const [line, ...others] = phone.consoleLines.splice(0);
  expect(line).toMatch(/^Unexpected TypeError\n +at .*failures\.test\.js/);
  expect(line).not.toMatch(/Giulia|talks/);
  expect(others).toEqual([]);
  expect(failureCode('Giulia')).toBe('unexpected');
  expect(phone.consoleLines.splice(0)).toEqual(['Unexpected string']);
});

test.each([
  ['{"error":"not_found"}', 'unused'],
  ['{"error":"unknown_address"}', 'missing'],
  ['<h1>Not found</h1>', 'missing'],
])('a section’s 404 with %s is "%s"', async (body, code) => {
  const api = createRegisterApi(QUICK);
  const { token } = await api.signIn(STUDENT);
  await controls.answerRaw('notes', { status: 404, body });
  const read = api.readSection({ remoteStudentId: 's-1', section: 'notes', token });
  await expect(read).rejects.toMatchObject({ code });
});

test.each([
  ['our own wait', null, 2],
  ['no wait that the register asked for', 50_000, 1],
])('skipping ends %s', async (_, retryAfterMs, attempts) => {
  const attempt = jest.fn(async () => {
    throw new Failure('unreachable', { isTemporary: true, retryAfterMs });
  });
  const [backoff, stop] = [createBackoff(), new AbortController()];
  const timing = { ...QUICK, retryDelaysMs: [60_000, 60_000] };
  const outcome = withRetries(attempt, timing, stop.signal, backoff).catch(failureCode);
  await pause();
  backoff.skipWait();
  await pause();
  stop.abort();
  expect([await outcome, attempt.mock.calls.length]).toEqual(['cancelled', attempts]);
});
