import type { Unsubscribe } from '../../src/types/subscription';

/** The state of one fake. The preview persists it with the structured clone algorithm, and tests modify it. */
export interface ObservableState<State> {
  get(): State;
  update(changes: Partial<State>): void;
  subscribe(listener: (state: State, previousState: State) => void): Unsubscribe;
}

export function createObservableState<State extends object>(initialState: State): ObservableState<State> {
  const listeners = new Set<(state: State, previousState: State) => void>();
  let state = initialState;

  return {
    get: () => state,
    update(changes) {
      const previousState = state;
      state = { ...state, ...changes };
      listeners.forEach(listener => listener(state, previousState));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
