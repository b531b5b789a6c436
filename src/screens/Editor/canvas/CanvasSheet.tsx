import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { SheetPanel } from '../../../components/SheetPanel';
import { COLORS, SPACING } from '../../../constants/theme';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { FieldScrollView } from '../fields/FieldScrollView';

export type CanvasSheetName = 'preview' | 'check';

interface CanvasSheetProps {
  title: string;
  isBusy?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a sheet that a chip on the canvas opens. It fills the area below the canvas. */
export function CanvasSheet({ title, isBusy = false, onClose, children }: CanvasSheetProps): ReactElement {
  useHardwareBack(onClose);

  return (
    <SheetPanel height="100%" onClose={onClose}>
      <View style={styles.heading}>
        <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {isBusy && <ActivityIndicator accessibilityLabel="Updating" color={COLORS.textHint} />}
        <IconButton icon="check" label="Done" color="accent" onPress={onClose} />
      </View>
      <FieldScrollView>{children}</FieldScrollView>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  // The icon, not its touch target, aligns with the gutter.
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -6,
    marginBottom: 6,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.smallGap,
  },
  title: { flex: 1 },
});
