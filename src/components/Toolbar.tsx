import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SIZES } from '../constants/theme';

interface ToolbarProps {
  children: ReactNode;
}

/** Floats above the bottom inset. Content below it uses `useBottomPadding({ hasToolbar: true })`. */
export function Toolbar({ children }: ToolbarProps): ReactElement {
  const bottom = useSafeAreaInsets().bottom + SIZES.toolbarMargin;

  return (
    <View style={[styles.container, { bottom }]}>
      <View role="toolbar" style={styles.toolbar}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 8, right: 8, alignItems: 'center', pointerEvents: 'box-none' },
  toolbar: {
    maxWidth: '100%',
    height: SIZES.toolbar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 9,
    borderWidth: 1,
    borderColor: COLORS.toolbarBorder,
    borderRadius: RADII.toolbar,
    backgroundColor: COLORS.toolbar,
  },
});
