import { BITMAP_DIRECTORY } from '../../constants/directories';
import { MAX_ASSET_FILE_BYTES, MAX_BITMAP_SIDE_PX } from '../../constants/limits';
import { detectImageExtension, readImageHeader, type ImageExtension } from '../../engine/assets/imageHeader';
import { decodeImage } from '../../rendering/assetDecoding';
import { writeFileAtomically } from '../../storage/writeFileAtomically';
import type { BitmapRejection } from '../../types/bitmapRejection';
import { hashBytes } from '../../utils/hashBytes';
import type { Runtime } from '../runtime';

export interface Bitmap {
  /** A name in the bitmap directory, derived from the content: the value for a bitmap layer's `file` property. */
  readonly file: string;
  /** After the EXIF orientation is applied. */
  readonly widthPx: number;
  readonly heightPx: number;
}

export type BitmapResult = { readonly type: 'accepted'; readonly bitmap: Bitmap } | BitmapRejection;

export function getBitmapPath(file: string): string {
  return `${BITMAP_DIRECTORY}/${file}`;
}

function getBitmapFileName(bytes: Uint8Array, extension: ImageExtension): string {
  return `${hashBytes(bytes)}.${extension}`;
}

/** Applies the checks that need only the first bytes of a file of `byteCount` bytes. */
export function checkBitmapPrefix(prefix: Uint8Array, byteCount: number): BitmapRejection | null {
  if (byteCount === 0) return { type: 'rejected', reason: 'corrupt' };
  if (detectImageExtension(prefix) === null) return { type: 'rejected', reason: 'unsupportedFormat' };
  const header = readImageHeader(prefix);
  const longSidePx = header ? Math.max(header.widthPx, header.heightPx) : 0;
  if (longSidePx > MAX_BITMAP_SIDE_PX) return { type: 'rejected', reason: 'tooManyPixels', longSidePx };
  return byteCount > MAX_ASSET_FILE_BYTES ? { type: 'rejected', reason: 'fileTooLarge' } : null;
}

/** Writes nothing and decodes no pixels. */
export function validateBitmap({ services }: Runtime, bytes: Uint8Array): BitmapResult {
  const rejection = checkBitmapPrefix(bytes, bytes.length);
  if (rejection) return rejection;
  const header = readImageHeader(bytes);
  const image = header?.isComplete ? decodeImage(services.skia, bytes) : null;
  if (!header || !image) return { type: 'rejected', reason: 'corrupt' };

  const bitmap = { file: getBitmapFileName(bytes, header.extension), widthPx: image.width(), heightPx: image.height() };
  image.dispose();
  return { type: 'accepted', bitmap };
}

/** Validates the image and stores it unchanged. Call it inside `runWithAssetLock`. Rejects if the write fails. */
export async function storeBitmap(runtime: Runtime, bytes: Uint8Array): Promise<BitmapResult> {
  const result = validateBitmap(runtime, bytes);
  if (result.type === 'accepted') {
    // An existing file is written again, which repairs it if it is damaged.
    await writeFileAtomically(runtime.services.fileStore, getBitmapPath(result.bitmap.file), bytes);
  }
  return result;
}
