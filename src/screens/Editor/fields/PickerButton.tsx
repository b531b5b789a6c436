import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { inputBoxStyles } from '../../../components/inputBoxStyles';
import { RADII, SIZES, SPACING } from '../../../constants/theme';
import { fieldStyles } from './fieldStyles';

interface PickerButtonProps {
  /** Read by TalkBack, before `text`. */
  label: string;
  text: string;
  leading: ReactNode;
  accessory?: ReactNode;
  onPress: () => void;
}

/** Shows a value that is chosen elsewhere, and opens its picker. */
export function PickerButton({ label, text, leading, accessory, onPress }: PickerButtonProps): ReactElement {
  return (
    <View style={inputBoxStyles.box}>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.button,
          Boolean(accessory) && styles.beforeAccessory,
          pressed && fieldStyles.pressed,
        ]}
      >
        {leading}
        <AppText numberOfLines={1} style={fieldStyles.fill}>
          {text}
        </AppText>
        <Icon name="chevron-right" color="textHint" />
      </Pressable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: SPACING.smallGap,
    borderRadius: RADII.control,
  },
  beforeAccessory: { paddingRight: 0 },
});
