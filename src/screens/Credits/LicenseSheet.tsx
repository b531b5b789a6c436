import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { AppText } from '../../components/AppText';
import { LoadingState } from '../../components/LoadingState';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../constants/theme';
import { useAssetText } from '../../hooks/useAssetText';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { License } from './credits';

/** License files are wrapped for a terminal; a phone wraps each paragraph itself. */
function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
}

interface LicenseSheetProps {
  license: License;
  onClose: () => void;
}

export function LicenseSheet({ license, onClose }: LicenseSheetProps): ReactElement {
  const text = useAssetText(license.path);
  const paddingBottom = useBottomPadding();

  return (
    <Sheet title={license.title} layout="list" onClose={onClose}>
      <FlatList
        data={text === null ? [] : splitParagraphs(text)}
        renderItem={({ item }) => (
          <AppText variant="caption" color="textSecondary">
            {item}
          </AppText>
        )}
        ListEmptyComponent={LoadingState}
        contentContainerStyle={{ gap: SPACING.gap, paddingBottom }}
      />
    </Sheet>
  );
}
