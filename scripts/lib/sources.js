import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const SOURCES = `
  app assets components config constants context contract data hooks public theme utils
  app.config.cjs app.json babel.config.cjs index.js metro.config.cjs package-lock.json
  .env .env.local .env.production .env.production.local
  scripts/lib/webBuild.js
`
  .trim()
  .split(/\s+/);

/** The files at or under `path`, relative to `root` and in a fixed order. */
export function filesUnder(root, path) {
  if (!existsSync(join(root, path))) return [];
  if (statSync(join(root, path)).isFile()) return [path];
  return readdirSync(join(root, path))
    .sort()
    .flatMap((name) => filesUnder(root, `${path}/${name}`));
}

/** A hash of everything that goes into the web build. */
export function hashSources(root, { EXPO_PUBLIC_API_URL = '' }) {
  const hash = createHash('sha256').update(EXPO_PUBLIC_API_URL);
  for (const file of SOURCES.flatMap((path) => filesUnder(root, path))) {
    hash.update(`\0${file}\0`).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}
