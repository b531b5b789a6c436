import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../constants/theme';

/** The padding with which scrolling content ends clear of the navigation bar and, if there is one, the toolbar. */
export function useBottomPadding({ hasToolbar = false } = {}): number {
  const toolbarHeight = hasToolbar ? SIZES.toolbar + SIZES.toolbarMargin : 0;
  return useSafeAreaInsets().bottom + toolbarHeight + SPACING.gutter;
}
