import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../constants/theme';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { AppText } from './AppText';
import { SheetPanel } from './SheetPanel';

const MAX_HEIGHT_FRACTION = 0.88;

interface SheetProps {
  title?: string;
  /** Called for the scrim, Back and a drag. The parent then unmounts the sheet. */
  onClose: () => void;
  /** The time to focus a field: `autoFocus` acts before the modal's window can take the focus. */
  onOpened?: () => void;
  /** `content` fits and scrolls the children. `list` is full height, and the children bring their own list. */
  layout?: 'content' | 'list';
  /** False leaves the screen behind undimmed, for a sheet whose changes show there. */
  hasScrim?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet, open for as long as it is mounted. It can be rendered anywhere, also in another sheet. */
export function Sheet({
  title,
  onClose,
  onOpened,
  layout = 'content',
  hasScrim = true,
  children,
}: SheetProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const [containerHeight, setContainerHeight] = useState(useSafeAreaFrame().height);
  const maxHeight = Math.round(containerHeight * MAX_HEIGHT_FRACTION);
  const heading = title ? (
    <AppText role="heading" variant="title">
      {title}
    </AppText>
  ) : null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.fill, hasScrim && styles.scrim]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill} onLayout={event => setContainerHeight(event.nativeEvent.layout.height)}>
            <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.fill} />
            {layout === 'content' ? (
              <SheetPanel maxHeight={maxHeight} onClose={onClose} onOpened={onOpened}>
                <BottomSheetScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={{ ...styles.content, paddingBottom }}
                >
                  {heading}
                  {children}
                </BottomSheetScrollView>
              </SheetPanel>
            ) : (
              <SheetPanel height={maxHeight} onClose={onClose} onOpened={onOpened}>
                <View style={[styles.fill, styles.content]}>
                  {heading}
                  {children}
                </View>
              </SheetPanel>
            )}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: COLORS.scrim },
  content: { gap: SPACING.cardPadding, paddingHorizontal: SPACING.gutter },
});
