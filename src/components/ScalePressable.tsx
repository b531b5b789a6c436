import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { DISABLED_OPACITY, PRESSED_SCALE, SPRINGS } from '../constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that scales down while it is pressed. */
export function ScalePressable({ style, disabled, ...pressableProps }: ScalePressableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRINGS.press))}
      onPressOut={() => scale.set(withSpring(1, SPRINGS.press))}
      style={[style, disabled && styles.disabled, scaleStyle]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
