// Relative to the root of the FileStore.
export const BITMAP_DIRECTORY = 'bitmaps';
export const DAMAGED_DIRECTORY = 'damaged';
export const FONT_DIRECTORY = 'fonts';
