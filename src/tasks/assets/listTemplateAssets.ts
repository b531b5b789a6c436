import { BITMAP_DIRECTORY } from '../../constants/directories';
import { collectAssetNames } from '../../engine/assets/assetReferences';
import { isBundledIconImage } from '../../engine/icons/bundledIconSets';
import { isImageFileName } from '../../engine/icons/iconKeys';
import type { Font, IconSet } from '../../types/assets';
import type { Template } from '../../types/template';
import type { Runtime } from '../runtime';

export interface TemplateAssets {
  /** Includes the fonts of `iconSets`. */
  readonly fonts: readonly Font[];
  readonly iconSets: readonly IconSet[];
  /** Names in the bitmap directory. Includes the images of `iconSets`. */
  readonly bitmapFiles: readonly string[];
}

/** Returns the set's images that are in the bitmap directory. */
export function listIconSetBitmaps(iconSet: IconSet): string[] {
  return Object.values(iconSet.map).filter(entry => isImageFileName(entry) && !isBundledIconImage(entry));
}

/** Lists the stored assets that the template can show. Bundled and missing assets are left out. */
export async function listTemplateAssets(
  { services, repositories }: Runtime,
  template: Template,
): Promise<TemplateAssets> {
  const [storedFonts, storedIconSets, storedBitmapFiles] = await Promise.all([
    repositories.fonts.readAll(),
    repositories.iconSets.readAll(),
    services.fileStore.listFiles(BITMAP_DIRECTORY),
  ]);
  const iconSetIds = collectAssetNames(template, 'iconSet');
  const iconSets = storedIconSets.filter(iconSet => iconSetIds.has(iconSet.id));
  const fontIds = new Set([...collectAssetNames(template, 'font'), ...iconSets.map(iconSet => iconSet.fontId)]);
  const bitmapFiles = new Set([...collectAssetNames(template, 'bitmap'), ...iconSets.flatMap(listIconSetBitmaps)]);

  return {
    fonts: storedFonts.filter(font => fontIds.has(font.id)),
    iconSets,
    bitmapFiles: storedBitmapFiles.filter(file => bitmapFiles.has(file)),
  };
}
