import { buildApp } from '../../server/app.js';
import { createConnector } from '../../server/connectors/demo/index.js';
import { startStandIn } from '../../server/stand-in/start.js';

export const TOKEN_KEY = 'a key that only these tests use, 0123456789';
export const PARENT = {
  schoolCode: 'DEMO01',
  userCode: 'parent',
  password: 'demo',
  role: 'parent',
};
export const STUDENT = { userCode: 'student', role: 'student' };
export const GRADES = '/students/s-1/grades';

export function clientOf(url) {
  const call = (path, options) => fetch(url + path, options);
  const post = (path, body, headers) =>
    call(path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body,
    });
  const login = (changes, earlierToken) =>
    post(
      '/auth/login',
      JSON.stringify({ ...PARENT, ...changes }),
      earlierToken && { authorization: `Bearer ${earlierToken}` },
    );

  const readerFor = (token) => {
    const get = (path, { headers, ...options } = {}) =>
      call(path, { ...options, headers: { authorization: `Bearer ${token}`, ...headers } });
    return {
      get,
      json: async (path) => (await get(path)).json(),
      status: async (path, options) => (await get(path, options)).status,
      bytes: async (path) => Buffer.from(await (await get(path)).arrayBuffer()),
    };
  };

  async function signIn(changes) {
    const session = await (await login(changes)).json();
    return { ...session, ...readerFor(session.token) };
  }
  return { url, call, post, login, signIn, readerFor };
}

/** A stand-in that closes with the test. */
export async function standIn(t, options) {
  const { url, close, controls } = await startStandIn({ today: '2026-11-18', ...options });
  t.after(close);
  return { ...clientOf(url), controls, close };
}

/** The backend proper, on the demo connector with some of its methods replaced. */
export async function backend(t, { methods, ...options } = {}) {
  const app = await buildApp({
    connector: { ...createConnector(), ...methods },
    tokenKey: TOKEN_KEY,
    ...options,
    limits: { shutdownMs: 0, ...options.limits },
  });
  t.after(() => app.close());
  return { ...clientOf(await app.listen({ host: '127.0.0.1', port: 0 })), app };
}

/** A promise, with the function that fulfils it. */
export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}
