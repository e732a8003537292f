import { networkInterfaces } from 'node:os';
import { runScript } from './lib/commands.js';
import { installPackages } from './lib/install.js';
import { choosePhoneAddress } from './lib/phoneAddress.js';

await runScript(async () => {
  const address = choosePhoneAddress(networkInterfaces(), process.env);
  await installPackages();
  const { startExpoWithStandIn } = await import('./lib/devServer.js');
  await startExpoWithStandIn(['--lan', '--go'], {
    host: '0.0.0.0',
    address,
    // Expo Go on an iPhone wants to hear the CLI's Expo account, which it never names when offline.
    env: { EXPO_OFFLINE: process.env.EXPO_OFFLINE, REACT_NATIVE_PACKAGER_HOSTNAME: address },
  });
});
