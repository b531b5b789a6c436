import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { RenameSheet } from '../../../components/RenameSheet';
import { SIZES, SPACING } from '../../../constants/theme';
import { useLayerCommands } from '../../../hooks/editor/useLayerCommands';

interface LayerHeadingProps {
  layerId: string;
  title: string;
  onDone: () => void;
}

export function LayerHeading({ layerId, title, onDone }: LayerHeadingProps): ReactElement {
  const { renameLayer, duplicateLayer, deleteLayer } = useLayerCommands();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <View style={styles.heading}>
      <Pressable
        role="button"
        aria-label={`Rename ${title}`}
        onPress={() => setIsRenaming(true)}
        style={({ pressed }) => [styles.titleButton, pressed && styles.pressed]}
      >
        <AppText variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <Icon name="pencil-outline" size={16} color="textHint" />
      </Pressable>
      <IconButton
        icon="content-copy"
        label="Duplicate layer"
        size={21}
        color="textSecondary"
        onPress={() => duplicateLayer(layerId)}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete layer"
        color="textSecondary"
        onPress={() => deleteLayer(layerId)}
      />
      <IconButton icon="check" label="Done" color="accent" onPress={onDone} />
      {isRenaming && (
        <RenameSheet
          title="Rename layer"
          initialName={title}
          onRename={name => renameLayer(layerId, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the icons with the gutter and absorb the slack of the touch targets.
  heading: { flexDirection: 'row', marginTop: -SPACING.smallGap, marginRight: -12, marginBottom: -SPACING.gap },
  titleButton: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
  },
  title: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
