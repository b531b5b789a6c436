import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { LapsedThemesNotice } from '../../components/transfer/LapsedThemesNotice';
import { COLORS, SPACING } from '../../constants/theme';
import { usePaidGate } from '../../hooks/billing/usePaidGate';
import { useThemes } from '../../hooks/themes/useThemes';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { RootStackParamList } from '../../types/navigation';
import type { Template } from '../../types/template';
import { arrangeTiles, type Tile } from '../TemplatePicker/arrangeTiles';
import { TemplateMenu } from '../TemplatePicker/TemplateMenu';
import { TileRow } from '../TemplatePicker/TileRow';
import { ThemeAssets } from './ThemeAssets';
import { ThemeMenu } from './ThemeMenu';

type ThemeDetailScreenProps = NativeStackScreenProps<RootStackParamList, 'ThemeDetail'>;

export function ThemeDetailScreen({ navigation, route: { params } }: ThemeDetailScreenProps): ReactElement {
  const theme = useThemes().find(({ id }) => id === params.themeId);
  const paddingBottom = useBottomPadding();
  const { runIfPaid } = usePaidGate();
  const [menuTemplate, setMenuTemplate] = useState<Template | null>(null);

  if (!theme) {
    return (
      <ScrollScreen title="Theme">
        <EmptyState icon="palette-outline" title="This theme was removed" message="Install it again from its file.">
          <Button label="Back to themes" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      </ScrollScreen>
    );
  }

  const hasTemplates = theme.templates.length > 0;
  const handleApply = (tile: Tile): void =>
    runIfPaid(() => navigation.navigate('TemplatePicker', { themeId: theme.id, firstTemplateId: tile?.id }));

  return (
    <Screen>
      <ScreenHeader title={theme.name} subtitle={theme.author === '' ? undefined : `by ${theme.author}`}>
        <ThemeMenu theme={theme} />
      </ScreenHeader>
      <FlatList
        data={arrangeTiles(theme.templates)}
        keyExtractor={tiles => tiles[0]?.id ?? ''}
        renderItem={({ item, index }) => (
          <TileRow tiles={item} rowIndex={index} onPress={handleApply} onMenuPress={setMenuTemplate} />
        )}
        initialNumToRender={4}
        windowSize={3}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <LapsedThemesNotice />
            {hasTemplates && <Section title="Designs" />}
          </View>
        }
        ListFooterComponent={<ThemeAssets theme={theme} />}
        ListFooterComponentStyle={styles.assets}
      />
      <View style={[styles.actionBar, { paddingBottom }]}>
        {hasTemplates && <Button label="Apply theme" onPress={() => handleApply(null)} />}
      </View>
      <TemplateMenu template={menuTemplate} canPin onClose={() => setMenuTemplate(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingTop: 6, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
  header: { gap: SPACING.section },
  assets: { marginTop: SPACING.smallGap },
  actionBar: {
    borderTopWidth: 1,
    borderColor: COLORS.divider,
    paddingTop: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
  },
});
