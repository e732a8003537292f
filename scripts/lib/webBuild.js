import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { inProject, ROOT } from './commands.js';
import { runExpo } from './expo.js';
import { filesUnder, hashSources } from './sources.js';

const STAMP = 'sources.sha256';
const HASHED_FILE = /(_expo|assets)\/.*[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const NEVER_A_PAGE = /^\/(auth|students|health|stand-in|stored-files|_expo|assets)([/?]|$)/;

/** Several static hosts leave out any folder named node_modules, and the fonts and SQLite with it. */
async function renamePackageAssets(folder) {
  const [from, to] = ['assets/node_modules/', 'assets/packages/'];
  await rename(join(folder, from), join(folder, to));
  for (const file of [...filesUnder(folder, '_expo'), 'index.html']) {
    const text = await readFile(join(folder, file), 'utf8');
    await writeFile(join(folder, file), text.replaceAll(from, to));
  }
}

/** Adds sw.js, which keeps every file of the build in `folder` for a launch without a network. */
export async function addServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: [STAMP, 'sw*.js'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    dontCacheBustURLsMatching: HASHED_FILE,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [NEVER_A_PAGE],
    // A new build takes over at once, and open pages find the last one's files set aside.
    skipWaiting: true,
    clientsClaim: true,
    importScripts: ['sw-previous-build.js'],
    runtimeCaching: [
      {
        urlPattern: HASHED_FILE,
        handler: 'CacheFirst',
        options: { cacheName: 'previous-build', matchOptions: { ignoreVary: true } },
      },
    ],
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}

async function refuseOtherFiles(folder) {
  const names = existsSync(folder) ? await readdir(folder) : [];
  if (names.length && !names.includes('_expo')) {
    throw new Error(`${folder} holds something other than a web build. Name another folder.`);
  }
}

/** Builds the web app into `outDir`, which keeps its old build until the new one is whole. */
export async function buildWeb({ outDir = 'dist', ifStale = false } = {}) {
  const target = resolve(ROOT, outDir);
  const hash = hashSources(ROOT, process.env);
  const builtFrom = await readFile(join(target, STAMP), 'utf8').catch(() => null);
  if (ifStale && builtFrom === hash) return target;
  await refuseOtherFiles(target);

  console.log('Building the web app…');
  await mkdir(inProject('.build'), { recursive: true });
  const draft = await mkdtemp(inProject('.build', 'draft-'));
  try {
    // Expo's list of files goes unshown; its errors come on stderr.
    await runExpo(['export', '--platform', 'web', '--output-dir', draft], {
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await rm(join(draft, 'metadata.json'));
    await renamePackageAssets(draft);
    await addServiceWorker(draft);
    await rm(target, { recursive: true, force: true });
    await mkdir(target, { recursive: true });
    await cp(draft, target, { recursive: true });
    await writeFile(join(target, STAMP), hash);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  console.log(`Built ${target}`);
  return target;
}
