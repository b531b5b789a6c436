import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { SPACING } from '../constants/theme';
import { Chip } from './Chip';
import type { Option } from './option';

interface ChipRowProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice that scrolls from edge to edge. Its parent has the gutter as horizontal padding. */
export function ChipRow<Value extends string | number>({
  options,
  value,
  onChange,
}: ChipRowProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  content: { gap: SPACING.smallGap, paddingHorizontal: SPACING.gutter },
});
