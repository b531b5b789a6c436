const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// Resolves the "react-native" main field as Metro does. A worklet in a CommonJS build would capture the whole
// react-native module and run all of its lazy getters.
function selectNativeMain(manifest) {
  return typeof manifest['react-native'] === 'string' ? { ...manifest, main: manifest['react-native'] } : manifest;
}

module.exports = (request, options) => resolveForReanimated(request, { ...options, packageFilter: selectNativeMain });
