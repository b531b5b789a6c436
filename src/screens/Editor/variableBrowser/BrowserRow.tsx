import { memo, type ReactElement, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { cardRowStyles } from '../../../components/cardRowStyles';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import { parseColor } from '../../../engine/expression/colors';
import { compileField } from '../../../engine/expression/compileField';
import type { SnippetKind } from '../../../engine/expression/editor/insertSnippet';
import { convertToDisplayText } from '../../../engine/expression/fieldResults';
import { isFormulaField } from '../../../engine/expression/scanning';
import type { Scope } from '../../../engine/expression/scope';
import type { EvaluationContext, FieldType } from '../../../engine/expression/types';
import { ColorSwatch } from '../fields/ColorSwatch';
import type { BrowserEntry } from './browserEntries';

interface BrowserRowProps {
  entry: BrowserEntry;
  scope: Scope;
  context: EvaluationContext;
  fieldType: FieldType;
  isFirst: boolean;
  isLast: boolean;
  onInsert: (text: string, kind: SnippetKind) => void;
}

/** Past this many characters, a reference and its value do not fit side by side on a small phone. */
const MAX_SIDE_BY_SIDE_LENGTH = 38;

export const BrowserRow = memo(function BrowserRow({
  entry: { label, text, kind, unformattedText },
  scope,
  context,
  fieldType,
  isFirst,
  isLast,
  onInsert,
}: BrowserRowProps): ReactElement {
  const field = useMemo(
    () => compileField(kind === 'function' ? `$${text}$` : text, 'text', scope),
    [kind, text, scope],
  );
  const valueText = convertToDisplayText(field.evaluate(context), context.snapshot);
  const color = parseColor(valueText);
  const shownText = unformattedText ?? text;
  const isStacked = shownText.length + valueText.length > MAX_SIDE_BY_SIDE_LENGTH;

  const handlePress = (): void =>
    unformattedText !== undefined && isFormulaField(fieldType)
      ? onInsert(unformattedText, 'reference')
      : onInsert(text, kind);

  const code = (
    <AppText variant="smallCode" color="textHint">
      {shownText}
    </AppText>
  );

  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${valueText}`}
      accessibilityHint="Inserts this value"
      onPress={handlePress}
      style={({ pressed }) => [
        cardRowStyles.row,
        styles.row,
        isFirst && cardRowStyles.first,
        isLast && cardRowStyles.last,
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.line}>
        <View style={styles.texts}>
          <AppText numberOfLines={2}>{label}</AppText>
          {!isStacked && code}
        </View>
        {color === null ? (
          <AppText color="liveValue" numberOfLines={2} style={styles.value}>
            {valueText}
          </AppText>
        ) : (
          <ColorSwatch color={color} size={24} />
        )}
      </View>
      {isStacked && code}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    justifyContent: 'center',
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: SPACING.gap,
  },
  pressed: { backgroundColor: COLORS.iconTile },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
