import { screen } from '@testing-library/react-native';
import type { DeviceState } from '../../../dev/fakes/deviceState';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton, pressControl } from '../../../test/support/userActions';

const ADDRESS = 'sam.rivera@example.com';

async function openScreen(deviceChanges: Partial<DeviceState> = {}) {
  const runtime = createTestRuntime(deviceChanges);
  await renderApp(runtime, 'MailSettings');
  return runtime;
}

async function openScreenWithGmailAccount() {
  const runtime = await openScreen();
  await pressButton(/^Add a Gmail account/);
  await screen.findByText(ADDRESS);
  return runtime;
}

test('a new Gmail account shows its inbox with the variable and the count', async () => {
  await openScreenWithGmailAccount();
  expect(await screen.findByLabelText('Primary: 5 unread')).toBeOnTheScreen();
  expect(screen.getByText('{notif.mail.account1.label1}')).toBeOnTheScreen();
});

test('the total covers every chosen label and app', async () => {
  await openScreenWithGmailAccount();
  await pressButton(/^Choose labels/);
  await pressControl('switch', /^Travel/);
  await pressButton(/^Done/);
  await pressButton(/^Add another mail app/);
  await pressButton(/^Outlook/);
  expect(await screen.findByLabelText('All unread mail: 11 unread')).toBeOnTheScreen();
});

test('tapping a label copies its variable', async () => {
  const { services } = await openScreenWithGmailAccount();
  await pressButton(/^Primary/);
  expect(services.clipboard.state.get().text).toBe('{notif.mail.account1.label1}');
});

test('an account is removed after confirmation', async () => {
  await openScreenWithGmailAccount();
  await pressButton(`Remove ${ADDRESS}`);
  await pressButton(/^Remove$/);
  expect(await screen.findByText('Show unread mail on a widget')).toBeOnTheScreen();
});

test('a refused permission is explained', async () => {
  await openScreen({ deniedPermissions: ['mail'], permissionAnswer: 'deny' });
  await pressButton(/^Add a Gmail account/);
  expect(await screen.findByText('Gmail wasn’t allowed')).toBeOnTheScreen();
});

test('an app without notification access shows no count and a chip', async () => {
  await openScreen({ deniedPermissions: ['notificationAccess'] });
  await pressButton(/^Add another mail app/);
  await pressButton(/^Outlook/);
  expect(await screen.findByText('Allow notification access')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unread: -- unread')).toBeOnTheScreen();
});

test('an account that Gmail does not list is not stored', async () => {
  const { services, repositories } = await openScreen();
  services.deviceData.setFailure('mail', 'reject');
  await pressButton(/^Add a Gmail account/);
  expect(await screen.findByText('Gmail didn’t list that account')).toBeOnTheScreen();
  expect((await repositories.mailAccounts.read()).accounts).toEqual([]);
});

test('choosing the same account again says that it is already added', async () => {
  const { services } = await openScreenWithGmailAccount();
  jest.spyOn(services.deviceData, 'chooseGmailAccount').mockResolvedValue(ADDRESS);
  await pressButton(/^Add a Gmail account/);
  expect(await screen.findByText('That account is already in the list.')).toBeOnTheScreen();
});

test('labels that failed to load can be loaded again', async () => {
  const { services } = await openScreenWithGmailAccount();
  services.deviceData.setFailure('mail', 'reject');
  await pressButton(/^Choose labels/);
  services.deviceData.setFailure('mail', null);
  await pressButton(/^Try again/);
  expect(await screen.findByRole('switch', { name: 'Promotions' })).toBeOnTheScreen();
});

test('a chosen label that was deleted in Gmail is still listed', async () => {
  const { device } = await openScreenWithGmailAccount();
  device.update({ gmailAccounts: [{ address: ADDRESS, labels: [] }] });
  await pressButton(/^Choose labels/);
  expect(await screen.findByText('No longer in Gmail')).toBeOnTheScreen();
});

test('a label change that cannot be saved is reported in the sheet', async () => {
  const { services } = await openScreenWithGmailAccount();
  await pressButton(/^Choose labels/);
  jest.spyOn(services.fileStore, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('switch', /^Travel/);
  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
});

test('a phone without a mail app says what to install', async () => {
  await openScreen({ gmailAccounts: undefined, mailApps: [] });
  expect(await screen.findByText('No mail app found')).toBeOnTheScreen();
});

test('a failure to list the mail apps can be retried', async () => {
  const runtime = createTestRuntime();
  const listMailApps = jest.spyOn(runtime.services.deviceData, 'listMailApps').mockRejectedValue(new Error('Failed'));
  await renderApp(runtime, 'MailSettings');
  await screen.findByText('Your mail apps couldn’t be listed.');
  listMailApps.mockRestore();
  await pressButton(/^Try again/);
  expect(await screen.findByText('Add a Gmail account')).toBeOnTheScreen();
});
