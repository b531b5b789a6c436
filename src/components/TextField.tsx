import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { COLORS, FONT_FAMILIES, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { inputBoxStyles } from './inputBoxStyles';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then read by TalkBack only. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Shown below the field while there is no error. */
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  isMonospaced?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  isMonospaced,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const message = error || hint;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[inputBoxStyles.box, isFocused && inputBoxStyles.focused, Boolean(error) && inputBoxStyles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color="textHint" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={COLORS.textHint}
          cursorColor={COLORS.accent}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isMonospaced && styles.monospaced, style]}
        />
        {trailing}
      </View>
      {message ? (
        <AppText variant="caption" color={error ? 'error' : 'textHint'} aria-live={error ? 'polite' : 'off'}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.smallGap },
  icon: { paddingLeft: SPACING.cardPadding, marginRight: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: SPACING.gap,
    color: COLORS.textPrimary,
    fontSize: 16,
  },
  monospaced: { fontFamily: FONT_FAMILIES.code, fontSize: 14 },
});
