import type { Runtime } from '../../src/tasks/runtime';
import type { FakeServices } from '../fakes/createFakeServices';
import type { DeviceState } from '../fakes/deviceState';
import type { ObservableState } from '../fakes/observableState';

/** What the app's frame shares with the controls around it, and with browser tests. */
export interface PreviewHandle {
  readonly device: ObservableState<DeviceState>;
  readonly services: FakeServices;
  readonly runtime: Runtime;
}

export const PREVIEW_READY_EVENT = 'previewready';

declare global {
  interface Window {
    preview: PreviewHandle;
  }
  interface WindowEventMap {
    [PREVIEW_READY_EVENT]: CustomEvent<PreviewHandle>;
  }
}
