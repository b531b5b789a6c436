import type { BundleIconSet } from '../../types/transfer';
import { isImageFileName } from '../icons/iconKeys';
import { validateJson } from './jsonFiles';
import { REFUSALS } from './refusals';
import { bundleIconSetSchema } from './templateFile';
import { getDirectory, getFileStem, normalizePath } from './themeEntries';

const iconSetEntrySchema = bundleIconSetSchema.partial({ id: true, name: true, mode: true });

/** The paths of the package's fonts and images under `icon-sets/`. */
export interface IconSetFiles {
  readonly fontPaths: readonly string[];
  readonly imagePaths: readonly string[];
}

/** Bitmaps share one directory once installed, so an icon's subdirectory becomes part of its file name. */
export function getIconFileName(imagePath: string): string {
  return imagePath.replaceAll('/', '-');
}

/** Weather codes start at 200, and battery levels end at 100. */
function inferMode(map: BundleIconSet['map']): BundleIconSet['mode'] {
  return Object.keys(map).every(key => parseInt(key, 10) <= 100) ? 'battery' : 'weather';
}

/** The font that has the name of the set's file, or else the first in its directory. */
function findFontId(path: string, fontPaths: readonly string[]): string | null {
  const fontIds = fontPaths.filter(fontPath => getDirectory(fontPath) === getDirectory(path)).map(getFileStem);
  return fontIds.find(id => id === getFileStem(path)) ?? fontIds[0] ?? null;
}

/** An image that is not beside the set's file keeps its name, and so refers to `bitmaps/`. */
function resolveImage(path: string, image: string, imagePaths: readonly string[]): string {
  const candidates = ['', `${getFileStem(path)}/`].map(subdirectory =>
    `${getDirectory(path)}${subdirectory}${normalizePath(image)}`.toLowerCase(),
  );
  const imagePath = imagePaths.find(candidate => candidates.includes(candidate.toLowerCase()));
  return imagePath === undefined ? image : getIconFileName(imagePath);
}

/** Parses the icon set at `path` in a package. Throws a `RefusalError`. */
export function parseThemeIconSet(json: unknown, path: string, { fontPaths, imagePaths }: IconSetFiles): BundleIconSet {
  const {
    id = getFileStem(path),
    name,
    type,
    mode,
    fontId,
    map,
  } = validateJson(json, iconSetEntrySchema, REFUSALS.invalidEntry);
  return {
    id,
    name: name ?? id,
    type,
    mode: mode ?? inferMode(map),
    fontId: fontId ?? (type === 'ttf' ? findFontId(path, fontPaths) : null),
    map: Object.fromEntries(
      Object.entries(map).map(([key, icon]) => [
        key,
        isImageFileName(icon) ? resolveImage(path, icon, imagePaths) : icon,
      ]),
    ),
  };
}
