import { existsSync, readFileSync } from 'node:fs';
import { inProject, runNode, runNpm } from './commands.js';

const readJson = (...path) => JSON.parse(readFileSync(inProject(...path), 'utf8'));

const isInstalled = ([folder, { version, optional }]) =>
  !folder ||
  optional ||
  (existsSync(inProject(folder, 'package.json')) &&
    readJson(folder, 'package.json').version === version);

/** Installs what the lockfile names and is missing. It compiles nothing. */
export async function installPackages() {
  if (Object.entries(readJson('package-lock.json').packages).every(isInstalled)) return;
  console.log('Installing packages…');
  const command = existsSync(inProject('node_modules')) ? ['install', '--no-save'] : ['ci'];
  await runNpm([...command, '--include=dev', '--ignore-scripts']);
}

/** Only tests need SQLite for Node, which may have to be compiled. */
export async function installNodeSqlite() {
  try {
    await runNode(['--eval', 'require("better-sqlite3")(":memory:")'], { stdio: 'ignore' });
  } catch {
    console.log('Setting up better-sqlite3…');
    await runNpm(['rebuild', 'better-sqlite3']);
  }
}
