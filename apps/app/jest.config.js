const presets = {
  ios: require('jest-expo/ios/jest-preset'),
  android: require('jest-expo/android/jest-preset'),
};

module.exports = {
  globalSetup: './test/start-server.js',
  globalTeardown: './test/stop-server.js',
  testTimeout: 120_000,
  maxWorkers: 2,
  // The query cache and idle connections keep timers that outlive the last test.
  forceExit: true,
  projects: Object.entries(presets).map(([platform, { watchPlugins: _watchPlugins, ...preset }]) => ({
    ...preset,
    displayName: platform,
    // Files named *.test.ts are rules, which vitest runs.
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/phone.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', ...preset.moduleNameMapper },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|supercluster|kdbush|d3-|internmap|react-error-boundary))',
    ],
  })),
};
