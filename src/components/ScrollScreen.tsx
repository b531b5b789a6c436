import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface ScrollScreenProps {
  title: string;
  headerControls?: ReactNode;
  children: ReactNode;
}

/** A screen with a header and a scrolling column of sections. */
export function ScrollScreen({ title, headerControls, children }: ScrollScreenProps): ReactElement {
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <ScreenHeader title={title}>{headerControls}</ScreenHeader>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.section, paddingTop: 2, paddingHorizontal: SPACING.gutter },
});
