import { AppRegistry, BackHandler, TextInput, type NativeEventSubscription } from 'react-native';

type BackListener = () => boolean | null | undefined;

/** Adds what react-native-web lacks. Escape stands in for the Back button. */
export function installMissingNativeApis(): void {
  let backListeners: BackListener[] = [];

  function addEventListener(_eventName: string, listener: BackListener): NativeEventSubscription {
    backListeners = [listener, ...backListeners];
    return { remove: () => (backListeners = backListeners.filter(other => other !== listener)) };
  }

  window.addEventListener('keydown', event => {
    const isModalOpen = document.querySelector('[aria-modal]') !== null;
    if (event.key === 'Escape' && !isModalOpen) backListeners.some(listener => listener());
  });

  Object.assign(BackHandler, { addEventListener });
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // The fake scheduler calls the refresh task directly.
  Object.assign(AppRegistry, { registerHeadlessTask: () => undefined });
}
