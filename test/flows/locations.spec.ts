import { expect, type Page } from '@playwright/test';
import { openApp, test } from './support/preview';
import { dragFingers } from './support/touch';

async function addCity(page: Page, query: string, country: string) {
  await page.getByRole('button', { name: 'Add a place' }).tap();
  await page.getByRole('textbox', { name: 'City or coordinates' }).fill(query);
  await page.getByRole('button', { name: country }).tap();
  await expect(page.getByRole('textbox', { name: 'City or coordinates' })).toBeHidden();
}

test('dragging a location to the top makes it the default', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Places' }).tap();
  await addCity(page, 'oslo', 'Norway');
  await addCity(page, 'sao paulo', 'Brazil');
  const card = page.getByRole('button', { name: 'São Paulo' });
  await card.tap({ trial: true });
  const { x, y, width, height } = (await card.boundingBox())!;

  // The handle is beside the card's button.
  const handleX = x + width + 24;
  await dragFingers(page, [
    { x: handleX, y: y + height / 2 },
    { x: handleX, y: y - height * 0.7 },
  ]);

  await expect(card).toContainText('Default');
  const { locations } = await page.evaluate(() => window.preview.runtime.repositories.locations.read());
  expect(locations.map(location => location.name)).toEqual(['São Paulo', 'Oslo']);
});
