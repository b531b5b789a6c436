import { SYMBOL_FONT } from '../../constants/bundledFonts';
import type { IconSet } from '../../types/assets';
import { createId } from '../../utils/createId';
import { createUniqueName } from '../../utils/createUniqueName';
import type { Runtime } from '../runtime';
import { runWithAssetLock } from './assetLock';
import { downscaleImage } from './downscaleBitmaps';
import { storeBitmap, validateBitmap, type BitmapResult } from './storeBitmap';

/** Sharp at 170 dp on a screen of 3 pixels per dp. */
const MAX_ICON_SIDE_PX = 512;

function updateUserIconSet({ repositories }: Runtime, id: string, changeSet: (set: IconSet) => IconSet): Promise<void> {
  return repositories.iconSets.update(id, iconSet => {
    if (iconSet.origin === 'user') return changeSet(iconSet);
    throw new Error(`Icon set "${id}" must have origin "user" to be changed, but has "${iconSet.origin}"`);
  });
}

/** Stores an editable copy of a set from any origin, and resolves to it. */
export function duplicateIconSet(runtime: Runtime, iconSet: IconSet): Promise<IconSet> {
  const { iconSets } = runtime.repositories;
  return runWithAssetLock(runtime, async () => {
    const usedNames = new Set((await iconSets.readAll()).map(other => other.name));
    const name = createUniqueName(`${iconSet.name} copy`, candidate => usedNames.has(candidate));
    const copy: IconSet = { ...iconSet, id: createId(), name, origin: 'user' };
    await iconSets.write(copy);
    return copy;
  });
}

export function renameIconSet(runtime: Runtime, id: string, name: string): Promise<void> {
  return updateUserIconSet(runtime, id, iconSet => ({ ...iconSet, name }));
}

export function setIconSetFont(runtime: Runtime, id: string, fontId: string): Promise<void> {
  return updateUserIconSet(runtime, id, iconSet => ({ ...iconSet, fontId }));
}

/** `entry` is a value of `IconSet.map`: a glyph of the set's font, or an image. */
export function setIconEntry(runtime: Runtime, id: string, key: string, entry: string): Promise<void> {
  return updateUserIconSet(runtime, id, iconSet => ({
    ...iconSet,
    // A set of images has no font until one of its icons changes.
    fontId: iconSet.fontId ?? SYMBOL_FONT.id,
    map: { ...iconSet.map, [key]: entry },
  }));
}

/** Validates the image, scales it down to icon size, and maps `key` to it. */
export function setIconImage(runtime: Runtime, id: string, key: string, bytes: Uint8Array): Promise<BitmapResult> {
  return runWithAssetLock(runtime, async () => {
    const validation = validateBitmap(runtime, bytes);
    if (validation.type === 'rejected') return validation;
    const iconBytes = downscaleImage(runtime, bytes, (width, height) => MAX_ICON_SIDE_PX / Math.max(width, height));
    const result = await storeBitmap(runtime, iconBytes);
    if (result.type === 'accepted') await setIconEntry(runtime, id, key, result.bitmap.file);
    return result;
  });
}

/** A layer that names the set falls back to the default set of its mode. */
export function deleteIconSet({ repositories }: Runtime, id: string): Promise<void> {
  return repositories.iconSets.remove(id);
}
