import { Skia } from '@shopify/react-native-skia';
import type { Services } from '../../services/Services';
import { createWeatherProviders } from '../weather/createWeatherProviders';
import { createActionRunner } from './createActionRunner';
import { createAdSlot } from './createAdSlot';
import { createAssetStore } from './createAssetStore';
import { createAutomation } from './createAutomation';
import { createBilling } from './createBilling';
import { createClipboard } from './createClipboard';
import { createDeviceDataSource } from './createDeviceDataSource';
import { createDocumentPicker } from './createDocumentPicker';
import { createFileStore } from './createFileStore';
import { createFontDirectory } from './createFontDirectory';
import { createGeolocation } from './createGeolocation';
import { createImagePicker } from './createImagePicker';
import { createPermissions } from './createPermissions';
import { createScheduler } from './createScheduler';
import { createWidgetHost } from './createWidgetHost';

/** Runs for every widget refresh too, so an adapter that only screens use loads its library on first use. */
export function createDeviceServices(): Services {
  const deviceData = createDeviceDataSource();

  return {
    actionRunner: createActionRunner(),
    adSlot: createAdSlot(deviceData.getBuildConfiguration().adUnitId),
    assetStore: createAssetStore(),
    automation: createAutomation(),
    billing: createBilling(),
    clipboard: createClipboard(),
    clock: { getNowMs: () => Date.now() },
    deviceData,
    documentPicker: createDocumentPicker(),
    fileStore: createFileStore(),
    fontDirectory: createFontDirectory(),
    geolocation: createGeolocation(),
    imagePicker: createImagePicker(),
    permissions: createPermissions(),
    scheduler: createScheduler(),
    skia: Skia,
    weatherProviders: createWeatherProviders({ fetch, buildConfiguration: deviceData.getBuildConfiguration() }),
    widgetHost: createWidgetHost(),
  };
}
