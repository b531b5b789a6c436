import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconSample } from '../../../components/IconSample';
import { Notice } from '../../../components/Notice';
import { useIconSets } from '../../../hooks/assets/useIconSets';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { IconMode } from '../../../types/layer';
import type { ControlProps } from './controlProps';
import { fieldStyles } from './fieldStyles';
import { SelectControl } from './SelectControl';

/** A binding that shows the character of a set: a star, a few clouds, a battery at 70% and a waxing moon. */
const SAMPLE_BINDINGS: Readonly<Record<IconMode, string>> = {
  static: 'star',
  weather: '801',
  battery: '70',
  moon: '0.35',
};

interface IconSetFieldProps extends ControlProps<string> {
  mode: IconMode;
}

/** `value` is an icon set id. */
export function IconSetField({ mode, ...controlProps }: IconSetFieldProps): ReactElement {
  const navigation = useAppNavigation();
  const iconSets = useIconSets();
  const options = useMemo(
    () =>
      iconSets.filter(iconSet => iconSet.mode === mode).map(iconSet => ({ value: iconSet.id, label: iconSet.name })),
    [iconSets, mode],
  );

  return (
    <SelectControl
      {...controlProps}
      options={options}
      placeholder="Missing icon set"
      renderOption={option => (
        <View style={[fieldStyles.row, styles.option]}>
          <IconSample iconSetId={option.value} mode={mode} binding={SAMPLE_BINDINGS[mode]} />
          <AppText numberOfLines={1} style={fieldStyles.fill}>
            {option.label}
          </AppText>
        </View>
      )}
      footer={{ icon: 'pencil-outline', title: 'Make your own set', onPress: () => navigation.navigate('IconSets') }}
    >
      {!options.some(option => option.value === controlProps.value) && (
        <Notice tone="warning" message="This icon set isn’t on this phone, so the standard icons are shown." />
      )}
    </SelectControl>
  );
}

const styles = StyleSheet.create({
  option: { gap: 12 },
});
