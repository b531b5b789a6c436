import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MenuSheet } from '../../components/MenuSheet';
import { RenameSheet } from '../../components/RenameSheet';
import { RefusalSheet } from '../../components/transfer/RefusalSheet';
import { usePinTemplate } from '../../hooks/templates/usePinTemplate';
import { useTemplateCommands } from '../../hooks/templates/useTemplateCommands';
import { useTemplateGate } from '../../hooks/templates/useTemplateGate';
import { useFileExport } from '../../hooks/transfer/useFileExport';
import type { Template } from '../../types/template';

interface TemplateMenuProps {
  /** The menu is open while this is not null. */
  template: Template | null;
  /** False while the user is choosing for a widget that is already placed. */
  canPin: boolean;
  onClose: () => void;
}

export function TemplateMenu({ template, canPin, onClose }: TemplateMenuProps): ReactElement {
  const { describeUsage, duplicateTemplate, renameTemplate, deleteTemplate } = useTemplateCommands();
  const [renamedTemplate, setRenamedTemplate] = useState<Template | null>(null);
  const [deletedTemplate, setDeletedTemplate] = useState<Template | null>(null);
  const pinTemplate = usePinTemplate();
  const runIfAllowed = useTemplateGate();
  const { saveTemplate, refusal, dismissRefusal } = useFileExport();
  const usage = template && describeUsage(template);

  const handleDelete = (target: Template): void => {
    setDeletedTemplate(null);
    deleteTemplate(target);
  };

  return (
    <>
      {template && (
        <MenuSheet
          title={template.name}
          onClose={onClose}
          items={[
            canPin && {
              label: 'Add to home screen',
              icon: 'home-plus-outline',
              onPress: () => runIfAllowed(template, () => pinTemplate(template)),
            },
            {
              label: 'Duplicate',
              icon: 'content-copy',
              onPress: () => runIfAllowed(template, () => duplicateTemplate(template)),
            },
            { label: 'Export', icon: 'tray-arrow-up', onPress: () => saveTemplate(template) },
            template.source === 'user' && {
              label: 'Rename',
              icon: 'pencil-outline',
              onPress: () => setRenamedTemplate(template),
            },
            template.source === 'user' && {
              label: 'Delete',
              description: usage ?? undefined,
              icon: 'trash-can-outline',
              isDestructive: true,
              isDisabled: usage !== null,
              onPress: () => setDeletedTemplate(template),
            },
          ]}
        />
      )}
      {refusal && <RefusalSheet refusal={refusal} onClose={dismissRefusal} />}
      {renamedTemplate && (
        <RenameSheet
          title="Rename design"
          initialName={renamedTemplate.name}
          onRename={name => renameTemplate(renamedTemplate, name)}
          onClose={() => setRenamedTemplate(null)}
        />
      )}
      {deletedTemplate && (
        <ConfirmSheet
          title={`Delete “${deletedTemplate.name}”?`}
          message="This can’t be undone."
          choices={[{ label: 'Delete', variant: 'destructive', onPress: () => handleDelete(deletedTemplate) }]}
          onClose={() => setDeletedTemplate(null)}
        />
      )}
    </>
  );
}
