import { addBitmap, addExifOrientation, createImageFile, readBitmapPixels } from '../../../test/support/assetFiles';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { findPixels, getPixel } from '../../../test/support/pixels';
import { createTemplate } from '../../../test/support/templates';
import type { WidgetSize } from '../../types/geometry';
import type { BitmapLayer } from '../../types/layer';
import { downscaleBitmaps } from './downscaleBitmaps';
import { getBitmapPath } from './storeBitmap';

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime();
});

/** Resolves to the file that a 200 × 100 template names afterwards, at 2 pixels per dp. */
async function downscaleFile(file: string, layerProps = {}, widgetSizes: WidgetSize[] = []) {
  const template = createTemplate([{ id: 'picture', kind: 'bitmap', props: { file, ...layerProps } }]);
  const result = await downscaleBitmaps(runtime, template, { widgetSizes, density: 2 });
  return (result.layers[0] as BitmapLayer).props.file;
}

async function downscaleToPixels(bytes: Uint8Array, layerProps = {}, widgetSizes: WidgetSize[] = []) {
  return readBitmapPixels(runtime, await downscaleFile(await addBitmap(runtime, bytes), layerProps, widgetSizes));
}

test('a large image is reduced until it just covers the design', async () => {
  expect(await downscaleToPixels(createImageFile('JPEG', 1600, 1200))).toMatchObject({ width: 400, height: 300 });
});

test('a widget larger than the design keeps more pixels', async () => {
  const pixels = await downscaleToPixels(createImageFile('JPEG', 1600, 1200), {}, [{ widthDp: 400, heightDp: 200 }]);
  expect(pixels.width).toBe(800);
});

test('a layer larger than the widget keeps more pixels', async () => {
  expect((await downscaleToPixels(createImageFile('JPEG', 1600, 1200), { width: 500 })).width).toBe(1000);
});

test('a PNG keeps its transparency', async () => {
  const pixels = await downscaleToPixels(createImageFile('PNG', 1600, 1200));
  expect([getPixel(pixels, 100, 100), getPixel(pixels, 300, 100)]).toEqual([
    [255, 0, 0, 255],
    [0, 0, 0, 0],
  ]);
});

test('a JPEG stays a JPEG', async () => {
  expect(await downscaleFile(await addBitmap(runtime, createImageFile('JPEG', 1600, 1200)))).toMatch(/\.jpg$/);
});

test('a rotated photo is stored upright', async () => {
  const pixels = await downscaleToPixels(addExifOrientation(createImageFile('JPEG', 1600, 800), 6));
  expect(findPixels(pixels, ([red]) => red > 127)).toMatchObject({ left: 0, top: 0, right: 400, bottom: 400 });
  expect(pixels.height).toBe(800);
});

test('a small photo loses its EXIF block', async () => {
  const file = await downscaleFile(await addBitmap(runtime, addExifOrientation(createImageFile('JPEG', 40, 20), 1)));
  const bytes = await runtime.services.fileStore.readBytes(getBitmapPath(file));
  expect(Buffer.from(bytes!).includes('Exif')).toBe(false);
});

test('a second save does not encode the image again', async () => {
  const file = await downscaleFile(await addBitmap(runtime, createImageFile('JPEG', 1601, 1203)));
  expect(await downscaleFile(file)).toBe(file);
});

test('the original stays for the undo history and other templates', async () => {
  const file = await addBitmap(runtime, createImageFile('JPEG', 1600, 1200));
  await downscaleFile(file);
  expect((await readBitmapPixels(runtime, file)).width).toBe(1600);
});

test('a missing file keeps its name', async () => {
  expect(await downscaleFile('gone.png')).toBe('gone.png');
});
