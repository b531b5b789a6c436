import type { MailAccount } from '../../types/mail';
import { describeMailAccounts } from './describeMailAccounts';

const createLabel = (key: string, isSelected: boolean) => ({ id: key, key, name: key, isSelected });
const GMAIL_ACCOUNT: MailAccount = {
  type: 'gmail',
  id: 'account1',
  address: 'sam@example.com',
  labels: [createLabel('a', true), createLabel('b', false), createLabel('c', true)],
};
const APP_ACCOUNT: MailAccount = { type: 'app', id: 'account2', packageName: 'com.example.mail', name: 'Mail' };

test.each([
  ['None yet', []],
  ['1 account', [APP_ACCOUNT]],
  ['2 accounts · 2 labels', [GMAIL_ACCOUNT, APP_ACCOUNT]],
])('describes accounts as "%s"', (expectedText, accounts) => {
  expect(describeMailAccounts(accounts)).toBe(expectedText);
});
