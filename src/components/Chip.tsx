import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface ChipProps {
  label: string;
  /** Without it, the chip is a static badge. */
  onPress?: () => void;
  icon?: IconName;
  iconColor?: keyof typeof COLORS;
  /** Set, to either value, for a chip that is one of several options. */
  isSelected?: boolean;
  /** `raised` stands out on a card; `warning` has a dashed orange outline; `overlay` floats over a backdrop. */
  variant?: 'plain' | 'raised' | 'warning' | 'overlay';
}

export function Chip({ label, onPress, icon, iconColor, isSelected, variant = 'plain' }: ChipProps): ReactElement {
  const textColor = isSelected === false || (!onPress && variant === 'plain') ? 'textSecondary' : 'textPrimary';
  const body = (
    <View style={[styles.body, styles[variant], isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={16} color={iconColor ?? (variant === 'warning' ? 'warning' : textColor)} />}
      <AppText variant="caption" color={textColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return body;

  return (
    <ScalePressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {body}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  body: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: COLORS.transparent,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1, fontWeight: '500' },
  plain: { backgroundColor: COLORS.control },
  raised: { backgroundColor: COLORS.raised },
  warning: { backgroundColor: COLORS.control, borderColor: COLORS.warning, borderStyle: 'dashed' },
  overlay: { backgroundColor: COLORS.overlay },
  selected: { borderColor: COLORS.accent },
});
