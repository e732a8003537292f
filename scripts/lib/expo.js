import { inProject, runNode } from './commands.js';

export const EXPO_CLI = inProject('node_modules/expo/bin/cli');
export const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const buildIcons = () => runNode(['scripts/build-icons.js']);

/** Runs the Expo CLI without its online services, after cutting the icon font that it bundles. */
export async function runExpo(args, { env, ...options } = {}) {
  await buildIcons();
  await runNode([EXPO_CLI, ...args], { env: { ...EXPO_OFFLINE, ...env }, ...options });
}
