import { get, set } from 'idb-keyval';
import type { ObservableState } from '../fakes/observableState';

function hasState(fake: object): fake is { state: ObservableState<object> } {
  return 'state' in fake;
}

/** Restores the `state` of each fake that has one from IndexedDB, and stores every later change. */
export async function persistStates(fakesByName: Readonly<Record<string, object>>): Promise<void> {
  for (const [name, fake] of Object.entries(fakesByName)) {
    if (hasState(fake)) {
      fake.state.update((await get(name)) ?? {});
      fake.state.subscribe(state => set(name, state));
    }
  }
}
