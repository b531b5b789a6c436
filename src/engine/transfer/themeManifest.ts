import { z } from 'zod';
import type { ThemeManifest } from '../../types/themePackage';
import { validateJson } from './jsonFiles';
import { RefusalError, REFUSALS } from './refusals';

export const THEME_FORMAT_VERSION = 1;
export const MAX_THEME_TEXT_LENGTH = 80;

const VERSION_MESSAGE = `must be ${THEME_FORMAT_VERSION}, the version of the package format`;

const textSchema = z.string().trim().max(MAX_THEME_TEXT_LENGTH);
const newerManifestSchema = z.object({ version: z.coerce.number().gt(THEME_FORMAT_VERSION) });

const manifestSchema = z.object({
  id: textSchema.regex(/^\w[\w. -]*$/, 'must consist of the letters A to Z, digits, spaces, ".", "_" and "-"'),
  name: textSchema.min(1),
  author: textSchema.nullish().transform(author => author ?? ''),
  version: z.coerce.number(VERSION_MESSAGE).pipe(z.literal(THEME_FORMAT_VERSION, VERSION_MESSAGE)).optional(),
});

/** Throws a `RefusalError`. */
export function parseThemeManifest(json: unknown): ThemeManifest {
  if (newerManifestSchema.safeParse(json).success) throw new RefusalError(REFUSALS.newerVersion);
  const { id, name, author } = validateJson(json, manifestSchema, REFUSALS.invalidEntry);
  return { id, name, author };
}
