import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Toggle } from '../../../components/Toggle';
import { SPACING } from '../../../constants/theme';
import type { ControlProps } from './controlProps';
import { fieldStyles } from './fieldStyles';

export function ToggleControl({
  label,
  value,
  onChange,
  onChangeEnd,
  badge,
  accessory,
}: ControlProps<boolean>): ReactElement {
  const handleChange = (nextValue: boolean): void => {
    onChange(nextValue);
    onChangeEnd?.();
  };

  return (
    <View style={fieldStyles.row}>
      <View style={[fieldStyles.row, fieldStyles.fill, styles.texts]}>
        <AppText variant="label" color="textSecondary" aria-hidden style={fieldStyles.fill}>
          {label}
        </AppText>
        {badge}
        <Toggle label={label} value={value} onChange={handleChange} />
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.gap },
});
