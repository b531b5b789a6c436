import { expect, type Page } from '@playwright/test';
import { getViewport, FITTED_CAMERA, toScreenPoint } from '../../src/engine/editing/canvas/viewport';
import { getCanvasLayout } from '../../src/screens/Editor/canvas/canvasLayout';
import { openApp, placeWidget, test } from './support/preview';
import { dragFingers, getCenter } from './support/touch';

const WIDGET_SIZE = { widthDp: 360, heightDp: 170 };

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const getCanvas = (page: Page) => page.getByRole('img', { name: /^Widget preview/ });

async function saveAndReadLayers(page: Page) {
  await getButton(page, 'Save').tap();
  await expect(page.getByText('4 × 2 · Saved')).toBeVisible();
  const templates = await page.evaluate(() => window.preview.runtime.repositories.templates.readAll());
  return templates[0]?.layers;
}

/** Resolves to the number of taps until the button was disabled. */
async function tapUntilDisabled(page: Page, name: string) {
  let tapCount = 0;
  for (; await getButton(page, name).isEnabled(); tapCount += 1) await getButton(page, name).tap();
  return tapCount;
}

async function expectUndoAndRedoToRoundTrip(page: Page, expectedStepCount: number) {
  const builtLayers = await saveAndReadLayers(page);
  expect(await tapUntilDisabled(page, 'Undo')).toBe(expectedStepCount);
  expect(await saveAndReadLayers(page)).toMatchObject([{ name: 'Background' }]);
  await tapUntilDisabled(page, 'Redo');
  expect(await saveAndReadLayers(page)).toEqual(builtLayers);
}

async function closeProperties(page: Page) {
  await getButton(page, 'Done').tap();
  await expect(getButton(page, 'Change backdrop')).toBeVisible();
}

/** Converts from dp relative to the widget's centre, while the properties are closed. */
async function toPagePoint(page: Page, x: number, y: number) {
  const canvasBox = (await getCanvas(page).boundingBox())!;
  const { fitArea } = getCanvasLayout(WIDGET_SIZE, canvasBox.width, page.viewportSize()!.height - canvasBox.y, 'full');
  const point = toScreenPoint(getViewport(WIDGET_SIZE, fitArea, FITTED_CAMERA), { x: 180 + x, y: 85 + y });
  return { x: canvasBox.x + point.x, y: canvasBox.y + point.y };
}

async function dragOnCanvas(page: Page, start: readonly [number, number], end: readonly [number, number]) {
  await dragFingers(page, [await toPagePoint(page, ...start), await toPagePoint(page, ...end)]);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await placeWidget(page, 'Blank', WIDGET_SIZE);
});

test('a battery ring built from Blank survives undo to Blank and redo', async ({ page }) => {
  await getButton(page, 'Add progress').tap();
  await page.getByRole('radio', { name: 'Ring' }).tap();
  await closeProperties(page);
  await getButton(page, 'Add text').tap();
  const textField = page.getByRole('textbox', { name: 'Text', exact: true });
  await textField.clear();
  await textField.pressSequentially('{batt.pct}%');
  await expect(getCanvas(page)).toHaveAccessibleName(/72%/);

  expect(await saveAndReadLayers(page)).toMatchObject([
    { name: 'Background' },
    { kind: 'progress', props: { style: 'arc', value: '{batt.pct}' } },
    { kind: 'text', props: { text: '{batt.pct}%' } },
  ]);
  await expectUndoAndRedoToRoundTrip(page, 4);
});

test('a week strip built from Blank survives undo to Blank and redo', async ({ page }) => {
  await getButton(page, 'Add series').tap();
  await getButton(page, /^Days of the week/).tap();
  await closeProperties(page);
  await dragOnCanvas(page, [0, 0], [0, 18]);

  expect(await saveAndReadLayers(page)).toMatchObject([
    { name: 'Background' },
    { kind: 'series', x: 0, y: 18, props: { count: 7 } },
  ]);
  await expectUndoAndRedoToRoundTrip(page, 2);
});

test.describe('a new shape of 77 × 77 dp', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Add shape').tap();
    await closeProperties(page);
  });

  test('follows a drag and snaps to the centre line', async ({ page }) => {
    await dragOnCanvas(page, [0, 0], [-90, 3]);
    expect((await saveAndReadLayers(page))?.[1]).toMatchObject({ x: -90, y: 0 });
  });

  test('is resized by a corner handle', async ({ page }) => {
    await dragOnCanvas(page, [38, 38], [98, 58]);
    expect((await saveAndReadLayers(page))?.[1]).toMatchObject({ x: 30, y: 10, props: { width: 137, height: 97 } });
  });

  test('is rotated by its rotation handle', async ({ page }) => {
    await dragOnCanvas(page, [0, -64], [50, -48]);
    expect((await saveAndReadLayers(page))?.[1]).toMatchObject({ rotation: 45 });
  });

  test('is not moved by a pinch, which zooms', async ({ page }) => {
    const toStroke = async (side: number) =>
      [await toPagePoint(page, 20 * side, 0), await toPagePoint(page, 100 * side, 0)] as const;
    await dragFingers(page, await toStroke(-1), await toStroke(1));
    await expect(getButton(page, 'Reset zoom')).toBeVisible();
    expect((await saveAndReadLayers(page))?.[1]).toMatchObject({ x: 0, y: 0 });
  });

  test('goes behind the background when its row is dragged down', async ({ page }) => {
    const handle = await getCenter(page.getByTestId('reorder:Shape'));
    await dragFingers(page, [handle, { x: handle.x, y: handle.y + 60 }]);
    expect(await saveAndReadLayers(page)).toMatchObject([{ name: '' }, { name: 'Background' }]);
  });
});
