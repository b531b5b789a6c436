import type { TestRuntime } from './createTestRuntime';
import { renderComponent } from './renderComponent';

/** Renders a hook in a screen, with every provider. Resolves to a getter of the hook's latest result. */
export async function renderAppHook<Result>(runtime: TestRuntime, useSubject: () => Result) {
  const recordResult = jest.fn();
  function Subject() {
    recordResult(useSubject());
    return null;
  }
  await renderComponent(runtime, <Subject />);
  return (): Result => recordResult.mock.lastCall[0];
}
