import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

/** What LAMPSchool 2026.2 answered for an invented student. */
export const RECORDED = JSON.parse(
  readFileSync(new URL('fixtures/lampschool.json', import.meta.url), 'utf8'),
);
export const PDF = '%PDF-1.4\nA circular\n%%EOF';
export const PASSWORD = 'una parola';

const FIRST_STUDENT_USER = 2_100_000_000;
const TEACHER = { idutente: '1000000001', alunno: '1000000001' };

const refusal = (status, error) => ({ status, body: { error } });

/** Every family has the recorded replies: `gen7` is the parent of student 7, and `al7` the student. */
function userOf(username) {
  if (username === 'doc1') return TEACHER;
  const [, kind, id] = /^(gen|al)(\d+)$/.exec(username) ?? [];
  const token = `token-${id}`;
  if (kind === 'gen') return { ...RECORDED.signIn.parent, idutente: id, alunno: id, token };
  const idutente = String(FIRST_STUDENT_USER + Number(id));
  return kind && { ...RECORDED.signIn.student, idutente, alunno: Number(id), token };
}

/**
 * LAMPSchool's three calls on loopback, from the recording. Change `diary` to change the register,
 * and set `answers[name]` to `{ status, headers, body }`, or a function that gives it, to replace
 * the answer of `mobiletoken`, `mobile` or `mobilecirc`. `calls` lists what was asked.
 */
export async function startReplay({ delayMs = 0 } = {}) {
  const replay = { diary: structuredClone(RECORDED.diary), answers: {}, calls: [] };

  function recordedAnswer(path, { suffisso, username, password, alunno, token }) {
    if (suffisso !== RECORDED.diary.suffisso) return { status: 500, body: '' };
    if (path === '/registro/login/mobiletoken.php') {
      const user = password === PASSWORD && userOf(username);
      return user ? { body: user } : refusal(401, 'Credenziali non valide');
    }
    if (token !== `token-${alunno}`) return refusal(401, 'Token non valido');
    if (path === '/registro/lsapp/mobile.php') return { body: { ...replay.diary, alunno } };
    if (path === '/registro/lsapp/mobilecirc.php') return { body: PDF };
    return { status: 404, body: '<h1>Not Found</h1>' };
  }

  const server = createServer(async (request, response) => {
    const sent = await json(request);
    const name = /(\w+)\.php$/.exec(request.url)?.[1];
    replay.calls.push({ name, ...sent });
    await sleep(delayMs);
    const answer = replay.answers[name] ?? recordedAnswer(request.url, sent);
    const {
      status = 200,
      headers,
      body,
    } = typeof answer === 'function' ? await answer(sent) : answer;
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${server.address().port}/registro`;
  return Object.assign(replay, {
    school: { code: 'LAMP01', name: 'Liceo Galilei', url, suffix: RECORDED.diary.suffisso },
    callsTo: (name) => replay.calls.filter((call) => call.name === name),
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}
