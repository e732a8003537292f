import { randomUUID } from 'node:crypto';
import { MAX_REPLY_BYTES, MAX_REPLY_RECORDS } from '../contract/limits.js';
import { SECTION_NAMES } from '../contract/sections.js';
import { buildApp } from './app.js';
import { checkRecords } from './records.js';

/** A backend that listens nowhere, as a function that calls it. A failure has its logged cause. */
async function startCopy(connector, tokenKey) {
  let cause;
  const write = (line) => ({ err: cause } = JSON.parse(line));
  const app = await buildApp({
    connector,
    tokenKey,
    logger: { level: 'error', stream: { write } },
  });
  return async (request) => {
    cause = null;
    const response = await app.inject(request);
    const body = response.json();
    if (response.statusCode === 200) return { body, size: response.rawPayload.length };
    const detail = cause ? ` (${cause.code ?? `${cause.type} at ${cause.frames?.[0]}`})` : '';
    return { error: body.error, failure: body.message + detail };
  };
}

const byField = (counts) => counts.map(({ field, count }) => `${count} for "${field}"`).join(', ');

function idProblems(first, second) {
  const asTexts = (records) => new Set(records.map((record) => JSON.stringify(record)));
  const [before, after] = [first, second].map((records) =>
    asTexts(records.filter((r) => r?.id != null)),
  );
  const kept = [...before].filter((record) => after.has(record)).length;
  const changed = Math.max(before.size, after.size) - kept;
  const shared = before.size - new Set([...before].map((text) => `${JSON.parse(text).id}`)).size;
  return [
    changed > 0 && `ids did not hold: ${changed} differed in the second reading`,
    shared > 0 && `${shared} with the id of another record`,
  ].filter(Boolean);
}

function judge(section, first, second) {
  if (first.error === 'not_found' && second.error === 'not_found') {
    return { summary: 'not used by this school', problems: [] };
  }
  const failure = first.failure ?? second.failure;
  if (failure) return { summary: 'failed', problems: [failure] };

  const { leftOut, dropped } = checkRecords(section, first.body);
  const leftOutCount = leftOut.reduce((sum, { count }) => sum + count, 0);
  const aboutIds = idProblems(first.body, second.body);
  const isTooLarge = first.size > MAX_REPLY_BYTES || first.body.length > MAX_REPLY_RECORDS;
  return {
    summary: [
      `${first.body.length - leftOutCount} read`,
      `${leftOutCount} left out`,
      aboutIds.length === 0 && 'ids held',
      dropped.length > 0 && `unreadable optional values dropped: ${byField(dropped)}`,
    ]
      .filter(Boolean)
      .join(', '),
    problems: [
      leftOutCount > 0 && `missing or unreadable: ${byField(leftOut)}`,
      isTooLarge && 'larger than the app accepts',
      ...aboutIds,
    ].filter(Boolean),
  };
}

/**
 * Signs in, reads each section twice and prints what the app would make of it. Gives the number of
 * problems. It prints no record, and opens no document: a register may count that as reading it.
 */
export async function checkConnector({ createConnector, credentials, print }) {
  // Two copies, so that nothing a connector keeps in memory can answer the second reading.
  const tokenKey = randomUUID();
  const callFirst = await startCopy(await createConnector(), tokenKey);
  const callSecond = await startCopy(await createConnector(), tokenKey);
  let problemCount = 0;
  const report = (problem) => {
    problemCount += 1;
    print(`  PROBLEM: ${problem}`);
  };

  const signIn = await callFirst({ method: 'POST', url: '/auth/login', payload: credentials });
  const { token, students = [] } = signIn.body ?? {};
  print(signIn.failure ? 'Sign-in failed' : `Signed in. Students: ${students.length}`);
  const ids = new Set(students.map(({ remoteStudentId }) => remoteStudentId));
  if (ids.size === 0) report(signIn.failure ?? 'the account has no student to read');
  if (ids.size < students.length) report('two students have one id');

  for (const [index, { remoteStudentId, year }] of students.entries()) {
    print(`\nStudent ${index + 1}, school year ${year ?? 'not given'}`);
    for (const section of SECTION_NAMES) {
      const request = {
        url: `/students/${encodeURIComponent(remoteStudentId)}/${section}`,
        headers: { authorization: `Bearer ${token}` },
      };
      const [first, second] = [await callFirst(request), await callSecond(request)];
      const { summary, problems } = judge(section, first, second);
      print(`${section.padEnd(16)}${summary}`);
      problems.forEach(report);
    }
  }
  return problemCount;
}
