import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPRINGS } from '../constants/theme';

interface SheetPanelProps {
  /** Called after the user has dragged the panel down. */
  onClose: () => void;
  /** Called when the panel has finished opening. */
  onOpened?: () => void;
  /** Without it, the panel fits its content, which must then be a `BottomSheetScrollView`. */
  height?: number | `${number}%`;
  maxHeight?: number;
  children: ReactNode;
}

/** The library's background is a TalkBack stop, announced as a slider, although it does nothing. */
function PanelBackground({ style, pointerEvents }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, { pointerEvents }]} />;
}

/**
 * A bottom sheet without a scrim, positioned in its parent. It is open for as long as it is mounted.
 * Only the handle drags it, so that sliders and colour pickers inside receive their gestures.
 */
export function SheetPanel({ onClose, onOpened, height, maxHeight, children }: SheetPanelProps): ReactElement {
  const handleChange = (snapIndex: number): void => {
    if (snapIndex === 0) onOpened?.();
  };

  return (
    <BottomSheet
      snapPoints={height === undefined ? undefined : [height]}
      enableDynamicSizing={height === undefined}
      maxDynamicContentSize={maxHeight}
      enablePanDownToClose
      enableContentPanningGesture={false}
      enableOverDrag={false}
      // Any other factor pads the panel beyond its container, which focusing a field can scroll into view.
      overDragResistanceFactor={0}
      onChange={handleChange}
      onClose={onClose}
      animationConfigs={SPRINGS.sheet}
      // An accessible container would hide the controls inside it from TalkBack.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={PanelBackground}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
    >
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopWidth: 1,
    borderColor: COLORS.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.sheet,
  },
  handle: { paddingVertical: 12 },
  handleIndicator: { width: 40, height: 4, backgroundColor: COLORS.track },
});
