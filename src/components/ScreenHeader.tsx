import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALES } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to the navigator's back action. */
  onBack?: () => void;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={onBack ?? navigation.goBack} />
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={subtitle ? 'section' : 'title'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.singleLine}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textHint"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALES.singleLine}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  texts: { flex: 1, paddingHorizontal: 4 },
});
