import { z } from 'zod/v3';
import { identifier } from '../../../contract/fields.js';
import { MAX_REPLY_BYTES, MEGABYTE } from '../../../contract/limits.js';
import { Refusal } from '../../refusals.js';

const MAX_CIRCULAR_BYTES = 50 * MEGABYTE;

// Only the outline: a row with an odd value is passed on, and costs that record alone.
const rows = z.array(z.object({}).passthrough());
const diarySchema = z.object({
  alunno: identifier,
  finePrimoQuadrimestre: z.unknown(),
  valutazioni: z.object({
    materie: z.array(z.object({ materia: z.unknown(), valutazioni: rows })),
  }),
  lezioni: z.array(z.object({ denominazione: z.unknown(), lezioni: rows })),
  assenze: rows,
  ritardi: rows,
  usciteAnticipate: rows,
  noteDisciplinari: z.object({ individuali: rows, classe: rows }),
  circolari: rows,
  avvisi: z.object({ avvisi: rows, avvisiClasse: rows }),
});

const userSchema = z.object({
  idutente: identifier,
  alunno: identifier,
  // Staff have none of these.
  token: identifier.optional(),
  nome: z.unknown(),
  cognome: z.unknown(),
  classe: z.unknown(),
});

/** The code is what the log shows. docs/connectors.md says what each one means. */
const fault = (code) => Object.assign(new Error(`LAMPSchool: ${code}`), { code });

async function readBytes(response, limit) {
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > limit) throw fault('REPLY_TOO_LARGE');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function parseJson(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

function readReply(schema, bytes) {
  if (bytes.length === 0) throw fault('EMPTY_REPLY');
  const { data } = schema.safeParse(parseJson(bytes));
  if (!data) throw fault('MALFORMED_REPLY');
  return data;
}

/** The reply's bytes, or null where the platform says that the student or the file is gone. */
async function post(school, path, body, { signal, limit = MAX_REPLY_BYTES, rejection }) {
  const response = await fetch(new URL(path, school.url), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ...body, suffisso: school.suffix }),
    // A redirect would take the password to an address that nobody configured.
    redirect: 'manual',
    signal,
  });
  const { status, headers } = response;
  const bytes = await readBytes(response, limit);
  if (status === 200) return bytes;
  if (status === 429) {
    const retryAfter = /^\d+$/.exec(headers.get('retry-after'))?.[0];
    throw new Refusal('too_many_requests', { retryAfter });
  }
  // A web server in front of the platform has 401s and 404s too, which say nothing of the user.
  const isFromPlatform = typeof parseJson(bytes)?.error === 'string';
  if (isFromPlatform && status === 401) throw new Refusal(rejection ?? 'session_expired');
  if (isFromPlatform && status === 404) return null;
  throw fault(`STATUS_${status}`);
}

/** The platform's user, or null for an account whose student is in no class. */
export async function fetchUser(school, { userCode, password, signal }) {
  const body = { username: userCode, password };
  const options = { signal, rejection: 'wrong_credentials' };
  const bytes = await post(school, 'login/mobiletoken.php', body, options);
  return bytes && readReply(userSchema, bytes);
}

/** Everything about the user's student, or null if the student is gone. */
export async function fetchDiary(school, user, signal) {
  const bytes = await post(school, 'lsapp/mobile.php', user, { signal });
  const diary = bytes && readReply(diarySchema, bytes);
  if (diary && diary.alunno !== user.alunno) throw fault('WRONG_STUDENT');
  return diary;
}

/** A circular's PDF, or null if it is gone. The school records this call as the user's reading. */
export async function fetchCircular(school, user, { idDocumento, idCircolare }, signal) {
  const body = { ...user, idDocumento, idCircolare };
  const options = { signal, limit: MAX_CIRCULAR_BYTES };
  const bytes = await post(school, 'lsapp/mobilecirc.php', body, options);
  // The platform prints its own errors with status 200.
  if (bytes && !bytes.subarray(0, 1024).includes('%PDF-')) throw fault('NOT_A_PDF');
  return bytes;
}
