import { restartRuntime, waitForRefresh, type TestRuntime } from '../../../test/support/createTestRuntime';
import {
  advanceMinutes,
  changeDevice,
  createTextWidgetTemplate,
  createWidgetRuntime,
  getShownText,
  placeText,
  updateInstance,
} from '../../../test/support/placedWidgets';
import { placeTemplate } from '../../../test/support/placeTemplate';
import { createLayer } from '../../engine/template/createLayer';
import { assignTemplate } from '../widgets/assignTemplate';

const CLOCK = '{time.now:HH:mm}';
const OPEN_CALENDAR = { type: 'openCalendar', target: '' } as const;
const OPEN_APP = { type: 'openApp', target: 'com.example.camera' } as const;

function recordImageTypes({ services }: TestRuntime) {
  const publishFrame = jest.spyOn(services.widgetHost, 'publishFrame');
  return () => publishFrame.mock.calls.map(([, frame]) => frame.variants.map(variant => variant.image.type).join());
}

describe('images', () => {
  test('an unchanged scene is neither drawn nor published', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, '{time.now:HH}');
    const getImageTypes = recordImageTypes(runtime);
    const encodeFrameImage = jest.spyOn(runtime.renderer, 'encodeFrameImage');
    await advanceMinutes(runtime, 1);
    await runtime.widgetRefresher.refreshAfterChange();
    expect(encodeFrameImage).not.toHaveBeenCalled();
    expect(getImageTypes()).toEqual([]);
  });

  test('a forced widget gets a full image although nothing changed', async () => {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, 'Hello');
    await placeText(runtime, 'Not forced');
    const getImageTypes = recordImageTypes(runtime);
    await runtime.widgetRefresher.refreshWidgets({
      reasons: ['host'],
      forcedHostIds: [hostId],
      isNetworkAllowed: false,
    });
    expect(getImageTypes()).toEqual(['full']);
  });

  test('a minute tick publishes a patch', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK);
    const getImageTypes = recordImageTypes(runtime);
    await advanceMinutes(runtime, 2);
    expect(getImageTypes()).toEqual(['patch', 'patch']);
  });

  test('every patch is computed against the last full image', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK);
    const encodeFrameImage = jest.spyOn(runtime.renderer, 'encodeFrameImage');
    await advanceMinutes(runtime, 2);
    expect(encodeFrameImage.mock.calls.map(([, baseScene]) => baseScene?.description)).toEqual(['09:41', '09:41']);
  });

  test('a clock gets a full image when the hour changes', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK);
    await advanceMinutes(runtime, 17);
    const getImageTypes = recordImageTypes(runtime);
    await advanceMinutes(runtime, 3);
    expect(getImageTypes()).toEqual(['patch', 'full', 'patch']);
  });

  test('a full image follows a patch whose base the host has lost', async () => {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, CLOCK);
    await runtime.services.widgetHost.publishPlaceholder(hostId);
    const getImageTypes = recordImageTypes(runtime);
    await advanceMinutes(runtime, 1);
    expect(getImageTypes()).toEqual(['patch', 'full']);
    expect(getShownText(runtime, hostId)).toBe('09:42');
  });

  test('a new process draws no widget that still shows the right image', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, '{time.now:D} {batt.pct}');
    await placeText(runtime, CLOCK);
    await changeDevice(runtime, { battery: { percent: 71, isCharging: false } });
    const getImageTypes = recordImageTypes(runtime);
    await advanceMinutes(restartRuntime(runtime), 1);
    expect(getImageTypes()).toEqual(['full', 'unchanged']);
  });

  test('a new process draws a value that has changed back since the last process', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK);
    const hostId = await placeText(runtime, '{batt.isCharging}');
    await changeDevice(runtime, { battery: { percent: 72, isCharging: true } });
    const getImageTypes = recordImageTypes(runtime);
    await changeDevice(restartRuntime(runtime), { battery: { percent: 72, isCharging: false } });
    expect(getImageTypes()).toEqual(['full', 'full']);
    expect(getShownText(runtime, hostId)).toBe('false');
  });

  test('a new process draws an unchanged widget whose image the host has lost', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK);
    const hostId = await placeText(runtime, 'Hello');
    await runtime.services.widgetHost.publishPlaceholder(hostId);
    await advanceMinutes(restartRuntime(runtime), 1);
    expect(getShownText(runtime, hostId)).toBe('Hello');
  });

  test('a new process sends no patch against an image of the last process', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK);
    await placeText(runtime, '{batt.pct}');
    const restartedRuntime = restartRuntime(runtime);
    await advanceMinutes(restartedRuntime, 1);
    const getImageTypes = recordImageTypes(runtime);
    await changeDevice(restartedRuntime, { battery: { percent: 71, isCharging: false } });
    expect(getImageTypes()).toEqual(['full']);
  });

  test('a clock in a new process starts with a full image', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK);
    const getImageTypes = recordImageTypes(runtime);
    await advanceMinutes(restartRuntime(runtime), 1);
    expect(getImageTypes()).toEqual(['full']);
  });

  test('portrait and landscape each get a variant', async () => {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, 'Hello');
    const sizes = [
      { widthDp: 160, heightDp: 120 },
      { widthDp: 280, heightDp: 70 },
    ];
    runtime.services.widgetHost.resizeWidget(hostId, sizes);
    await waitForRefresh(runtime);
    expect(runtime.services.widgetHost.getWidget(hostId).frame?.variants).toMatchObject(sizes);
  });

  test('the size of the template is used while the launcher reports none', async () => {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, 'Hello');
    runtime.services.widgetHost.resizeWidget(hostId, []);
    await waitForRefresh(runtime);
    expect(runtime.services.widgetHost.getWidget(hostId).frame?.variants).toMatchObject([
      { widthDp: 200, heightDp: 100 },
    ]);
  });

  test('a widget without text is described by the name of its template', async () => {
    const runtime = createWidgetRuntime();
    expect(getShownText(runtime, await placeText(runtime, '', { name: 'Plain card' }))).toBe('Plain card');
  });
});

describe('taps', () => {
  async function tapWidget(instanceChanges: object, point?: { x: number; y: number }) {
    const runtime = createWidgetRuntime();
    const { widgetHost } = runtime.services;
    const button = createLayer('shape', 'button', {
      anchor: 'topLeft',
      tapAction: OPEN_APP,
      props: { width: 40, height: 40 },
    });
    const hostId = await placeTemplate(runtime, createTextWidgetTemplate('', { layers: [button] }));
    await updateInstance(runtime, hostId, instanceChanges);
    widgetHost.tapWidget(hostId, point);
    const { launchRequest, executedActions } = widgetHost.state.get();
    return { opensEditor: launchRequest?.type === 'edit', executedActions };
  }

  test('an unlocked widget opens the Editor although it has an action', async () => {
    expect(await tapWidget({ tapAction: OPEN_CALENDAR })).toEqual({ opensEditor: true, executedActions: [] });
  });

  test('a locked widget runs its action', async () => {
    expect(await tapWidget({ locked: true, tapAction: OPEN_CALENDAR })).toEqual({
      opensEditor: false,
      executedActions: [OPEN_CALENDAR],
    });
  });

  test('a locked widget without an action does nothing', async () => {
    expect(await tapWidget({ locked: true })).toEqual({ opensEditor: false, executedActions: [] });
  });

  test.each([false, true])('the action of a layer runs when locked is %s', async locked => {
    expect(await tapWidget({ locked }, { x: 20, y: 20 })).toEqual({ opensEditor: false, executedActions: [OPEN_APP] });
  });

  test('locking publishes no new image', async () => {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, 'Hello');
    const getImageTypes = recordImageTypes(runtime);
    await updateInstance(runtime, hostId, { locked: true });
    expect(getImageTypes()).toEqual(['unchanged']);
  });
});

describe('lock surface', () => {
  async function placeOnBothSurfaces() {
    const runtime = createWidgetRuntime();
    const template = createTextWidgetTemplate('{cal.next.title}');
    const homeHostId = await placeTemplate(runtime, template);
    const lockHostId = runtime.services.widgetHost.placeWidget([template], 'lock');
    await assignTemplate(runtime, lockHostId, template.id);
    return { runtime, homeHostId, lockHostId };
  }

  test('event titles are hidden on the lock surface only', async () => {
    const { runtime, homeHostId, lockHostId } = await placeOnBothSurfaces();
    expect([getShownText(runtime, homeHostId), getShownText(runtime, lockHostId)]).toEqual(['Brunch with Maya', '--']);
  });

  test('event titles are shown once the user allows them', async () => {
    const { runtime, lockHostId } = await placeOnBothSurfaces();
    await runtime.repositories.settings.update(settings => ({ ...settings, isPrivateDataOnLockScreen: true }));
    await runtime.widgetRefresher.refreshAfterChange();
    expect(getShownText(runtime, lockHostId)).toBe('Brunch with Maya');
  });
});

describe('assets', () => {
  test('releasing frees a font that only a preview used', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK);
    await runtime.widgetRefresher.releaseUnplacedAssets();
    const placedBytes = runtime.renderer.getRetainedBytes();
    const layers = [createLayer('text', 'text', { props: { text: 'Preview', font: 'jetbrains-mono' } })];
    const template = createTextWidgetTemplate('', { layers });
    const snapshot = await runtime.snapshotReader.readSnapshot(runtime.widgetRefresher.getWidgets()[0].dependencies);
    await runtime.renderer.loadScene(template, snapshot, template);
    expect(runtime.renderer.getRetainedBytes()).toBeGreaterThan(placedBytes);
    await runtime.widgetRefresher.releaseUnplacedAssets();
    expect(runtime.renderer.getRetainedBytes()).toBe(placedBytes);
  });

  test('releasing keeps the fonts of placed widgets', async () => {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, '{batt.pct}');
    await runtime.widgetRefresher.releaseUnplacedAssets();
    const readAsset = jest.spyOn(runtime.services.assetStore, 'readAsset');
    await changeDevice(runtime, { battery: { percent: 5, isCharging: false } });
    expect(getShownText(runtime, hostId)).toBe('5');
    expect(readAsset).not.toHaveBeenCalled();
  });
});
