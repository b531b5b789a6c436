import { MAX_THEME_EXPANDED_BYTES } from '../../constants/limits';
import { RefusalError } from '../../engine/transfer/refusals';
import type { Template } from '../../types/template';
import type { AssetBundle, BundleFile, BundleFont, Refusal } from '../../types/transfer';
import { listTemplateAssets } from '../assets/listTemplateAssets';
import { getBitmapPath, validateBitmap } from '../assets/storeBitmap';
import { validateFont } from '../assets/storeFont';
import type { Runtime } from '../runtime';

/**
 * Reads the stored assets that `templates` use. A missing or invalid file is left out: it draws the same without it.
 * Throws `sizeRefusal` rather than hold more than any file format allows.
 */
export async function collectAssetBundle(
  runtime: Runtime,
  templates: readonly Template[],
  sizeRefusal: Refusal,
): Promise<AssetBundle> {
  const usedAssets = await Promise.all(templates.map(template => listTemplateAssets(runtime, template)));
  let byteCount = 0;

  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = (await runtime.services.fileStore.readBytes(path)) ?? new Uint8Array();
    byteCount += bytes.length;
    if (byteCount > MAX_THEME_EXPANDED_BYTES) throw new RefusalError(sizeRefusal);
    return bytes;
  }

  const fonts: BundleFont[] = [];
  for (const { id, name, path } of new Set(usedAssets.flatMap(assets => assets.fonts))) {
    const bytes = await readFile(path);
    const { type } = validateFont(runtime, bytes, { origin: 'imported', fallbackName: name });
    if (type === 'accepted') fonts.push({ id, name, readBytes: async () => bytes });
  }
  const bitmaps: BundleFile[] = [];
  for (const id of new Set(usedAssets.flatMap(assets => assets.bitmapFiles))) {
    const bytes = await readFile(getBitmapPath(id));
    if (validateBitmap(runtime, bytes).type === 'accepted') bitmaps.push({ id, readBytes: async () => bytes });
  }
  const iconSets = [...new Set(usedAssets.flatMap(assets => assets.iconSets))].map(
    ({ id, name, type, mode, fontId, map }) => ({ id, name, type, mode, fontId, map }),
  );
  return { fonts, bitmaps, iconSets };
}
