import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { SPACING } from '../../../constants/theme';
import { isExpressionError, type ExpressionError, type SourceRange } from '../../../engine/expression/expressionError';
import { ColorSwatch } from './ColorSwatch';
import type { ResultDescription } from './describeResult';
import { fieldStyles } from './fieldStyles';

interface ResultLineProps {
  result: ResultDescription | ExpressionError;
  onApplyFix: (range: SourceRange, replacement: string) => void;
}

/** The live result of a field, or its error with the suggested fix. */
export function ResultLine({ result, onApplyFix }: ResultLineProps): ReactElement {
  if (isExpressionError(result)) {
    const { message, suggestion } = result;
    return (
      <View style={[fieldStyles.row, styles.line]}>
        <AppText role="alert" variant="caption" color="error" style={fieldStyles.fill}>
          {message}
        </AppText>
        {suggestion !== null && (
          <View style={styles.fix}>
            <Chip label={`Use ${suggestion}`} onPress={() => onApplyFix(result, suggestion)} />
          </View>
        )}
      </View>
    );
  }

  return (
    <View style={[fieldStyles.row, styles.line]}>
      {result.color !== undefined && <ColorSwatch color={result.color} size={16} />}
      <AppText variant="caption" color="liveValue" numberOfLines={2} style={fieldStyles.fill}>
        {result.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: SPACING.smallGap, paddingLeft: 2 },
  fix: { maxWidth: '55%', marginVertical: -6 },
});
