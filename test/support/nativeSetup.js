/* global jest */
const { configure } = require('@testing-library/react-native');

// The library's own mock, whose provider renders without waiting for native insets.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Warnings about the libraries' own code: Reanimated objects to the dependency lists in bottom-sheet and sortables, and
// bottom-sheet finds no native view in the test renderer.
const LIBRARY_WARNING_PATTERN = /should only be used on the web|scrollable node handle/;
const warn = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(message)) warn(message, ...details);
};

// The first render of a screen is slow on a cold transform cache.
configure({ asyncUtilTimeout: 20_000 });
