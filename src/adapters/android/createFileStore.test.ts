import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createFileStore } from './createFileStore';

// Both native modules are replaced by the same operations on a temporary directory.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = jest.requireActual('node:fs');
  return {
    DocumentDirectoryPath: fs.mkdtempSync(`${jest.requireActual('node:os').tmpdir()}/inlay-`),
    exists: async (path: string) => fs.existsSync(path),
    readFile: fs.promises.readFile,
    unlink: fs.promises.unlink,
    readDir: (path: string) => fs.promises.readdir(path, { withFileTypes: true }),
  };
});
jest.mock('./specs/NativeDurableFiles', () => {
  const fs = jest.requireActual('node:fs/promises');
  return {
    async writeFile(path: string, base64: string) {
      await fs.mkdir(jest.requireActual('node:path').dirname(path), { recursive: true });
      await fs.writeFile(path, base64, 'base64');
    },
    renameFile: fs.rename,
  };
});

const fileStore = createFileStore();

afterEach(() => rmSync(DocumentDirectoryPath, { recursive: true, force: true }));

test('keeps files in the data directory, which the backup rules name', async () => {
  await fileStore.writeText('settings.json', '{}');
  expect(existsSync(`${DocumentDirectoryPath}/data/settings.json`)).toBe(true);
});

test('round-trips text outside ASCII', async () => {
  await fileStore.writeText('templates/a.json', 'Tromsø 東京 🌧');
  expect(await fileStore.readText('templates/a.json')).toBe('Tromsø 東京 🌧');
});

test('round-trips every byte value', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  await fileStore.writeBytes('bitmaps/a.png', bytes);
  expect(await fileStore.readBytes('bitmaps/a.png')).toEqual(bytes);
});

test('distinguishes an empty file from a missing one', async () => {
  await fileStore.writeText('empty', '');
  expect([await fileStore.readBytes('empty'), await fileStore.readBytes('missing')]).toEqual([new Uint8Array(), null]);
});

test('rejects if a path exists but cannot be read', async () => {
  mkdirSync(`${DocumentDirectoryPath}/data/settings.json`, { recursive: true });
  await expect(fileStore.readText('settings.json')).rejects.toThrow('EISDIR');
});

test('replaces the destination of a move', async () => {
  await fileStore.writeText('a.json', 'old');
  await fileStore.writeText('a.json.tmp', 'new');
  await fileStore.moveFile('a.json.tmp', 'a.json');
  expect(await fileStore.readText('a.json')).toBe('new');
});

test('deletes a file, and ignores a second deletion', async () => {
  await fileStore.writeText('a.json', '{}');
  await fileStore.deleteFile('a.json');
  await fileStore.deleteFile('a.json');
  expect(await fileStore.readText('a.json')).toBeNull();
});

test('lists files but not subdirectories', async () => {
  await fileStore.writeText('themes/a.json', '{}');
  await fileStore.writeText('themes/nested/b.json', '{}');
  expect(await fileStore.listFiles('themes')).toEqual(['a.json']);
});

test('lists nothing in a missing directory', async () => {
  expect(await fileStore.listFiles('themes')).toEqual([]);
});

test('refuses a path that leaves the data directory', async () => {
  await expect(fileStore.writeText('fonts/../../token', '')).rejects.toThrow('path must stay inside the data directory');
});
