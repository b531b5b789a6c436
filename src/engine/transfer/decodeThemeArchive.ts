import type { AssetBundle, BundleFile, BundleIconSet, TemplateFile, ThemeArchive } from '../../types/transfer';
import { expandZipEntry } from './expandZipEntry';
import { decodeJson } from './jsonFiles';
import { RefusalError, REFUSALS } from './refusals';
import { checkTemplateFileSize, decodeTemplateFile } from './templateFile';
import { getFileName, getFileStem, listThemeEntries } from './themeEntries';
import { getIconFileName, parseThemeIconSet } from './themeIconSets';
import { parseThemeManifest } from './themeManifest';
import { readZipDirectory, type ByteSource, type ZipEntry } from './zipDirectory';

/** Any other entry, such as a licence or a screenshot, is ignored. */
const ENTRY_PATTERNS = {
  manifest: /^theme\.json$/i,
  template: /^templates\/.+\.json$/i,
  font: /^(fonts|icon-sets)\/.+\.(ttf|otf)$/i,
  bitmap: /^bitmaps\/.+\.(png|jpe?g)$/i,
  iconSet: /^icon-sets\/.+\.json$/i,
  iconImage: /^icon-sets\/.+\.(png|jpe?g)$/i,
};

/** Adds the entry's path to the detail of a refusal. */
async function decodeEntry<Value>(
  source: ByteSource,
  entry: ZipEntry,
  decodeBytes: (bytes: Uint8Array) => Value,
): Promise<Value> {
  try {
    checkTemplateFileSize(entry.byteCount);
    return decodeBytes(await expandZipEntry(source, entry));
  } catch (error) {
    if (!(error instanceof RefusalError) || error.refusal.detail === entry.path) throw error;
    throw new RefusalError(error.refusal, [entry.path, error.refusal.detail].filter(Boolean).join(': '));
  }
}

/** Of several items with one id, keeps the last. */
function removeDuplicates<Item extends { readonly id: string }>(items: readonly Item[]): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}

function mergeBundles(bundles: readonly AssetBundle[]): AssetBundle {
  return {
    fonts: removeDuplicates(bundles.flatMap(({ fonts }) => fonts)),
    bitmaps: removeDuplicates(bundles.flatMap(({ bitmaps }) => bitmaps)),
    iconSets: removeDuplicates(bundles.flatMap(({ iconSets }) => iconSets)),
  };
}

/** Expands the JSON entries only; each font and image is read from `source` on demand. Throws a `RefusalError`. */
export async function decodeThemeArchive(source: ByteSource): Promise<ThemeArchive> {
  const entries = listThemeEntries(await readZipDirectory(source));
  const listEntries = (kind: keyof typeof ENTRY_PATTERNS): ZipEntry[] =>
    entries.filter(({ path }) => ENTRY_PATTERNS[kind].test(path));
  const createFile = (id: string, entry: ZipEntry): BundleFile => ({
    id,
    readBytes: () => expandZipEntry(source, entry),
  });
  const decodeJsonEntry = <Value>(entry: ZipEntry, parseJson: (json: unknown) => Value): Promise<Value> =>
    decodeEntry(source, entry, bytes => parseJson(decodeJson(bytes, REFUSALS.invalidEntry)));

  const [manifestEntry] = listEntries('manifest');
  if (!manifestEntry) throw new RefusalError(REFUSALS.notTheme);
  const manifest = await decodeJsonEntry(manifestEntry, parseThemeManifest);

  const templateFiles: TemplateFile[] = [];
  for (const entry of listEntries('template')) {
    const { template, assets } = await decodeEntry(source, entry, bytes =>
      decodeTemplateFile(bytes, REFUSALS.invalidEntry),
    );
    templateFiles.push({ template: { ...template, id: entry.path }, assets });
  }

  const iconSetFiles = {
    fontPaths: listEntries('font').map(({ path }) => path),
    imagePaths: listEntries('iconImage').map(({ path }) => path),
  };
  const iconSets: BundleIconSet[] = [];
  for (const entry of listEntries('iconSet')) {
    iconSets.push(await decodeJsonEntry(entry, json => parseThemeIconSet(json, entry.path, iconSetFiles)));
  }

  const fonts = listEntries('font').map(entry => ({
    ...createFile(getFileStem(entry.path), entry),
    name: getFileStem(entry.path),
  }));
  const bitmaps = [
    ...listEntries('bitmap').map(entry => createFile(getFileName(entry.path), entry)),
    ...listEntries('iconImage').map(entry => createFile(getIconFileName(entry.path), entry)),
  ];
  if (templateFiles.length + fonts.length + iconSets.length === 0) throw new RefusalError(REFUSALS.emptyTheme);

  return {
    manifest,
    templates: removeDuplicates(templateFiles.map(({ template }) => template)),
    assets: mergeBundles([...templateFiles.map(({ assets }) => assets), { fonts, bitmaps, iconSets }]),
  };
}
