export interface MailLabel {
  /** `label1`, `label2`, ...; never reused for another label of the account. */
  readonly id: string;
  /** Gmail's canonical name, such as `^i`. */
  readonly key: string;
  readonly name: string;
  /** A deselected label keeps its record, so that selecting it again restores its id. */
  readonly isSelected: boolean;
}

export interface GmailAccount {
  readonly type: 'gmail';
  /** `account1`, `account2`, ...; never reused. */
  readonly id: string;
  readonly address: string;
  readonly labels: readonly MailLabel[];
}

/** A mail app without an unread API. Its count is that of its notifications. */
export interface MailAppAccount {
  readonly type: 'app';
  readonly id: string;
  readonly packageName: string;
  readonly name: string;
}

export type MailAccount = GmailAccount | MailAppAccount;

export interface MailAccountList {
  readonly accounts: readonly MailAccount[];
  readonly nextAccountNumber: number;
}
