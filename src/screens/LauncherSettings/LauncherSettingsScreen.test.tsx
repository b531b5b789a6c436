import { screen } from '@testing-library/react-native';
import { unlockPro, type TestRuntime } from '../../../test/support/createTestRuntime';
import { createTextWidgetTemplate, createWidgetRuntime, findInstance } from '../../../test/support/placedWidgets';
import { renderComponent } from '../../../test/support/renderComponent';
import { pressButton, pressControl } from '../../../test/support/userActions';
import { LAUNCHER_HOST_ID } from '../../constants/hostIds';
import type { SurfaceSupport } from '../../services/WidgetHost';
import { assignTemplate } from '../../tasks/widgets/assignTemplate';
import { LauncherSettingsScreen } from './LauncherSettingsScreen';

const SWITCH_LABEL = 'Show in At a Glance';

function renderSettings(runtime: TestRuntime, launcherPlugin: SurfaceSupport['launcherPlugin'] = 'installed') {
  const { state } = runtime.services.widgetHost;
  state.update({ surfaceSupport: { ...state.get().surfaceSupport, launcherPlugin } });
  return renderComponent(runtime, <LauncherSettingsScreen />, ['TemplatePicker']);
}

async function renderAsLapsedUser() {
  const runtime = createWidgetRuntime();
  await runtime.repositories.templates.write(createTextWidgetTemplate('Hello', { id: 'greeting' }));
  await runtime.services.widgetHost.setReservedHostEnabled(LAUNCHER_HOST_ID, true);
  await assignTemplate(runtime, LAUNCHER_HOST_ID, 'greeting');
  await renderSettings(runtime);
  return runtime;
}

test('a paid user who switches on is asked for a template', async () => {
  const runtime = createWidgetRuntime();
  await unlockPro(runtime);
  await renderSettings(runtime);
  await pressControl('switch', SWITCH_LABEL);
  expect(screen.getByText(`TemplatePicker {"hostId":${LAUNCHER_HOST_ID}}`)).toBeOnTheScreen();
});

test('a free user cannot switch on', async () => {
  const runtime = createWidgetRuntime();
  await renderSettings(runtime);
  await pressControl('switch', SWITCH_LABEL);
  expect(screen.getByText('Inlay Pro')).toBeOnTheScreen();
  expect(await runtime.services.widgetHost.listWidgets()).toEqual([]);
});

test('a lapsed user keeps the template but cannot choose another', async () => {
  const runtime = await renderAsLapsedUser();
  await pressButton(/Choose another design/);
  expect(screen.getByText('Inlay Pro')).toBeOnTheScreen();
  expect(await findInstance(runtime, LAUNCHER_HOST_ID)).toMatchObject({ templateId: 'greeting', surface: 'launcher' });
});

test('a lapsed user can switch off', async () => {
  const runtime = await renderAsLapsedUser();
  await pressControl('switch', SWITCH_LABEL);
  expect(await runtime.services.widgetHost.listWidgets()).toEqual([]);
});

test('without Smartspacer the button opens its web page', async () => {
  const runtime = createWidgetRuntime();
  const openUrl = jest.spyOn(runtime.services.actionRunner, 'openUrl');
  await renderSettings(runtime, 'notInstalled');
  await pressButton('Get Smartspacer');
  expect(openUrl).toHaveBeenCalledWith('https://github.com/KieronQuinn/Smartspacer');
});

test('an Android version without plugin support offers no switch', async () => {
  await renderSettings(createWidgetRuntime(), 'unsupported');
  expect(await screen.findByText('Needs Android 10 or later')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});
