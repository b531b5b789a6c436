import { type ReactElement, useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { SPACING } from '../../../constants/theme';
import type { SnippetKind } from '../../../engine/expression/editor/insertSnippet';
import { createPreviewContext } from '../../../engine/expression/evaluationContext';
import type { Scope } from '../../../engine/expression/scope';
import type { FieldType } from '../../../engine/expression/types';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { useStoredData } from '../../../hooks/useStoredData';
import type { WidgetSize } from '../../../types/geometry';
import type { Snapshot } from '../../../types/snapshot';
import { BrowserRow } from './BrowserRow';
import { BrowserSectionFooter } from './BrowserSectionFooter';
import { BrowserSectionHeader } from './BrowserSectionHeader';
import { addExampleLocationData, filterSections, listBrowserSections, type BrowserGroup } from './browserSections';

interface BrowserListProps {
  snapshot: Snapshot;
  scope: Scope;
  fieldType: FieldType;
  widgetSize: WidgetSize;
  onInsert: (text: string, kind: SnippetKind) => void;
}

const ALL_GROUPS = 'All';

export function BrowserList({ snapshot, scope, fieldType, widgetSize, onInsert }: BrowserListProps): ReactElement {
  const { accounts } = useStoredData('mailAccounts');
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<BrowserGroup | typeof ALL_GROUPS>(ALL_GROUPS);

  const context = useMemo(
    () => createPreviewContext(addExampleLocationData(snapshot), widgetSize, scope),
    [snapshot, widgetSize, scope],
  );
  const sections = useMemo(() => listBrowserSections(snapshot, scope, accounts), [snapshot, scope, accounts]);
  const visibleSections = useMemo(
    () => filterSections(sections, group === ALL_GROUPS ? null : group, query),
    [sections, group, query],
  );
  const groups: (typeof group)[] = [ALL_GROUPS, ...new Set(sections.map(section => section.group))];

  return (
    <>
      <View style={styles.filters}>
        <SearchField label="Search values" value={query} onChange={setQuery} />
        <ChipRow options={groups.map(value => ({ value, label: value }))} value={group} onChange={setGroup} />
      </View>
      <SectionList
        // A new filter starts at the top.
        key={`${group} ${query}`}
        sections={visibleSections}
        keyExtractor={entry => entry.text}
        initialNumToRender={14}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        renderSectionHeader={({ section }) => <BrowserSectionHeader section={section} />}
        renderSectionFooter={({ section: { footer } }) => (footer ? <BrowserSectionFooter footer={footer} /> : null)}
        renderItem={({ item, index, section }) => (
          <BrowserRow
            entry={item}
            scope={scope}
            context={context}
            fieldType={fieldType}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onInsert={onInsert}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No values found"
            message={
              group === ALL_GROUPS ? 'Try another word, such as sunset or battery.' : `Nothing in ${group} matches.`
            }
          >
            {group !== ALL_GROUPS && <Button label="Search all groups" onPress={() => setGroup(ALL_GROUPS)} />}
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 4, paddingHorizontal: SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter },
});
