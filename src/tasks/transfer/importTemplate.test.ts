import { strFromU8, strToU8 } from 'fflate';
import { Base64 } from 'js-base64';
import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import { failFileStore } from '../../../test/support/failFileStore';
import { createTemplate } from '../../../test/support/templates';
import {
  copyStoredFiles,
  drawTemplate,
  EXAMPLE_THEME_FILES,
  exportFile,
  findTemplate,
  fromJsonBytes,
  importFile,
  installFile,
  toJsonBytes,
  zipExampleTheme,
} from '../../../test/support/transfer';
import { MAX_TEMPLATE_FILE_BYTES } from '../../constants/limits';

const PLAIN_TEMPLATE = createTemplate([{ id: 'text', kind: 'text', props: { text: 'Café ☕' } }]);

async function exportExample(name = 'Low sun') {
  const author = createTestRuntime();
  await installFile(author);
  const template = await findTemplate(author, name);
  return { author, template, bytes: await exportFile(author, template) };
}

async function importWithBitmap(runtime, imageBytes) {
  const json = fromJsonBytes((await exportExample()).bytes);
  json.assets.bitmaps.push({ file: 'extra.png', data: Base64.fromUint8Array(imageBytes) });
  return importFile(runtime, toJsonBytes(json));
}

describe.each(['Horizon', 'Low sun'])('a round trip of %s to a fresh install', name => {
  test('gives an identical user template with a new id', async () => {
    const { template, bytes } = await exportExample(name);
    const { template: imported } = await importFile(createTestRuntime(), bytes);
    expect(imported).toEqual({
      ...template,
      id: expect.not.stringMatching(template.id),
      source: 'user',
      themeId: null,
    });
  });

  test('gives identical pixels', async () => {
    const { author, template, bytes } = await exportExample(name);
    const runtime = createTestRuntime();
    const { template: imported } = await importFile(runtime, bytes);
    const { pngBase64 } = await drawTemplate(author, template);
    expect(await drawTemplate(restartRuntime(runtime), imported)).toEqual({ pngBase64, missingAssets: [] });
  });
});

test('importing a file twice stores its assets once', async () => {
  const { bytes } = await exportExample();
  const runtime = createTestRuntime();
  await importFile(runtime, bytes);
  const fileCount = copyStoredFiles(runtime).size;
  await importFile(runtime, bytes);
  expect(copyStoredFiles(runtime).size).toBe(fileCount + 1);
});

describe('different assets under the names of stored ones', () => {
  async function importConflictingFile() {
    const { author, template, bytes } = await exportExample();
    const json = fromJsonBytes(bytes);
    json.assets.fonts[0].data = Base64.fromUint8Array(
      await author.services.assetStore.readAsset('fonts/Pacifico-Regular.ttf'),
    );
    json.assets.bitmaps.forEach(
      bitmap => (bitmap.data = Base64.fromUint8Array(EXAMPLE_THEME_FILES['bitmaps/sunset.jpg'])),
    );
    const drawing = await drawTemplate(author, template);
    const { template: imported } = await importFile(author, toJsonBytes(json));
    return { runtime: restartRuntime(author), template, drawing, imported, json };
  }

  test('do not replace them', async () => {
    const { runtime, template, drawing } = await importConflictingFile();
    expect(await drawTemplate(runtime, template)).toEqual(drawing);
  });

  test('are the ones that the imported template draws', async () => {
    const { runtime, imported, json } = await importConflictingFile();
    const freshRuntime = createTestRuntime();
    const { template } = await importFile(freshRuntime, toJsonBytes(json));
    expect(await drawTemplate(runtime, imported)).toEqual(await drawTemplate(freshRuntime, template));
  });
});

test('location ids are replaced by the chosen ones', async () => {
  const template = createTemplate([{ id: 'text', kind: 'text', props: { text: '{wx.loc7.temp}' } }]);
  const result = await importFile(createTestRuntime(), toJsonBytes(template), new Map([['loc7', 'loc2']]));
  expect(result.template.layers[0].props.text).toBe('{wx.loc2.temp}');
});

test.each([
  ['a byte order mark', text => `\uFEFF${text}`],
  ['CRLF line endings', text => text.replaceAll('\n', '\r\n')],
  ['tab indentation', text => JSON.stringify(JSON.parse(text), null, '\t')],
  ['another key order', text => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse()))],
])('a file saved with %s imports the same', async (_, changeText) => {
  const runtime = createTestRuntime();
  const text = strFromU8(await exportFile(runtime, PLAIN_TEMPLATE));
  const { template } = await importFile(runtime, strToU8(changeText(text)));
  expect(template).toEqual({ ...PLAIN_TEMPLATE, id: template.id });
});

test('a template without a name is imported as Untitled', async () => {
  const { template } = await importFile(createTestRuntime(), toJsonBytes({ ...PLAIN_TEMPLATE, name: ' ' }));
  expect(template.name).toBe('Untitled');
});

describe('refusals', () => {
  test.each([
    ['an empty file', new Uint8Array()],
    ['text', strToU8('Shopping list')],
    ['other JSON', toJsonBytes({ name: 'package', version: 3 })],
    ['a truncated template', toJsonBytes(PLAIN_TEMPLATE).subarray(0, 90)],
    ['an image', EXAMPLE_THEME_FILES['bitmaps/sunset.jpg']],
    ['a theme package', zipExampleTheme()],
  ])('%s is not a template file', async (_, bytes) => {
    expect((await importFile(createTestRuntime(), bytes)).refusal.title).toBe('Not a template file');
  });

  test('a newer version asks for an update', async () => {
    const result = await importFile(createTestRuntime(), toJsonBytes({ ...PLAIN_TEMPLATE, version: 2 }));
    expect(result.refusal.title).toBe('Update the app');
  });

  test('an exceeded template limit is named', async () => {
    const layers = Array.from({ length: 2001 }, (_, index) => ({ id: `layer${index}`, kind: 'shape' }));
    const result = await importFile(createTestRuntime(), toJsonBytes({ ...PLAIN_TEMPLATE, layers }));
    expect(result.refusal.message).toBe('A design can have at most 2000 layers.');
  });

  test('an oversized file is refused without being read', async () => {
    const runtime = createTestRuntime();
    const result = await importFile(runtime, new Uint8Array(MAX_TEMPLATE_FILE_BYTES + 1));
    expect(result.refusal.message).toContain('at most 16 MB');
    expect(runtime.services.documentPicker.readLengths).toEqual([]);
  });

  test('an oversized bitmap names the limit', async () => {
    const image = EXAMPLE_THEME_FILES['icon-sets/suns/0.png'].slice();
    new DataView(image.buffer).setUint32(16, 4097);
    expect((await importWithBitmap(createTestRuntime(), image)).refusal.message).toContain('4096 pixels');
  });

  test('a damaged last asset leaves none of the earlier ones stored', async () => {
    const runtime = createTestRuntime();
    expect(await importWithBitmap(runtime, strToU8('damaged'))).toMatchObject({ refusal: { detail: 'extra.png' } });
    expect(copyStoredFiles(runtime).size).toBe(0);
  });
});

test('a failed write of the template removes its assets', async () => {
  const runtime = createTestRuntime();
  jest.spyOn(runtime.repositories.templates, 'write').mockRejectedValue(new Error('ENOSPC'));
  await expect(importFile(runtime, (await exportExample()).bytes)).rejects.toThrow('ENOSPC');
  expect(copyStoredFiles(runtime).size).toBe(0);
});

test('an interruption at any step stores no template', async () => {
  const { bytes } = await exportExample();
  for (let step = 0; ; step++) {
    const runtime = createTestRuntime();
    const interruption = failFileStore(runtime.services.fileStore, 'processDeath', step);
    await importFile(runtime, bytes).catch(() => {});
    interruption.restore();
    if (!interruption.hasFailed()) return expect(step).toBeGreaterThan(10);
    expect(await restartRuntime(runtime).repositories.templates.readAll()).toEqual([]);
  }
});
