import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, SIZES } from '../constants/theme';
import { IconButton } from './IconButton';

interface RescanButtonProps {
  isScanning: boolean;
  onPress: () => void;
}

export function RescanButton({ isScanning, onPress }: RescanButtonProps): ReactElement {
  return isScanning ? (
    <ActivityIndicator accessibilityLabel="Scanning fonts folder" color={COLORS.accent} style={styles.indicator} />
  ) : (
    <IconButton icon="refresh" label="Rescan fonts folder" color="accent" onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  indicator: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
