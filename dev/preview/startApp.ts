import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { AppRegistry } from 'react-native';
import { registerApp, ROOT_COMPONENT_NAME } from '../../src/registerApp';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSkia } from '../fakes/createSkia';
import { EXAMPLE_DEVICE_STATE } from '../fakes/deviceState';
import { createObservableState } from '../fakes/observableState';
import { createBrowserAssetStore, loadInterfaceFonts } from './browserAssets';
import { connectFileInputs } from './connectFileInputs';
import { installMissingNativeApis } from './missingNativeApis';
import { persistStates } from './persistStates';
import { PREVIEW_READY_EVENT } from './previewHandle';

installMissingNativeApis();
// Skia's components bind to the global CanvasKit when the screens import them.
await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKitUrl }), loadInterfaceFonts()]);

const device = createObservableState(EXAMPLE_DEVICE_STATE);
const services = createFakeServices(device, { skia: createSkia(CanvasKit), assetStore: createBrowserAssetStore() });
await persistStates({ device: { state: device }, ...services });
services.widgetHost.state.update({ density: window.devicePixelRatio });
connectFileInputs(services);

const runtime = registerApp(services);
services.scheduler.setTaskHandler(runtime.widgetRefresher.refreshWidgets);
AppRegistry.runApplication(ROOT_COMPONENT_NAME, { rootTag: document.getElementById('root') });

window.preview = { device, services, runtime };
window.parent.dispatchEvent(new CustomEvent(PREVIEW_READY_EVENT, { detail: window.preview }));
