import { copyFileSync, mkdirSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { openApp, placeWidget, test } from './support/preview';

async function chooseFiles(page: Page, buttonName: string, files: Parameters<Page['setInputFiles']>[1]) {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).tap();
  await (await pendingChooser).setFiles(files);
}

async function createPhoto(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    size => Object.assign(document.createElement('canvas'), size).toDataURL('image/jpeg'),
    { width, height },
  );
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1]!, 'base64') };
}

function listBitmapSizes(page: Page) {
  return page.evaluate(() =>
    [...window.preview.services.fileStore.state.get().files]
      .filter(([path]) => path.startsWith('bitmaps/'))
      .map(([, bytes]) => bytes.length),
  );
}

test('a photo is downscaled on save, and its original is removed after the Editor closes', async ({ page }) => {
  await openApp(page);
  await placeWidget(page, 'Blank');
  const photo = await createPhoto(page, 4000, 3000);
  await chooseFiles(page, 'Add bitmap', photo);
  await page.getByText('Replace picture').waitFor();
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await page.getByText('4 × 2 · Saved').waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).last().tap();

  await expect.poll(() => listBitmapSizes(page), { timeout: 15_000 }).toHaveLength(1);
  expect((await listBitmapSizes(page))[0]).toBeLessThan(photo.buffer.length / 4);
});

test('an oversized photo is refused with the limit', async ({ page }) => {
  await openApp(page);
  await placeWidget(page, 'Blank');
  await chooseFiles(page, 'Add bitmap', await createPhoto(page, 8160, 16));
  await expect(page.getByRole('alert')).toContainText('8160 pixels on its long side, and the limit is 4096');
});

test('a font from the chosen directory is counted in Settings', async ({ page }, testInfo) => {
  const directory = testInfo.outputPath('My fonts');
  mkdirSync(directory);
  copyFileSync('src/assets/fonts/Doto-Black.ttf', `${directory}/DOTS.TTF`);

  await openApp(page);
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: /^Fonts folder/ }).tap();
  await chooseFiles(page, 'Choose a folder', directory);
  await page.getByText('DOTS.TTF').waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).last().tap();
  await expect(page.getByText('8 built in · 1 of yours')).toBeVisible();
});
