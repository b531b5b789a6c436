import { screen, waitFor } from '@testing-library/react-native';
import type { DeviceState } from '../../dev/fakes/deviceState';
import { createTestRuntime, type TestRuntime } from '../../test/support/createTestRuntime';
import { renderComponent } from '../../test/support/renderComponent';
import { pressButton, setAppState } from '../../test/support/userActions';
import { appendMailApp } from '../engine/mail/mailAccountEdits';
import type { PermissionId } from '../types/permission';
import { PermissionChips } from './PermissionChips';

async function renderChips(permissions: PermissionId[], runtime: TestRuntime) {
  await renderComponent(runtime, <PermissionChips permissions={new Set(permissions)} />);
  return runtime;
}

function createDeniedRuntime(deniedPermissions: PermissionId[], deviceChanges: Partial<DeviceState> = {}) {
  return createTestRuntime({ deniedPermissions, ...deviceChanges });
}

async function listChipLabels() {
  return (await screen.findAllByRole('button')).map(chip => chip.props.accessibilityLabel);
}

test('shows a chip only for a permission that is both needed and denied', async () => {
  await renderChips(['calendar', 'messages'], createDeniedRuntime(['calendar', 'usageAccess']));
  expect(await listChipLabels()).toEqual(['Allow calendar']);
});

test('a chip disappears when its permission is granted', async () => {
  await renderChips(['calendar'], createDeniedRuntime(['calendar']));
  await pressButton('Allow calendar');
  await waitFor(() => expect(screen.queryByText('Allow calendar')).toBeNull());
});

test('a chip stays when the user refuses', async () => {
  await renderChips(['calendar'], createDeniedRuntime(['calendar'], { permissionAnswer: 'deny' }));
  await pressButton('Allow calendar');
  expect(screen.getByText('Allow calendar')).toBeOnTheScreen();
});

test('a grant refreshes the widgets', async () => {
  const { widgetRefresher } = await renderChips(['calendar'], createDeniedRuntime(['calendar']));
  const handleRefresh = jest.fn();
  widgetRefresher.subscribe(handleRefresh);
  await pressButton('Allow calendar');
  await waitFor(() => expect(handleRefresh).toHaveBeenCalled());
});

test('special access is explained before the system screen opens', async () => {
  const { services } = await renderChips(['usageAccess'], createDeniedRuntime(['usageAccess']));
  await pressButton('Allow data usage');
  expect(services.permissions.promptedPermissions).toEqual([]);
  await pressButton('Open settings');
  expect(services.permissions.promptedPermissions).toEqual(['usageAccess']);
});

test('a permission revoked in the background has a chip on return', async () => {
  const { device } = await renderChips(['calendar'], createTestRuntime());
  await setAppState('background');
  device.update({ deniedPermissions: ['calendar'] });
  await setAppState('active');
  expect(await listChipLabels()).toEqual(['Allow calendar']);
});

test('the play flavour has one chip for calls and messages', async () => {
  const runtime = createDeniedRuntime(['notificationAccess', 'callerName'], { flavor: 'play' });
  await renderChips(['missedCalls', 'callerName', 'messages'], runtime);
  expect(await listChipLabels()).toEqual(['Allow notification access']);
});

test('mail without an account asks for one instead of a permission', async () => {
  await renderChips(['mail'], createDeniedRuntime(['mail']));
  expect(await listChipLabels()).toEqual(['Add a mail account']);
});

test('mail asks only for what the chosen accounts need', async () => {
  const runtime = createDeniedRuntime(['mail', 'notificationAccess']);
  await runtime.repositories.mailAccounts.update(list =>
    appendMailApp(list, { packageName: 'com.example.mail', label: 'Mail' }),
  );
  await renderChips(['mail'], runtime);
  expect(await listChipLabels()).toEqual(['Allow notification access']);
});
