import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { inProject, ROOT } from '../../scripts/lib/commands.js';
import { EXPO_CLI, EXPO_OFFLINE } from '../../scripts/lib/expo.js';
import { PALETTES } from '../../theme/colors.js';
import { readJson } from './helpers.js';

const config = JSON.parse(
  execFileSync(process.execPath, [EXPO_CLI, 'config', '--type', 'introspect', '--json'], {
    cwd: ROOT,
    env: { ...process.env, ...EXPO_OFFLINE },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0].$;
const { dependencies, version } = await readJson('package.json');

const permissions = (isBlocked) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].split('.').at(-1));

function permissionsOfLibrary(name) {
  try {
    const path = inProject('node_modules', name, 'android/src/main/AndroidManifest.xml');
    const asked = readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*name="[\w.]*\.(\w+)"/g);
    return [...asked].map((match) => match[1]);
  } catch (error) {
    if (error.code === 'ENOENT') return [];
    throw error;
  }
}

test('Android asks for the network and for haptics, whatever the libraries bring', () => {
  const brought = Object.keys(dependencies).flatMap(permissionsOfLibrary);
  const left = [...permissions(false), ...brought].filter(
    (name) => !permissions(true).includes(name),
  );
  assert.deepEqual([...new Set(left)].sort(), ['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE']);
});

test('Android makes no backup, and moves no database or secret to a new phone', () => {
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(
    application['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );
});

test('cleartext is off, but for the local network on iOS, where a debug build finds the stand-in', () => {
  assert.notEqual(application['android:usesCleartextTraffic'], 'true');
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('iOS uses the scene life cycle, without which a build with the iOS 27 SDK closes', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

test('iOS explains only the photos and camera that the picker links, and does not show the documents in Files', () => {
  const usages = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usages.sort(), ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  assert.ok(!ios.infoPlist.UIFileSharingEnabled);
});

test('both phones are told of each language, and iOS of its permission texts', () => {
  assert.deepEqual(ios.infoPlist.CFBundleLocalizations, ['en', 'it']);
  assert.equal(application['android:localeConfig'], '@xml/locales_config');
  assert.match(ios.infoPlist.NSPhotoLibraryUsageDescription, /^Choose a photo/);
  assert.match(config.locales.it.ios.NSPhotoLibraryUsageDescription, /^Scegli una foto/);
  assert.match(config.locales.it.ios.NSCameraUsageDescription, /^La fotocamera/);
});

test('the app has one id and one version', () => {
  assert.match(config.android.package, /^[a-z]+(\.[a-z]+)+$/);
  assert.equal(config.ios.bundleIdentifier, config.android.package);
  assert.equal(config.version, version);
});

test("the icons are square PNGs, and the splash screen is in the theme's colours", () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const { foregroundImage, backgroundColor } = config.android.adaptiveIcon;
  const sideOf = (path) => {
    const png = readFileSync(inProject(path));
    assert.equal(png.toString('latin1', 1, 4), 'PNG');
    assert.equal(png.readUInt32BE(16), png.readUInt32BE(20));
    return png.readUInt32BE(16);
  };
  const images = [
    config.icon,
    foregroundImage,
    config.web.favicon,
    splash.image,
    splash.dark.image,
  ];
  assert.deepEqual(images.map(sideOf), [1024, 432, 96, 480, 480]);
  assert.deepEqual(
    [splash.backgroundColor, splash.dark.backgroundColor, backgroundColor],
    [PALETTES.light.page, PALETTES.dark.page, PALETTES.light.primary],
  );
});
