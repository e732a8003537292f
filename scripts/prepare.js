// npm runs this before it packs the project or installs it from git, and also after a plain
// install. An install of the server alone (--omit=dev) has nothing to build with.
import { existsSync } from 'node:fs';
import { runScript } from './lib/commands.js';
import { EXPO_CLI } from './lib/expo.js';
import { buildWeb } from './lib/webBuild.js';

if (existsSync(EXPO_CLI)) await runScript(() => buildWeb({ ifStale: true }));
