import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { COLORS, SPACING, TEXT_STYLES } from '../../../constants/theme';
import type { SourceRange } from '../../../engine/expression/expressionError';
import type { FieldType } from '../../../engine/expression/types';
import { HighlightedSource } from './HighlightedSource';

interface SourceInputProps extends TextInputProps {
  value: string;
  fieldType: FieldType;
  errorRange: SourceRange | null;
  ref: Ref<TextInput>;
}

/**
 * A text input with syntax colours. The input holds plain text in the colour of its background and supplies the cursor
 * and selection; a coloured copy with the same metrics lies over it and sets the height. Colouring therefore never
 * rewrites the text that the keyboard is editing.
 */
export function SourceInput({ fieldType, errorRange, ...inputProps }: SourceInputProps): ReactElement {
  return (
    <View style={styles.container}>
      <TextInput
        {...inputProps}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        disableFullscreenUI
        textBreakStrategy="simple"
        placeholderTextColor={COLORS.textHint}
        cursorColor={COLORS.accent}
        style={[StyleSheet.absoluteFill, styles.metrics, styles.input]}
      />
      <View aria-hidden style={styles.overlay}>
        <HighlightedSource
          source={inputProps.value}
          fieldType={fieldType}
          errorRange={errorRange}
          style={styles.metrics}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  metrics: {
    ...TEXT_STYLES.code,
    paddingVertical: 13.5,
    paddingLeft: SPACING.cardPadding,
    paddingRight: 0,
    includeFontPadding: false,
    // Ligatures would draw `>=` and `!=` as one symbol.
    fontVariant: ['no-contextual'],
  },
  input: { overflow: 'hidden', color: COLORS.control, textAlignVertical: 'top' },
  overlay: { pointerEvents: 'none' },
});
