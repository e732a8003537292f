import { runScript } from './lib/commands.js';
import { startExpoWithStandIn } from './lib/expo.js';
import { installPackages } from './lib/install.js';

await runScript(async () => {
  await installPackages();
  await startExpoWithStandIn(['--web', '--localhost'], { host: '127.0.0.1' });
});
