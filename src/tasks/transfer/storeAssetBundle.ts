import { MAX_ASSET_FILE_BYTES } from '../../constants/limits';
import { replaceAssetNames } from '../../engine/assets/assetReferences';
import { BUNDLED_ICON_SETS } from '../../engine/icons/bundledIconSets';
import { RefusalError, REFUSALS } from '../../engine/transfer/refusals';
import type { IconSet } from '../../types/assets';
import type { BitmapRejection } from '../../types/bitmapRejection';
import type { Template } from '../../types/template';
import type { AssetBundle, BundleIconSet, Refusal } from '../../types/transfer';
import { createId } from '../../utils/createId';
import { formatMegabytes } from '../../utils/formatMegabytes';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { storeBitmap } from '../assets/storeBitmap';
import { storeFont } from '../assets/storeFont';
import type { Runtime } from '../runtime';

/** The stored id or file name of each asset, by its id in the bundle. */
export interface StoredAssetIds {
  readonly fonts: ReadonlyMap<string, string>;
  readonly bitmaps: ReadonlyMap<string, string>;
  readonly iconSets: ReadonlyMap<string, string>;
}

type IconSetOrigin = Exclude<IconSet['origin'], 'bundled'>;

/** An id becomes a file name, and appears in fields. */
const STORABLE_ID_PATTERN = /^[\w-][\w.-]{0,79}$/;

const REFUSALS_BY_REASON: Readonly<Record<BitmapRejection['reason'], Refusal>> = {
  corrupt: REFUSALS.invalidAsset,
  unsupportedFormat: REFUSALS.invalidAsset,
  tooManyPixels: REFUSALS.bitmapSide,
  fileTooLarge: {
    title: 'Too large',
    message: `A font or picture can be at most ${formatMegabytes(MAX_ASSET_FILE_BYTES)}.`,
  },
};

/** Reuses a stored set of the same content. A theme reuses only a theme's set, which the user cannot change. */
async function storeIconSet({ repositories }: Runtime, iconSet: IconSet): Promise<string> {
  const storedSets = await repositories.iconSets.readAll();
  const equalSets = storedSets.filter(
    stored =>
      (iconSet.origin === 'user' || stored.origin === 'theme') &&
      isDeepEqual(stored, { ...iconSet, id: stored.id, origin: stored.origin }),
  );
  const equalSet = equalSets.find(({ id }) => id === iconSet.id) ?? equalSets[0];
  if (equalSet) return equalSet.id;

  const isIdTaken = [...BUNDLED_ICON_SETS, ...storedSets].some(({ id }) => id === iconSet.id);
  const id = isIdTaken || !STORABLE_ID_PATTERN.test(iconSet.id) ? createId() : iconSet.id;
  await repositories.iconSets.write({ ...iconSet, id });
  return id;
}

function linkIconSet(iconSet: BundleIconSet, { fonts, bitmaps }: StoredAssetIds, origin: IconSetOrigin): IconSet {
  return {
    ...iconSet,
    origin,
    fontId: iconSet.fontId && (fonts.get(iconSet.fontId) ?? iconSet.fontId),
    map: Object.fromEntries(Object.entries(iconSet.map).map(([key, icon]) => [key, bitmaps.get(icon) ?? icon])),
  };
}

/**
 * Stores one asset at a time, and never replaces a different one. Call it inside `runAssetTransaction`. Throws a
 * `RefusalError` for an invalid font or image.
 */
export async function storeAssetBundle(
  runtime: Runtime,
  bundle: AssetBundle,
  iconSetOrigin: IconSetOrigin,
): Promise<StoredAssetIds> {
  const ids = {
    fonts: new Map<string, string>(),
    bitmaps: new Map<string, string>(),
    iconSets: new Map<string, string>(),
  };
  for (const { id, name, readBytes } of bundle.fonts) {
    const result = await storeFont(runtime, await readBytes(), { origin: 'imported', fallbackName: name });
    if (result.type === 'rejected') throw new RefusalError(REFUSALS_BY_REASON[result.reason], name);
    ids.fonts.set(id, result.font.id);
  }
  for (const { id, readBytes } of bundle.bitmaps) {
    const result = await storeBitmap(runtime, await readBytes());
    if (result.type === 'rejected') throw new RefusalError(REFUSALS_BY_REASON[result.reason], id);
    ids.bitmaps.set(id, result.bitmap.file);
  }
  for (const iconSet of bundle.iconSets) {
    ids.iconSets.set(iconSet.id, await storeIconSet(runtime, linkIconSet(iconSet, ids, iconSetOrigin)));
  }
  return ids;
}

export function linkTemplateAssets(template: Template, { fonts, bitmaps, iconSets }: StoredAssetIds): Template {
  const withFonts = replaceAssetNames(template, 'font', fonts);
  return replaceAssetNames(replaceAssetNames(withFonts, 'bitmap', bitmaps), 'iconSet', iconSets);
}
