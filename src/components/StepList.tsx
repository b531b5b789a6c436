import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import { AppText } from './AppText';

interface StepListProps {
  steps: readonly string[];
}

export function StepList({ steps }: StepListProps): ReactElement {
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.badge}>
            <AppText variant="label" color="accent">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.cardPadding },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.cardPadding },
  badge: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.accentTint,
  },
  text: { flex: 1 },
});
