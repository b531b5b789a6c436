import { type ReactElement, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Toggle } from '../../components/Toggle';
import { useGmailLabels } from '../../hooks/mail/useGmailLabels';
import { useMailAccounts } from '../../hooks/mail/useMailAccounts';
import type { GmailLabel } from '../../services/DeviceDataSource';
import type { GmailAccount } from '../../types/mail';

interface LabelSheetProps {
  account: GmailAccount;
  onClose: () => void;
}

interface LabelChoice {
  readonly key: string;
  readonly name: string;
  readonly description: string;
  readonly isSelected: boolean;
}

/** Includes selected labels that Gmail no longer has, so that they can be deselected. */
function listLabelChoices(account: GmailAccount, gmailLabels: readonly GmailLabel[]): LabelChoice[] {
  const selectedLabels = account.labels.filter(label => label.isSelected);
  const deletedLabels = selectedLabels.filter(label => !gmailLabels.some(({ key }) => key === label.key));
  return [
    ...gmailLabels.map(({ key, name, unreadCount }) => ({
      key,
      name,
      description: `${unreadCount} unread`,
      isSelected: selectedLabels.some(label => label.key === key),
    })),
    ...deletedLabels.map(label => ({ ...label, description: 'No longer in Gmail' })),
  ];
}

export function LabelSheet({ account, onClose }: LabelSheetProps): ReactElement {
  const { value: labels, hasFailed: hasLoadFailed, reload } = useGmailLabels(account.address);
  const { setLabelSelected } = useMailAccounts();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const handleToggle = async (choice: LabelChoice, isSelected: boolean): Promise<void> => {
    const isStored = await setLabelSelected(account.id, choice, isSelected);
    setHasSaveFailed(!isStored);
  };

  return (
    <Sheet title="Labels to count" onClose={onClose}>
      <AppText color="textSecondary">{account.address}</AppText>
      {hasSaveFailed && (
        <Notice tone="error" message="That change couldn’t be saved. Free up some space and try again." />
      )}
      {!labels && !hasLoadFailed && <LoadingState />}
      {hasLoadFailed && (
        <Notice
          tone="error"
          title="Gmail didn’t list its labels"
          message="Check that Inlay is allowed to read Gmail, and that this account is still in the Gmail app."
          actions={[{ label: 'Try again', onPress: reload }]}
        />
      )}
      {labels && (
        <Card>
          {listLabelChoices(account, labels).map(choice => (
            <ListRow
              key={choice.key}
              title={choice.name}
              subtitle={choice.description}
              trailing={
                <Toggle label={choice.name} value={choice.isSelected} onChange={value => handleToggle(choice, value)} />
              }
            />
          ))}
        </Card>
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
