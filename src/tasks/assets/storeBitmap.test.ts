import fc from 'fast-check';
import { addBitmap, addExifOrientation, createImageFile, listBitmapFiles } from '../../../test/support/assetFiles';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { MAX_ASSET_FILE_BYTES } from '../../constants/limits';
import { pickImageBytes } from './pickImageBytes';
import { checkBitmapPrefix, storeBitmap, validateBitmap } from './storeBitmap';

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime();
});

describe.each(['PNG', 'JPEG'] as const)('%s', format => {
  test('is accepted at 4096 px', () => {
    const result = validateBitmap(runtime, createImageFile(format, 4096, 2));
    expect(result).toMatchObject({ type: 'accepted', bitmap: { widthPx: 4096, heightPx: 2 } });
  });

  test('is refused at 4097 px without reaching the decoder', () => {
    const decode = jest.spyOn(runtime.services.skia.Image, 'MakeImageFromEncoded');
    const result = validateBitmap(runtime, createImageFile(format, 2, 4097));
    expect(result).toEqual({ type: 'rejected', reason: 'tooManyPixels', longSidePx: 4097 });
    expect(decode).not.toHaveBeenCalled();
  });

  test('is refused if it is cut off at any byte', () => {
    const bytes = createImageFile(format, 16, 16);
    const resultTypes = Array.from(bytes, (_, length) => validateBitmap(runtime, bytes.subarray(0, length)).type);
    expect(resultTypes).not.toContain('accepted');
  });

  test('is accepted with data after its end, as in a motion photo', () => {
    const bytes = Uint8Array.from([...createImageFile(format, 16, 16), ...Buffer.from('ftypmp42')]);
    expect(validateBitmap(runtime, bytes).type).toBe('accepted');
  });

  test('never throws, whichever byte is changed', () => {
    const bytes = createImageFile(format, 16, 16);
    const property = fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, value) => {
      const mutatedBytes = bytes.map((byte, byteIndex) => (byteIndex === index ? value : byte));
      expect(() => validateBitmap(runtime, mutatedBytes)).not.toThrow();
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test('the size follows the EXIF orientation', () => {
  const result = validateBitmap(runtime, addExifOrientation(createImageFile('JPEG', 40, 20), 6));
  expect(result).toMatchObject({ bitmap: { widthPx: 20, heightPx: 40 } });
});

test('another format is refused and not stored', async () => {
  const result = await storeBitmap(runtime, Buffer.from('GIF89a'));
  expect(result).toEqual({ type: 'rejected', reason: 'unsupportedFormat' });
  expect(await listBitmapFiles(runtime)).toEqual([]);
});

test('a file past the byte limit is refused from its first bytes', () => {
  const rejection = checkBitmapPrefix(createImageFile('PNG', 8, 8), MAX_ASSET_FILE_BYTES + 1);
  expect(rejection).toEqual({ type: 'rejected', reason: 'fileTooLarge' });
});

test('identical images share one file', async () => {
  const files = [await addBitmap(runtime), await addBitmap(runtime)];
  expect(await listBitmapFiles(runtime)).toEqual([...new Set(files)]);
  expect(files[0]).toBe(files[1]);
});

test('a full disk leaves no partial file', async () => {
  runtime.services.fileStore.state.update({ isDiskFull: true });
  await expect(addBitmap(runtime)).rejects.toThrow('ENOSPC');
  expect(await listBitmapFiles(runtime)).toEqual([]);
});

test("the picker's copy of a refused image is released", async () => {
  runtime.services.imagePicker.queueFile({ name: 'wide.png', bytes: createImageFile('PNG', 5000, 2) });
  expect(await pickImageBytes(runtime)).toMatchObject({ reason: 'tooManyPixels' });
  expect(runtime.services.imagePicker.getOpenFileCount()).toBe(0);
});
