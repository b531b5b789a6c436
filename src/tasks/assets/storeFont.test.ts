import fc from 'fast-check';
import { addFont, createFontVariant, readFontFile } from '../../../test/support/assetFiles';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { SYMBOL_FONT } from '../../constants/bundledFonts';
import { SYMBOL_ICON_SET } from '../../engine/icons/bundledIconSets';
import { listFontGlyphs } from './listFontGlyphs';
import { validateFont } from './storeFont';

const SOURCE = { origin: 'folder', fallbackName: 'File name' } as const;
const pacifico = readFontFile('Pacifico-Regular');

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime();
});

test('the name and id come from inside the file', async () => {
  const font = await addFont(runtime, readFontFile('JetBrainsMono-Bold'));
  expect(font).toMatchObject({ id: 'user-jetbrains-mono-bold', name: 'JetBrains Mono Bold' });
});

test('a font without a name table takes the fallback name', () => {
  const bytes = Buffer.from(pacifico);
  bytes.write('namf', bytes.indexOf('name'));
  expect(validateFont(runtime, bytes, SOURCE)).toMatchObject({ font: { name: 'File name' } });
});

test('identical bytes share one record', async () => {
  await addFont(runtime, pacifico);
  await addFont(runtime, pacifico);
  expect(await runtime.repositories.fonts.readAll()).toHaveLength(1);
});

test('a different font with the same name does not replace the first', async () => {
  const first = await addFont(runtime, pacifico);
  const second = await addFont(runtime, createFontVariant(pacifico), 'folder');
  expect(await runtime.repositories.fonts.readAll()).toEqual([first, second]);
});

test.each([
  ['an empty file', new Uint8Array(), 'corrupt'],
  ['a truncated font', pacifico.subarray(0, pacifico.length / 2), 'corrupt'],
  ['a web font', Buffer.from('wOF2 and its tables'), 'unsupportedFormat'],
  ['a web page', Buffer.from('<!doctype html>'), 'unsupportedFormat'],
])('%s is refused', (_, bytes, reason) => {
  expect(validateFont(runtime, bytes, SOURCE)).toEqual({ type: 'rejected', reason });
});

test('validation never throws, whichever header byte is changed', () => {
  const property = fc.property(fc.nat(400), fc.nat(255), (index, value) => {
    const bytes = pacifico.slice();
    bytes[index] = value;
    expect(() => validateFont(runtime, bytes, SOURCE)).not.toThrow();
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test("an icon font's glyphs are listed, and nothing else", async () => {
  expect(new Set(await listFontGlyphs(runtime, SYMBOL_FONT))).toEqual(new Set(Object.values(SYMBOL_ICON_SET.map)));
});
