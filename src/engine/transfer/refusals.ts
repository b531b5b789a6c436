import {
  MAX_BITMAP_SIDE_PX,
  MAX_TEMPLATE_FILE_BYTES,
  MAX_THEME_ENTRY_COUNT,
  MAX_THEME_EXPANDED_BYTES,
} from '../../constants/limits';
import type { Refusal, Refused } from '../../types/transfer';
import { formatMegabytes } from '../../utils/formatMegabytes';

const MAX_DETAIL_LENGTH = 300;

export const REFUSALS = {
  notTemplate: { title: 'Not a template file', message: 'Choose a .json file that was exported from Inlay.' },
  notTheme: { title: 'Not a theme package', message: 'Choose a .zip file that has a theme.json inside.' },
  newerVersion: { title: 'Update the app', message: 'This file was made with a newer version of Inlay.' },
  damagedArchive: { title: 'This file is damaged', message: 'Download it again, or ask its author for a new copy.' },
  unsupportedArchive: {
    title: 'Inlay can’t open this ZIP file',
    message: 'Zip the theme again with the standard settings and no password.',
  },
  unsafePath: { title: 'This theme isn’t safe to install', message: 'It has a file that points outside the package.' },
  invalidEntry: { title: 'This theme has a mistake in it', message: 'Ask its author for a corrected copy.' },
  emptyTheme: { title: 'This theme is empty', message: 'It has no designs, fonts or icon sets.' },
  invalidAsset: { title: 'A font or picture is damaged', message: 'Ask the file’s author for a new copy.' },
  templateFileSize: {
    title: 'Too large',
    message: `A design file can be at most ${formatMegabytes(MAX_TEMPLATE_FILE_BYTES)}, with its pictures and fonts.`,
  },
  themeSize: {
    title: 'Too large',
    message: `A theme can be at most ${formatMegabytes(MAX_THEME_EXPANDED_BYTES)} once it is unpacked.`,
  },
  themeEntryCount: { title: 'Too many files', message: `A theme can hold at most ${MAX_THEME_ENTRY_COUNT} files.` },
  bitmapSide: {
    title: 'A picture is too large',
    message: `A picture can be at most ${MAX_BITMAP_SIDE_PX} pixels on its long side.`,
  },
} as const satisfies Record<string, Refusal>;

/** Ends the reading or writing of a file. Tasks return it as a value, through `convertToRefused`. */
export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal, detail = refusal.detail) {
    super(`${refusal.title}: ${detail ?? refusal.message}`);
    this.refusal = { ...refusal, detail: detail?.slice(0, MAX_DETAIL_LENGTH) };
  }
}

/** A rejection handler. Rethrows any error that is not a `RefusalError`. */
export function convertToRefused(error: unknown): Refused {
  if (error instanceof RefusalError) return { type: 'refused', refusal: error.refusal };
  throw error;
}
