import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { Sheet } from './Sheet';

export interface SheetChoice {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly isBusy?: boolean;
}

interface ConfirmSheetProps {
  title: string;
  message?: string;
  /** A choice does not close the sheet; its handler does. */
  choices?: readonly SheetChoice[];
  cancelLabel?: string;
  onClose: () => void;
  onOpened?: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  choices = [],
  cancelLabel = 'Cancel',
  onClose,
  onOpened,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} onOpened={onOpened}>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      {children}
      <View style={styles.buttons}>
        {choices.map(choice => (
          <Button key={choice.label} {...choice} />
        ))}
        <Button label={cancelLabel} variant="neutral" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.gap, marginTop: 4 },
});
