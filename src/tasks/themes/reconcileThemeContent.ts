import { THEME_PACKAGE_COLLECTION } from '../../storage/definitions/themePackages';
import type { ThemePackage } from '../../types/themePackage';
import { runWithAssetLock } from '../assets/assetLock';
import { removeUnusedAssets } from '../assets/removeUnusedAssets';
import type { Runtime } from '../runtime';

async function reconcileTemplates({ repositories }: Runtime, themes: readonly ThemePackage[]): Promise<void> {
  const listedIds = new Set(themes.flatMap(theme => theme.templates.map(({ id }) => id)));
  const { detachedInstances } = await repositories.hostRecords.read();
  const instances = [...(await repositories.instances.readAll()), ...detachedInstances];
  const placedIds = new Set(instances.map(({ templateId }) => templateId));

  for (const template of await repositories.templates.readAll()) {
    if (template.source !== 'theme' || listedIds.has(template.id)) continue;
    if (placedIds.has(template.id)) await repositories.templates.write({ ...template, source: 'user', themeId: null });
    else await repositories.templates.remove(template.id);
  }
}

async function updateAssetOrigins({ repositories }: Runtime, themes: readonly ThemePackage[]): Promise<void> {
  const listedFontIds = new Set(themes.flatMap(({ fontIds }) => fontIds));
  for (const font of await repositories.fonts.readAll()) {
    const origin = listedFontIds.has(font.id) ? 'theme' : 'imported';
    if (font.origin !== 'folder' && font.origin !== origin) await repositories.fonts.write({ ...font, origin });
  }
  const listedIconSetIds = new Set(themes.flatMap(({ iconSetIds }) => iconSetIds));
  for (const iconSet of await repositories.iconSets.readAll()) {
    const isUnlisted = iconSet.origin === 'theme' && !listedIconSetIds.has(iconSet.id);
    if (isUnlisted) await repositories.iconSets.write({ ...iconSet, origin: 'user' });
  }
}

/** Skips `operation` while a package's record is unreadable, since that record may list any of the content. */
function runWithThemes(runtime: Runtime, operation: typeof reconcileTemplates): Promise<void> {
  const { themePackages, faults } = runtime.repositories;
  return runWithAssetLock(runtime, async () => {
    const themes = await themePackages.readAll();
    const hasFault = faults.listFaults().some(({ path }) => path.startsWith(`${THEME_PACKAGE_COLLECTION.directory}/`));
    if (!hasFault) await operation(runtime, themes);
  });
}

/**
 * Makes the stored theme content agree with the installed packages. What no package lists is removed or, if a widget
 * or a template uses it, becomes the user's own. This also completes an interrupted installation or removal.
 */
export async function reconcileThemeContent(runtime: Runtime): Promise<void> {
  await runWithThemes(runtime, reconcileTemplates);
  await removeUnusedAssets(runtime);
  await runWithThemes(runtime, updateAssetOrigins);
}
