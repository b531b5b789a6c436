import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { ImportSheet } from '../../components/transfer/ImportSheet';
import { LapsedThemesNotice } from '../../components/transfer/LapsedThemesNotice';
import { SPACING } from '../../constants/theme';
import { usePaidGate } from '../../hooks/billing/usePaidGate';
import { useTemplateLibrary } from '../../hooks/templates/useTemplateLibrary';
import { useThemeRecovery } from '../../hooks/themes/useThemeRecovery';
import { useThemes } from '../../hooks/themes/useThemes';
import { useFileImport } from '../../hooks/transfer/useFileImport';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useToast } from '../../hooks/useToast';
import { CreateThemeSheet } from './CreateThemeSheet';
import { ThemeCard } from './ThemeCard';

export function ThemeBrowserScreen(): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const paddingBottom = useBottomPadding();
  const { isPaid, runIfPaid } = usePaidGate();
  const themes = useThemes();
  const userTemplates = useTemplateLibrary().templatesBySource.user;
  const [isCreateSheetOpen, setIsCreateSheetOpen] = useState(false);
  const fileImport = useFileImport('theme', ({ name }) => showToast(`Installed “${name}”`));
  const hasUserTemplates = userTemplates.length > 0;
  useThemeRecovery();

  const emptyState = (
    <EmptyState
      icon="palette-outline"
      title={isPaid ? 'No themes yet' : 'Themes are part of Inlay Pro'}
      message="A theme is a set of designs, fonts and icons in one ZIP file. Save one to your phone, then install it here."
    />
  );
  const footer = (
    <View style={styles.footer}>
      <Button
        label="Install from a file"
        icon="tray-arrow-down"
        variant={themes.length === 0 ? 'confirm' : 'secondary'}
        isBusy={fileImport.isBusy}
        onPress={fileImport.chooseFile}
      />
      <Section title="Make your own">
        <Card>
          <ListRow
            icon="package-variant-closed"
            title="Create a theme"
            subtitle={hasUserTemplates ? 'Package your designs to share' : 'Save a design of your own first'}
            onPress={() =>
              runIfPaid(() => (hasUserTemplates ? setIsCreateSheetOpen(true) : navigation.navigate('TemplatePicker')))
            }
          />
        </Card>
      </Section>
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title="Themes" />
      <FlatList
        data={themes}
        renderItem={({ item: theme, index }) => (
          <ThemeCard
            theme={theme}
            backdropName={index % 2 === 0 ? 'dusk' : 'forest'}
            onPress={() => navigation.navigate('ThemeDetail', { themeId: theme.id })}
          />
        )}
        initialNumToRender={4}
        windowSize={3}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={themes.length > 0 && !isPaid ? <LapsedThemesNotice /> : null}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
      />
      <ImportSheet fileImport={fileImport} />
      {isCreateSheetOpen && <CreateThemeSheet templates={userTemplates} onClose={() => setIsCreateSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.cardPadding, paddingTop: 2, paddingHorizontal: SPACING.gutter },
  footer: { gap: SPACING.section },
});
