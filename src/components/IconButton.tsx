import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { COLORS, SIZES } from '../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by TalkBack. */
  label: string;
  onPress: () => void;
  color?: keyof typeof COLORS;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, size = 24, isDisabled }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} size={size} color={isDisabled ? 'textDisabled' : color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: COLORS.pressed },
});
