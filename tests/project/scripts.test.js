import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import { test } from 'node:test';
import { findChromium } from '../../scripts/chromium.js';
import { inProject } from '../../scripts/lib/commands.js';
import { choosePhoneAddress } from '../../scripts/lib/phoneAddress.js';
import { hashSources } from '../../scripts/lib/sources.js';
import { buildWeb } from '../../scripts/lib/webBuild.js';
import { folderOf, writeFiles } from './helpers.js';

const machineWith = (addresses) => ({
  lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
  ...Object.fromEntries(
    Object.entries(addresses).map(([name, address]) => [
      name,
      [
        { address: 'fe80::1', family: 'IPv6', internal: false },
        { address, family: 'IPv4', internal: false },
      ],
    ]),
  ),
});

test('a phone is given the Wi-Fi address, and never one of a container or a VPN', () => {
  const cases = [
    [{ docker0: '172.17.0.1', eth0: '192.168.0.2', wlp3s0: '10.0.0.7' }, '10.0.0.7'],
    [{ utun3: '10.8.0.2', bridge100: '192.168.64.1', en0: '172.20.10.2' }, '172.20.10.2'],
    [{ 'vEthernet (WSL)': '192.168.80.1', Ethernet: '10.1.1.5' }, '10.1.1.5'],
    [{ eth0: '203.0.113.9', eth1: '192.168.1.4' }, '192.168.1.4'],
  ];
  for (const [addresses, right] of cases) {
    assert.equal(choosePhoneAddress(machineWith(addresses)), right);
  }
});

test('without a local network, PHONE_HOST chooses among the addresses listed', () => {
  const machine = machineWith({ eth0: '203.0.113.9', wlan0: '169.254.3.3' });
  assert.throws(() => choosePhoneAddress(machine), /No local network.*203\.0\.113\.9 \(eth0\)/);
  assert.equal(choosePhoneAddress(machine, { PHONE_HOST: ' 203.0.113.9 ' }), '203.0.113.9');
  assert.throws(() => choosePhoneAddress(machine, { PHONE_HOST: '10.0.0.1' }), /addresses are/);
});

test('CHROME_PATH comes before PATH, and a wrong one is named', async (t) => {
  const PATH = await folderOf(t, { 'google-chrome': '', mine: '' });
  assert.equal(findChromium({ PATH }), join(PATH, 'google-chrome'));
  assert.equal(findChromium({ PATH, CHROME_PATH: join(PATH, 'mine') }), join(PATH, 'mine'));
  assert.throws(() => findChromium({ PATH, CHROME_PATH: join(PATH, 'gone') }), /gone.*no such/);
});

test("a build is stale after a change of its sources or the backend's address, and only then", async (t) => {
  const root = await folderOf(t, { 'app/index.jsx': 'a' });
  const hashes = [hashSources(root, {})];
  await writeFiles(root, { 'app/index.jsx': 'a', 'docs/a.md': 'b', 'server/a.js': 'c' });
  assert.equal(hashSources(root, {}), hashes[0]);
  for (const file of ['app/index.jsx', 'data/db/new.js', 'package-lock.json', '.env.local']) {
    await writeFiles(root, { [file]: 'changed' });
    hashes.push(hashSources(root, {}));
  }
  hashes.push(hashSources(root, { EXPO_PUBLIC_API_URL: 'https://school.example' }));
  assert.equal(new Set(hashes).size, hashes.length);
});

test('a build does not replace a folder of other files', async (t) => {
  const outDir = await folderOf(t, { 'essay.txt': 'mine' });
  await assert.rejects(buildWeb({ outDir }), /other than a web build/);
  assert.deepEqual(readdirSync(outDir), ['essay.txt']);
});

test('a command that installs the packages imports none before it has', () => {
  const packagesOf = (file) =>
    [...readFileSync(file, 'utf8').matchAll(/ from '([^']+)';/g)].flatMap(([, source]) => {
      if (source.startsWith('.')) return packagesOf(join(file, '..', source));
      return isBuiltin(source) ? [] : source;
    });
  assert.ok(packagesOf(inProject('scripts/lib/devServer.js')).includes('fastify'));
  for (const name of ['start', 'dev', 'phone', 'test', 'install', 'build-web', 'export-phones']) {
    assert.deepEqual(packagesOf(inProject(`scripts/${name}.js`)), [], name);
  }
});
