import type { Skia } from '@shopify/react-native-skia/lib/typescript/src/skia/types';
import type { WeatherProviderId } from '../types/weather';
import type { ActionRunner } from './ActionRunner';
import type { AdSlot } from './AdSlot';
import type { AssetStore } from './AssetStore';
import type { Automation } from './Automation';
import type { Billing } from './Billing';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DeviceDataSource } from './DeviceDataSource';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStore } from './FileStore';
import type { FontDirectory } from './FontDirectory';
import type { Geolocation } from './Geolocation';
import type { ImagePicker } from './ImagePicker';
import type { Permissions } from './Permissions';
import type { Scheduler } from './Scheduler';
import type { WeatherProvider } from './WeatherProvider';
import type { WidgetHost } from './WidgetHost';

/** Everything outside the JavaScript runtime. An entry point creates one and passes it in. */
export interface Services {
  readonly actionRunner: ActionRunner;
  readonly adSlot: AdSlot;
  readonly assetStore: AssetStore;
  readonly automation: Automation;
  readonly billing: Billing;
  readonly clipboard: Clipboard;
  readonly clock: Clock;
  readonly deviceData: DeviceDataSource;
  readonly documentPicker: DocumentPicker;
  readonly fileStore: FileStore;
  readonly fontDirectory: FontDirectory;
  readonly geolocation: Geolocation;
  readonly imagePicker: ImagePicker;
  readonly permissions: Permissions;
  readonly scheduler: Scheduler;
  readonly skia: Skia;
  readonly weatherProviders: Readonly<Record<WeatherProviderId, WeatherProvider>>;
  readonly widgetHost: WidgetHost;
}
