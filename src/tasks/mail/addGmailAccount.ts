import { appendGmailAccount, hasGmailAccount } from '../../engine/mail/mailAccountEdits';
import { requestPermission } from '../permissions/requestPermission';
import type { Runtime } from '../runtime';

export type AddGmailOutcome = 'added' | 'cancelled' | 'permissionDenied' | 'duplicate' | 'unreadable';

/** Requests the permission, lets the user choose an account, and stores it if Gmail lists its labels. */
export async function addGmailAccount(runtime: Runtime): Promise<AddGmailOutcome> {
  const { deviceData } = runtime.services;
  const { mailAccounts } = runtime.repositories;
  if (!(await requestPermission(runtime, 'mail'))) return 'permissionDenied';

  const address = await deviceData.chooseGmailAccount();
  if (address === null) return 'cancelled';
  if (hasGmailAccount(await mailAccounts.read(), address)) return 'duplicate';

  const labels = await deviceData.listGmailLabels(address).catch(() => null);
  if (labels === null) return 'unreadable';
  await mailAccounts.update(list => appendGmailAccount(list, address, labels));
  return 'added';
}
