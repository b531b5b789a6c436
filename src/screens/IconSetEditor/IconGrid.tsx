import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconKeySample } from '../../components/IconKeySample';
import { SearchField } from '../../components/SearchField';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { listIconKeys, type IconKey } from '../../engine/icons/iconKeys';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { IconSet } from '../../types/assets';
import { createQueryMatcher } from '../../utils/createQueryMatcher';

const COLUMN_COUNT = 3;
const ICON_SIZE_DP = 44;
const CELL_MARGIN = SPACING.smallGap / 2;
const MIN_SEARCHABLE_KEY_COUNT = 25;

interface IconGridProps {
  iconSet: IconSet;
  header: ReactNode;
  /** Without it, the icons are read-only. */
  onIconPress?: (iconKey: IconKey) => void;
}

export function IconGrid({ iconSet, header, onIconPress }: IconGridProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  const allKeys = useMemo(() => listIconKeys(iconSet), [iconSet]);
  const matchesQuery = createQueryMatcher(query);
  const iconKeys = allKeys.filter(({ label }) => matchesQuery(label));

  return (
    <FlatList
      data={iconKeys}
      extraData={iconSet}
      numColumns={COLUMN_COUNT}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {allKeys.length >= MIN_SEARCHABLE_KEY_COUNT && (
            <SearchField label="Search this set" value={query} onChange={setQuery} />
          )}
        </View>
      }
      ListEmptyComponent={<EmptyState icon="magnify" title="No icons found" message="Try a shorter word." />}
      renderItem={({ item: iconKey }) => (
        <View style={styles.cell}>
          <Pressable
            role={onIconPress ? 'button' : 'img'}
            aria-label={iconKey.label}
            onPress={onIconPress && (() => onIconPress(iconKey))}
            style={({ pressed }) => [styles.tile, pressed && onIconPress && styles.pressedTile]}
          >
            <IconKeySample iconSet={iconSet} iconKey={iconKey.key} sizeDp={ICON_SIZE_DP} />
            <AppText variant="small" color="textSecondary" numberOfLines={3} style={styles.label}>
              {iconKey.label}
            </AppText>
          </Pressable>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 2, paddingHorizontal: SPACING.gutter - CELL_MARGIN },
  header: { gap: SPACING.gap, paddingHorizontal: CELL_MARGIN, paddingBottom: SPACING.gap },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: CELL_MARGIN },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.smallGap,
    paddingHorizontal: 6,
    paddingVertical: SPACING.cardPadding,
    borderWidth: 1,
    borderColor: COLORS.divider,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  pressedTile: { backgroundColor: COLORS.raised },
  label: { textAlign: 'center' },
});
