import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { COLORS, RADII, SIZES } from '../../../constants/theme';
import type { Completion } from '../../../engine/expression/editor/getCompletions';

interface CompletionRowProps {
  completions: readonly Completion[];
  onSelect: (completion: Completion) => void;
}

export function CompletionRow({ completions, onSelect }: CompletionRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {completions.map(completion => (
        <Pressable
          key={completion.label}
          role="button"
          aria-label={`Complete ${completion.label}`}
          onPress={() => onSelect(completion)}
          style={({ pressed }) => [styles.completion, pressed && styles.pressed]}
        >
          <AppText variant="smallCode" color="syntaxReference">
            {completion.label}
          </AppText>
          <AppText variant="small" color="textHint" numberOfLines={1}>
            {completion.description}
          </AppText>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  content: { gap: 6 },
  completion: {
    minHeight: SIZES.touchTarget,
    maxWidth: 220,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.control,
  },
  pressed: { backgroundColor: COLORS.raised },
});
