import { RefusalError, REFUSALS } from './refusals';
import type { ZipEntry } from './zipDirectory';

export const MANIFEST_PATH = 'theme.json';

export const getFileName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
/** Ends in `/`, or is empty. */
export const getDirectory = (path: string): string => path.slice(0, path.lastIndexOf('/') + 1);
export const getFileStem = (path: string): string => getFileName(path).replace(/\.[^.]*$/, '');

/** macOS stores names decomposed, and older Windows tools separate them with backslashes. */
export function normalizePath(path: string): string {
  return path
    .normalize('NFC')
    .replaceAll('\\', '/')
    .replace(/^(\.\/)+/, '');
}

function isOutsidePackage(path: string): boolean {
  return /^(\/|[a-z]:)/i.test(path) || path.split('/').includes('..');
}

/** Excludes directories, hidden files and the resource forks that macOS adds. */
function isContentFile({ path }: ZipEntry): boolean {
  return path.split('/').every(segment => segment !== '' && segment !== '__MACOSX' && !segment.startsWith('.'));
}

/** Returns the package's files in path order, with paths relative to its `theme.json`. Throws a `RefusalError`. */
export function listThemeEntries(zipEntries: readonly ZipEntry[]): ZipEntry[] {
  const entries = zipEntries.map(entry => ({ ...entry, path: normalizePath(entry.path) }));
  const unsafeEntry = entries.find(({ path }) => isOutsidePackage(path));
  if (unsafeEntry) throw new RefusalError(REFUSALS.unsafePath, unsafeEntry.path);

  const files = entries.filter(isContentFile);
  const manifests = files.filter(({ path }) => /^([^/]+\/)?theme\.json$/i.test(path));
  const roots = manifests.map(({ path }) => getDirectory(path));
  if (!roots.includes('') && roots.length !== 1) throw new RefusalError(REFUSALS.notTheme);
  const root = roots.includes('') ? '' : (roots[0] ?? '');

  return files
    .filter(({ path }) => path.startsWith(root))
    .map(entry => ({ ...entry, path: entry.path.slice(root.length) }))
    .sort((first, second) => (first.path < second.path ? -1 : 1));
}
