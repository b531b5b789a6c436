import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS } from '../constants/theme';

export function LoadingState(): ReactElement {
  return <ActivityIndicator accessibilityLabel="Loading" size="large" color={COLORS.accent} style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, paddingVertical: 32 },
});
