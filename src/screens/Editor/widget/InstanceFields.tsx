import { useState, type ReactElement } from 'react';
import { ActionField } from '../../../components/ActionField';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Toggle } from '../../../components/Toggle';
import { usePaidGate } from '../../../hooks/billing/usePaidGate';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import { useDraftInstance } from '../../../hooks/editor/useEditorState';
import type { Action } from '../../../types/action';

/** The settings of the placed widget, which its template does not carry. */
export function InstanceFields(): ReactElement {
  const { tapAction, locked: isLocked } = useDraftInstance();
  const { updateInstance } = useDraftCommands();
  const { runIfPaid } = usePaidGate();
  const [isOfferingLock, setIsOfferingLock] = useState(false);

  const lockWidget = (): void => {
    setIsOfferingLock(false);
    runIfPaid(() => updateInstance({ locked: true }));
  };

  const handleActionChange = (action: Action | null): void => {
    updateInstance({ tapAction: action });
    setIsOfferingLock(action !== null && !isLocked);
  };

  return (
    <Section
      title="This widget"
      footer={tapAction && !isLocked ? 'The action runs only while the widget is locked.' : undefined}
    >
      <ActionField label="Tap action" action={tapAction} onChange={handleActionChange} />
      <Card>
        <ListRow
          icon={isLocked ? 'lock-outline' : 'lock-open-variant-outline'}
          title="Lock"
          subtitle={isLocked ? 'A tap no longer opens the editor' : 'Stop a tap from opening the editor'}
          trailing={
            <Toggle
              label="Lock widget"
              value={isLocked}
              onChange={value => (value ? lockWidget() : updateInstance({ locked: false }))}
            />
          }
        />
      </Card>
      {isOfferingLock && (
        <ConfirmSheet
          title="Lock this widget?"
          message="A tap runs the action only while the widget is locked; otherwise it opens the editor. You can unlock it from your widget list."
          choices={[{ label: 'Lock', onPress: lockWidget }]}
          cancelLabel="Not now"
          onClose={() => setIsOfferingLock(false)}
        />
      )}
    </Section>
  );
}
