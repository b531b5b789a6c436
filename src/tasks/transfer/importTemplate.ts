import { convertToRefused, RefusalError, REFUSALS } from '../../engine/transfer/refusals';
import { checkTemplateFileSize, decodeTemplateFile } from '../../engine/transfer/templateFile';
import { mapLocationIds, type LocationMapping } from '../../engine/transfer/templateLocations';
import { hasZipSignature, type ByteSource } from '../../engine/transfer/zipDirectory';
import type { Template } from '../../types/template';
import type { Refused, TemplateFile } from '../../types/transfer';
import { createId } from '../../utils/createId';
import type { Runtime } from '../runtime';
import { runAssetTransaction } from './runAssetTransaction';
import { linkTemplateAssets, storeAssetBundle } from './storeAssetBundle';

export type ReadTemplateResult = { readonly type: 'read'; readonly file: TemplateFile } | Refused;
export type ImportResult = { readonly type: 'imported'; readonly template: Template } | Refused;

/** Stores nothing. The result does not read from `source` again. */
export async function readTemplateFile(source: ByteSource): Promise<ReadTemplateResult> {
  try {
    checkTemplateFileSize(source.byteCount);
    if (await hasZipSignature(source)) {
      throw new RefusalError({ ...REFUSALS.notTemplate, message: 'This is a ZIP file. Install a theme from Themes.' });
    }
    return { type: 'read', file: decodeTemplateFile(await source.readBytes(0, source.byteCount)) };
  } catch (error) {
    return convertToRefused(error);
  }
}

/** Stores the file's template as a user template with a new id. A refusal or a rejection leaves nothing stored. */
export function importTemplate(runtime: Runtime, file: TemplateFile, mapping: LocationMapping): Promise<ImportResult> {
  return runAssetTransaction<ImportResult>(runtime, async () => {
    const assetIds = await storeAssetBundle(runtime, file.assets, 'user');
    const template: Template = {
      ...mapLocationIds(linkTemplateAssets(file.template, assetIds), mapping),
      id: createId(),
      source: 'user',
      themeId: null,
    };
    await runtime.repositories.templates.write(template);
    return { type: 'imported', template };
  }).catch(convertToRefused);
}
