import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';

interface SearchSheetProps {
  title: string;
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A full-height sheet whose search field stays in place above the scrolling results. */
export function SearchSheet({
  title,
  searchLabel,
  query,
  onQueryChange,
  onClose,
  children,
}: SearchSheetProps): ReactElement {
  const paddingBottom = useBottomPadding();

  return (
    <Sheet title={title} layout="list" onClose={onClose}>
      <SearchField label={searchLabel} value={query} onChange={onQueryChange} />
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom }}
      >
        {children}
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.cardPadding },
});
