import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_FONT_SCALES, SIZES } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
}

export function ToolbarButton({ icon, label, accessibilityLabel = label, onPress }: ToolbarButtonProps): ReactElement {
  return (
    <ScalePressable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} />
      <AppText variant="small" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.toolbar}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 58,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
});
