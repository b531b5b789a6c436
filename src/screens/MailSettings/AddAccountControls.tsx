import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { MenuSheet } from '../../components/MenuSheet';
import { Notice } from '../../components/Notice';
import { GMAIL_PACKAGE_NAME } from '../../constants/gmail';
import { SPACING } from '../../constants/theme';
import { hasMailApp } from '../../engine/mail/mailAccountEdits';
import { useMailAccounts } from '../../hooks/mail/useMailAccounts';
import { useMailApps } from '../../hooks/mail/useMailApps';
import type { AddGmailOutcome } from '../../tasks/mail/addGmailAccount';

type GmailAttempt = AddGmailOutcome | 'failed' | 'pending';

const GMAIL_NOTICES: Partial<Record<GmailAttempt, Parameters<typeof Notice>[0]>> = {
  permissionDenied: {
    tone: 'warning',
    title: 'Gmail wasn’t allowed',
    message:
      'Inlay needs it to see label names and unread counts, never your messages. Add the account again to allow it.',
  },
  duplicate: { tone: 'info', message: 'That account is already in the list.' },
  unreadable: {
    tone: 'error',
    title: 'Gmail didn’t list that account',
    message: 'Open the account in the Gmail app, let it sync, then add it again.',
  },
};

export function AddAccountControls(): ReactElement {
  const { accountList, addGmailAccount, addMailApp } = useMailAccounts();
  const appQuery = useMailApps();
  const [gmailAttempt, setGmailAttempt] = useState<GmailAttempt | null>(null);
  const [isAppSheetOpen, setIsAppSheetOpen] = useState(false);
  const mailApps = appQuery.value ?? [];
  const hasGmail = mailApps.some(app => app.packageName === GMAIL_PACKAGE_NAME);
  const otherApps = mailApps.filter(
    ({ packageName }) => packageName !== GMAIL_PACKAGE_NAME && !hasMailApp(accountList, packageName),
  );
  const notice = gmailAttempt && GMAIL_NOTICES[gmailAttempt];

  const handleAddGmail = async (): Promise<void> => {
    setGmailAttempt('pending');
    setGmailAttempt(await addGmailAccount());
  };

  return (
    <View style={styles.controls}>
      {notice && <Notice {...notice} />}
      {appQuery.hasFailed && (
        <Notice
          tone="error"
          message="Your mail apps couldn’t be listed."
          actions={[{ label: 'Try again', onPress: appQuery.reload }]}
        />
      )}
      {appQuery.value?.length === 0 && (
        <Notice title="No mail app found" message="Install Gmail or another mail app, then come back here." />
      )}
      {hasGmail && (
        <Button label="Add a Gmail account" icon="gmail" isBusy={gmailAttempt === 'pending'} onPress={handleAddGmail} />
      )}
      {otherApps.length > 0 && (
        <Button
          label={hasGmail ? 'Add another mail app' : 'Add a mail app'}
          icon="email-plus-outline"
          variant={hasGmail ? 'neutral' : 'confirm'}
          onPress={() => setIsAppSheetOpen(true)}
        />
      )}
      {isAppSheetOpen && (
        <MenuSheet
          title="Count mail from"
          items={otherApps.map(app => ({
            label: app.label,
            description: 'Counted from its notifications',
            icon: 'bell-badge-outline',
            onPress: () => addMailApp(app),
          }))}
          onClose={() => setIsAppSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.gap },
});
