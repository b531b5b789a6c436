import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DEFAULT_TEMPLATE_NAME } from '../../constants/defaultTemplateName';
import { MAX_FONT_SCALES, SPACING } from '../../constants/theme';
import { useDraftCommands } from '../../hooks/editor/useDraftCommands';
import { DraftSaverContext } from '../../hooks/editor/useDraftSaver';
import { useEditorSelector } from '../../hooks/editor/useEditorState';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { selectHasUnsavedChanges, type EditorState } from '../../store/editorSlice';
import type { WidgetSize } from '../../types/geometry';
import { formatGridSize } from '../../utils/gridSize';

interface EditorHeaderProps {
  widgetSize: WidgetSize | null;
}

function selectStatusText(state: EditorState): string {
  if (selectHasUnsavedChanges(state)) return 'Edited';
  if (state.target.templateId === null) return 'New';
  return { sample: 'Sample', theme: 'Theme', user: 'Saved' }[state.draft.template.source];
}

export function EditorHeader({ widgetSize }: EditorHeaderProps): ReactElement {
  const name = useEditorSelector(state => state.draft.template.name);
  const gridSize = useEditorSelector(state => formatGridSize(widgetSize ?? state.draft.template));
  const statusText = useEditorSelector(selectStatusText);
  const canUndo = useEditorSelector(state => state.undoStack.length > 0);
  const canRedo = useEditorSelector(state => state.redoStack.length > 0);
  const { undoEdit, redoEdit } = useDraftCommands();
  const { isSaving, requestSave } = useRequiredContext(DraftSaverContext, 'DraftSaverContext');

  return (
    <ScreenHeader title={name.trim() || DEFAULT_TEMPLATE_NAME} subtitle={`${gridSize} · ${statusText}`}>
      <IconButton icon="undo" label="Undo" isDisabled={!canUndo} onPress={undoEdit} />
      <IconButton icon="redo" label="Redo" isDisabled={!canRedo} onPress={redoEdit} />
      <Button
        label="Save"
        maxFontScale={MAX_FONT_SCALES.singleLine}
        isDisabled={isSaving}
        onPress={requestSave}
        style={styles.saveButton}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginLeft: 4, marginRight: SPACING.gap },
});
