import { BUNDLED_FONTS, SYMBOL_FONT } from '../constants/bundledFonts';
import { BUNDLED_ICON_SETS } from '../engine/icons/bundledIconSets';
import type { Font, IconSet } from '../types/assets';
import type { AssetFile } from './assetCache';

/** The fonts and icon sets that exist, whether or not their files are loaded. */
export interface AssetCatalog {
  /** Returns the file of the family's nearest weight, or null if no font has this id. */
  findFontFile(fontId: string, weight: number): AssetFile | null;
  findIconSet(iconSetId: string): IconSet | null;
}

interface WeightedFontFile extends AssetFile {
  readonly weight: number;
}

function listFontFiles(font: Font): WeightedFontFile[] {
  const origin = font.origin === 'bundled' ? 'bundled' : 'user';
  const pathsByWeight = { 400: font.path, ...font.weightPaths };
  return Object.entries(pathsByWeight).map(([weight, path]) => ({
    type: 'font',
    origin,
    path,
    weight: Number(weight),
  }));
}

/** A user's record cannot replace a bundled one. */
export function createAssetCatalog(userFonts: readonly Font[], userIconSets: readonly IconSet[]): AssetCatalog {
  const filesByFontId = new Map(
    [...userFonts, ...BUNDLED_FONTS, SYMBOL_FONT].map(font => [font.id, listFontFiles(font)]),
  );
  const iconSetsById = new Map([...userIconSets, ...BUNDLED_ICON_SETS].map(iconSet => [iconSet.id, iconSet]));

  return {
    findFontFile: (fontId, weight) =>
      filesByFontId
        .get(fontId)
        ?.reduce((nearest, file) =>
          Math.abs(file.weight - weight) < Math.abs(nearest.weight - weight) ? file : nearest,
        ) ?? null,
    findIconSet: iconSetId => iconSetsById.get(iconSetId) ?? null,
  };
}
