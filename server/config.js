import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { DEMO_TOKEN_KEY } from './tokens.js';

const MIN_KEY_LENGTH = 32;

export function readPort({ PORT }, usualPort) {
  if (!PORT?.trim()) return usualPort;
  if (/^\d+$/.test(PORT.trim()) && Number(PORT) <= 65535) return Number(PORT);
  throw new Error(`PORT must be a number from 0 to 65535, not "${PORT}".`);
}

export function requireWebBuild(folder) {
  if (existsSync(join(folder, 'index.html'))) return folder;
  throw new Error(`There is no web build in ${folder}. Run "npm run build:web" first.`);
}

function readTokenKey({ CONNECTOR, TOKEN_KEY }) {
  if (!TOKEN_KEY && CONNECTOR === 'demo') return DEMO_TOKEN_KEY;
  if (TOKEN_KEY?.length >= MIN_KEY_LENGTH && TOKEN_KEY !== DEMO_TOKEN_KEY) return TOKEN_KEY;
  throw new Error(
    `Set TOKEN_KEY to a secret of at least ${MIN_KEY_LENGTH} characters: openssl rand -base64 32`,
  );
}

function findConnector(name) {
  if (!name) throw new Error('Set CONNECTOR to "lampschool", "demo" or the path of a module.');
  const url = /^[\w-]+$/.test(name)
    ? new URL(`connectors/${name}/index.js`, import.meta.url)
    : pathToFileURL(name);
  if (existsSync(url)) return url;
  throw new Error(`CONNECTOR is "${name}", but there is no such connector.`);
}

/** The connector that the environment names, set up from that environment. */
export async function loadConnector(env) {
  const { createConnector } = await import(findConnector(env.CONNECTOR));
  return createConnector(env);
}

/** The backend's settings from its environment. An error's message says what to set. */
export async function readConfig(env) {
  const connector = await loadConnector(env);
  return {
    connector,
    host: env.HOST || '127.0.0.1',
    port: readPort(env, 8080),
    tokenKey: readTokenKey(env),
    webRoot: env.WEB_ROOT && requireWebBuild(env.WEB_ROOT),
    logger: { level: env.LOG_LEVEL || 'info' },
  };
}
