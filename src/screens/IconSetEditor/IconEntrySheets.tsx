import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconPickerSheet } from '../../components/IconPickerSheet';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SYMBOL_FONT } from '../../constants/bundledFonts';
import { SYMBOL_ICON_SET } from '../../engine/icons/bundledIconSets';
import type { IconKey } from '../../engine/icons/iconKeys';
import { useBitmapImport } from '../../hooks/assets/useBitmapImport';
import { useFonts } from '../../hooks/assets/useFonts';
import { useIconSetCommands } from '../../hooks/assets/useIconSetCommands';
import type { IconSet } from '../../types/assets';
import { GlyphPickerSheet } from './GlyphPickerSheet';

interface IconEntrySheetsProps {
  iconSet: IconSet;
  iconKey: IconKey;
  onClose: () => void;
}

/** Asks whether the icon becomes a glyph or an image, then opens that picker. */
export function IconEntrySheets({ iconSet, iconKey: { key, label }, onClose }: IconEntrySheetsProps): ReactElement {
  const { setGlyph, setFont } = useIconSetCommands(iconSet);
  const { importIconImage } = useBitmapImport();
  const font = useFonts().find(candidate => candidate.id === iconSet.fontId);
  const [isChoosingGlyph, setIsChoosingGlyph] = useState(false);
  const entry = iconSet.map[key] ?? '';
  const symbols = SYMBOL_ICON_SET.map;

  const handleImagePress = (): void => {
    onClose();
    void importIconImage(iconSet.id, key);
  };

  const handleSymbolChange = (symbolName: string): void => {
    // Changes the font only if the set has none, or its font is missing.
    if (iconSet.fontId !== SYMBOL_FONT.id) setFont(SYMBOL_FONT.id);
    setGlyph(key, symbols[symbolName] ?? entry);
  };

  if (!isChoosingGlyph) {
    return (
      <Sheet title={label} onClose={onClose}>
        <Card>
          <ListRow
            icon="shape-outline"
            title="Choose a symbol"
            subtitle="Takes the colour of its layer"
            onPress={() => setIsChoosingGlyph(true)}
          />
          <ListRow
            icon="image-outline"
            title="Choose a picture"
            subtitle="PNG or JPG, in its own colours"
            onPress={handleImagePress}
          />
        </Card>
      </Sheet>
    );
  }
  return font ? (
    <GlyphPickerSheet font={font} value={entry} onChange={glyph => setGlyph(key, glyph)} onClose={onClose} />
  ) : (
    <IconPickerSheet
      iconSet={SYMBOL_ICON_SET}
      value={Object.keys(symbols).find(symbolName => symbols[symbolName] === entry) ?? ''}
      onChange={handleSymbolChange}
      onClose={onClose}
    />
  );
}
