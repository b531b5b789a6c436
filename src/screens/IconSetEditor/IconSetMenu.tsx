import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { RenameSheet } from '../../components/RenameSheet';
import { useIconSetCommands } from '../../hooks/assets/useIconSetCommands';
import type { IconSet } from '../../types/assets';

interface IconSetMenuProps {
  iconSet: IconSet;
}

export function IconSetMenu({ iconSet }: IconSetMenuProps): ReactElement {
  const { describeUsage, duplicateSet, renameSet, deleteSet } = useIconSetCommands(iconSet);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const usage = openSheet === 'menu' ? describeUsage() : null;
  const handleClose = (): void => setOpenSheet(null);

  const handleDelete = (): void => {
    handleClose();
    deleteSet();
  };

  return (
    <>
      <IconButton icon="dots-vertical" label="More options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={iconSet.name}
          onClose={handleClose}
          items={[
            { label: 'Rename', icon: 'pencil-outline', onPress: () => setOpenSheet('rename') },
            { label: 'Duplicate', icon: 'content-copy', onPress: duplicateSet },
            {
              label: 'Delete',
              icon: 'trash-can-outline',
              isDestructive: true,
              description: usage ?? undefined,
              isDisabled: usage !== null,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'rename' && (
        <RenameSheet title="Rename icon set" initialName={iconSet.name} onRename={renameSet} onClose={handleClose} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete “${iconSet.name}”?`}
          message="No saved design uses it. This can’t be undone."
          choices={[{ label: 'Delete', variant: 'destructive', onPress: handleDelete }]}
          onClose={handleClose}
        />
      )}
    </>
  );
}
