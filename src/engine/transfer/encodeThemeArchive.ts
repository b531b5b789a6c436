import { zipSync, type Zippable } from 'fflate';
import type { ThemeArchive } from '../../types/transfer';
import { detectFontExtension } from '../assets/fontHeader';
import { encodeJson } from './jsonFiles';
import { encodeTemplateFile } from './templateFile';
import { MANIFEST_PATH } from './themeEntries';
import { parseThemeManifest, THEME_FORMAT_VERSION } from './themeManifest';
import { checkArchiveLimits } from './zipDirectory';

const NO_ASSETS = { fonts: [], bitmaps: [], iconSets: [] };

/** Throws a `RefusalError` rather than return a package that installation would refuse. */
export async function encodeThemeArchive({ manifest, templates, assets }: ThemeArchive): Promise<Uint8Array> {
  const entries: Zippable = {};
  let entryCount = 0;
  let byteCount = 0;

  function addEntry(path: string, bytes: Uint8Array): void {
    entryCount += 1;
    byteCount += bytes.length;
    checkArchiveLimits(entryCount, byteCount);
    // PNG and JPEG are compressed already.
    entries[path] = [bytes, { level: path.startsWith('bitmaps/') ? 0 : 6 }];
  }

  addEntry(MANIFEST_PATH, encodeJson({ ...parseThemeManifest(manifest), version: THEME_FORMAT_VERSION }));
  for (const { id, readBytes } of assets.fonts) {
    const bytes = await readBytes();
    addEntry(`fonts/${id}.${detectFontExtension(bytes)}`, bytes);
  }
  for (const { id, readBytes } of assets.bitmaps) addEntry(`bitmaps/${id}`, await readBytes());
  for (const iconSet of assets.iconSets) addEntry(`icon-sets/${iconSet.id}.json`, encodeJson(iconSet));
  for (const template of templates) addEntry(template.id, await encodeTemplateFile({ template, assets: NO_ASSETS }));
  return zipSync(entries);
}
