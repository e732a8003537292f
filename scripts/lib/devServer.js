import { STAND_IN_PORT } from '../../contract/limits.js';
import { readPort } from '../../server/config.js';
import { DEMO_SIGN_INS } from '../../server/stand-in/signIns.js';
import { startStandIn } from '../../server/stand-in/start.js';
import { runExpo } from './expo.js';

/** Runs `expo start` beside a stand-in that listens on `host`, and that the app finds at `address`. */
export async function startExpoWithStandIn(args, { host, address = host, env }) {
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
