import { createTestRuntime } from '../../../test/support/createTestRuntime';
import type { MailAccount } from '../../types/mail';
import { SOURCE_TIMEOUT_MS } from '../snapshot/createSnapshotReader';
import { readUnreadCounts } from './readUnreadCounts';

const ACCOUNTS: MailAccount[] = [
  {
    type: 'gmail',
    id: 'account1',
    address: 'sam@work.example.com',
    labels: [
      { id: 'label1', key: '^i', name: 'Inbox', isSelected: true },
      { id: 'label2', key: 'Reviews', name: 'Reviews', isSelected: false },
    ],
  },
  { type: 'app', id: 'account2', packageName: 'com.microsoft.office.outlook', name: 'Outlook' },
];

afterEach(() => jest.useRealTimers());

test('counts the selected labels and the notifications of other apps', async () => {
  const { services } = createTestRuntime();
  expect(await readUnreadCounts(services, ACCOUNTS)).toEqual({ account1: { label1: 12 }, account2: { label1: 4 } });
});

test('is null without accounts', async () => {
  expect(await readUnreadCounts(createTestRuntime().services, [])).toBeNull();
});

test('a denied permission affects only the accounts that need it', async () => {
  const { services } = createTestRuntime({ deniedPermissions: ['notificationAccess'] });
  expect(await readUnreadCounts(services, ACCOUNTS)).toEqual({ account1: { label1: 12 }, account2: { label1: null } });
});

test('a Gmail failure leaves the other accounts intact', async () => {
  const { services } = createTestRuntime();
  jest.spyOn(services.deviceData, 'listGmailLabels').mockRejectedValue(new Error('Provider died'));
  expect(await readUnreadCounts(services, ACCOUNTS)).toEqual({ account1: { label1: null }, account2: { label1: 4 } });
});

test('a Gmail provider that hangs leaves the other accounts intact within the timeout of the source', async () => {
  jest.useFakeTimers();
  const { services } = createTestRuntime();
  jest.spyOn(services.deviceData, 'listGmailLabels').mockReturnValue(new Promise(() => {}));
  const onCounts = jest.fn();
  readUnreadCounts(services, ACCOUNTS).then(onCounts);
  await jest.advanceTimersByTimeAsync(SOURCE_TIMEOUT_MS - 1);
  expect(onCounts).toHaveBeenCalledWith({ account1: { label1: null }, account2: { label1: 4 } });
});

test('a label that was deleted in Gmail is null', async () => {
  const { services } = createTestRuntime({ gmailAccounts: [{ address: 'sam@work.example.com', labels: [] }] });
  expect((await readUnreadCounts(services, ACCOUNTS))?.account1).toEqual({ label1: null });
});
