import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SPACING } from '../../../constants/theme';
import { listCheckStates } from '../../../engine/check/checkStates';
import { useEditorPreview } from '../../../hooks/editor/useEditorPreview';
import { useDraftTemplate } from '../../../hooks/editor/useEditorState';
import { usePreviewCommands, usePreviewState } from '../../../hooks/editor/usePreviewState';
import { isDeepEqual } from '../../../utils/isDeepEqual';
import { FieldFrame } from '../fields/FieldFrame';

/** The states that the check covers. Each chip shows its state on the canvas. */
export function CheckedStates(): ReactElement {
  const states = listCheckStates(useDraftTemplate(), useEditorPreview().liveSnapshot);
  const previewState = usePreviewState();
  const { showPreview } = usePreviewCommands();

  return (
    <FieldFrame label="See what was checked">
      <View role="radiogroup" aria-label="Checked states" style={styles.chips}>
        {states.map(state => (
          <Chip
            key={state.id}
            label={state.label}
            isSelected={isDeepEqual(state.previewState, previewState)}
            onPress={() => showPreview(state.previewState)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.smallGap, marginTop: -4 },
});
