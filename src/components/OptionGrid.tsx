import type { ReactElement } from 'react';
import { FlatList, Pressable, StyleSheet } from 'react-native';
import { COLORS, RADII } from '../constants/theme';
import { useBottomPadding } from '../hooks/useBottomPadding';

const COLUMN_COUNT = 6;

interface OptionGridProps {
  options: readonly string[];
  value: string;
  /** Read by TalkBack. */
  getLabel: (option: string) => string;
  renderOption: (option: string) => ReactElement;
  emptyState: ReactElement;
  onChange: (option: string) => void;
}

/** A windowed grid of pictorial options, for a `Sheet` with the `list` layout. */
export function OptionGrid({
  options,
  value,
  getLabel,
  renderOption,
  emptyState,
  onChange,
}: OptionGridProps): ReactElement {
  const paddingBottom = useBottomPadding();

  return (
    <FlatList
      data={options}
      numColumns={COLUMN_COUNT}
      keyExtractor={option => option}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      ListEmptyComponent={emptyState}
      renderItem={({ item: option }) => (
        <Pressable
          role="radio"
          aria-label={getLabel(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={({ pressed }) => [styles.cell, option === value && styles.selectedCell, pressed && styles.pressedCell]}
        >
          {renderOption(option)}
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    width: `${100 / COLUMN_COUNT}%`,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  selectedCell: { borderWidth: 1, borderColor: COLORS.accent, backgroundColor: COLORS.accentTint },
  pressedCell: { backgroundColor: COLORS.pressed },
});
