import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScalePressable } from '../../components/ScalePressable';
import { Sheet } from '../../components/Sheet';
import { COLORS, RADII, SIZES } from '../../constants/theme';

const DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

interface BillingDaySheetProps {
  value: number;
  onChange: (day: number) => void;
  onClose: () => void;
}

export function BillingDaySheet({ value, onChange, onClose }: BillingDaySheetProps): ReactElement {
  const handleDayPress = (day: number): void => {
    onChange(day);
    onClose();
  };

  return (
    <Sheet title="Data billing day" onClose={onClose}>
      <AppText color="textSecondary">
        The day your mobile data allowance starts again. In a shorter month, it starts on the last day.
      </AppText>
      <View role="radiogroup" style={styles.grid}>
        {DAYS.map(day => (
          <ScalePressable
            key={day}
            role="radio"
            aria-checked={day === value}
            onPress={() => handleDayPress(day)}
            style={[styles.day, day === value && styles.selected]}
          >
            <AppText>{day}</AppText>
          </ScalePressable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  day: {
    width: '14.28%',
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  selected: { borderWidth: 1, borderColor: COLORS.accent, backgroundColor: COLORS.control },
});
