import { useSelector } from 'react-redux';
import type { AppState } from '../store/createAppStore';
import type { StoredData } from '../store/storedDataSlice';

/** The current content of the repository named `key`. */
export function useStoredData<Key extends keyof StoredData>(key: Key): StoredData[Key] {
  return useSelector((state: AppState) => state.storedData[key]);
}
