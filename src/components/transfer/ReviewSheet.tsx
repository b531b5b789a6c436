import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { listLocationIds, mapLocationIds, suggestLocationMapping } from '../../engine/transfer/templateLocations';
import { useBundleRuntime } from '../../hooks/transfer/useBundleRuntime';
import type { FileImport } from '../../hooks/transfer/useFileImport';
import { RuntimeContext } from '../../hooks/useRuntime';
import { useStoredData } from '../../hooks/useStoredData';
import type { Template } from '../../types/template';
import type { AssetBundle } from '../../types/transfer';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { LocationMappingSection } from './LocationMappingSection';
import { RequirementSections } from './RequirementSections';
import { TemplateStrip } from './TemplateStrip';

interface ReviewSheetProps {
  fileImport: FileImport;
  name: string;
  summary: string;
  confirmLabel: string;
  templates: readonly Template[];
  assets: AssetBundle;
  /** A saved location's id by imported id, from an earlier version of the file. */
  initialLocationIds?: Readonly<Record<string, string>>;
  /** Shown below the summary. */
  children?: ReactNode;
}

/** Shows what a file would add, and asks which saved location each of its location ids means. */
export function ReviewSheet({
  fileImport: { isBusy, refusal, confirm, dismiss },
  name,
  summary,
  confirmLabel,
  templates,
  assets,
  initialLocationIds = {},
  children,
}: ReviewSheetProps): ReactElement {
  const bundleRuntime = useBundleRuntime(assets);
  const { locations } = useStoredData('locations');
  const [choices, setChoices] = useState(initialLocationIds);
  const importedIds = useMemo(() => listLocationIds(templates), [templates]);
  const mapping = useMemo(
    () => suggestLocationMapping(importedIds, locations, choices),
    [importedIds, locations, choices],
  );
  const mappedTemplates = useMemo(
    () => templates.map(template => mapLocationIds(template, mapping)),
    [templates, mapping],
  );

  return (
    <Sheet onClose={dismiss}>
      <RuntimeContext value={bundleRuntime}>
        <TemplateStrip templates={mappedTemplates} style={styles.preview} />
      </RuntimeContext>
      <View style={styles.heading}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
      </View>
      {children}
      {importedIds.length > 0 && (
        <LocationMappingSection
          importedIds={importedIds}
          mapping={mapping}
          onChange={(importedId, savedId) => setChoices({ ...choices, [importedId]: savedId })}
        />
      )}
      <RequirementSections templates={templates} />
      {refusal && <Notice tone="error" title={refusal.title} message={refusal.message} />}
      <View style={styles.buttons}>
        <Button label="Cancel" variant="neutral" isDisabled={isBusy} onPress={dismiss} style={styles.button} />
        <Button
          label={confirmLabel}
          isBusy={isBusy}
          isDisabled={mapping.size < importedIds.length}
          onPress={() => confirm(mapping)}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADII.card },
  heading: { gap: 2 },
  buttons: { flexDirection: 'row', gap: SPACING.gap, marginTop: 4 },
  button: { flex: 1 },
});
