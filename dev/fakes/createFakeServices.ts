import type { Services } from '../../src/services/Services';
import { createFakeActionRunner } from './createFakeActionRunner';
import { createFakeAdSlot } from './createFakeAdSlot';
import { createFakeAutomation } from './createFakeAutomation';
import { createFakeBilling } from './createFakeBilling';
import { createFakeClipboard } from './createFakeClipboard';
import { createFakeClock } from './createFakeClock';
import { createFakeDeviceDataSource } from './createFakeDeviceDataSource';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeFontDirectory } from './createFakeFontDirectory';
import { createFakeGeolocation } from './createFakeGeolocation';
import { createFakeImagePicker } from './createFakeImagePicker';
import { createFakePermissions } from './createFakePermissions';
import { createFakeScheduler } from './createFakeScheduler';
import { createFakeWeatherProvider } from './createFakeWeatherProvider';
import { createFakeWidgetHost } from './createFakeWidgetHost';
import type { DeviceState } from './deviceState';
import type { ObservableState } from './observableState';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** `skia` and `assetStore` are real, and differ between Node and the browser. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `FakeServices` derives from it.
export function createFakeServices(
  device: ObservableState<DeviceState>,
  { skia, assetStore }: Pick<Services, 'skia' | 'assetStore'>,
) {
  const scheduler = createFakeScheduler(device);

  return {
    skia,
    assetStore,
    scheduler,
    actionRunner: createFakeActionRunner(),
    adSlot: createFakeAdSlot(),
    automation: createFakeAutomation(device, scheduler),
    billing: createFakeBilling(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(device),
    deviceData: createFakeDeviceDataSource(device),
    documentPicker: createFakeDocumentPicker(),
    fileStore: createFakeFileStore(),
    fontDirectory: createFakeFontDirectory(),
    geolocation: createFakeGeolocation(device),
    imagePicker: createFakeImagePicker(),
    permissions: createFakePermissions(device),
    weatherProviders: {
      metno: createFakeWeatherProvider('metno', device),
      owm: createFakeWeatherProvider('owm', device),
    },
    widgetHost: createFakeWidgetHost(scheduler),
  } satisfies Services;
}
