import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import type { SavePrompt } from '../../hooks/editor/useDraftSaver';
import { useDraftInstance } from '../../hooks/editor/useEditorState';
import { formatCount } from '../../utils/formatCount';

interface SavePromptSheetProps {
  prompt: SavePrompt;
  onClose: () => void;
}

export function SavePromptSheet({ prompt, onClose }: SavePromptSheetProps): ReactElement {
  const { hasWidget } = useDraftInstance();

  switch (prompt.type) {
    case 'scope': {
      const widgetCount = prompt.otherWidgetCount + Number(hasWidget);
      return (
        <ConfirmSheet
          title="Where should it change?"
          message={`This design is used by ${formatCount(widgetCount, 'widget')}.`}
          choices={[
            { label: hasWidget ? 'Only this widget' : 'Save as a copy', onPress: () => prompt.saveWithScope('copy') },
            {
              label: widgetCount === 1 ? 'Update the widget' : `All ${widgetCount} widgets`,
              variant: 'secondary',
              onPress: () => prompt.saveWithScope('allWidgets'),
            },
          ]}
          onClose={onClose}
        />
      );
    }
    case 'failure':
      return (
        <ConfirmSheet
          title="Couldn’t save"
          message="Your changes are still here."
          choices={[{ label: 'Try again', onPress: prompt.retrySave }]}
          cancelLabel="Keep editing"
          onClose={onClose}
        >
          <Notice tone="error" message={prompt.message} />
        </ConfirmSheet>
      );
  }
}
