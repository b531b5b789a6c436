import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { ImportSheet } from '../../components/transfer/ImportSheet';
import { useFileImport } from '../../hooks/transfer/useFileImport';
import { useToast } from '../../hooks/useToast';

interface ImportButtonProps {
  onImported: (templateId: string) => void;
}

export function ImportButton({ onImported }: ImportButtonProps): ReactElement {
  const showToast = useToast();
  const fileImport = useFileImport('template', ({ id, name }) => {
    showToast(`Imported “${name}”`);
    onImported(id);
  });

  return (
    <>
      <IconButton
        icon="tray-arrow-down"
        label="Import a design"
        isDisabled={fileImport.isBusy}
        onPress={fileImport.chooseFile}
      />
      <ImportSheet fileImport={fileImport} />
    </>
  );
}
