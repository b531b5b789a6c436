import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { inputBoxStyles } from '../../../components/inputBoxStyles';
import { ListRow } from '../../../components/ListRow';
import type { Option } from '../../../components/option';
import { COLORS, RADII, SIZES, SPACING } from '../../../constants/theme';
import type { ControlProps } from './controlProps';
import { FieldFrame } from './FieldFrame';
import { fieldStyles } from './fieldStyles';

interface SelectControlProps extends ControlProps<string> {
  options: readonly Option<string>[];
  /** Shown if no option has `value`. */
  placeholder?: string;
  /** Replaces an option's label, in the list and in the closed control. */
  renderOption?: (option: Option<string>) => ReactNode;
  /** A last row that leads to where the options are managed. */
  footer?: { readonly icon: IconName; readonly title: string; readonly onPress: () => void };
  /** Shown below the control. */
  children?: ReactNode;
}

function renderLabel(option: Option<string>): ReactNode {
  return <AppText numberOfLines={1}>{option.label}</AppText>;
}

export function SelectControl(props: SelectControlProps): ReactElement {
  const { label, value, onChange, onChangeEnd, badge, accessory, options, placeholder, footer, children } = props;
  const { renderOption = renderLabel } = props;
  const dropdownRef = useRef<IDropdownRef>(null as unknown as IDropdownRef);
  // The dropdown writes an index into each item.
  const items = useMemo(() => options.map(option => ({ ...option })), [options]);
  const selectedOption = options.find(option => option.value === value);

  const handleChange = (option: Option<string>): void => {
    onChange(option.value);
    onChangeEnd?.();
  };

  const handleFooterPress = (): void => {
    dropdownRef.current.close();
    footer?.onPress();
  };

  return (
    <FieldFrame label={label} badge={badge}>
      <View style={inputBoxStyles.box}>
        <Dropdown
          ref={dropdownRef}
          mode="modal"
          accessibilityLabel={`${label}: ${selectedOption?.label ?? placeholder}`}
          data={items}
          labelField="label"
          valueField="value"
          value={value}
          onChange={handleChange}
          autoScroll={false}
          activeColor={COLORS.accentTint}
          backgroundColor={COLORS.scrim}
          style={[styles.dropdown, !accessory && styles.dropdownWithoutAccessory]}
          containerStyle={styles.list}
          selectedTextStyle={styles.hidden}
          placeholderStyle={styles.hidden}
          renderLeftIcon={() => (
            <View style={styles.selection}>
              {selectedOption ? renderOption(selectedOption) : <AppText color="textHint">{placeholder}</AppText>}
            </View>
          )}
          renderRightIcon={() => <Icon name="chevron-down" color="textHint" />}
          renderItem={(option, isSelected) => (
            <View style={styles.item}>
              <View style={fieldStyles.fill}>{renderOption(option)}</View>
              {isSelected && <Icon name="check" color="accent" />}
            </View>
          )}
          flatListProps={{
            ListFooterComponent: footer && (
              <ListRow icon={footer.icon} title={footer.title} onPress={handleFooterPress} />
            ),
            ListFooterComponentStyle: styles.footer,
          }}
        />
        {accessory}
      </View>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  dropdown: { flex: 1 },
  dropdownWithoutAccessory: { paddingRight: SPACING.cardPadding },
  selection: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center', paddingLeft: SPACING.cardPadding },
  hidden: { display: 'none' },
  list: {
    maxHeight: '84%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.dialog,
    backgroundColor: COLORS.card,
  },
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.cardPadding,
  },
  footer: { borderTopWidth: 1, borderColor: COLORS.divider },
});
