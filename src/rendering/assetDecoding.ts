import type { SkImage, SkTypeface } from '@shopify/react-native-skia';
import type { ImageExtension } from '../engine/assets/imageHeader';
import { createSurface } from './createSurface';
import { FilterMode, ImageFormat, MipmapMode, type Skia } from './skiaTypes';

const JPEG_QUALITY = 88;

function decodeBytes<Result>(
  skia: Skia,
  bytes: Uint8Array,
  decodeData: (data: ReturnType<Skia['Data']['fromBytes']>) => Result,
): Result {
  // On Android, fromBytes reads the array's whole buffer, ignoring the offset and length of a view.
  const data = skia.Data.fromBytes(new Uint8Array(bytes));
  try {
    return decodeData(data);
  } finally {
    data.dispose();
  }
}

/** Returns null if the font is invalid. */
export function decodeTypeface(skia: Skia, bytes: Uint8Array): SkTypeface | null {
  return decodeBytes(skia, bytes, data => skia.Typeface.MakeFreeTypeFaceFromData(data));
}

/** Reads only the header: the pixels are decoded, in their EXIF orientation, when the image is first drawn. */
export function decodeImage(skia: Skia, bytes: Uint8Array): SkImage | null {
  return decodeBytes(skia, bytes, data => skia.Image.MakeImageFromEncoded(data));
}

/** The result is upright, in sRGB and without metadata. */
export function encodeScaledImage(skia: Skia, image: SkImage, scale: number, extension: ImageExtension): Uint8Array {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const width = Math.max(Math.round(source.width * scale), 1);
  const height = Math.max(Math.round(source.height * scale), 1);
  const surface = createSurface(skia, width, height);

  const paint = skia.Paint();
  const destination = { x: 0, y: 0, width, height };
  surface.getCanvas().drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Linear, paint);
  const scaledImage = surface.makeImageSnapshot();
  try {
    return extension === 'jpg'
      ? scaledImage.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY)
      : scaledImage.encodeToBytes(ImageFormat.PNG);
  } finally {
    scaledImage.dispose();
    paint.dispose();
    surface.dispose();
  }
}
