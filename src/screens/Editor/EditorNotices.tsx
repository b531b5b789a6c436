import { memo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { PermissionChips } from '../../components/PermissionChips';
import { SPACING } from '../../constants/theme';
import type { MissingAsset } from '../../engine/layout/scene';
import { useEditorPreview } from '../../hooks/editor/useEditorPreview';
import { useLayerCommands } from '../../hooks/editor/useLayerCommands';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PermissionId } from '../../types/permission';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { LapsedThemeChip } from './LapsedThemeChip';

const MISSING_ASSET_TEXTS: Readonly<Record<MissingAsset['type'], { label: string; describe(id: string): string }>> = {
  font: {
    label: 'Font missing',
    describe: id => `The font “${id}” is missing or damaged, so the system font stands in.`,
  },
  bitmap: {
    label: 'Picture missing',
    describe: () => 'The picture is missing or damaged, so a placeholder stands in.',
  },
  iconSet: {
    label: 'Icon set missing',
    describe: id => `The icon set “${id}” is missing, so the default set stands in.`,
  },
  icon: { label: 'Icon missing', describe: id => `There is no icon called “${id}”, so a placeholder stands in.` },
};

interface NoticeChipsProps {
  permissions: readonly PermissionId[];
  missingAssets: readonly MissingAsset[];
  hasExampleData: boolean;
  hasExampleLocation: boolean;
}

/** What the canvas cannot show as the widget will, each with its remedy. It takes no space while all is well. */
export function EditorNotices(): ReactElement {
  const { scene, dependencies, exampleSources } = useEditorPreview();
  const missingAssets = scene.missingAssets.filter(
    (asset, index, assets) => assets.findIndex(other => other.type === asset.type) === index,
  );

  return (
    <NoticeChips
      permissions={[...dependencies.permissions]}
      missingAssets={missingAssets}
      hasExampleData={exampleSources.size > 0}
      hasExampleLocation={exampleSources.has('locations')}
    />
  );
}

/** Its props are compared by value, because every edit creates a new scene. */
const NoticeChips = memo(function NoticeChips({
  permissions,
  missingAssets,
  hasExampleData,
  hasExampleLocation,
}: NoticeChipsProps): ReactElement {
  const navigation = useAppNavigation();
  const { openProperties } = useLayerCommands();
  const [explainedAsset, setExplainedAsset] = useState<MissingAsset | null>(null);
  const [isExampleExplained, setIsExampleExplained] = useState(false);

  const handleOpenLayer = ({ layerId }: MissingAsset): void => {
    setExplainedAsset(null);
    openProperties(layerId);
  };

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        <LapsedThemeChip />
        <PermissionChips permissions={new Set(permissions)} style={styles.permissions} />
        {hasExampleLocation && (
          <Chip
            label="Add a place"
            icon="map-marker-plus-outline"
            variant="warning"
            onPress={() => navigation.navigate('Locations')}
          />
        )}
        {missingAssets.map(asset => (
          <Chip
            key={asset.type}
            label={MISSING_ASSET_TEXTS[asset.type].label}
            icon="alert-outline"
            variant="warning"
            onPress={() => setExplainedAsset(asset)}
          />
        ))}
        {hasExampleData && (
          <Chip
            label="Example data"
            icon="information-outline"
            iconColor="liveValue"
            onPress={() => setIsExampleExplained(true)}
          />
        )}
      </ScrollView>
      {explainedAsset && (
        <ConfirmSheet
          title={MISSING_ASSET_TEXTS[explainedAsset.type].label}
          message={MISSING_ASSET_TEXTS[explainedAsset.type].describe(explainedAsset.id)}
          choices={[{ label: 'Choose another', onPress: () => handleOpenLayer(explainedAsset) }]}
          cancelLabel="Not now"
          onClose={() => setExplainedAsset(null)}
        />
      )}
      {isExampleExplained && (
        <ConfirmSheet
          title="Example data"
          message={
            'The editor shows examples until you have a place and its forecast. Your widget only ever shows real ' +
            'values: the weather arrives once the design is saved on your home screen.'
          }
          cancelLabel="Done"
          onClose={() => setIsExampleExplained(false)}
        />
      )}
    </>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  // The offset moves the chips towards the tabs without giving an empty row any height.
  row: { flexGrow: 0, flexShrink: 0, top: 6 },
  chips: { columnGap: SPACING.smallGap, paddingHorizontal: SPACING.gutter },
  permissions: { flexWrap: 'nowrap' },
});
