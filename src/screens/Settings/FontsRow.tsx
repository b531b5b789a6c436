import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { RescanButton } from '../../components/RescanButton';
import { BUNDLED_FONTS } from '../../constants/bundledFonts';
import { useFontDirectory } from '../../hooks/assets/useFontDirectory';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStoredData } from '../../hooks/useStoredData';

export function FontsRow(): ReactElement {
  const navigation = useAppNavigation();
  const { query, isScanning, rescanDirectory } = useFontDirectory();
  const userFontCount = useStoredData('fonts').filter(font => font.origin !== 'theme').length;
  const userFontSummary = userFontCount > 0 ? `${userFontCount} of yours` : 'Add your own';
  const isUnavailable = query.value?.isAvailable === false;

  return (
    <ListRow
      icon="format-font"
      iconColor={isUnavailable ? 'warning' : undefined}
      title="Fonts folder"
      subtitle={isUnavailable ? 'Can’t open the folder' : `${BUNDLED_FONTS.length} built in · ${userFontSummary}`}
      trailing={query.value?.directory ? <RescanButton isScanning={isScanning} onPress={rescanDirectory} /> : undefined}
      onPress={() => navigation.navigate('Fonts')}
    />
  );
}
