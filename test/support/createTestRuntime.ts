import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createNodeAssetStore } from '../../dev/fakes/createNodeAssetStore';
import { createSkia } from '../../dev/fakes/createSkia';
import { EXAMPLE_DEVICE_STATE, type DeviceState } from '../../dev/fakes/deviceState';
import { createObservableState, type ObservableState } from '../../dev/fakes/observableState';
import { verifyEntitlement } from '../../src/tasks/billing/entitlement';
import { createRuntime, type Runtime } from '../../src/tasks/runtime';

export interface TestRuntime extends Runtime {
  readonly services: FakeServices;
  readonly device: ObservableState<DeviceState>;
}

function startProcess(services: FakeServices, device: ObservableState<DeviceState>): TestRuntime {
  const runtime = createRuntime(services);
  services.scheduler.setTaskHandler(runtime.widgetRefresher.refreshWidgets);
  return { ...runtime, services, device };
}

/** The production runtime on fakes and real Skia, as on a fresh install. */
export function createTestRuntime(deviceChanges: Partial<DeviceState> = {}): TestRuntime {
  const device = createObservableState({ ...EXAMPLE_DEVICE_STATE, ...deviceChanges });
  const services = createFakeServices(device, {
    skia: createSkia(global.CanvasKit),
    assetStore: createNodeAssetStore(),
  });
  return startProcess(services, device);
}

/** A new process on the same phone: files and widgets remain, memory does not. */
export function restartRuntime({ services, device }: TestRuntime): TestRuntime {
  return startProcess(services, device);
}

export async function waitForRefresh({ services, widgetRefresher }: TestRuntime) {
  await services.scheduler.waitUntilIdle();
  await widgetRefresher.waitUntilIdle();
}

/** Makes the user a paid user, in the store and in the stored entitlement. */
export async function unlockPro(runtime: TestRuntime) {
  runtime.services.billing.state.update({ ownership: 'paid' });
  await verifyEntitlement(runtime);
}

/** Refunds the purchase that `unlockPro` made. */
export async function lapsePro(runtime: TestRuntime) {
  runtime.services.billing.state.update({ ownership: 'notOwned' });
  await verifyEntitlement(runtime);
}
