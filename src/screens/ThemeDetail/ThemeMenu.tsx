import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { ImportSheet } from '../../components/transfer/ImportSheet';
import { useRemoveTheme } from '../../hooks/themes/useRemoveTheme';
import { useFileImport } from '../../hooks/transfer/useFileImport';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToast } from '../../hooks/useToast';
import type { ThemeManifest } from '../../types/themePackage';

interface ThemeMenuProps {
  theme: ThemeManifest;
}

export function ThemeMenu({ theme }: ThemeMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const removeTheme = useRemoveTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRemovalPromptOpen, setIsRemovalPromptOpen] = useState(false);
  const fileImport = useFileImport('theme', ({ id, name }) =>
    showToast(`${id === theme.id ? 'Updated' : 'Installed'} “${name}”`),
  );

  const handleRemove = (): void => {
    setIsRemovalPromptOpen(false);
    navigation.goBack();
    removeTheme(theme);
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Theme options"
        isDisabled={fileImport.isBusy}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={theme.name}
          items={[
            { label: 'Update from a file', icon: 'update', onPress: fileImport.chooseFile },
            {
              label: 'Remove',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => setIsRemovalPromptOpen(true),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isRemovalPromptOpen && (
        <ConfirmSheet
          title={`Remove “${theme.name}”?`}
          message="Designs that your widgets show move to Mine. Your own designs keep their fonts and icons."
          choices={[{ label: 'Remove theme', variant: 'destructive', onPress: handleRemove }]}
          onClose={() => setIsRemovalPromptOpen(false)}
        />
      )}
      <ImportSheet fileImport={fileImport} />
    </>
  );
}
