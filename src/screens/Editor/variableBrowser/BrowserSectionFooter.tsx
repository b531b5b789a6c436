import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { SPACING } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { SectionFooter } from './browserSections';

interface BrowserSectionFooterProps {
  footer: SectionFooter;
}

export function BrowserSectionFooter({
  footer: { message, buttonLabel, route },
}: BrowserSectionFooterProps): ReactElement {
  const navigation = useAppNavigation();

  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textHint" style={styles.message}>
        {message}
      </AppText>
      <Chip label={buttonLabel} icon="plus" iconColor="accent" onPress={() => navigation.navigate(route)} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  message: { flex: 1 },
});
