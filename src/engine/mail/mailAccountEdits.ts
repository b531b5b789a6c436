import { GMAIL_INBOX_KEYS } from '../../constants/gmail';
import type { InstalledApp } from '../../services/ActionRunner';
import type { GmailLabel } from '../../services/DeviceDataSource';
import type { MailAccount, MailAccountList, MailLabel } from '../../types/mail';

export type LabelIdentity = Pick<MailLabel, 'key' | 'name'>;

function appendAccount(list: MailAccountList, createAccount: (id: string) => MailAccount): MailAccountList {
  return {
    accounts: [...list.accounts, createAccount(`account${list.nextAccountNumber}`)],
    nextAccountNumber: list.nextAccountNumber + 1,
  };
}

function updateLabels(labels: readonly MailLabel[], { key, name }: LabelIdentity, isSelected: boolean): MailLabel[] {
  return labels.some(label => label.key === key)
    ? labels.map(label => (label.key === key ? { ...label, name, isSelected } : label))
    : [...labels, { id: `label${labels.length + 1}`, key, name, isSelected }];
}

export function hasGmailAccount({ accounts }: MailAccountList, address: string): boolean {
  return accounts.some(account => account.type === 'gmail' && account.address.toLowerCase() === address.toLowerCase());
}

export function hasMailApp({ accounts }: MailAccountList, packageName: string): boolean {
  return accounts.some(account => account.type === 'app' && account.packageName === packageName);
}

/** The new account starts with its inbox selected. */
export function appendGmailAccount(
  list: MailAccountList,
  address: string,
  gmailLabels: readonly GmailLabel[],
): MailAccountList {
  if (hasGmailAccount(list, address)) return list;
  const [inbox] = GMAIL_INBOX_KEYS.flatMap(key => gmailLabels.filter(label => label.key === key));
  return appendAccount(list, id => ({
    type: 'gmail',
    id,
    address,
    labels: inbox ? updateLabels([], inbox, true) : [],
  }));
}

export function appendMailApp(list: MailAccountList, { packageName, label }: InstalledApp): MailAccountList {
  if (hasMailApp(list, packageName)) return list;
  return appendAccount(list, id => ({ type: 'app', id, packageName, name: label }));
}

export function removeMailAccount(list: MailAccountList, accountId: string): MailAccountList {
  return { ...list, accounts: list.accounts.filter(account => account.id !== accountId) };
}

export function setLabelSelected(
  list: MailAccountList,
  accountId: string,
  label: LabelIdentity,
  isSelected: boolean,
): MailAccountList {
  const accounts = list.accounts.map(account =>
    account.id === accountId && account.type === 'gmail'
      ? { ...account, labels: updateLabels(account.labels, label, isSelected) }
      : account,
  );
  return { ...list, accounts };
}
