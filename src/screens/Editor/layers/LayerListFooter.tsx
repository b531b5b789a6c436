import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { getLayerTitle } from '../../../engine/editing/layers/layerTitle';
import { useEditorSelector } from '../../../hooks/editor/useEditorState';
import { useLayerCommands } from '../../../hooks/editor/useLayerCommands';
import type { Layer } from '../../../types/layer';

/** Blank starts with a background shape. */
function hasContent(layers: readonly Layer[]): boolean {
  return layers.length > 1 || layers.some(layer => layer.kind !== 'shape');
}

export const LayerListFooter = memo(function LayerListFooter(): ReactElement {
  const isEmpty = useEditorSelector(state => !hasContent(state.draft.template.layers));
  const copiedLayer = useEditorSelector(state => state.clipboard?.layer);
  const { pasteLayer } = useLayerCommands();

  return (
    <View style={styles.footer}>
      {copiedLayer && (
        <Button
          label={`Paste ${getLayerTitle(copiedLayer)}`}
          icon="content-paste"
          variant="secondary"
          onPress={() => pasteLayer(null)}
        />
      )}
      {isEmpty && (
        <Notice
          icon="layers-plus"
          title="Add your first layer"
          message="Start with Text for a clock, Progress for your battery or Series for a calendar."
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { gap: 12, paddingTop: 12 },
});
