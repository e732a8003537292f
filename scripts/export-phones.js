import { runScript } from './lib/commands.js';
import { runExpo } from './lib/expo.js';
import { installPackages } from './lib/install.js';

const PLATFORMS = ['--platform', 'ios', '--platform', 'android'];
// React Native's Hermes compiler for Linux runs on x64 alone.
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await runScript(async () => {
  await installPackages();
  await runExpo(['export', ...PLATFORMS, ...BYTECODE, '--output-dir', '.build/phones']);
});
