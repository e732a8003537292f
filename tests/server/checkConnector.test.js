import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { checkConnector } from '../../server/checkConnector.js';
import { PARENT } from './client.js';
import { PASSWORD, startReplay } from './lampschoolReplay.js';

const COMMAND = fileURLToPath(new URL('../../server/check.js', import.meta.url));

const runCheck = (env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [COMMAND], { env }, (error, output, errors) =>
      resolve({ code: error?.code ?? 0, output: output + errors }),
    );
  });

test('the command reads a register twice, opens no document, and fails when it must', async (t) => {
  const replay = await startReplay();
  t.after(replay.close);
  const env = {
    CONNECTOR: 'lampschool',
    LAMPSCHOOL_SCHOOLS: JSON.stringify([replay.school]),
    SCHOOL_CODE: 'lamp01',
    USER_CODE: 'gen1',
    PASSWORD,
  };
  const { code, output } = await runCheck(env);
  assert.equal(code, 0);
  assert.match(output, /topics +224 read, 0 left out, ids held\n/);
  assert.match(output, /reportCards +not used/);
  assert.doesNotMatch(output, /Nicolò|una parola|token-1/);
  assert.ok(replay.callsTo('mobile').length >= 2);
  assert.deepEqual(replay.callsTo('mobilecirc'), []);

  replay.answers.mobile = { body: '' };
  for (const [changes, reason] of [
    [{ PASSWORD: '' }, /Set SCHOOL_CODE/],
    [{ ROLE: 'Student' }, /not accepted/],
    [{}, /not answering \(EMPTY_REPLY\)/],
  ]) {
    const failed = await runCheck({ ...env, ...changes });
    assert.equal(failed.code, 1);
    assert.match(failed.output, reason);
  }
});

test('it names unreadable records, ids that move or are shared, and sections that fail', async () => {
  const date = '2026-11-12';
  const recordsOf = {
    grades: () =>
      [date, '12/11/2026'].map((day) => ({ subject: 'Art', date: day, valueText: '7' })),
    homework: () => [{ id: randomUUID(), dueOn: date, text: 'Read' }],
    topics: () => [{ date, hour: 'first' }],
    attendance: () => [{ type: 'late', date: new Date() }],
    notes: () => ['One', 'Two'].map((text) => ({ id: 1, date, text })),
    reportCards: () => [],
    communications: () => undefined,
  };
  const lines = [];
  const problemCount = await checkConnector({
    credentials: PARENT,
    print: (line) => lines.push(line),
    createConnector: () => ({
      signIn: async () => ({ students: [{ remoteStudentId: 1, name: 'Ada' }] }),
      readSection: async ({ section }) => ({ records: recordsOf[section]() }),
    }),
  });
  const output = lines.join('\n');
  assert.equal(problemCount, 5);
  assert.match(output, /grades +1 read, 1 left out.*\n.*unreadable: 1 for "date"/);
  assert.match(output, /homework .*\n.*ids did not hold/);
  assert.match(output, /topics .*dropped: 1 for "hour"/);
  assert.match(output, /attendance +failed\n.*a Date for "date"/);
  assert.match(output, /notes .*\n.*1 with the id of another record/);
  assert.match(output, /communications +failed\n.*TypeError at prepareRecords/);
});
