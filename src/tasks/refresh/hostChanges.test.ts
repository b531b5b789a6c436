import { restartRuntime, waitForRefresh, type TestRuntime } from '../../../test/support/createTestRuntime';
import {
  createTextWidgetTemplate,
  createWidgetRuntime,
  findInstance,
  getShownText,
  placeText,
  updateInstance,
} from '../../../test/support/placedWidgets';
import { assignTemplate } from '../widgets/assignTemplate';
import { listDetachedTemplates } from '../widgets/listDetachedTemplates';
import { listUnassignedWidgets } from '../widgets/listUnassignedWidgets';
import { pinTemplate } from '../widgets/pinTemplate';

const listShownTexts = (runtime: TestRuntime, hostIds: number[]) =>
  hostIds.map(hostId => getShownText(runtime, hostId));

async function placeTwoWidgets() {
  const runtime = createWidgetRuntime();
  await placeText(runtime, 'First', { id: 'first' });
  await placeText(runtime, 'Second', { id: 'second' });
  return runtime;
}

describe('placing', () => {
  test('a widget without an instance is listed as unassigned', async () => {
    const runtime = await placeTwoWidgets();
    const hostId = runtime.services.widgetHost.placeWidget();
    await waitForRefresh(runtime);
    expect(await listUnassignedWidgets(runtime)).toMatchObject([{ hostId }]);
  });

  test('assigning another template keeps the instance', async () => {
    const runtime = await placeTwoWidgets();
    const instance = await findInstance(runtime, 1);
    await assignTemplate(runtime, 1, 'second');
    expect(await findInstance(runtime, 1)).toEqual({ ...instance, templateId: 'second' });
    expect(getShownText(runtime, 1)).toBe('Second');
  });

  test('concurrent assignments to a new widget create one instance', async () => {
    const runtime = await placeTwoWidgets();
    const hostId = runtime.services.widgetHost.placeWidget();
    await Promise.all([assignTemplate(runtime, hostId, 'first'), assignTemplate(runtime, hostId, 'second')]);
    const instances = await runtime.repositories.instances.readAll();
    expect(instances.filter(instance => instance.hostId === hostId)).toMatchObject([{ templateId: 'second' }]);
  });

  test('assigning to a widget that has been removed creates no instance', async () => {
    const runtime = await placeTwoWidgets();
    await assignTemplate(runtime, 99, 'first');
    expect(await runtime.repositories.instances.readAll()).toHaveLength(2);
  });

  test('an accepted pin request shows the template', async () => {
    const runtime = createWidgetRuntime();
    const template = createTextWidgetTemplate('Pinned');
    await runtime.repositories.templates.write(template);
    expect(await pinTemplate(runtime, template)).toBe('requested');
    await waitForRefresh(runtime);
    expect(getShownText(runtime, 1)).toBe('Pinned');
  });

  test('a pin request carries a PNG preview', async () => {
    const runtime = createWidgetRuntime();
    const requestPin = jest.spyOn(runtime.services.widgetHost, 'requestPin').mockResolvedValue(false);
    expect(await pinTemplate(runtime, createTextWidgetTemplate('Pinned'))).toBe('unsupported');
    expect(Buffer.from(requestPin.mock.calls[0][2], 'base64').toString('latin1', 1, 4)).toBe('PNG');
  });

  test('resizing stores the portrait size', async () => {
    const runtime = await placeTwoWidgets();
    runtime.services.widgetHost.resizeWidget(1, [
      { widthDp: 150, heightDp: 90 },
      { widthDp: 260, heightDp: 50 },
    ]);
    await waitForRefresh(runtime);
    expect(await findInstance(runtime, 1)).toMatchObject({ widthDp: 150, heightDp: 90 });
  });

  test('a widget whose template file is gone shows the placeholder', async () => {
    const runtime = await placeTwoWidgets();
    await runtime.repositories.templates.remove('first');
    await runtime.widgetRefresher.refreshAfterChange();
    expect(listShownTexts(runtime, [1, 2])).toEqual([null, 'Second']);
  });

  test('removing a widget deletes its instance and keeps its template', async () => {
    const runtime = await placeTwoWidgets();
    runtime.services.widgetHost.removeWidget(1);
    await waitForRefresh(runtime);
    expect(await findInstance(runtime, 1)).toBeUndefined();
    expect(await listDetachedTemplates(runtime)).toEqual([]);
    expect(await runtime.repositories.templates.read('first')).not.toBeNull();
  });
});

describe('backup restore', () => {
  test.each([
    ['chained', [2, 3]],
    ['swapped', [2, 1]],
  ])('%s ids keep their templates', async (_, newHostIds) => {
    const runtime = await placeTwoWidgets();
    runtime.services.widgetHost.restoreWidgets([1, 2], newHostIds);
    await waitForRefresh(runtime);
    expect(listShownTexts(runtime, newHostIds)).toEqual(['First', 'Second']);
  });

  test.each([0, 1, 2, 3])('chained ids keep their templates if the process ends after %i writes', async writeCount => {
    const runtime = await placeTwoWidgets();
    const { fileStore, widgetHost } = runtime.services;
    const { moveFile } = fileStore;
    let remainingWriteCount = writeCount;
    const spy = jest
      .spyOn(fileStore, 'moveFile')
      .mockImplementation((...paths) =>
        remainingWriteCount-- > 0 ? moveFile(...paths) : Promise.reject(new Error('Killed')),
      );
    widgetHost.restoreWidgets([1, 2], [2, 3]);
    await waitForRefresh(runtime);
    spy.mockRestore();
    await restartRuntime(runtime).widgetRefresher.refreshAfterChange();
    expect(listShownTexts(runtime, [2, 3])).toEqual(['First', 'Second']);
  });

  test('a restore that was not acknowledged is not applied twice', async () => {
    const runtime = await placeTwoWidgets();
    jest.spyOn(runtime.services.widgetHost, 'acknowledgeHostChanges').mockRejectedValueOnce(new Error('Killed'));
    runtime.services.widgetHost.restoreWidgets([1, 2], [2, 3]);
    await waitForRefresh(runtime);
    await restartRuntime(runtime).widgetRefresher.refreshAfterChange();
    expect(listShownTexts(runtime, [2, 3])).toEqual(['First', 'Second']);
  });

  test('a mapping that arrives after the old id has gone still restores the template', async () => {
    const runtime = await placeTwoWidgets();
    runtime.services.widgetHost.restoreWidgetFromLauncher(1, 57);
    await waitForRefresh(runtime);
    runtime.services.widgetHost.restoreWidgets([1], [57]);
    await waitForRefresh(runtime);
    expect(getShownText(runtime, 57)).toBe('First');
    expect(await listDetachedTemplates(runtime)).toEqual([]);
  });

  test('an instance whose id is given to another widget becomes detached', async () => {
    const runtime = await placeTwoWidgets();
    const { state } = runtime.services.widgetHost;
    state.update({ widgets: state.get().widgets.slice(0, 1) });
    runtime.services.widgetHost.restoreWidgets([1], [2]);
    await waitForRefresh(runtime);
    expect(getShownText(runtime, 2)).toBe('First');
    expect(await listDetachedTemplates(runtime)).toMatchObject([{ id: 'second' }]);
  });
});

describe('launcher restore', () => {
  async function chooseOldTemplate() {
    const runtime = await placeTwoWidgets();
    await updateInstance(runtime, 1, { locked: true, tapAction: { type: 'openCalendar', target: '' } });
    runtime.services.widgetHost.restoreWidgetFromLauncher(1, 57);
    await waitForRefresh(runtime);
    await assignTemplate(runtime, 57, 'first');
    return runtime;
  }

  test('choosing the old template brings back its lock and action', async () => {
    expect(await findInstance(await chooseOldTemplate(), 57)).toMatchObject({
      locked: true,
      tapAction: { type: 'openCalendar' },
    });
  });

  test('the old template is no longer offered once it is chosen', async () => {
    expect(await listDetachedTemplates(await chooseOldTemplate())).toEqual([]);
  });
});
