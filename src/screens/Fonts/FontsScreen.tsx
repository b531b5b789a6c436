import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SPACING } from '../../constants/theme';
import { useAssetRelease } from '../../hooks/assets/useAssetRelease';
import { useFontDirectory } from '../../hooks/assets/useFontDirectory';
import { useFonts } from '../../hooks/assets/useFonts';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { DirectorySection } from './DirectorySection';
import { FontCard } from './FontCard';
import { listFontSections } from './fontSections';

export function FontsScreen(): ReactElement {
  const paddingBottom = useBottomPadding();
  const fonts = useFonts();
  const { query, ...controls } = useFontDirectory();
  const state = query.value;
  const sections = useMemo(() => listFontSections(fonts, state?.files ?? []), [fonts, state]);
  useAssetRelease();

  if (!state) return <QueryFallback title="Fonts" query={query} />;

  return (
    <Screen>
      <ScreenHeader title="Fonts" />
      <SectionList
        sections={sections}
        windowSize={5}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={<DirectorySection state={state} {...controls} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <Section title={section.title} />
          </View>
        )}
        renderItem={({ item }) => <FontCard title={item.title} detail={item.detail} fontId={item.fontId} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 2, paddingHorizontal: SPACING.gutter },
  sectionHeader: { paddingTop: SPACING.section },
});
