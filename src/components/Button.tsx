import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

/** `confirm` and `destructive` have a solid outline, `secondary` and `neutral` a dashed one. */
export type ButtonVariant = 'confirm' | 'destructive' | 'secondary' | 'neutral' | 'filled';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'confirm',
  icon,
  isDisabled,
  isBusy,
  maxFontScale,
  style,
}: ButtonProps): ReactElement {
  const contentColor = variant === 'filled' ? 'textOnAccent' : 'textPrimary';

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={COLORS[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={contentColor} />}
      <AppText variant="button" color={contentColor} maxFontSizeMultiplier={maxFontScale} style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.smallGap,
    paddingHorizontal: 18,
    paddingVertical: SPACING.smallGap,
    borderWidth: 1,
    borderRadius: RADII.control,
    backgroundColor: COLORS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  confirm: { borderColor: COLORS.accent },
  destructive: { borderColor: COLORS.error },
  secondary: { borderColor: COLORS.accent, borderStyle: 'dashed' },
  neutral: { borderColor: COLORS.controlBoundary, borderStyle: 'dashed' },
  filled: {
    borderColor: COLORS.accentFill,
    backgroundColor: COLORS.accentFill,
    borderRadius: 18,
    paddingHorizontal: 14,
  },
});
