import { memo } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { COLORS, RADII, SIZES } from '../../../constants/theme';

/** The characters that a phone keyboard hides on its symbol pages. */
const KEYS = ['{', '}', '$', '?', ':', '(', ')', '"', ',', '+', '-', '*', '/', '%', '<', '>', '=', '!', '&', '|'];

interface ExpressionKeyRowProps {
  onKeyPress: (key: string) => void;
}

/** Memoised: its keys would otherwise be the largest part of a keystroke's render. */
export const ExpressionKeyRow = memo(function ExpressionKeyRow({ onKeyPress }: ExpressionKeyRowProps) {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false} style={styles.row}>
      {KEYS.map(key => (
        <Pressable
          key={key}
          role="button"
          aria-label={`Insert ${key}`}
          onPress={() => onKeyPress(key)}
          style={styles.touchTarget}
        >
          {({ pressed }) => (
            <View style={[styles.key, pressed && styles.pressedKey]}>
              <AppText variant="code" style={styles.character}>
                {key}
              </AppText>
            </View>
          )}
        </Pressable>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -3, marginVertical: -4 },
  touchTarget: { width: SIZES.touchTarget, height: SIZES.touchTarget, paddingHorizontal: 3, paddingVertical: 5 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    backgroundColor: COLORS.raised,
  },
  pressedKey: { backgroundColor: COLORS.track },
  character: { fontSize: 17 },
});
