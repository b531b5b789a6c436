import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { Template } from '../../types/template';
import { isWideTile, type Tile } from './arrangeTiles';
import { TemplateTile } from './TemplateTile';

interface TileRowProps {
  tiles: readonly Tile[];
  rowIndex: number;
  onPress: (tile: Tile) => void;
  onMenuPress: (template: Template) => void;
}

export function TileRow({ tiles, rowIndex, onPress, onMenuPress }: TileRowProps): ReactElement {
  const hasEmptyColumn = tiles.length === 1 && !tiles.some(isWideTile);

  return (
    <View style={styles.row}>
      {tiles.map((tile, columnIndex) => (
        <TemplateTile
          key={tile?.id ?? 'blank'}
          tile={tile}
          backdropName={(rowIndex + columnIndex) % 2 === 0 ? 'dusk' : 'forest'}
          onPress={onPress}
          onMenuPress={onMenuPress}
        />
      ))}
      {hasEmptyColumn && <View style={styles.emptyColumn} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  emptyColumn: { flex: 1 },
});
