import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { SYMBOL_FONT } from '../../constants/bundledFonts';
import { useFonts } from '../../hooks/assets/useFonts';
import { useIconSetCommands } from '../../hooks/assets/useIconSetCommands';
import type { IconSet } from '../../types/assets';

interface IconSetSummaryProps {
  iconSet: IconSet;
}

/** The font of an editable set, or the way to get an editable copy of any other. */
export function IconSetSummary({ iconSet }: IconSetSummaryProps): ReactElement {
  const { duplicateSet, setFont } = useIconSetCommands(iconSet);
  const fontOptions = [SYMBOL_FONT, ...useFonts()].map(font => ({ value: font.id, label: font.name }));
  const fontId = iconSet.fontId ?? SYMBOL_FONT.id;
  const [isFontSheetOpen, setIsFontSheetOpen] = useState(false);

  if (iconSet.origin !== 'user') {
    return (
      <Card variant="padded">
        <AppText color="textSecondary">
          {iconSet.origin === 'bundled' ? 'This set is built in' : 'This set belongs to a theme'}, so it stays as it is.
          In a copy, you can change any icon.
        </AppText>
        <Button label="Duplicate to edit" icon="content-copy" variant="confirm" onPress={duplicateSet} />
      </Card>
    );
  }

  return (
    <>
      <Card>
        <ListRow
          icon="format-font"
          title="Symbol font"
          subtitle={fontOptions.find(option => option.value === fontId)?.label ?? 'Missing font'}
          onPress={() => setIsFontSheetOpen(true)}
        />
      </Card>
      {isFontSheetOpen && (
        <OptionSheet
          title="Symbol font"
          message="All symbols in a set come from one font, so you’ll need to choose them again after a change. Pictures stay."
          options={fontOptions}
          value={fontId}
          onChange={setFont}
          onClose={() => setIsFontSheetOpen(false)}
        />
      )}
    </>
  );
}
