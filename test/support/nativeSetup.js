/* global jest, beforeEach */
const { configure } = require('@testing-library/react-native');
const { AppState, Image } = require('react-native');

// The library's own mock, whose provider renders without waiting for native insets.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// React Native has both; its Jest preset has neither. Reanimated calls the second to tint the colour picker's image.
globalThis.requestIdleCallback = callback => setTimeout(callback);
Image.prototype.setNativeProps = () => {};

beforeEach(() => {
  AppState.currentState = 'active';
});

// In fake time, which only a query or `waitFor` advances. It covers every debounce, and expires no toast.
configure({ asyncUtilTimeout: 4000 });
