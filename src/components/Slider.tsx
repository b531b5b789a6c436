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
  onChangeEnd?: () => void;
}

export function Slider({ label, value, min, max, step = 1, onChange, onChangeEnd }: SliderProps): ReactElement {
  // The library takes a value of 0 as no value, so a range around 0 is shifted to start there.
  const origin = Math.min(min, 0);
  return (
    <CommunitySlider
      accessibilityLabel={label}
      value={value - origin}
      minimumValue={min - origin}
      maximumValue={max - origin}
      step={step}
      onValueChange={offset => onChange(origin + offset)}
      onSlidingComplete={() => onChangeEnd?.()}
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
