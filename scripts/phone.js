import { networkInterfaces } from 'node:os';
import { STAND_IN_PORT } from '../contract/limits.js';
import { readPort } from '../server/config.js';
import { DEMO_SIGN_INS } from '../server/stand-in/signIns.js';
import { runScript } from './lib/commands.js';
import { runExpo } from './lib/expo.js';
import { installPackages } from './lib/install.js';
import { choosePhoneAddress } from './lib/phoneAddress.js';

await runScript(async () => {
  const host = choosePhoneAddress(networkInterfaces(), process.env);
  await installPackages();
  const { startStandIn } = await import('../server/stand-in/start.js');
  const port = readPort(process.env, STAND_IN_PORT);
  const standIn = await startStandIn({ host: '0.0.0.0', port });
  const address = `http://${host}:${new URL(standIn.url).port}`;
  console.log(`The stand-in is at ${address}\n\n${DEMO_SIGN_INS}\n`);
  try {
    await runExpo(['start', '--lan', '--go', ...process.argv.slice(2)], {
      env: { EXPO_PUBLIC_API_URL: address, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    });
  } finally {
    await standIn.close();
  }
});
