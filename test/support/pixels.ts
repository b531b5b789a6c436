import type { FrameImage } from '../../src/types/frame';

/** Decodes an image file to unpremultiplied RGBA. */
export function decodePixels(imageBase64: string) {
  const canvasKit = global.CanvasKit;
  const image = canvasKit.MakeImageFromEncoded(Uint8Array.from(Buffer.from(imageBase64, 'base64')))!;
  const width = image.width();
  const height = image.height();
  const bytes = image.readPixels(0, 0, {
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  }) as Uint8Array;
  image.delete();
  return { width, height, bytes };
}

export type Pixels = ReturnType<typeof decodePixels>;
export type Rgba = readonly [red: number, green: number, blue: number, alpha: number];

/** Does what the widget host does: a patch replaces its rectangle. */
export function applyPatch(
  base: Pixels,
  { webpBase64, leftPx, topPx }: Extract<FrameImage, { type: 'patch' }>,
): Pixels {
  const patch = decodePixels(webpBase64);
  const bytes = base.bytes.slice();
  for (let row = 0; row < patch.height; row++) {
    const rowBytes = patch.bytes.subarray(row * patch.width * 4, (row + 1) * patch.width * 4);
    bytes.set(rowBytes, ((topPx + row) * base.width + leftPx) * 4);
  }
  return { ...base, bytes };
}

export function getPixel({ width, bytes }: Pixels, x: number, y: number): Rgba {
  const offset = (y * width + x) * 4;
  return [bytes[offset]!, bytes[offset + 1]!, bytes[offset + 2]!, bytes[offset + 3]!];
}

/** Returns the count and the bounds of the pixels that match; by default, those that are mostly opaque. */
export function findPixels(pixels: Pixels, isMatch = ([, , , alpha]: Rgba) => alpha > 127) {
  const result = { count: 0, left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let y = 0; y < pixels.height; y++) {
    for (let x = 0; x < pixels.width; x++) {
      if (isMatch(getPixel(pixels, x, y))) {
        result.count++;
        result.left = Math.min(result.left, x);
        result.top = Math.min(result.top, y);
        result.right = Math.max(result.right, x + 1);
        result.bottom = y + 1;
      }
    }
  }
  return result;
}
