// node scripts/test.js [suite …]
import { availableParallelism } from 'node:os';
import { findChromium } from './chromium.js';
import { ROOT, runNode, runScript } from './lib/commands.js';
import { installNodeSqlite, installPackages } from './lib/install.js';
import { filesUnder } from './lib/sources.js';
import { buildWeb } from './lib/webBuild.js';

const CORES = availableParallelism();

function runNodeTests(suite, { workers = CORES, env } = {}) {
  const files = filesUnder(ROOT, `tests/${suite}`).filter((file) => file.endsWith('.test.js'));
  if (!files.length) throw new Error(`tests/${suite} holds no tests.`);
  const options = ['--test', '--test-reporter=spec', `--test-concurrency=${workers}`];
  return runNode([...options, ...files], { env });
}

const SUITES = {
  unit: () => runNodeTests('unit'),
  server: () => runNodeTests('server'),
  async phone() {
    await installNodeSqlite();
    await runNode(['node_modules/jest/bin/jest.js', `--maxWorkers=${CORES}`]);
  },
  async project() {
    const env = { CHROME_PATH: findChromium() };
    await buildWeb({ ifStale: true });
    await runNodeTests('project', { env });
  },
  async browser() {
    const env = { CHROME_PATH: findChromium() };
    if (!process.env.WEB_ROOT) await buildWeb({ ifStale: true });
    // Each file runs a browser and a stand-in, which keep more than one core busy.
    await runNodeTests('browser', { env, workers: Math.ceil(CORES * 0.75) });
  },
};

await runScript(async () => {
  const known = Object.keys(SUITES);
  const chosen = process.argv.length > 2 ? process.argv.slice(2) : known;
  const unknown = chosen.find((suite) => !known.includes(suite));
  if (unknown) throw new Error(`There is no suite "${unknown}". Choose from ${known.join(', ')}.`);

  await installPackages();
  const failed = [];
  for (const suite of chosen) {
    console.log(`\n# ${suite}`);
    try {
      await SUITES[suite]();
    } catch (error) {
      console.error(error.message);
      failed.push(suite);
    }
  }
  if (failed.length) throw new Error(`\nFailed: ${failed.join(', ')}`);
  console.log(`\nPassed: ${chosen.join(', ')}`);
});
