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

// Components and device adapters import React Native. Everything else runs in plain Node, which starts faster.
const NATIVE_TEST_PATTERNS = ['**/*.test.tsx', '**/src/adapters/android/**/*.test.ts'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/adapters/android/'],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testEnvironment: '<rootDir>/test/support/nativeEnvironment.js',
      resolver: '<rootDir>/test/support/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/nativeSetup.js'],
      testMatch: NATIVE_TEST_PATTERNS,
    },
  ],
};
