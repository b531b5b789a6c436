import { screen } from '@testing-library/react-native';
import { lapsePro, unlockPro } from './support/createTestRuntime';
import { openEditor } from './support/editorScreen';
import { createTextWidgetTemplate, createWidgetRuntime } from './support/placedWidgets';
import { placeTemplate } from './support/placeTemplate';
import { renderApp } from './support/renderApp';
import { pressButton, pressControl } from './support/userActions';

const TEMPLATE = createTextWidgetTemplate('Hello', { name: 'Greeting' });

const queryHeading = name => screen.queryByRole('heading', { name });

const ENTRY_POINTS = [
  {
    name: 'a layer action',
    async requestFeature(runtime, hostId) {
      await openEditor(runtime, TEMPLATE.id, hostId);
      await pressButton('Add text');
      await pressControl('tab', 'Tap');
      await pressButton(/Tap action/);
    },
    isGranted: () => queryHeading('When tapped') !== null,
  },
  {
    name: 'the widget action',
    async requestFeature(runtime, hostId) {
      await openEditor(runtime, TEMPLATE.id, hostId);
      await pressControl('tab', 'Widget');
      await pressButton(/Tap action/);
    },
    isGranted: () => queryHeading('When tapped') !== null,
  },
  {
    name: 'the lock in the Editor',
    async requestFeature(runtime, hostId) {
      await openEditor(runtime, TEMPLATE.id, hostId);
      await pressControl('tab', 'Widget');
      await pressControl('switch', 'Lock widget');
    },
    isGranted: () => screen.queryByText('A tap no longer opens the editor', { includeHiddenElements: true }) !== null,
  },
  {
    name: 'the lock in the Widget list',
    async requestFeature(runtime) {
      await renderApp(runtime);
      await pressButton('More for Greeting');
      await pressButton(/^Lock/);
    },
    isGranted: async ({ repositories }) => (await repositories.instances.readAll())[0].locked,
  },
  {
    name: 'the Themes button',
    async requestFeature(runtime) {
      await renderApp(runtime);
      await pressButton('Themes');
    },
    isGranted: () => screen.queryByRole('button', { name: 'Back' }) !== null,
  },
  {
    name: 'launcher placement',
    async requestFeature(runtime) {
      await renderApp(runtime, 'LauncherSettings');
      await pressControl('switch', 'Show in At a Glance');
    },
    isGranted: async ({ services }) =>
      (await services.widgetHost.listWidgets()).some(({ surface }) => surface === 'launcher'),
  },
];

describe.each(ENTRY_POINTS)('$name', ({ requestFeature, isGranted }) => {
  async function requestAs(tier: 'free' | 'paid' | 'lapsed') {
    const runtime = createWidgetRuntime();
    const { state } = runtime.services.widgetHost;
    state.update({ surfaceSupport: { ...state.get().surfaceSupport, launcherPlugin: 'installed' } });
    if (tier !== 'free') await unlockPro(runtime);
    const hostId = await placeTemplate(runtime, TEMPLATE);
    if (tier === 'lapsed') await lapsePro(runtime);
    await requestFeature(runtime, hostId);
    return runtime;
  }

  test.each(['free', 'lapsed'] as const)('is refused to a %s user', async tier => {
    const runtime = await requestAs(tier);
    expect(queryHeading('Inlay Pro')).toBeOnTheScreen();
    await pressButton('Close');
    expect(await isGranted(runtime)).toBe(false);
  });

  test('is granted to a paid user', async () => {
    const runtime = await requestAs('paid');
    expect(queryHeading('Inlay Pro')).toBeNull();
    expect(await isGranted(runtime)).toBe(true);
  });

  test('continues after a purchase', async () => {
    const runtime = await requestAs('free');
    await pressButton(/^Unlock for/);
    expect(await isGranted(runtime)).toBe(true);
  });
});
