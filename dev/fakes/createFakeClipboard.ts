import type { Clipboard } from '../../src/services/Clipboard';
import { createObservableState, type ObservableState } from './observableState';

export interface FakeClipboard extends Clipboard {
  readonly state: ObservableState<{ readonly text: string }>;
}

export function createFakeClipboard(): FakeClipboard {
  const state = createObservableState({ text: '' });
  return { state, copyText: text => state.update({ text }) };
}
