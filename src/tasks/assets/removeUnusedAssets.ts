import { BITMAP_DIRECTORY, DAMAGED_DIRECTORY, FONT_DIRECTORY } from '../../constants/directories';
import { ASSET_TYPES, collectAssetNames, splitIntoNames } from '../../engine/assets/assetReferences';
import type { FileStore } from '../../services/FileStore';
import { DRAFT_COLLECTION } from '../../storage/definitions/draft';
import { FONT_COLLECTION, FONT_DIRECTORY_DOCUMENT } from '../../storage/definitions/fonts';
import { ICON_SET_COLLECTION } from '../../storage/definitions/iconSets';
import { TEMPLATE_COLLECTION } from '../../storage/definitions/templates';
import { THEME_PACKAGE_COLLECTION } from '../../storage/definitions/themePackages';
import type { Runtime } from '../runtime';
import { listHeldTemplates, runWithAssetLock } from './assetLock';
import { listIconSetBitmaps } from './listTemplateAssets';

/** The path prefixes of the records that can name an asset. */
const ASSET_RECORD_PREFIXES = [
  ...[TEMPLATE_COLLECTION, DRAFT_COLLECTION, ICON_SET_COLLECTION, FONT_COLLECTION, THEME_PACKAGE_COLLECTION].map(
    ({ directory }) => `${directory}/`,
  ),
  FONT_DIRECTORY_DOCUMENT.path,
];

/** An archived file can still be repaired, so every name in its text counts as used. */
async function listNamesInDamagedFiles(fileStore: FileStore): Promise<string[]> {
  const fileNames = await fileStore.listFiles(DAMAGED_DIRECTORY);
  const texts = await Promise.all(fileNames.map(fileName => fileStore.readText(`${DAMAGED_DIRECTORY}/${fileName}`)));
  return texts.flatMap(text => splitIntoNames(text ?? ''));
}

/** Resolves to the ids and file names in use, or to null if they cannot all be known. */
async function collectUsedNames(runtime: Runtime): Promise<Set<string | null> | null> {
  const { services, repositories } = runtime;
  const [templates, drafts, iconSets, themePackages, fontDirectory, damagedNames] = await Promise.all([
    repositories.templates.readAll(),
    repositories.drafts.readAll(),
    repositories.iconSets.readAll(),
    repositories.themePackages.readAll(),
    repositories.fontDirectory.read(),
    listNamesInDamagedFiles(services.fileStore),
  ]);
  const heldTemplates = listHeldTemplates(runtime);
  const hasUnreadableRecord = repositories.faults
    .listFaults()
    .some(({ path }) => ASSET_RECORD_PREFIXES.some(prefix => path.startsWith(prefix)));
  if (heldTemplates === 'all' || hasUnreadableRecord) return null;

  const allTemplates = [...templates, ...drafts.map(({ draft }) => draft.template), ...heldTemplates];
  const names = new Set([
    ...allTemplates.flatMap(template => ASSET_TYPES.flatMap(type => [...collectAssetNames(template, type)])),
    ...themePackages.flatMap(theme => [...theme.fontIds, ...theme.iconSetIds]),
    ...iconSets.filter(iconSet => iconSet.origin === 'user').map(iconSet => iconSet.id),
    ...fontDirectory.files.map(file => file.fontId),
    ...damagedNames,
  ]);
  const usedIconSets = iconSets.filter(iconSet => names.has(iconSet.id));
  return new Set([...names, ...usedIconSets.flatMap(iconSet => [iconSet.fontId, ...listIconSetBitmaps(iconSet)])]);
}

/**
 * Deletes the assets that no template, draft, icon set, theme package or asset holder uses. The user's icon sets and
 * the fonts in the font directory stay. Deletes nothing while a record that could name an asset is unreadable.
 */
export function removeUnusedAssets(runtime: Runtime): Promise<void> {
  const { fileStore } = runtime.services;
  const { fonts, iconSets } = runtime.repositories;

  return runWithAssetLock(runtime, async () => {
    const usedNames = await collectUsedNames(runtime);
    if (!usedNames) return;

    // Records go before files, so that an interruption leaves no record without its file.
    for (const repository of [iconSets, fonts]) {
      for (const { id } of await repository.readAll()) {
        if (!usedNames.has(id)) await repository.remove(id);
      }
    }
    const usedFontPaths = new Set((await fonts.readAll()).map(font => font.path));
    for (const directory of [FONT_DIRECTORY, BITMAP_DIRECTORY]) {
      for (const fileName of await fileStore.listFiles(directory)) {
        const path = `${directory}/${fileName}`;
        if (!usedNames.has(fileName) && !usedFontPaths.has(path)) await fileStore.deleteFile(path);
      }
    }
  });
}
