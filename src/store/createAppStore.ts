import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Repositories } from '../storage/createRepositories';
import type { Unsubscribe } from '../types/subscription';
import { editorReducer, type EditorState } from './editorSlice';
import { storedDataSlice, type StoredData } from './storedDataSlice';

export interface AppState {
  readonly storedData: StoredData;
  readonly editor: EditorState;
}

export type AppStore = Store<AppState>;

const STORED_DATA_KEYS = [
  'settings',
  'entitlement',
  'locations',
  'mailAccounts',
  'instances',
  'templates',
  'fonts',
  'iconSets',
  'themePackages',
] as const satisfies readonly (keyof StoredData)[];

async function readStoredData(repositories: Repositories, key: keyof StoredData): Promise<Partial<StoredData>> {
  const repository = repositories[key];
  return { [key]: await ('readAll' in repository ? repository.readAll() : repository.read()) };
}

export async function createAppStore(repositories: Repositories): Promise<AppStore> {
  const parts = await Promise.all(STORED_DATA_KEYS.map(key => readStoredData(repositories, key)));
  return configureStore({
    reducer: { storedData: storedDataSlice.reducer, editor: editorReducer },
    preloadedState: { storedData: Object.assign({}, ...parts) as StoredData },
    // Both checks would walk every template and the whole undo history on each keystroke.
    middleware: getDefaultMiddleware => getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}

/** Copies each repository change into the store, then calls `onChange`. */
export function mirrorRepositories(store: AppStore, repositories: Repositories, onChange: () => void): Unsubscribe {
  async function copyToStore(key: keyof StoredData): Promise<void> {
    store.dispatch(storedDataSlice.actions.replaceStoredData(await readStoredData(repositories, key)));
  }

  // A headless task may have written between `createAppStore` and this call.
  STORED_DATA_KEYS.forEach(copyToStore);
  const subscriptions = STORED_DATA_KEYS.map(key => repositories[key].subscribe(() => copyToStore(key).then(onChange)));
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
