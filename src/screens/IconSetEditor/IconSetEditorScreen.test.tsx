import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createImageFile, readBitmapPixels } from '../../../test/support/assetFiles';
import { createDeferred } from '../../../test/support/createDeferred';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { renderApp } from '../../../test/support/renderApp';
import { createTemplate } from '../../../test/support/templates';
import { pressButton, pressControl, typeText } from '../../../test/support/userActions';
import { BUNDLED_ICON_SETS } from '../../engine/icons/bundledIconSets';
import { getSymbolGlyph } from '../../engine/icons/symbols';
import { duplicateIconSet, setIconSetFont } from '../../tasks/assets/iconSetEdits';

const bundledSet = BUNDLED_ICON_SETS.find(iconSet => iconSet.id === 'battery-colour')!;

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime();
});

async function openCopy(prepareCopy?: (iconSetId: string) => Promise<void>) {
  const { id } = await duplicateIconSet(runtime, bundledSet);
  await prepareCopy?.(id);
  await renderApp(runtime, 'IconSetEditor', { iconSetId: id });
}

async function readCopy() {
  return (await runtime.repositories.iconSets.readAll())[0]!;
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

test('a bundled set is read-only', async () => {
  await renderApp(runtime, 'IconSetEditor', { iconSetId: bundledSet.id });
  expect(screen.getByLabelText('50%')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /50%|More options/ })).toBeNull();
});

test('a set from the list is duplicated into an editable copy', async () => {
  await renderApp(runtime, 'IconSets');
  await pressButtons(/^Colour battery/, 'Duplicate to edit');
  expect(await screen.findByRole('button', { name: '50%' })).toBeOnTheScreen();
  expect(await readCopy()).toMatchObject({ name: 'Colour battery copy', origin: 'user', map: bundledSet.map });
});

test('a double tap on Duplicate makes one copy', async () => {
  await renderApp(runtime, 'IconSetEditor', { iconSetId: bundledSet.id });
  const write = createDeferred();
  const writeIconSet = jest.spyOn(runtime.repositories.iconSets, 'write').mockReturnValue(write.promise);
  await pressButtons('Duplicate to edit', 'Duplicate to edit');
  await act(async () => write.resolve());
  expect(writeIconSet).toHaveBeenCalledTimes(1);
});

test('an image becomes a symbol', async () => {
  await openCopy();
  await pressButtons('100%', /^Choose a symbol/);
  await typeText('Search icons', 'heart');
  await pressControl('radio', 'Heart');
  expect(await readCopy()).toMatchObject({ fontId: 'symbols', map: { 100: getSymbolGlyph('heart') } });
});

test("a glyph of the set's own font is found by its code", async () => {
  await openCopy(id => setIconSetFont(runtime, id, 'doto'));
  await pressButtons('100%', /^Choose a symbol/);
  await typeText(/^Character or code/, 'U+0046');
  await pressControl('radio', 'Code 0046');
  expect((await readCopy()).map[100]).toBe('F');
});

test('a bitmap is stored at icon size', async () => {
  await openCopy();
  runtime.services.imagePicker.queueFile({ name: 'icon.png', bytes: createImageFile('PNG', 1024, 512) });
  await pressButtons('0%', /^Choose a picture/);
  await waitFor(async () => expect((await readCopy()).map[0]).not.toBe(bundledSet.map[0]));
  expect(await readBitmapPixels(runtime, (await readCopy()).map[0]!)).toMatchObject({ width: 512, height: 256 });
});

test('a refused bitmap is explained and changes nothing', async () => {
  await openCopy();
  runtime.services.imagePicker.queueFile({ name: 'icon.png', bytes: createImageFile('PNG', 5000, 2) });
  await pressButtons('0%', /^Choose a picture/);
  expect(await screen.findByText(/5000 pixels on its long side, and the limit is 4096/)).toBeOnTheScreen();
  expect((await readCopy()).map).toEqual(bundledSet.map);
});

test('a set is renamed', async () => {
  await openCopy();
  await pressButtons('More options', 'Rename');
  await fireEventAsync.changeText(screen.getByDisplayValue('Colour battery copy'), 'Hearts');
  await fireEventAsync(screen.getByDisplayValue('Hearts'), 'submitEditing');
  expect(await screen.findByText('Hearts')).toBeOnTheScreen();
});

test('an unused set is deleted after confirmation', async () => {
  await openCopy();
  await pressButtons('More options', 'Delete', 'Delete');
  expect(await runtime.repositories.iconSets.readAll()).toEqual([]);
});

test('a set that templates use cannot be deleted', async () => {
  await openCopy(async set => {
    const layers = [{ id: 'icon', kind: 'icon', props: { set, mode: 'battery' } }];
    for (const id of ['first', 'second']) await runtime.repositories.templates.write(createTemplate(layers, { id }));
  });
  await pressButtons('More options');
  expect(screen.getByRole('button', { name: /Used by 2 designs/ })).toBeDisabled();
});
