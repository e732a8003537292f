import { runScript } from './lib/commands.js';
import { installPackages } from './lib/install.js';
import { buildWeb } from './lib/webBuild.js';

await runScript(async () => {
  await installPackages();
  await buildWeb({ ifStale: true });
  await import('../server/cli.js');
});
