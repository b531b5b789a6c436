import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Shown at the end of the title line. */
  accessory?: ReactNode;
  /** An explanation below the content. */
  footer?: string;
  children?: ReactNode;
}

export function Section({ title, accessory, footer, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="overline" color="textHint" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
      {footer ? (
        <AppText variant="caption" color="textHint">
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.smallGap },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.gap },
  title: { flexShrink: 1 },
});
