import { STAND_IN_PORT } from '../../contract/limits.js';
import { readPort } from '../../server/config.js';
import { DEMO_SIGN_INS } from '../../server/stand-in/signIns.js';
import { inProject, runNode } from './commands.js';

export const EXPO_CLI = inProject('node_modules/expo/bin/cli');
export const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI without its online services, unless `env` allows them. */
export const runExpo = (args, { env, ...options } = {}) =>
  runNode([EXPO_CLI, ...args], { env: { ...EXPO_OFFLINE, ...env }, ...options });

/** Runs `expo start` beside a stand-in that listens on `host`, and that the app finds at `address`. */
export async function startExpoWithStandIn(args, { host, address = host, env }) {
  // Loaded here, since a fresh clone has just installed what it imports.
  const { startStandIn } = await import('../../server/stand-in/start.js');
  const standIn = await startStandIn({ host, port: readPort(process.env, STAND_IN_PORT) });
  const url = `http://${address}:${new URL(standIn.url).port}`;
  console.log(`The stand-in is at ${url}\n\n${DEMO_SIGN_INS}\n`);
  try {
    await runExpo(['start', ...args, ...process.argv.slice(2)], {
      env: { EXPO_PUBLIC_API_URL: url, ...env },
    });
  } finally {
    await standIn.close();
  }
}
