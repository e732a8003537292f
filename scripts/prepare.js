// npm runs this before it packs the project or installs it from git, and also after a plain
// install. An install of the server alone (--omit=dev) has nothing to build with.
import { existsSync } from 'node:fs';
import { inProject, runScript } from './lib/commands.js';
import { buildWeb } from './lib/webBuild.js';

const hasBuildTools = existsSync(inProject('node_modules/workbox-build'));
if (hasBuildTools) await runScript(() => buildWeb({ ifStale: true }));
