import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { COLORS } from '../../../constants/theme';
import type { Finding, FindingType } from '../../../engine/check/finding';
import { getLayerTitle } from '../../../engine/editing/layers/layerTitle';
import { findLayer } from '../../../engine/template/layerTree';
import { useEditorSelector } from '../../../hooks/editor/useEditorState';
import { useLayerCommands } from '../../../hooks/editor/useLayerCommands';
import { usePreviewCommands } from '../../../hooks/editor/usePreviewState';
import { isDeepEqual } from '../../../utils/isDeepEqual';

const FINDING_ICONS: Readonly<Record<FindingType, IconName>> = {
  error: 'alert-circle-outline',
  clippedText: 'format-text-wrapping-clip',
  outsideWidget: 'selection-drag',
  lowContrast: 'contrast-circle',
};

interface FindingRowProps {
  finding: Finding;
}

/** Renders nothing if the finding's layer has been deleted since the check. */
export function FindingRow({ finding: { type, layerId, message, state } }: FindingRowProps): ReactElement | null {
  const title = useEditorSelector(({ draft }) => {
    if (layerId === null) return 'Variable';
    const layer = findLayer(draft.template.layers, layerId);
    return layer && getLayerTitle(layer);
  });
  const isShown = useEditorSelector(
    editor =>
      layerId !== null && editor.selectedLayerId === layerId && isDeepEqual(editor.previewState, state.previewState),
  );
  const { selectLayer, openProperties } = useLayerCommands();
  const { showPreview } = usePreviewCommands();
  if (title === null) return null;

  const handleShow = (): void => {
    showPreview(state.previewState);
    selectLayer(layerId);
  };

  const handleEdit = (editedLayerId: string): void => {
    showPreview(state.previewState);
    openProperties(editedLayerId);
  };

  return (
    <View style={isShown && styles.shown}>
      <ListRow
        title={title}
        icon={FINDING_ICONS[type]}
        iconColor={type === 'error' ? 'error' : 'warning'}
        subtitle={
          <>
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
            <AppText variant="caption" color="liveValue">
              {state.label}
            </AppText>
          </>
        }
        trailing={
          layerId !== null && (
            <IconButton
              icon="pencil-outline"
              label={`Edit ${title}`}
              size={20}
              color="textSecondary"
              onPress={() => handleEdit(layerId)}
            />
          )
        }
        onPress={handleShow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { backgroundColor: COLORS.accentTint },
});
