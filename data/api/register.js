import { backendAddress } from '../../config/backend';
import { MAX_REPLY_BYTES } from '../../contract/limits';
import { aboutSchema, sessionSchema } from '../../contract/signIn';
import { Failure } from '../Failure';
import { readText, request } from './request';
import { expectSuccess, READ_CODES, SIGN_IN_CODES } from './statuses';

function backend() {
  const address = backendAddress();
  if (!address) throw new Failure('noBackend');
  return address;
}

export function parseReply(text) {
  try {
    return JSON.parse(text);
  } catch {
    // A Wi-Fi portal's page, or a body cut off: the next try may do better.
    throw new Failure('unreadable', { isTemporary: true });
  }
}

function documentAddress(url) {
  const base = backend();
  try {
    const address = new URL(url, base);
    const isOurs = address.origin === new URL(base).origin;
    if (/^https?:$/.test(address.protocol)) return { href: address.href, isOurs };
  } catch {
    // Refused below, like any other address that is not a web one.
  }
  throw new Failure('missing');
}

/** Only the API's own 404 says so: a proxy's or a Wi-Fi portal's is a failure. */
async function isUnusedSection(response) {
  if (response.status !== 404) return false;
  const reply = await readText(response, MAX_REPLY_BYTES)
    .then(parseReply)
    .catch(() => null);
  return reply?.error === 'not_found';
}

const readAs = (schema, codes) => async (response) => {
  expectSuccess(response, codes);
  const { data } = schema.safeParse(parseReply(await readText(response, MAX_REPLY_BYTES)));
  if (!data) throw new Failure('unreadable');
  return data;
};

const bearer = (token) => ({ Authorization: `Bearer ${token}` });

/** The backend's API. See docs/api.md. */
export function createRegisterApi({ requestTimeoutMs: timeoutMs }) {
  return {
    /** An `earlierToken` of the account keeps a stranger's wrong guesses from locking this device out. */
    async signIn({ schoolCode, userCode, password, role }, { earlierToken, signal } = {}) {
      const body = JSON.stringify({ schoolCode, userCode, password, role });
      const headers = {
        'Content-Type': 'application/json',
        ...(earlierToken && bearer(earlierToken)),
      };
      const options = { method: 'POST', headers, body, timeoutMs, signal };
      return request(`${backend()}auth/login`, options, readAs(sessionSchema, SIGN_IN_CODES));
    },

    readAbout: async (signal) =>
      request(`${backend()}about`, { timeoutMs, signal }, readAs(aboutSchema, READ_CODES)),

    /** The section's text, or null text when the ETag still holds. */
    async readSection({ remoteStudentId, section, etag, token, signal }) {
      const url = `${backend()}students/${encodeURIComponent(remoteStudentId)}/${section}`;
      const headers = { ...bearer(token), ...(etag && { 'If-None-Match': etag }) };
      return request(url, { headers, timeoutMs, signal }, async (response) => {
        if (response.status === 304 && etag) return { text: null, etag };
        if (await isUnusedSection(response)) throw new Failure('unused');
        expectSuccess(response, READ_CODES);
        const text = await readText(response, MAX_REPLY_BYTES);
        return { text, etag: response.headers.get('etag') };
      });
    },

    /** `withToken` is called only for the backend's own origin: no other sees the token. */
    async readDocument({ url, method, withToken, signal }, read) {
      const { href, isOurs } = documentAddress(url);
      const send = (options, codes) =>
        request(href, { method, timeoutMs, signal, ...options }, (response, keepAlive) => {
          expectSuccess(response, codes);
          return read(response, keepAlive);
        });
      return isOurs
        ? withToken((token) => send({ headers: bearer(token) }, READ_CODES))
        : send({ redirect: 'follow' }, { ...READ_CODES, 401: 'forbidden' });
    },
  };
}
