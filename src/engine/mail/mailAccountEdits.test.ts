import type { GmailAccount, MailAccountList } from '../../types/mail';
import { appendGmailAccount, appendMailApp, removeMailAccount, setLabelSelected } from './mailAccountEdits';

const EMPTY_LIST: MailAccountList = { accounts: [], nextAccountNumber: 1 };
const INBOX = { key: '^i', name: 'Inbox', unreadCount: 9 };
const PRIMARY = { key: '^sq_ig_i_personal', name: 'Primary', unreadCount: 2 };
const TRAVEL = { key: 'Travel', name: 'Travel', unreadCount: 1 };
const MAIL_APP = { packageName: 'com.example.mail', label: 'Mail' };
const GMAIL_LIST = appendGmailAccount(EMPTY_LIST, 'sam@example.com', [TRAVEL, INBOX]);

function listSelectedLabels({ accounts }: MailAccountList) {
  return (accounts[0] as GmailAccount).labels.filter(label => label.isSelected).map(({ id, name }) => `${id} ${name}`);
}

test('a new Gmail account counts its inbox', () => {
  expect(listSelectedLabels(GMAIL_LIST)).toEqual(['label1 Inbox']);
});

test('a tabbed inbox counts the Primary tab', () => {
  expect(listSelectedLabels(appendGmailAccount(EMPTY_LIST, 'sam@example.com', [INBOX, PRIMARY]))).toEqual([
    'label1 Primary',
  ]);
});

test('an address is not added twice, whatever its letter case', () => {
  expect(appendGmailAccount(GMAIL_LIST, 'Sam@Example.com', [INBOX])).toBe(GMAIL_LIST);
});

test('a mail app is not added twice', () => {
  expect(appendMailApp(appendMailApp(EMPTY_LIST, MAIL_APP), MAIL_APP).accounts).toHaveLength(1);
});

test('the id of a removed account is not reused', () => {
  const list = appendMailApp(removeMailAccount(GMAIL_LIST, 'account1'), MAIL_APP);
  expect(list.accounts.map(account => account.id)).toEqual(['account2']);
});

test('the id of a deselected label is not given to another label', () => {
  const list = setLabelSelected(setLabelSelected(GMAIL_LIST, 'account1', INBOX, false), 'account1', TRAVEL, true);
  expect(listSelectedLabels(list)).toEqual(['label2 Travel']);
});

test('a label that is selected again gets its id back', () => {
  const list = setLabelSelected(setLabelSelected(GMAIL_LIST, 'account1', INBOX, false), 'account1', INBOX, true);
  expect(listSelectedLabels(list)).toEqual(['label1 Inbox']);
});
