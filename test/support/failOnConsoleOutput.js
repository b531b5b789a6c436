/* global afterEach */
const { format } = require('node:util');

// Warnings about the libraries' own code: Reanimated objects to the dependency lists in bottom-sheet and sortables, and
// neither library finds a native scroll view in the test renderer.
const LIBRARY_WARNING_PATTERN = /should only be used on the web|scrollable node handle|initialized in useScrollOffset/;

const unexpectedOutputs = [];

// Throwing from the console method would reach an error boundary or a `catch`, not the test.
function recordOutput(...values) {
  const message = format(...values);
  if (!LIBRARY_WARNING_PATTERN.test(message))
    unexpectedOutputs.push(new Error(`Unexpected console output: ${message}`));
}

// A test that expects output replaces the method with `jest.spyOn`.
console.error = recordOutput;
console.warn = recordOutput;

afterEach(() => {
  const [firstOutput] = unexpectedOutputs.splice(0);
  if (firstOutput) throw firstOutput;
});
