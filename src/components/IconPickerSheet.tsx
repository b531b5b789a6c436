import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, Pressable, StyleSheet } from 'react-native';
import { COLORS, RADII } from '../constants/theme';
import { getIconLabel } from '../engine/icons/iconKeys';
import { useBottomPadding } from '../hooks/useBottomPadding';
import type { IconSet } from '../types/assets';
import { EmptyState } from './EmptyState';
import { IconSample } from './IconSample';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const COLUMN_COUNT = 6;

interface IconPickerSheetProps {
  iconSet: IconSet;
  value: string;
  onChange: (iconKey: string) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

export function IconPickerSheet({ iconSet, value, onChange, onClose }: IconPickerSheetProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  const iconKeys = useMemo(() => {
    const words = query.toLowerCase().split(/\s+/);
    return Object.keys(iconSet.map).filter(key => words.every(word => key.toLowerCase().includes(word)));
  }, [iconSet, query]);

  const handleIconPress = (iconKey: string): void => {
    onChange(iconKey);
    onClose();
  };

  return (
    <Sheet title="Choose an icon" layout="list" onClose={onClose}>
      <SearchField label="Search icons" value={query} onChange={setQuery} />
      <FlatList
        data={iconKeys}
        numColumns={COLUMN_COUNT}
        keyExtractor={iconKey => iconKey}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        ListEmptyComponent={
          <EmptyState icon="magnify" title="No icons found" message="Try a shorter word, such as heart or clock." />
        }
        renderItem={({ item: iconKey }) => (
          <Pressable
            role="radio"
            aria-label={getIconLabel('static', iconKey)}
            aria-checked={iconKey === value}
            onPress={() => handleIconPress(iconKey)}
            style={({ pressed }) => [styles.cell, iconKey === value && styles.selectedCell, pressed && styles.pressed]}
          >
            <IconSample iconSetId={iconSet.id} mode="static" binding={iconKey} />
          </Pressable>
        )}
      />
    </Sheet>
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
  pressed: { backgroundColor: COLORS.pressed },
  selectedCell: { borderWidth: 1, borderColor: COLORS.accent, backgroundColor: COLORS.accentTint },
});
