import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/theme';

interface ScreenProps {
  children: ReactNode;
}

/** Keeps content clear of the status bar, cut-outs and the keyboard. Lists scroll behind the navigation bar. */
export function Screen({ children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();

  return (
    // An edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.content}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  content: { flex: 1 },
});
