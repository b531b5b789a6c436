import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { ScalePressable } from '../../../components/ScalePressable';
import { COLORS, RADII, SIZES } from '../../../constants/theme';

interface CanvasButtonProps {
  icon: IconName;
  /** Read by TalkBack. */
  label: string;
  onPress: () => void;
}

/** An overlay chip that has an icon only. */
export function CanvasButton({ icon, label, onPress }: CanvasButtonProps): ReactElement {
  return (
    <ScalePressable aria-label={label} onPress={() => onPress()} style={styles.touchTarget}>
      <View style={styles.body}>
        <Icon name={icon} size={18} />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  body: {
    width: 40,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    backgroundColor: COLORS.overlay,
  },
});
