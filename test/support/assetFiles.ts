import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BITMAP_DIRECTORY } from '../../src/constants/directories';
import { getBitmapPath, storeBitmap } from '../../src/tasks/assets/storeBitmap';
import { storeFont, type FontSource } from '../../src/tasks/assets/storeFont';
import type { TestRuntime } from './createTestRuntime';
import { decodePixels } from './pixels';

export function readFontFile(name: string) {
  return Uint8Array.from(readFileSync(join(__dirname, '../../src/assets/fonts', `${name}.ttf`)));
}

/** A different file with the same font name: decoders ignore bytes after the last table. */
export function createFontVariant(bytes: Uint8Array) {
  return Uint8Array.from([...bytes, 0, 0, 0, 0]);
}

/** The left half is red. The right half is transparent in a PNG and black in a JPEG. */
export function createImageFile(format: 'PNG' | 'JPEG', width: number, height: number) {
  const canvasKit = global.CanvasKit;
  const surface = canvasKit.MakeSurface(width, height)!;
  surface.getCanvas().clear(canvasKit.TRANSPARENT);
  surface.getCanvas().clipRect([0, 0, width / 2, height], canvasKit.ClipOp.Intersect, false);
  surface.getCanvas().clear(canvasKit.RED);
  const image = surface.makeImageSnapshot();
  const bytes = Uint8Array.from(image.encodeToBytes(canvasKit.ImageFormat[format], 90)!);
  image.delete();
  surface.dispose();
  return bytes;
}

/** Adds an EXIF block to a JPEG. Orientation 6 means "rotate a quarter turn clockwise". */
export function addExifOrientation(jpeg: Uint8Array, orientation: number) {
  const tiffHeader = [0x4d, 0x4d, 0, 0x2a, 0, 0, 0, 8];
  const orientationEntry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  const payload = [...Buffer.from('Exif\0\0'), ...tiffHeader, 0, 1, ...orientationEntry, 0, 0, 0, 0];
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xe1, 0, payload.length + 2, ...payload, ...jpeg.subarray(2)]);
}

/** Resolves to the file name. */
export async function addBitmap(runtime: TestRuntime, bytes = createImageFile('PNG', 8, 8)) {
  const result = await storeBitmap(runtime, bytes);
  if (result.type === 'rejected') throw new Error(`storeBitmap rejected the image with reason "${result.reason}"`);
  return result.bitmap.file;
}

export async function addFont(runtime: TestRuntime, bytes: Uint8Array, origin: FontSource['origin'] = 'imported') {
  const result = await storeFont(runtime, bytes, { origin, fallbackName: 'Font' });
  if (result.type === 'rejected') throw new Error(`storeFont rejected the font with reason "${result.reason}"`);
  return result.font;
}

export function listBitmapFiles(runtime: TestRuntime) {
  return runtime.services.fileStore.listFiles(BITMAP_DIRECTORY);
}

export async function readBitmapPixels(runtime: TestRuntime, file: string) {
  const bytes = await runtime.services.fileStore.readBytes(getBitmapPath(file));
  return decodePixels(Buffer.from(bytes!).toString('base64'));
}
