import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { PermissionChips } from '../../components/PermissionChips';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { createDependencies } from '../../engine/variables/dependencies';
import { useMailAccounts } from '../../hooks/mail/useMailAccounts';
import { useLiveSnapshot } from '../../hooks/useLiveSnapshot';
import { AddAccountControls } from './AddAccountControls';
import { MailAccountCard } from './MailAccountCard';
import { UnreadCountRow } from './UnreadCountRow';

const TITLE = 'Mail accounts';
const MAIL_DEPENDENCIES = createDependencies({ sources: ['mail'], permissions: ['mail'] });

export function MailSettingsScreen(): ReactElement {
  const { accountList, removeAccount } = useMailAccounts();
  const snapshot = useLiveSnapshot(MAIL_DEPENDENCIES);

  if (!snapshot) {
    return (
      <ScrollScreen title={TITLE}>
        <LoadingState />
      </ScrollScreen>
    );
  }

  if (accountList.accounts.length === 0) {
    return (
      <ScrollScreen title={TITLE}>
        <EmptyState
          icon="email-outline"
          title="Show unread mail on a widget"
          message="Choose the accounts and labels to count. Inlay never reads your messages."
        >
          <AddAccountControls />
        </EmptyState>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen title={TITLE}>
      <Section title="Total">
        <Card>
          <UnreadCountRow
            title="All unread mail"
            icon="email-outline"
            reference="{notif.unreadMail}"
            snapshot={snapshot}
          />
        </Card>
        <PermissionChips permissions={MAIL_DEPENDENCIES.permissions} />
      </Section>
      <Section title="Accounts" footer="Tap a row to copy its value, then paste it into a text layer.">
        {accountList.accounts.map(account => (
          <MailAccountCard
            key={account.id}
            account={account}
            snapshot={snapshot}
            onRemove={() => removeAccount(account.id)}
          />
        ))}
      </Section>
      <AddAccountControls />
    </ScrollScreen>
  );
}
