import { addBitmap, addFont, listBitmapFiles, readFontFile } from '../../../test/support/assetFiles';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { createTemplate } from '../../../test/support/templates';
import type { IconSet } from '../../types/assets';
import { addAssetHolder, runWithAssetLock } from './assetLock';
import { listTemplateAssets } from './listTemplateAssets';
import { removeUnusedAssets } from './removeUnusedAssets';

let runtime: TestRuntime;
let file: string;
beforeEach(async () => {
  runtime = createTestRuntime();
  file = await addBitmap(runtime);
});

const createBitmapTemplate = () => createTemplate([{ id: 'picture', kind: 'bitmap', props: { file } }]);
const iconTemplate = createTemplate([{ id: 'icon', kind: 'icon', props: { set: 'set', mode: 'moon' } }]);

function createIconSet(changes: Partial<IconSet> = {}): IconSet {
  const map = { 0: file, 0.5: 'icons/moon/8.png' };
  return { id: 'set', name: 'Set', type: 'png', mode: 'moon', origin: 'user', fontId: null, map, ...changes };
}

async function listRemainingBitmaps() {
  await removeUnusedAssets(runtime);
  return listBitmapFiles(runtime);
}

test('an unused bitmap is removed', async () => {
  expect(await listRemainingBitmaps()).toEqual([]);
});

test("a template's bitmap stays", async () => {
  await runtime.repositories.templates.write(createBitmapTemplate());
  expect(await listRemainingBitmaps()).toEqual([file]);
});

test("a stored draft's bitmap stays", async () => {
  const draft = { template: createBitmapTemplate(), tapAction: null, locked: false };
  await runtime.repositories.drafts.write({ id: 'draft', templateId: null, hostId: null, draft, updatedAtMs: 0 });
  expect(await listRemainingBitmaps()).toEqual([file]);
});

test("a user icon set's image stays, even if no template uses the set", async () => {
  await runtime.repositories.iconSets.write(createIconSet());
  expect(await listRemainingBitmaps()).toEqual([file]);
});

test("a removed theme's icon set goes with its images", async () => {
  await runtime.repositories.iconSets.write(createIconSet({ origin: 'theme' }));
  expect(await listRemainingBitmaps()).toEqual([]);
  expect(await runtime.repositories.iconSets.readAll()).toEqual([]);
});

test("a removed theme's icon set stays while a template uses it", async () => {
  await runtime.repositories.iconSets.write(createIconSet({ origin: 'theme' }));
  await runtime.repositories.templates.write(iconTemplate);
  expect(await listRemainingBitmaps()).toEqual([file]);
});

test("a held template's bitmap stays until the holder is removed", async () => {
  const removeHolder = addAssetHolder(runtime, () => [createBitmapTemplate()]);
  expect(await listRemainingBitmaps()).toEqual([file]);
  removeHolder();
  expect(await listRemainingBitmaps()).toEqual([]);
});

test.each([
  ['damaged', '{"version":1,"da'],
  ['from a newer version', '{"version":2,"data":{}}'],
])('nothing is removed while a template is %s', async (_, text) => {
  await runtime.services.fileStore.writeText('templates/other.json', text);
  expect(await listRemainingBitmaps()).toEqual([file]);
});

test('a bitmap that an archived damaged template names stays', async () => {
  await runtime.services.fileStore.writeText('templates/other.json', `{"version":1,"data":{"file":"${file}","wid`);
  await runtime.repositories.templates.readAll();
  await runtime.repositories.faults.archiveDamagedFiles();
  expect(await listRemainingBitmaps()).toEqual([file]);
});

test('removal waits for an import that has yet to write its template', async () => {
  const pendingImport = runWithAssetLock(runtime, async () => {
    await new Promise(resolve => setImmediate(resolve));
    await runtime.repositories.templates.write(createBitmapTemplate());
  });
  expect(await listRemainingBitmaps()).toEqual([file]);
  await pendingImport;
});

test("a template's assets include the font and images of its icon sets, but no bundled file", async () => {
  const font = await addFont(runtime, readFontFile('Doto-Regular'));
  const iconSet = createIconSet({ fontId: font.id });
  await runtime.repositories.iconSets.write(iconSet);
  const assets = await listTemplateAssets(runtime, iconTemplate);
  expect(assets).toEqual({ fonts: [font], iconSets: [iconSet], bitmapFiles: [file] });
});

test("an installed theme's font and icon set stay, even if no template uses them", async () => {
  const font = await addFont(runtime, readFontFile('Doto-Regular'), 'theme');
  await runtime.repositories.iconSets.write(createIconSet({ origin: 'theme' }));
  const theme = { id: 'theme', name: 'Theme', author: '', templates: [], locationIds: {} };
  await runtime.repositories.themePackages.write({ ...theme, fontIds: [font.id], iconSetIds: ['set'] });
  expect(await listRemainingBitmaps()).toEqual([file]);
  expect(await runtime.repositories.fonts.readAll()).toEqual([font]);
});
