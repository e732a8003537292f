import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program in the project's folder, on this terminal. Rejects unless it succeeds. */
export async function run(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const [code, signal] = await once(child, 'close');
  if (code !== 0) throw new Error(`"${program} ${args.join(' ')}" ended with ${code ?? signal}.`);
}

export const runNode = (args, options) => run(process.execPath, args, options);

export const runNpm = (args) => run('npm', args, { shell: process.platform === 'win32' });

export const inProject = (...segments) => join(ROOT, ...segments);

/** Runs a script's work, and ends a failure with its message instead of a stack. */
export async function runScript(work) {
  try {
    await work();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
