import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { EXAMPLE_THEME_FILES, toJsonBytes, zipExampleTheme } from '../../../test/support/transfer';
import { decodeThemeArchive } from './decodeThemeArchive';

const MANIFEST = { id: 'test', name: 'Test', version: 1 };
const FIELD_OFFSETS = { flags: 8, checksum: 16, byteCount: 24 };

function createSource(bytes) {
  return {
    byteCount: bytes.length,
    readBytes: jest.fn(async (offset, length) => bytes.subarray(offset, offset + length)),
  };
}

const decodeBytes = bytes => decodeThemeArchive(createSource(bytes));
const getRefusal = bytes =>
  decodeBytes(bytes).then(
    () => null,
    error => error.refusal,
  );
const countReadBytes = source => source.readBytes.mock.calls.reduce((total, [, length]) => total + length, 0);

function zipWithPaths(changePath, extraFiles = {}) {
  const entries = Object.entries(EXAMPLE_THEME_FILES).map(([path, bytes]) => [changePath(path), bytes]);
  return zipSync({ ...Object.fromEntries(entries), ...extraFiles });
}

function zipAsStream() {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [path, bytes] of Object.entries(EXAMPLE_THEME_FILES)) {
    const entry = new ZipDeflate(path);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

/** Overwrites a field of the central directory record of `path`. */
function changeHeader(zip, path, field, value) {
  const bytes = Buffer.from(zip);
  bytes.writeUIntLE(value, bytes.lastIndexOf(path) - 46 + FIELD_OFFSETS[field], field === 'flags' ? 2 : 4);
  return bytes;
}

async function summarizeArchive(bytes) {
  const { manifest, templates, assets } = await decodeBytes(bytes);
  const bitmapIds = assets.bitmaps.map(({ id }) => id);
  return {
    name: manifest.name,
    templateNames: templates.map(({ name }) => name),
    fontIds: assets.fonts.map(({ id }) => id),
    bitmapCount: bitmapIds.length,
    resolvedIconCount: Object.values(assets.iconSets[0].map).filter(file => bitmapIds.includes(file)).length,
  };
}

test.each([
  ['files at its root', () => zipExampleTheme()],
  [
    'one enclosing directory',
    () => zipWithPaths(path => `Sunset Drive/${path}`, { 'Sunset Drive/': new Uint8Array() }),
  ],
  [
    'the entries that macOS adds',
    () =>
      zipWithPaths(path => `Theme/${path}`, {
        '__MACOSX/Theme/._theme.json': strToU8('x'),
        'Theme/templates/._1-horizon.json': strToU8('x'),
        'Theme/.DS_Store': strToU8('x'),
      }),
  ],
  ['backslash separators', () => zipWithPaths(path => `Theme/${path}`.replaceAll('/', '\\'))],
  ['upper-case extensions', () => zipWithPaths(path => path.replace(/\.\w+$/, extension => extension.toUpperCase()))],
  ['paths that start with ./', () => zipWithPaths(path => `./${path}`)],
  ['stored entries', () => zipSync(EXAMPLE_THEME_FILES, { level: 0 })],
  ['data descriptors', zipAsStream],
  [
    'a quoted version',
    () => zipExampleTheme({ 'theme.json': toJsonBytes({ ...MANIFEST, name: 'Sunset Drive', version: '1.0' }) }),
  ],
])('a package with %s is read whole', async (_, createZip) => {
  expect(await summarizeArchive(createZip())).toEqual({
    name: 'Sunset Drive',
    templateNames: ['Horizon', 'Low sun', 'Warm evening'],
    fontIds: ['Righteous'],
    bitmapCount: 6,
    resolvedIconCount: 5,
  });
});

test('an icon set without a mode or a font id takes them from its keys and its directory', async () => {
  const { assets } = await decodeBytes(
    zipExampleTheme({
      'icon-sets/glyphs.json': toJsonBytes({ id: 'glyphs', name: 'Glyphs', type: 'ttf', map: { 800: 'A' } }),
      'icon-sets/Letters.ttf': EXAMPLE_THEME_FILES['fonts/Righteous.ttf'],
    }),
  );
  expect(assets.iconSets[0]).toMatchObject({ mode: 'weather', fontId: 'Letters' });
});

test.each(['../theme.json', 'fonts/../../x.ttf', '..\\x.ttf', '/data/x.ttf', 'C:\\x.ttf'])(
  'the path %s is refused',
  async path => {
    expect((await getRefusal(zipExampleTheme({ [path]: strToU8('x') }))).title).toBe(
      'This theme isn’t safe to install',
    );
  },
);

test.each([
  ['text', () => strToU8('Shopping list'), 'Not a theme package'],
  ['an empty file', () => new Uint8Array(), 'Not a theme package'],
  ['a ZIP without theme.json', () => zipExampleTheme({ 'theme.json': null }), 'Not a theme package'],
  ['a package without content', () => zipSync({ 'theme.json': toJsonBytes(MANIFEST) }), 'This theme is empty'],
  [
    'a newer format',
    () => zipExampleTheme({ 'theme.json': toJsonBytes({ ...MANIFEST, version: 2 }) }),
    'Update the app',
  ],
  ['a truncated download', () => zipExampleTheme().subarray(0, 5000), 'This file is damaged'],
  ['a wrong checksum', () => changeHeader(zipExampleTheme(), 'theme.json', 'checksum', 1), 'This file is damaged'],
  [
    'an encrypted entry',
    () => changeHeader(zipExampleTheme(), 'theme.json', 'flags', 1),
    'Inlay can’t open this ZIP file',
  ],
])('%s is refused with its cause', async (_, createBytes, expectedTitle) => {
  expect((await getRefusal(createBytes())).title).toBe(expectedTitle);
});

test('an invalid template is named with its invalid property', async () => {
  const refusal = await getRefusal(zipExampleTheme({ 'templates/bad.json': toJsonBytes({ id: 'bad', name: 'Bad' }) }));
  expect(refusal.detail).toMatch(/^templates\/bad\.json: widthDp: /);
});

test('more entries than the limit are refused', async () => {
  const entries = Array.from({ length: 2000 }, (_, index) => [`bitmaps/${index}.png`, new Uint8Array()]);
  expect((await getRefusal(zipExampleTheme(Object.fromEntries(entries)))).message).toContain('at most 2000 files');
});

test('an expanded size past the limit is refused from the directory alone', async () => {
  const source = createSource(changeHeader(zipExampleTheme(), 'bitmaps/sunset.jpg', 'byteCount', 64 * 2 ** 20));
  await expect(decodeThemeArchive(source)).rejects.toThrow('at most 64 MB');
  expect(source.readBytes).toHaveBeenCalledTimes(2);
});

test('an entry that outgrows its declared size is not read to its end', async () => {
  const zip = zipSync({ 'theme.json': [new Uint8Array(4 * 2 ** 20), { level: 0 }] });
  const source = createSource(changeHeader(zip, 'theme.json', 'byteCount', 100));
  await expect(decodeThemeArchive(source)).rejects.toThrow('This file is damaged');
  expect(countReadBytes(source)).toBeLessThan(2 ** 19);
});

test('a deflated entry that understates its size is refused', async () => {
  const zip = zipSync({ 'theme.json': new Uint8Array(4 * 2 ** 20) });
  expect((await getRefusal(changeHeader(zip, 'theme.json', 'byteCount', 100))).title).toBe('This file is damaged');
});
