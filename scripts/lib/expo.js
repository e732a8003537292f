import { inProject, runNode } from './commands.js';

export const EXPO_CLI = inProject('node_modules/expo/bin/cli');
export const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI without its online services, unless `env` allows them. */
export const runExpo = (args, { env, ...options } = {}) =>
  runNode([EXPO_CLI, ...args], { env: { ...EXPO_OFFLINE, ...env }, ...options });
