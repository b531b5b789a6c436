import CommunitySlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, SIZES } from '../constants/theme';

interface SliderProps {
  /** Read by TalkBack. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  onChangeStart?: () => void;
  onChangeEnd?: (value: number) => void;
}

export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  onChangeStart,
  onChangeEnd,
}: SliderProps): ReactElement {
  return (
    <CommunitySlider
      accessibilityLabel={label}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      onSlidingStart={onChangeStart}
      onSlidingComplete={onChangeEnd}
      minimumTrackTintColor={COLORS.accentFill}
      maximumTrackTintColor={COLORS.controlBoundary}
      thumbTintColor={COLORS.textPrimary}
      thumbSize={22}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 1, height: SIZES.touchTarget },
});
