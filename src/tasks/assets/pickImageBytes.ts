import type { BitmapRejection } from '../../types/bitmapRejection';
import type { Runtime } from '../runtime';
import { checkBitmapPrefix } from './storeBitmap';

/** Reaches the dimensions of a camera's JPEG, which follow its EXIF block and colour profile. */
const PREFIX_BYTE_COUNT = 256 * 1024;

export type PickedImage = { readonly type: 'picked'; readonly bytes: Uint8Array } | BitmapRejection;

/** An oversized image is refused without being read whole. Resolves to null if the user cancels. */
export async function pickImageBytes({ services }: Runtime): Promise<PickedImage | null> {
  const document = await services.imagePicker.pickImage();
  if (!document) return null;
  try {
    const rejection = checkBitmapPrefix(await document.readBytes(0, PREFIX_BYTE_COUNT), document.byteCount);
    return rejection ?? { type: 'picked', bytes: await document.readBytes(0, document.byteCount) };
  } finally {
    await document.release();
  }
}
