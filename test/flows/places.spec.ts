import { expect, type Page } from '@playwright/test';
import { openApp, test } from './support/preview';

const DRAG_STEP_COUNT = 12;
const FRAME_MS = 30;

async function addCity(page: Page, query: string, country: string) {
  await page.getByRole('button', { name: 'Add a place' }).tap();
  await page.getByRole('textbox', { name: 'City or coordinates' }).fill(query);
  await page.getByRole('button', { name: country }).tap();
  await expect(page.getByRole('textbox', { name: 'City or coordinates' })).toBeHidden();
}

async function dragVertically(page: Page, x: number, startY: number, endY: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y: startY }] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await page.waitForTimeout(FRAME_MS);
    const y = startY + ((endY - startY) * step) / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('dragging a place to the top makes it the default', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Places' }).tap();
  await addCity(page, 'oslo', 'Norway');
  await addCity(page, 'sao paulo', 'Brazil');
  const card = page.getByRole('button', { name: 'São Paulo' });
  await card.tap({ trial: true });
  const { x, y, width, height } = (await card.boundingBox())!;

  // The handle is beside the card's button.
  await dragVertically(page, x + width + 24, y + height / 2, y - height * 0.7);

  await expect(card).toContainText('Default');
  const { locations } = await page.evaluate(() => window.preview.runtime.repositories.locations.read());
  expect(locations.map(location => location.name)).toEqual(['São Paulo', 'Oslo']);
});
