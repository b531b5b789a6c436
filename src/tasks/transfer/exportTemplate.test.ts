import { strFromU8 } from 'fflate';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { OSLO } from '../../../test/support/locations';
import { createTemplate } from '../../../test/support/templates';
import {
  EXAMPLE_THEME_FILES,
  exportFile,
  findTemplate,
  fromJsonBytes,
  importFile,
  installFile,
} from '../../../test/support/transfer';
import { addLocation } from '../locations/savedLocations';
import { exportTemplate } from './exportTemplate';

const createBitmapTemplate = file => createTemplate([{ id: 'picture', kind: 'bitmap', props: { file } }]);

test('only the assets that the template uses are embedded', async () => {
  const runtime = createTestRuntime();
  await installFile(runtime);
  const { assets } = fromJsonBytes(await exportFile(runtime, await findTemplate(runtime, 'Horizon')));
  expect([assets.fonts.length, assets.bitmaps.length, assets.iconSets.length]).toEqual([1, 1, 0]);
});

test('a bundled font is not embedded', async () => {
  const template = createTemplate([{ id: 'text', kind: 'text', props: { font: 'pacifico' } }]);
  expect(fromJsonBytes(await exportFile(createTestRuntime(), template)).assets.fonts).toEqual([]);
});

test('the file holds neither the name nor the coordinates of a location', async () => {
  const runtime = createTestRuntime();
  await addLocation(runtime, OSLO);
  const template = createTemplate([{ id: 'text', kind: 'text', props: { text: '{wx.loc1.temp}' } }]);
  expect(strFromU8(await exportFile(runtime, template))).not.toMatch(/Oslo|59\.9|10\.7/);
});

test('the file name has no character that a file system forbids', async () => {
  const runtime = createTestRuntime();
  await exportFile(runtime, createTemplate([], { name: '../Day: 1/2 ☀️?' }));
  expect(runtime.services.documentPicker.savedFiles[0].name).toBe('Day 1 2 ☀️.json');
});

test('a damaged bitmap is left out, so the file still imports', async () => {
  const runtime = createTestRuntime();
  await runtime.services.fileStore.writeText('bitmaps/damaged.png', 'not an image');
  const bytes = await exportFile(runtime, createBitmapTemplate('damaged.png'));
  expect(await importFile(createTestRuntime(), bytes)).toMatchObject({ type: 'imported' });
});

test('a template whose file would exceed the import limit is not saved', async () => {
  const runtime = createTestRuntime();
  const paddedImage = new Uint8Array(13 * 2 ** 20);
  paddedImage.set(EXAMPLE_THEME_FILES['icon-sets/suns/0.png']);
  await runtime.services.fileStore.writeBytes('bitmaps/large.png', paddedImage);
  const result = await exportTemplate(runtime, createBitmapTemplate('large.png'));
  expect(result.refusal.message).toContain('at most 16 MB');
  expect(runtime.services.documentPicker.savedFiles).toHaveLength(0);
});

test('cancelling the picker is not a failure', async () => {
  const runtime = createTestRuntime();
  jest.spyOn(runtime.services.documentPicker, 'saveDocument').mockResolvedValue(false);
  expect(await exportTemplate(runtime, createTemplate([]))).toEqual({ type: 'cancelled' });
});
