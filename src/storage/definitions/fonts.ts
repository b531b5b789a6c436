import { z } from 'zod';
import type { Font } from '../../types/assets';
import type { FontDirectoryState } from '../../types/fontDirectory';
import type { CollectionDefinition, DocumentDefinition } from '../repository';

/** Every font that is not bundled. */
export const FONT_COLLECTION: CollectionDefinition<Font> = {
  directory: 'font-records',
  schema: z.object({
    id: z.string(),
    name: z.string(),
    path: z.string(),
    origin: z.enum(['folder', 'theme', 'imported']),
  }),
};

export const FONT_DIRECTORY_DOCUMENT: DocumentDefinition<FontDirectoryState> = {
  path: 'font-directory.json',
  defaultValue: { directory: null, isAvailable: true, files: [] },
  schema: z.object({
    directory: z.object({ uri: z.string(), name: z.string() }).nullable(),
    isAvailable: z.boolean(),
    files: z.array(
      z.object({
        path: z.string(),
        byteCount: z.number(),
        modifiedAtMs: z.number(),
        fontId: z.string().nullable(),
        problem: z.enum(['unsupportedFormat', 'corrupt', 'fileTooLarge', 'archive', 'unreadable']).nullable(),
      }),
    ),
  }),
};
