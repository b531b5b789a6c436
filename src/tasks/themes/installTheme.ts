import { decodeThemeArchive } from '../../engine/transfer/decodeThemeArchive';
import { convertToRefused } from '../../engine/transfer/refusals';
import { mapLocationIds, type LocationMapping } from '../../engine/transfer/templateLocations';
import type { ByteSource } from '../../engine/transfer/zipDirectory';
import type { ThemePackage } from '../../types/themePackage';
import type { Refused, ThemeArchive } from '../../types/transfer';
import { createId } from '../../utils/createId';
import type { Runtime } from '../runtime';
import { runAssetTransaction } from '../transfer/runAssetTransaction';
import { linkTemplateAssets, storeAssetBundle } from '../transfer/storeAssetBundle';
import { reconcileThemeContent } from './reconcileThemeContent';

export type ReadThemeResult = { readonly type: 'read'; readonly archive: ThemeArchive } | Refused;
export type InstallResult = { readonly type: 'installed'; readonly theme: ThemePackage } | Refused;

/** Stores nothing. `source` must stay open until the archive has been installed. */
export async function readThemeArchive(source: ByteSource): Promise<ReadThemeResult> {
  try {
    return { type: 'read', archive: await decodeThemeArchive(source) };
  } catch (error) {
    return convertToRefused(error);
  }
}

/** Every template gets a new id, so the previous version stays whole until the last write replaces its record. */
async function storeTheme(runtime: Runtime, archive: ThemeArchive, mapping: LocationMapping): Promise<ThemePackage> {
  const assetIds = await storeAssetBundle(runtime, archive.assets, 'theme');
  const templates = [];
  for (const template of archive.templates) {
    const id = createId();
    const linkedTemplate = mapLocationIds(linkTemplateAssets(template, assetIds), mapping);
    await runtime.repositories.templates.write({
      ...linkedTemplate,
      id,
      source: 'theme',
      themeId: archive.manifest.id,
    });
    templates.push({ id, path: template.id });
  }
  const theme: ThemePackage = {
    ...archive.manifest,
    templates,
    fontIds: [...new Set(assetIds.fonts.values())],
    iconSetIds: [...new Set(assetIds.iconSets.values())],
    locationIds: Object.fromEntries(mapping),
  };
  await runtime.repositories.themePackages.write(theme);
  return theme;
}

async function moveWidgetsToUpdate(
  { repositories }: Runtime,
  previous: ThemePackage,
  theme: ThemePackage,
): Promise<void> {
  for (const instance of await repositories.instances.readAll()) {
    const path = previous.templates.find(({ id }) => id === instance.templateId)?.path;
    const templateId = theme.templates.find(template => template.path === path)?.id;
    if (templateId) await repositories.instances.update(instance.id, stored => ({ ...stored, templateId }));
  }
}

/**
 * Installs the package, or updates the one of the same id; placed widgets follow their template to its new version.
 * After a refusal, a rejection or an interruption, either the previous or the new version is installed, whole.
 */
export async function installTheme(
  runtime: Runtime,
  archive: ThemeArchive,
  mapping: LocationMapping,
): Promise<InstallResult> {
  const previous = await runtime.repositories.themePackages.read(archive.manifest.id);
  try {
    const theme = await runAssetTransaction(runtime, () => storeTheme(runtime, archive, mapping));
    if (previous) await moveWidgetsToUpdate(runtime, previous, theme);
    return { type: 'installed', theme };
  } catch (error) {
    return convertToRefused(error);
  } finally {
    await reconcileThemeContent(runtime);
  }
}
