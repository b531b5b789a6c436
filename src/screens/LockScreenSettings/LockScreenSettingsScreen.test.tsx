import { screen } from '@testing-library/react-native';
import type { TestRuntime } from '../../../test/support/createTestRuntime';
import { createTextWidgetTemplate, createWidgetRuntime, getShownText } from '../../../test/support/placedWidgets';
import { renderComponent } from '../../../test/support/renderComponent';
import { pressControl } from '../../../test/support/userActions';
import { NOTIFICATION_HOST_ID } from '../../constants/hostIds';
import { assignTemplate } from '../../tasks/widgets/assignTemplate';
import { setLockScreenEnabled } from '../../tasks/widgets/setLockScreenEnabled';
import { LockScreenSettingsScreen } from './LockScreenSettingsScreen';

const SWITCH_LABEL = 'Show on the lock screen';

const renderSettings = (runtime: TestRuntime) =>
  renderComponent(runtime, <LockScreenSettingsScreen />, ['TemplatePicker']);

async function createRuntimeWithTemplate() {
  const runtime = createWidgetRuntime();
  await runtime.repositories.templates.write(createTextWidgetTemplate('{cal.next.title}', { id: 'next-event' }));
  await setLockScreenEnabled(runtime, true);
  await assignTemplate(runtime, NOTIFICATION_HOST_ID, 'next-event');
  return runtime;
}

test('switching on asks for a template', async () => {
  const runtime = createWidgetRuntime();
  await renderSettings(runtime);
  await pressControl('switch', SWITCH_LABEL);
  expect(screen.getByText(`TemplatePicker {"hostId":${NOTIFICATION_HOST_ID}}`)).toBeOnTheScreen();
});

test('the switch stays off if notifications are refused', async () => {
  const runtime = createWidgetRuntime({ deniedPermissions: ['postNotifications'], permissionAnswer: 'deny' });
  await renderSettings(runtime);
  await pressControl('switch', SWITCH_LABEL);
  expect(screen.getByText(/^Allow notifications to show/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: SWITCH_LABEL })).not.toBeChecked();
});

test('switching off removes the notification', async () => {
  const runtime = await createRuntimeWithTemplate();
  await renderSettings(runtime);
  await pressControl('switch', SWITCH_LABEL);
  expect(await runtime.services.widgetHost.listWidgets()).toEqual([]);
});

test('switching on again shows the same template', async () => {
  const runtime = await createRuntimeWithTemplate();
  await setLockScreenEnabled(runtime, false);
  await renderSettings(runtime);
  await pressControl('switch', SWITCH_LABEL);
  expect(await screen.findByText('Shown as a notification')).toBeOnTheScreen();
});

test('private details appear only after their switch is turned on', async () => {
  const runtime = await createRuntimeWithTemplate();
  await renderSettings(runtime);
  expect(getShownText(runtime, NOTIFICATION_HOST_ID)).toBe('--');
  await pressControl('switch', 'Show private details');
  expect(getShownText(runtime, NOTIFICATION_HOST_ID)).toBe('Brunch with Maya');
});

test('a revoked notification permission is pointed out', async () => {
  const runtime = await createRuntimeWithTemplate();
  runtime.device.update({ deniedPermissions: ['postNotifications'] });
  await renderSettings(runtime);
  expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
});

test.each([
  [false, 'Why a notification?'],
  [true, 'Your phone may have lock-screen widgets'],
])('with hasLockScreenWidgets %s the explanation is "%s"', async (hasLockScreenWidgets, expectedTitle) => {
  const runtime = createWidgetRuntime();
  const { state } = runtime.services.widgetHost;
  state.update({ surfaceSupport: { ...state.get().surfaceSupport, hasLockScreenWidgets } });
  await renderSettings(runtime);
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
