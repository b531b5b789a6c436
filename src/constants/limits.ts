export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** For the name that the user gives to a template, layer, icon set or location. */
export const MAX_NAME_LENGTH = 80;
export const MAX_FIELD_LENGTH = 8192;
export const MAX_RESULT_LENGTH = 8192;
export const MAX_EXPRESSION_DEPTH = 64;
export const MAX_LAYER_COUNT = 2000;
export const MAX_EXPANDED_LAYER_COUNT = 4096;
export const MAX_LAYER_DEPTH = 32;
export const MAX_SERIES_COUNT = 31;
export const MAX_TEMPLATE_FILE_BYTES = 16 * BYTES_PER_MEGABYTE;
export const MAX_THEME_EXPANDED_BYTES = 64 * BYTES_PER_MEGABYTE;
export const MAX_THEME_ENTRY_COUNT = 2000;
export const MAX_BITMAP_SIDE_PX = 4096;
/** For one font or image file. It bounds the memory that reading the file takes. */
export const MAX_ASSET_FILE_BYTES = 32 * BYTES_PER_MEGABYTE;
