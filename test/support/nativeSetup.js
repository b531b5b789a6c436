/* global jest */
const { configure } = require('@testing-library/react-native');

// The library's own mock, whose provider renders without waiting for native insets.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Reanimated logs this for the hooks inside bottom-sheet and sortables, which pass dependencies for the web's sake.
const warn = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('should only be used on the web')) warn(message, ...details);
};

// Screens load lazily, and the first load of each is slow on a cold transform cache.
configure({ asyncUtilTimeout: 20_000 });
