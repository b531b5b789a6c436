import type { DeviceState } from '../../dev/fakes/deviceState';
import { MS_PER_MINUTE } from '../../src/engine/time/timeUnits';
import { createBlankTemplate } from '../../src/engine/template/createBlankTemplate';
import { createLayer } from '../../src/engine/template/createLayer';
import type { Template } from '../../src/types/template';
import type { WidgetInstance } from '../../src/types/widgetInstance';
import { createId } from '../../src/utils/createId';
import { createTestRuntime, waitForRefresh, type TestRuntime } from './createTestRuntime';
import { placeTemplate } from './placeTemplate';

/** A runtime whose host has one pixel per dp, which keeps image encoding quick. */
export function createWidgetRuntime(deviceChanges: Partial<DeviceState> = {}) {
  const runtime = createTestRuntime(deviceChanges);
  runtime.services.widgetHost.state.update({ density: 1 });
  return runtime;
}

/** A 200 × 100 card with one text layer. */
export function createTextWidgetTemplate(text: string, changes: Partial<Template> = {}): Template {
  const blankTemplate = createBlankTemplate(createId(), { widthDp: 200, heightDp: 100 }, 0);
  const textLayer = createLayer('text', 'text', { order: 1, props: { text, size: 12 } });
  return { ...blankTemplate, layers: [...blankTemplate.layers, textLayer], ...changes };
}

export function placeText(runtime: TestRuntime, text: string, changes: Partial<Template> = {}) {
  return placeTemplate(runtime, createTextWidgetTemplate(text, changes));
}

/** Null while the widget shows "Tap to choose a design". */
export function getShownText({ services }: TestRuntime, hostId: number) {
  return services.widgetHost.getWidget(hostId).frame?.description ?? null;
}

export async function findInstance({ repositories }: TestRuntime, hostId: number) {
  return (await repositories.instances.readAll()).find(instance => instance.hostId === hostId);
}

export async function updateInstance(runtime: TestRuntime, hostId: number, changes: Partial<WidgetInstance>) {
  const { id } = (await findInstance(runtime, hostId))!;
  await runtime.repositories.instances.update(id, instance => ({ ...instance, ...changes }));
  await runtime.widgetRefresher.refreshAfterChange();
}

export async function changeDevice(runtime: TestRuntime, changes: Partial<DeviceState>) {
  runtime.device.update(changes);
  await waitForRefresh(runtime);
}

/** Advances the clock one minute at a time, letting each refresh finish. */
export async function advanceMinutes(runtime: TestRuntime, minuteCount: number) {
  for (let minuteIndex = 0; minuteIndex < minuteCount; minuteIndex++) {
    runtime.services.clock.advanceTime(MS_PER_MINUTE);
    await waitForRefresh(runtime);
  }
}

/** The work done so far that costs battery. */
export function countWork({ services }: TestRuntime) {
  const { scheduler, deviceData, widgetHost, weatherProviders } = services;
  return {
    taskCount: scheduler.state.get().taskCount,
    readCount: deviceData.getReadCount(),
    publishCount: widgetHost.state.get().widgets.reduce((sum, widget) => sum + widget.publishCount, 0),
    requestCount: weatherProviders.metno.requests.length + weatherProviders.owm.requests.length,
  };
}
