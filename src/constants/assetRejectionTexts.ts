import type { BitmapRejection } from '../types/bitmapRejection';
import type { ScannedFontFile } from '../types/fontDirectory';
import { formatMegabytes } from '../utils/formatMegabytes';
import { MAX_ASSET_FILE_BYTES, MAX_BITMAP_SIDE_PX } from './limits';

export const FONT_PROBLEM_TEXTS: Readonly<Record<NonNullable<ScannedFontFile['problem']>, string>> = {
  unsupportedFormat: 'Not a TTF or OTF font. Look for a TTF or OTF version.',
  corrupt: 'Damaged or incomplete. Try downloading it again.',
  fileTooLarge: `Larger than the limit of ${formatMegabytes(MAX_ASSET_FILE_BYTES)}.`,
  archive: 'A ZIP file. Extract the fonts in your Files app first.',
  unreadable: 'Couldn’t be opened. Rescan to try again.',
};

export function describeBitmapRejection(rejection: BitmapRejection): string {
  switch (rejection.reason) {
    case 'unsupportedFormat':
      return 'That picture isn’t a PNG or JPG. Save it as one, or choose another.';
    case 'corrupt':
      return 'That picture is damaged or incomplete. Download it again, or choose another.';
    case 'fileTooLarge':
      return `That picture is larger than the limit of ${formatMegabytes(MAX_ASSET_FILE_BYTES)}. Choose a smaller one.`;
    case 'tooManyPixels':
      return `That picture is ${rejection.longSidePx} pixels on its long side, and the limit is ${MAX_BITMAP_SIDE_PX}. Crop or resize it first.`;
  }
}
