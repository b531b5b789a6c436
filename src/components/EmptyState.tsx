import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={30} color="accent" />
      </View>
      <AppText role="heading" variant="section" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, paddingVertical: 32 },
  badge: {
    width: 64,
    height: 64,
    marginBottom: SPACING.gap,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: COLORS.accentTint,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  buttons: { alignSelf: 'stretch', gap: SPACING.gap, marginTop: SPACING.cardPadding },
});
