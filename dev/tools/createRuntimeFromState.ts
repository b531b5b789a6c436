import { z } from 'zod';
import { ALL_SOURCE_DEPENDENCIES } from '../../src/engine/variables/catalog';
import { createDependencies, mergeDependencies } from '../../src/engine/variables/dependencies';
import { isKnownTimeZone } from '../../src/engine/time/zones';
import type { Skia } from '../../src/rendering/skiaTypes';
import { createRuntime, type Runtime } from '../../src/tasks/runtime';
import type { Snapshot } from '../../src/types/snapshot';
import type { TemplateVariable } from '../../src/types/templateVariable';
import { createFakeServices } from '../fakes/createFakeServices';
import { createNodeAssetStore } from '../fakes/createNodeAssetStore';
import { deviceStateSchema, type DeviceState } from '../fakes/deviceState';
import { createObservableState } from '../fakes/observableState';
import { storeWeatherState } from '../fakes/storeWeatherState';

export interface SimulatedPhone {
  readonly runtime: Runtime;
  /** Holds every source that the state provides. */
  readonly snapshot: Snapshot;
  /** The state's `variables`, as formula variables. */
  readonly variables: readonly TemplateVariable[];
}

function parseState(stateJson: unknown): DeviceState {
  const result = deviceStateSchema.safeParse(stateJson);
  if (!result.success) {
    throw new Error(`Invalid state:\n${z.prettifyError(result.error)}`);
  }
  const { timeZone, locations } = result.data;
  const unknownZone = [timeZone, ...locations.map(location => location.tz)].find(zone => !isKnownTimeZone(zone));
  if (unknownZone !== undefined) {
    throw new Error(`Invalid state: timeZone and tz must be IANA time zones, received "${unknownZone}"`);
  }
  return result.data;
}

/** Starts the production runtime on fresh fakes that hold `stateJson`. Throws if the state is invalid. */
export async function createRuntimeFromState(stateJson: unknown, skia: Skia): Promise<SimulatedPhone> {
  const state = parseState(stateJson);
  const services = createFakeServices(createObservableState(state), { skia, assetStore: createNodeAssetStore() });
  services.automation.state.update({
    isEnabled: state.automation !== undefined,
    variables: Object.entries(state.automation ?? {}).map(([name, value]) => ({
      name,
      value,
      updatedAt: state.nowUtc,
    })),
  });

  const runtime = createRuntime(services);
  const { units, billingDay } = state;
  await runtime.repositories.settings.update(settings => ({ ...settings, units, billingDay }));
  await storeWeatherState(runtime.repositories, state);

  const allWeather = createDependencies({ weatherLocationReferences: state.locations.map(location => location.id) });
  return {
    runtime,
    snapshot: await runtime.snapshotReader.readSnapshot(mergeDependencies([ALL_SOURCE_DEPENDENCIES, allWeather])),
    variables: Object.entries(state.variables).map(([name, value]) => ({ name, label: name, type: 'formula', value })),
  };
}
