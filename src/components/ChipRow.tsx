import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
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
  const scrollViewRef = useRef<ScrollView>(null);
  const rowWidth = useSafeAreaFrame().width;

  // The row may open with its selected chip beyond the edge.
  const revealChip = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.x + layout.width <= rowWidth) return;
    scrollViewRef.current?.scrollTo({ x: layout.x - (rowWidth - layout.width) / 2, animated: false });
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <View key={option.value} onLayout={option.value === value ? revealChip : undefined}>
          <Chip label={option.label} isSelected={option.value === value} onPress={() => onChange(option.value)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  content: { gap: SPACING.smallGap, paddingHorizontal: SPACING.gutter },
});
