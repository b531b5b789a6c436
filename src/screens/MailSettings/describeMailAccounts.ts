import type { MailAccount } from '../../types/mail';
import { formatCount } from '../../utils/formatCount';

/** `1 account · 2 labels`. */
export function describeMailAccounts(accounts: readonly MailAccount[]): string {
  if (accounts.length === 0) return 'None yet';
  const labels = accounts.flatMap(account => (account.type === 'gmail' ? account.labels : []));
  const labelCount = labels.filter(label => label.isSelected).length;
  const accountText = formatCount(accounts.length, 'account');
  return labelCount === 0 ? accountText : `${accountText} · ${formatCount(labelCount, 'label')}`;
}
