import { type ReactElement, useState } from 'react';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import type { MailAccount } from '../../types/mail';
import type { Snapshot } from '../../types/snapshot';
import { LabelSheet } from './LabelSheet';
import { UnreadCountRow } from './UnreadCountRow';

interface MailAccountCardProps {
  account: MailAccount;
  snapshot: Snapshot;
  onRemove: () => void;
}

export function MailAccountCard({ account, snapshot, onRemove }: MailAccountCardProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'labels' | 'removal' | null>(null);
  const isGmail = account.type === 'gmail';
  const name = isGmail ? account.address : account.name;
  const selectedLabels = isGmail ? account.labels.filter(label => label.isSelected) : [];
  const path = `notif.mail.${account.id}`;

  const handleRemove = (): void => {
    setOpenSheet(null);
    onRemove();
  };

  return (
    <>
      <Card>
        <ListRow
          title={name}
          subtitle={isGmail ? 'Gmail' : 'Counted from its notifications'}
          icon={isGmail ? 'gmail' : 'bell-badge-outline'}
          trailing={
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${name}`}
              color="textSecondary"
              size={22}
              onPress={() => setOpenSheet('removal')}
            />
          }
        />
        {selectedLabels.map(label => (
          <UnreadCountRow key={label.id} title={label.name} reference={`{${path}.${label.id}}`} snapshot={snapshot} />
        ))}
        {(!isGmail || selectedLabels.length > 1) && (
          <UnreadCountRow
            title={isGmail ? 'These labels together' : 'Unread'}
            reference={`{${path}}`}
            snapshot={snapshot}
          />
        )}
        {isGmail && (
          <ListRow
            title="Choose labels"
            subtitle={selectedLabels.length === 0 ? 'Nothing is counted yet' : undefined}
            onPress={() => setOpenSheet('labels')}
          />
        )}
      </Card>
      {openSheet === 'labels' && isGmail && <LabelSheet account={account} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'removal' && (
        <ConfirmSheet
          title="Remove this account?"
          message={`Inlay stops counting ${name}, and designs that use its own values show “--”. Your mail is not touched.`}
          choices={[{ label: 'Remove', variant: 'destructive', onPress: handleRemove }]}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
