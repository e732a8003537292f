import { runScript } from './lib/commands.js';
import { installPackages } from './lib/install.js';

await runScript(installPackages);
