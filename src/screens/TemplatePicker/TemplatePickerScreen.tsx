import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AdBanner } from '../../components/AdBanner';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { LocationPickerSheet } from '../../components/LocationPickerSheet';
import type { Option } from '../../components/option';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { useChooseTemplate } from '../../hooks/templates/useChooseTemplate';
import { useTemplateGate } from '../../hooks/templates/useTemplateGate';
import { useTemplateLibrary } from '../../hooks/templates/useTemplateLibrary';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { RootStackParamList } from '../../types/navigation';
import type { Template, TemplateSource } from '../../types/template';
import { arrangeTiles, type Tile } from './arrangeTiles';
import { ALL_CATEGORIES, listCategoryOptions, moveTemplateToStart, searchTemplates } from './filterTemplates';
import { ImportButton } from './ImportButton';
import { PickerEmptyState } from './PickerEmptyState';
import { TemplateMenu } from './TemplateMenu';
import { TileRow } from './TileRow';

const SOURCE_OPTIONS: readonly Option<TemplateSource>[] = [
  { value: 'sample', label: 'Samples' },
  { value: 'user', label: 'Mine' },
  { value: 'theme', label: 'Themes' },
];

type TemplatePickerScreenProps = NativeStackScreenProps<RootStackParamList, 'TemplatePicker'>;

export function TemplatePickerScreen({ route: { params = {} } }: TemplatePickerScreenProps): ReactElement {
  const { templatesBySource, detachedTemplates } = useTemplateLibrary();
  const { chooseTemplate, templateAwaitingLocation, resumeChoice, cancelChoice } = useChooseTemplate(params.hostId);
  const runIfAllowed = useTemplateGate();
  const paddingBottom = useBottomPadding();
  const [source, setSource] = useState<TemplateSource>(params.source ?? (params.themeId ? 'theme' : 'sample'));
  const [chosenCategory, setChosenCategory] = useState(ALL_CATEGORIES);
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [menuTemplate, setMenuTemplate] = useState<Template | null>(null);
  const [firstTemplateId, setFirstTemplateId] = useState(params.firstTemplateId);
  const isSearching = query !== null;
  useHardwareBack(() => setQuery(null), isSearching);

  const sourceTemplates = moveTemplateToStart(templatesBySource[source], firstTemplateId).filter(
    ({ themeId }) => !params.themeId || !themeId || themeId === params.themeId,
  );
  const categoryOptions = listCategoryOptions(sourceTemplates);
  // Deleting the last template of a category removes its chip.
  const category = categoryOptions.some(({ value }) => value === chosenCategory) ? chosenCategory : ALL_CATEGORIES;
  const templates = isSearching
    ? searchTemplates([...templatesBySource.user, ...templatesBySource.sample, ...templatesBySource.theme], query)
    : sourceTemplates.filter(template => category === ALL_CATEGORIES || template.category === category);
  const isUnfiltered = !isSearching && source === 'sample' && category === ALL_CATEGORIES;
  const offersDetachedTemplates = isUnfiltered && params.hostId !== undefined && detachedTemplates.length > 0;

  const handleSourceChange = (nextSource: TemplateSource): void => {
    setSource(nextSource);
    setChosenCategory(ALL_CATEGORIES);
  };
  const handleImported = (templateId: string): void => {
    setFirstTemplateId(templateId);
    setChosenCategory(ALL_CATEGORIES);
  };
  const handleTilePress = (tile: Tile): void => runIfAllowed(tile, () => chooseTemplate(tile));
  const renderRow = (tiles: Tile[], rowIndex: number): ReactElement => (
    <TileRow key={rowIndex} tiles={tiles} rowIndex={rowIndex} onPress={handleTilePress} onMenuPress={setMenuTemplate} />
  );

  return (
    <Screen>
      <ScreenHeader title="Choose a design">
        {source === 'user' && !isSearching && <ImportButton onImported={handleImported} />}
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          label={isSearching ? 'Close search' : 'Search'}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      </ScreenHeader>
      <View style={styles.filters}>
        {isSearching ? (
          <SearchField label="Search designs" value={query} onChange={setQuery} autoFocus />
        ) : (
          <SegmentedControl role="tab" options={SOURCE_OPTIONS} value={source} onChange={handleSourceChange} />
        )}
        {!isSearching && categoryOptions.length > 2 && (
          <ChipRow options={categoryOptions} value={category} onChange={setChosenCategory} />
        )}
      </View>
      <FlatList
        // A new filter starts at the top.
        key={`${source}/${category}/${isSearching}`}
        data={arrangeTiles(isUnfiltered ? [null, ...templates] : templates)}
        keyExtractor={tiles => tiles[0]?.id ?? 'blank'}
        renderItem={({ item, index }) => renderRow(item, index)}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={
          offersDetachedTemplates ? (
            <>
              <Section title="Your earlier widgets">{arrangeTiles(detachedTemplates).map(renderRow)}</Section>
              <Section title="Samples" />
            </>
          ) : null
        }
        ListEmptyComponent={
          <PickerEmptyState
            source={source}
            query={query?.trim() ?? ''}
            onShowSamples={() => handleSourceChange('sample')}
          />
        }
      />
      {!isSearching && <AdBanner />}
      <TemplateMenu
        template={menuTemplate}
        canPin={params.hostId === undefined}
        onClose={() => setMenuTemplate(null)}
      />
      {templateAwaitingLocation && (
        <LocationPickerSheet
          title="Which place should it show?"
          onSelect={resumeChoice}
          onSkip={resumeChoice}
          onClose={cancelChoice}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 4, paddingHorizontal: SPACING.gutter, paddingBottom: 4 },
  list: { gap: 6, paddingTop: 6, paddingHorizontal: SPACING.gutter },
});
