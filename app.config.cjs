// Adds to app.json what the phones' manifests say of each language in constants/labels.
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const LABELS = join(__dirname, 'constants/labels');

const languages = readdirSync(LABELS, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name)
  .sort();

function permissionsIn(language) {
  const { photosPermission, cameraPermission } = require(join(LABELS, language, 'language.json'));
  return { photosPermission, cameraPermission };
}

function localeOf(language) {
  const { photosPermission, cameraPermission } = permissionsIn(language);
  return {
    ios: {
      NSPhotoLibraryUsageDescription: photosPermission,
      NSCameraUsageDescription: cameraPermission,
    },
  };
}

module.exports = ({ config }) => ({
  ...config,
  locales: Object.fromEntries(languages.map((language) => [language, localeOf(language)])),
  plugins: [
    ...config.plugins,
    ['expo-localization', { supportedLocales: languages }],
    ['expo-image-picker', { ...permissionsIn('en'), microphonePermission: false }],
  ],
});
