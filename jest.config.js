const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@dr.pogodin',
  '@gorhom',
  '@reduxjs',
  'immer',
  'n2words',
  'react-freeze',
  'react-redux',
  'reanimated-color-picker',
  'standard-navigation',
  'suncalc',
];

const sharedConfig = {
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/build'],
};

const reactNativeConfig = {
  ...sharedConfig,
  preset: '@react-native/jest-preset',
  // The preset resolves React Native's iOS files.
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  testEnvironment: '<rootDir>/test/support/nativeEnvironment.js',
  resolver: '<rootDir>/test/support/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
};

module.exports = {
  // The first test of a file also transforms the modules that it loads, which is slow on a cold cache.
  testTimeout: 120_000,
  // A worker retains memory from each file's module registry and CanvasKit instance; this restarts it.
  workerIdleMemoryLimit: '700MB',
  projects: [
    // Whatever does not import React Native runs in plain Node, which starts faster.
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/adapters/android/'],
    },
    {
      ...reactNativeConfig,
      displayName: 'adapters',
      setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.js'],
      testMatch: ['**/src/adapters/android/**/*.test.ts'],
    },
    {
      ...reactNativeConfig,
      displayName: 'native',
      // Lists, toasts and animations set timers. In real time, the machine's load would decide when they fire.
      fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
      setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.js', '<rootDir>/test/support/nativeSetup.js'],
      testMatch: ['**/*.test.tsx'],
    },
  ],
};
