import { useSyncExternalStore } from 'react';
import type { ObservableState } from '../fakes/observableState';

export function useObservableState<State>(state: ObservableState<State>): State {
  return useSyncExternalStore(state.subscribe, state.get);
}
