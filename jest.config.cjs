const SCRIPTS = '\\.[jt]sx?$';

function project(platform, folders) {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  delete preset.watchPlugins;
  const [transformer, { caller }] = preset.transform[SCRIPTS];
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/tests/phone'],
    testMatch: folders.map((folder) => `<rootDir>/tests/phone/${folder}/*.test.js?(x)`),
    testEnvironment: '<rootDir>/tests/phone/harness/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/tests/phone/harness/setup.js'],
    transform: {
      ...preset.transform,
      // The screens run as the app's builds compile them.
      [SCRIPTS]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
  };
}

module.exports = {
  // What is the same on both platforms runs under one of them.
  projects: [
    project('ios', ['screens', 'platform', 'faults']),
    project('android', ['screens', 'platform', 'data']),
  ],
  testTimeout: 120_000,
};
