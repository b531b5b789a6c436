import {
  appendMailApp,
  type LabelIdentity,
  removeMailAccount,
  setLabelSelected,
} from '../../engine/mail/mailAccountEdits';
import type { InstalledApp } from '../../services/ActionRunner';
import { addGmailAccount, type AddGmailOutcome } from '../../tasks/mail/addGmailAccount';
import type { MailAccountList } from '../../types/mail';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';
import { useStoredData } from '../useStoredData';

export interface MailAccountsState {
  readonly accountList: MailAccountList;
  addGmailAccount(): Promise<AddGmailOutcome | 'failed'>;
  addMailApp(app: InstalledApp): void;
  removeAccount(accountId: string): void;
  /** Resolves to whether the change was stored. The caller shows a failure, because a toast is behind its sheet. */
  setLabelSelected(accountId: string, label: LabelIdentity, isSelected: boolean): Promise<boolean>;
}

export function useMailAccounts(): MailAccountsState {
  const runtime = useRuntime();
  const reportFailure = useReportFailure();
  const { update } = runtime.repositories.mailAccounts;

  return {
    accountList: useStoredData('mailAccounts'),
    addGmailAccount: () =>
      addGmailAccount(runtime).catch(error => {
        reportFailure(error);
        return 'failed';
      }),
    addMailApp: app => void update(list => appendMailApp(list, app)).catch(reportFailure),
    removeAccount: accountId => void update(list => removeMailAccount(list, accountId)).catch(reportFailure),
    setLabelSelected: (accountId, label, isSelected) =>
      update(list => setLabelSelected(list, accountId, label, isSelected)).then(
        () => true,
        () => false,
      ),
  };
}
