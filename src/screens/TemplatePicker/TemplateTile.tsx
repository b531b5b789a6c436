import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Backdrop, type BackdropName } from '../../components/Backdrop';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TemplateThumbnail } from '../../components/TemplateThumbnail';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import type { Template } from '../../types/template';
import { formatGridSize } from '../../utils/gridSize';
import { isWideTile, type Tile } from './arrangeTiles';

const NARROW_TILE_ASPECT_RATIO = 1.07;
const MIN_WIDE_ASPECT_RATIO = 1.2;

interface TemplateTileProps {
  tile: Tile;
  backdropName: BackdropName;
  onPress: (tile: Tile) => void;
  onMenuPress: (template: Template) => void;
}

export function TemplateTile({ tile, backdropName, onPress, onMenuPress }: TemplateTileProps): ReactElement {
  const name = tile?.name ?? 'Blank';

  return (
    <View style={styles.tile}>
      <Pressable
        role="button"
        aria-label={name}
        onPress={() => onPress(tile)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {tile === null ? (
          <View style={[styles.preview, styles.narrowPreview, styles.blank]}>
            <Icon name="plus" size={34} color="accent" />
          </View>
        ) : (
          <Backdrop
            name={backdropName}
            style={[styles.preview, isWideTile(tile) ? styles.widePreview : styles.narrowPreview]}
          >
            <TemplateThumbnail
              template={tile}
              exampleData="marked"
              style={
                isWideTile(tile)
                  ? { aspectRatio: Math.max(MIN_WIDE_ASPECT_RATIO, tile.widthDp / tile.heightDp) }
                  : styles.fill
              }
            />
          </Backdrop>
        )}
        <View style={[styles.caption, tile && styles.captionBesideMenu]}>
          <AppText variant="label" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="small" color="textHint" numberOfLines={1}>
            {tile ? formatGridSize(tile) : 'Start from nothing'}
          </AppText>
        </View>
      </Pressable>
      {tile && (
        <View style={styles.menuButton}>
          <IconButton
            icon="dots-vertical"
            label={`More for ${name}`}
            size={20}
            color="textHint"
            onPress={() => onMenuPress(tile)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  fill: { flex: 1 },
  pressed: { opacity: 0.75 },
  preview: { borderRadius: RADII.tile },
  narrowPreview: { aspectRatio: NARROW_TILE_ASPECT_RATIO, padding: 16 },
  widePreview: { paddingHorizontal: SPACING.gutter, paddingVertical: 16 },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.accent,
    backgroundColor: COLORS.sheet,
  },
  caption: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingLeft: 2 },
  captionBesideMenu: { paddingRight: 36 },
  menuButton: { position: 'absolute', right: -SPACING.gap, bottom: 0 },
});
