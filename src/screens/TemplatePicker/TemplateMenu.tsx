import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MenuSheet } from '../../components/MenuSheet';
import { RenameSheet } from '../../components/RenameSheet';
import { useTemplateCommands } from '../../hooks/useTemplateCommands';
import type { Template } from '../../types/template';

interface TemplateMenuProps {
  /** The menu is open while this is not null. */
  template: Template | null;
  onClose: () => void;
}

export function TemplateMenu({ template, onClose }: TemplateMenuProps): ReactElement {
  const { describeUsage, duplicate, rename, remove } = useTemplateCommands();
  const [renamedTemplate, setRenamedTemplate] = useState<Template | null>(null);
  const [deletedTemplate, setDeletedTemplate] = useState<Template | null>(null);
  const usage = template && describeUsage(template);

  const handleDelete = (target: Template): void => {
    setDeletedTemplate(null);
    remove(target);
  };

  return (
    <>
      {template && (
        <MenuSheet
          title={template.name}
          onClose={onClose}
          items={[
            { label: 'Duplicate', icon: 'content-copy', onPress: () => duplicate(template) },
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
      {renamedTemplate && (
        <RenameSheet
          title="Rename design"
          initialName={renamedTemplate.name}
          onRename={name => rename(renamedTemplate, name)}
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
