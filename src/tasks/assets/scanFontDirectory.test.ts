import { createFontVariant, readFontFile } from '../../../test/support/assetFiles';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { createSnapshot, createTemplate } from '../../../test/support/templates';
import { removeUnusedAssets } from './removeUnusedAssets';
import { chooseFontDirectory, scanFontDirectory } from './scanFontDirectory';

const pacifico = readFontFile('Pacifico-Regular');
const template = createTemplate([{ id: 'label', kind: 'text', props: { text: 'Hi', font: 'user-pacifico' } }]);

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime();
});

function chooseDirectory(bytesByPath: Record<string, Uint8Array>, name = 'Fonts') {
  const files = Object.entries(bytesByPath).map(([path, bytes]) => ({ name: path, bytes }));
  runtime.services.fontDirectory.queueDirectory({ name, files });
  return chooseFontDirectory(runtime);
}

async function listFontIds() {
  return (await runtime.repositories.fonts.readAll()).map(font => font.id);
}

async function listProblems() {
  const { files } = await runtime.repositories.fontDirectory.read();
  return files.filter(file => file.problem).map(file => [file.path, file.problem]);
}

async function listMissingAssets() {
  return (await runtime.renderer.loadScene(template, createSnapshot(), template)).missingAssets;
}

test.each(['Font.ttf', 'FONT.TTF', 'font.Otf', 'Pacifico/static/Font.ttf'])('%s is added', async path => {
  expect(await chooseDirectory({ [path]: pacifico })).toEqual({ type: 'scanned', addedFontCount: 1, problemCount: 0 });
});

test.each(['._Font.ttf', '__MACOSX/Font.ttf', 'OFL.txt'])('%s is skipped silently', async path => {
  const result = await chooseDirectory({ [path]: Uint8Array.of(0, 5, 0x16, 7) });
  expect(result).toEqual({ type: 'scanned', addedFontCount: 0, problemCount: 0 });
});

test('each unusable file is recorded with its reason, and the others are added', async () => {
  await chooseDirectory({ 'a.ttf': pacifico.slice(0, 999), 'b.woff2': pacifico, 'c.zip': pacifico, 'd.ttf': pacifico });
  expect(await listProblems()).toEqual([
    ['a.ttf', 'corrupt'],
    ['b.woff2', 'unsupportedFormat'],
    ['c.zip', 'archive'],
  ]);
  expect(await listFontIds()).toEqual(['user-pacifico']);
});

test('a rescan does not read unchanged files', async () => {
  await chooseDirectory({ 'a.ttf': pacifico });
  const readFile = jest.spyOn(runtime.services.fontDirectory, 'readFile');
  await scanFontDirectory(runtime);
  expect(readFile).not.toHaveBeenCalled();
});

test('a new version of a file keeps its id', async () => {
  await chooseDirectory({ 'a.ttf': pacifico });
  const newVersion = createFontVariant(pacifico);
  runtime.services.fontDirectory.writeFile('a.ttf', newVersion);
  await scanFontDirectory(runtime);
  const font = await runtime.repositories.fonts.read('user-pacifico');
  expect(await runtime.services.fileStore.readBytes(font!.path)).toHaveLength(newVersion.length);
});

test('a file that becomes unreadable keeps its font', async () => {
  await chooseDirectory({ 'a.ttf': pacifico });
  runtime.services.fontDirectory.writeFile('a.ttf', null);
  await scanFontDirectory(runtime);
  await removeUnusedAssets(runtime);
  expect(await listProblems()).toEqual([['a.ttf', 'unreadable']]);
  expect(await listFontIds()).toEqual(['user-pacifico']);
});

test('a revoked grant is reported and loses no font', async () => {
  await chooseDirectory({ 'a.ttf': pacifico });
  runtime.services.fontDirectory.state.update({ grantedUri: null });
  expect(await scanFontDirectory(runtime)).toEqual({ type: 'unavailable' });
  await removeUnusedAssets(runtime);
  expect(await listMissingAssets()).toEqual([]);
});

describe('a font deleted from the directory', () => {
  beforeEach(async () => {
    await chooseDirectory({ 'a.ttf': pacifico });
    runtime.services.fontDirectory.deleteFile('a.ttf');
    await scanFontDirectory(runtime);
  });

  test('still draws in a template that uses it', async () => {
    await runtime.repositories.templates.write(template);
    await removeUnusedAssets(runtime);
    expect(await listMissingAssets()).toEqual([]);
  });

  test('is removed if nothing uses it', async () => {
    await removeUnusedAssets(runtime);
    expect(await listFontIds()).toEqual([]);
    expect(await runtime.services.fileStore.listFiles('fonts')).toEqual([]);
  });
});

test('adding a missing font, under any file name, revives the templates that name it', async () => {
  expect(await listMissingAssets()).toHaveLength(1);
  await chooseDirectory({ 'download (1).ttf': pacifico });
  expect(await listMissingAssets()).toEqual([]);
});

test('changing the directory releases the previous grant', async () => {
  await chooseDirectory({}, 'Old');
  const releaseDirectory = jest.spyOn(runtime.services.fontDirectory, 'releaseDirectory');
  await chooseDirectory({}, 'New');
  expect(releaseDirectory.mock.calls).toEqual([['content://documents/tree/Old']]);
});

test('cancelling the picker keeps the directory', async () => {
  await chooseDirectory({});
  expect(await chooseFontDirectory(runtime)).toBeNull();
  expect((await runtime.repositories.fontDirectory.read()).directory?.name).toBe('Fonts');
});
