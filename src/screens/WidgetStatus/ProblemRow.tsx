import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { SPACING } from '../../constants/theme';
import type { ProblemText } from './problemTexts';

interface ProblemRowProps<Fix> {
  text: ProblemText<Fix>;
  onFix: (fixId: Fix) => void;
  /** The control for a problem whose text has no fix. */
  children?: ReactNode;
}

export function ProblemRow<Fix>({ text, onFix, children }: ProblemRowProps<Fix>): ReactElement {
  const { icon, title, message, fix } = text;

  return (
    <View style={styles.row}>
      <IconTile name={icon} color="warning" />
      <View style={styles.body}>
        <AppText>{title}</AppText>
        <AppText variant="caption" color="textHint">
          {message}
        </AppText>
        {fix ? <Chip label={fix.label} variant="raised" onPress={() => onFix(fix.id)} /> : children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: SPACING.cardPadding, paddingBottom: 6 },
  body: { flex: 1, alignItems: 'flex-start' },
});
