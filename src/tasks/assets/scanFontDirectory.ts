import { MAX_ASSET_FILE_BYTES } from '../../constants/limits';
import type { DirectoryEntry, FontDirectory } from '../../services/FontDirectory';
import type { GrantedDirectory, ScannedFontFile } from '../../types/fontDirectory';
import type { Runtime } from '../runtime';
import { runWithAssetLock } from './assetLock';
import { storeFont } from './storeFont';

/** An extracted font download keeps its files up to two levels down, as in `Roboto/static/`. */
const MAX_SUBDIRECTORY_DEPTH = 2;
const FONT_FILE_PATTERN = /\.(ttf|otf)$/i;
const OTHER_FONT_FILE_PATTERN = /\.(woff2?|ttc|otc)$/i;
const ARCHIVE_FILE_PATTERN = /\.zip$/i;
/** Includes the `._Name.ttf` files that macOS leaves beside each font, and Android's `.trashed-` files. */
const HIDDEN_NAME_PATTERN = /^(\.|__MACOSX$)/;

interface ListedFile extends DirectoryEntry {
  readonly path: string;
}

export type FontScanResult =
  | { readonly type: 'scanned'; readonly addedFontCount: number; readonly problemCount: number }
  /** The directory is gone or its grant was revoked. No font was changed. */
  | { readonly type: 'unavailable' }
  | { readonly type: 'noDirectory' };

async function listFiles(
  service: FontDirectory,
  directoryUri: string,
  ancestors: readonly DirectoryEntry[],
): Promise<ListedFile[]> {
  const entries = await service.listEntries(directoryUri, ancestors.at(-1)?.documentId ?? null);
  const files: ListedFile[] = [];
  for (const entry of entries.filter(({ name }) => !HIDDEN_NAME_PATTERN.test(name))) {
    if (!entry.isDirectory) {
      files.push({ ...entry, path: [...ancestors, entry].map(({ name }) => name).join('/') });
    } else if (ancestors.length < MAX_SUBDIRECTORY_DEPTH) {
      files.push(...(await listFiles(service, directoryUri, [...ancestors, entry])));
    }
  }
  return files;
}

/** Resolves to null for a file that is unrelated to fonts. A file that has become unusable keeps its previous font. */
async function scanFile(
  runtime: Runtime,
  directoryUri: string,
  { documentId, name, path, byteCount, modifiedAtMs }: ListedFile,
  previous: ScannedFontFile | undefined,
): Promise<ScannedFontFile | null> {
  const file = { path, byteCount, modifiedAtMs, fontId: previous?.fontId ?? null };
  if (ARCHIVE_FILE_PATTERN.test(name)) return { ...file, problem: 'archive' };
  if (OTHER_FONT_FILE_PATTERN.test(name)) return { ...file, problem: 'unsupportedFormat' };
  if (!FONT_FILE_PATTERN.test(name)) return null;
  if (byteCount > MAX_ASSET_FILE_BYTES) return { ...file, problem: 'fileTooLarge' };

  const isUnchanged = modifiedAtMs > 0 && previous?.modifiedAtMs === modifiedAtMs && previous.byteCount === byteCount;
  const hasRecord = file.fontId !== null && (await runtime.repositories.fonts.read(file.fontId)) !== null;
  if (isUnchanged && hasRecord && previous.problem === null) return previous;

  const bytes = await runtime.services.fontDirectory.readFile(directoryUri, documentId).catch(() => null);
  if (!bytes) return { ...file, problem: 'unreadable' };
  const fallbackName = name.replace(FONT_FILE_PATTERN, '');
  const result = await storeFont(runtime, bytes, { origin: 'folder', fallbackName, previousFontId: file.fontId });
  return result.type === 'accepted'
    ? { ...file, fontId: result.font.id, problem: null }
    : { ...file, problem: result.reason };
}

async function scanDirectory(runtime: Runtime, directory: GrantedDirectory): Promise<FontScanResult> {
  const { fontDirectory, fonts } = runtime.repositories;
  const listedFiles = await listFiles(runtime.services.fontDirectory, directory.uri, []).catch(() => null);
  if (!listedFiles) {
    await fontDirectory.update(state => ({ ...state, directory, isAvailable: false }));
    return { type: 'unavailable' };
  }

  const previousFontCount = (await fonts.readAll()).length;
  const previousFiles = new Map((await fontDirectory.read()).files.map(file => [file.path, file]));
  const files: ScannedFontFile[] = [];
  for (const listedFile of listedFiles.sort((first, second) => (first.path < second.path ? -1 : 1))) {
    const file = await scanFile(runtime, directory.uri, listedFile, previousFiles.get(listedFile.path));
    if (file) files.push(file);
  }
  await fontDirectory.update(() => ({ directory, isAvailable: true, files }));
  return {
    type: 'scanned',
    addedFontCount: (await fonts.readAll()).length - previousFontCount,
    problemCount: files.filter(file => file.problem !== null).length,
  };
}

/** Copies the directory's new and changed fonts into app storage. It removes no font. Rejects if a write fails. */
export function scanFontDirectory(runtime: Runtime): Promise<FontScanResult> {
  return runWithAssetLock(runtime, async () => {
    const { directory } = await runtime.repositories.fontDirectory.read();
    return directory ? scanDirectory(runtime, directory) : { type: 'noDirectory' };
  });
}

/** Lets the user pick a directory, then scans it. Resolves to null if the user cancels. */
export async function chooseFontDirectory(runtime: Runtime): Promise<FontScanResult | null> {
  const { services, repositories } = runtime;
  const directory = await services.fontDirectory.pickDirectory();
  if (!directory) return null;

  const { directory: previous } = await repositories.fontDirectory.read();
  await runWithAssetLock(runtime, () => repositories.fontDirectory.update(state => ({ ...state, directory })));
  if (previous && previous.uri !== directory.uri) await services.fontDirectory.releaseDirectory(previous.uri);
  return scanFontDirectory(runtime);
}
