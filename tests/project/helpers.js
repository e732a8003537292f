import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { inProject } from '../../scripts/lib/commands.js';

export const readJson = async (path) => JSON.parse(await readFile(inProject(path), 'utf8'));

export async function writeFiles(folder, files) {
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), content);
  }
}

/** A folder of these files, for as long as the test runs. */
export async function folderOf(t, files = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'diary-'));
  t.after(() => rm(folder, { recursive: true, force: true, maxRetries: 3 }));
  await writeFiles(folder, files);
  return folder;
}
