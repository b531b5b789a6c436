import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { COLORS } from '../../../constants/theme';
import { listSourceSpans, type SourceSpan } from '../../../engine/editing/fields/fieldSpans';
import type { SourceRange } from '../../../engine/expression/expressionError';
import type { FieldType } from '../../../engine/expression/types';

const SPAN_COLORS: Readonly<Record<SourceSpan['kind'], string>> = {
  text: COLORS.textPrimary,
  delimiter: COLORS.syntaxOperator,
  reference: COLORS.syntaxReference,
  format: COLORS.syntaxPattern,
  function: COLORS.syntaxFunction,
  number: COLORS.textPrimary,
  string: COLORS.syntaxPattern,
  keyword: COLORS.syntaxFunction,
  operator: COLORS.syntaxOperator,
};

/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200B';

interface HighlightedSourceProps {
  source: string;
  fieldType: FieldType;
  errorRange: SourceRange | null;
  style: StyleProp<TextStyle>;
}

export function HighlightedSource({ source, fieldType, errorRange, style }: HighlightedSourceProps): ReactElement {
  return (
    <Text textBreakStrategy="simple" style={style}>
      {listSourceSpans(source, fieldType, errorRange).map((span, index) => (
        <Text key={index} style={span.isError ? styles.error : { color: SPAN_COLORS[span.kind] }}>
          {span.text}
        </Text>
      ))}
      {ZERO_WIDTH_SPACE}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Android draws an underline in the colour of its text.
  error: { color: COLORS.error, textDecorationLine: 'underline' },
});
