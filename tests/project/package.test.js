import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join, posix } from 'node:path';
import { test } from 'node:test';
import { inProject, ROOT } from '../../scripts/lib/commands.js';
import { filesUnder } from '../../scripts/lib/sources.js';
import { folderOf, readJson } from './helpers.js';

const IMPORT = /(?: from |import\()'([^']+)'[);]/g;
const manifest = await readJson('package.json');

const importsOf = (file) =>
  [...readFileSync(inProject(file), 'utf8').matchAll(IMPORT)].map(([, source]) => source);

const assertDependency = (source) =>
  assert.ok(/^(@[^/]+\/)?[^/]+/.exec(source)[0] in manifest.dependencies, source);

async function packedFiles(t) {
  // A copy without scripts, since npm runs `prepare` even for a dry run.
  const copy = await folderOf(t, { 'app/index.jsx': '', 'tests/a.test.js': '', '.env': '' });
  for (const part of ['.gitignore', ...manifest.files]) {
    cpSync(inProject(part), join(copy, part), { recursive: true });
  }
  writeFileSync(join(copy, 'package.json'), JSON.stringify({ ...manifest, scripts: {} }));
  const [{ files }] = JSON.parse(execSync('npm pack --dry-run --json', { cwd: copy }));
  return files.map((file) => file.path);
}

test('the package holds the server, all that it imports and the whole web build', async (t) => {
  const files = await packedFiles(t);
  const wanted = ['contract', 'dist', 'package.json', 'server', 'utils'];
  assert.deepEqual(files.toSorted(), wanted.flatMap((part) => filesUnder(ROOT, part)).sort());
  for (const file of [manifest.bin['school-grade-diary'], 'dist/index.html', 'dist/sw.js']) {
    assert.ok(files.includes(file), file);
  }

  for (const file of files.filter((path) => /^(?!dist).*\.js$/.test(path))) {
    for (const source of importsOf(file)) {
      if (source.startsWith('.')) assert.ok(files.includes(posix.join(file, '..', source)), source);
      else if (!isBuiltin(source)) assertDependency(source);
    }
  }
});

test('the lockfile agrees with package.json, and names no registry', async () => {
  const { packages } = await readJson('package-lock.json');
  for (const field of ['version', 'dependencies', 'devDependencies']) {
    assert.deepEqual(packages[''][field], manifest[field]);
  }
  assert.deepEqual(
    Object.keys(packages).filter((name) => packages[name].resolved),
    [],
  );
});

test('every library that the app imports is a dependency, where Expo looks for native code', () => {
  const folders = ['app', 'components', 'config', 'constants', 'context', 'data', 'hooks', 'theme'];
  const imported = folders
    .flatMap((folder) => filesUnder(ROOT, folder))
    .flatMap(importsOf)
    .filter((source) => !source.startsWith('.'));
  assert.ok(imported.includes('expo-sqlite'));
  for (const source of imported) assertDependency(source);
});
