import type { Services } from '../../services/Services';
import type { MailAccount } from '../../types/mail';
import type { PermissionId } from '../../types/permission';
import type { MailReading } from '../../types/snapshot';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout';

/** An app account has no labels, so its one count is stored under this id. */
const APP_LABEL_ID = 'label1';

/** Below the timeout of the whole source, so that an account that hangs leaves the other counts. */
const ACCOUNT_TIMEOUT_MS = 2500;

export function getAccountPermission(account: MailAccount): PermissionId {
  return account.type === 'gmail' ? 'mail' : 'notificationAccess';
}

function resolveToNullOnFailure<Value>(read: Promise<Value>): Promise<Value | null> {
  return rejectAfterTimeout(read, ACCOUNT_TIMEOUT_MS).catch(() => null);
}

/** A failed, late or forbidden read gives null for that account's labels only. */
async function readAccountCounts(services: Services, account: MailAccount): Promise<MailReading[string]> {
  const { deviceData, permissions } = services;
  const isGranted = await permissions.isGranted(getAccountPermission(account));

  if (account.type === 'app') {
    const count = isGranted
      ? await resolveToNullOnFailure(deviceData.readNotificationCount(account.packageName))
      : null;
    return { [APP_LABEL_ID]: count };
  }
  const gmailLabels = isGranted ? await resolveToNullOnFailure(deviceData.listGmailLabels(account.address)) : null;
  return Object.fromEntries(
    account.labels
      .filter(label => label.isSelected)
      .map(label => [label.id, gmailLabels?.find(({ key }) => key === label.key)?.unreadCount ?? null]),
  );
}

/** Resolves to null if `accounts` is empty. */
export async function readUnreadCounts(
  services: Services,
  accounts: readonly MailAccount[],
): Promise<MailReading | null> {
  if (accounts.length === 0) return null;
  const entries = accounts.map(async account => [account.id, await readAccountCounts(services, account)] as const);
  return Object.fromEntries(await Promise.all(entries));
}
