/** For one font or image file. It bounds the memory that reading the file takes. */
export const MAX_ASSET_FILE_MEGABYTES = 32;
export const MAX_ASSET_FILE_BYTES = MAX_ASSET_FILE_MEGABYTES * 1024 * 1024;
