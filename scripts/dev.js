import { runScript } from './lib/commands.js';
import { installPackages } from './lib/install.js';

await runScript(async () => {
  await installPackages();
  const { startExpoWithStandIn } = await import('./lib/devServer.js');
  await startExpoWithStandIn(['--web', '--localhost'], { host: '127.0.0.1' });
});
