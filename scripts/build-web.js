// node scripts/build-web.js [--if-stale] [outDir]
import { parseArgs } from 'node:util';
import { runScript } from './lib/commands.js';
import { installPackages } from './lib/install.js';
import { buildWeb } from './lib/webBuild.js';

await runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { 'if-stale': { type: 'boolean' } },
    allowPositionals: true,
  });
  await installPackages();
  await buildWeb({ outDir: positionals[0], ifStale: values['if-stale'] });
});
