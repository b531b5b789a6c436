import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Slider } from '../../../components/Slider';
import { FieldFrame } from '../fields/FieldFrame';
import { fieldStyles } from '../fields/fieldStyles';

interface PreviewSliderProps {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A slider of whole numbers, with a button for a single step at each end. */
export function PreviewSlider({ label, valueText, value, min, max, onChange }: PreviewSliderProps): ReactElement {
  const buttonProps = { size: 20, color: 'textSecondary' } as const;

  return (
    <FieldFrame
      label={label}
      badge={
        <AppText variant="label" style={styles.value}>
          {valueText}
        </AppText>
      }
    >
      <View style={[fieldStyles.row, styles.controls]}>
        <IconButton
          {...buttonProps}
          icon="minus"
          label={`${label}: one step down`}
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Slider label={label} value={value} min={min} max={max} onChange={onChange} />
        <IconButton
          {...buttonProps}
          icon="plus"
          label={`${label}: one step up`}
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
  // The negative margins align the icons with the gutter and absorb the slack of the touch targets.
  controls: { marginHorizontal: -14, marginVertical: -8 },
});
