import { expect, type Page } from '@playwright/test';
import { chooseTemplate, test, waitForApp } from './support/preview';

const PURPLE_RGB = [0xb1, 0x8c, 0xff];

const getApp = (page: Page) => page.frameLocator('iframe');
const getWidget = (page: Page) => page.getByRole('region', { name: 'Home screen' }).locator('.widget');

async function openPreview(page: Page) {
  await page.goto('/');
  await waitForApp(getApp(page));
  await page.getByLabel('Clock runs').uncheck();
}

function hasPurplePixel(page: Page) {
  return getWidget(page)
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement, rgb) => {
      const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
      return data.some((_, index) => index % 4 === 0 && rgb.every((value, offset) => data[index + offset] === value));
    }, PURPLE_RGB);
}

test('a placed sample is edited, follows the clock and the battery, and survives a reload', async ({ page }) => {
  const app = getApp(page);
  await openPreview(page);

  await test.step('place a sample', async () => {
    await page.getByRole('button', { name: '4 × 2' }).tap();
    await chooseTemplate(app, 'Glance');
    await app.getByRole('button', { name: /London/ }).tap();
  });

  await test.step('change its colour, add the battery level and save', async () => {
    await app.getByRole('radiogroup', { name: 'Accent' }).getByRole('radio', { name: 'Purple' }).tap();
    await app.getByRole('tab', { name: 'Layers' }).tap();
    await app.getByRole('button', { name: 'Add text' }).tap();
    await app.getByRole('textbox', { name: 'Text', exact: true }).fill('Battery {batt.pct}%');
    await app.getByRole('button', { name: 'Save', exact: true }).tap();
    await expect(getWidget(page)).toHaveAccessibleName(/Battery 72%/);
    await expect.poll(() => hasPurplePixel(page)).toBe(true);
  });

  await test.step('the frame follows the clock and the battery', async () => {
    await page.getByRole('button', { name: '+1 h' }).tap();
    await page.getByLabel(/^Battery \d+%$/).fill('40');
    await expect(getWidget(page)).toHaveAccessibleName(/10:41.*Battery 40%/);
  });

  await test.step('everything is still there after a reload', async () => {
    await openPreview(page);
    await expect(app.getByRole('button', { name: /^Glance, 4 × 2/ })).toBeVisible();
    await page.getByLabel(/^Battery \d+%$/).fill('39');
    await expect(getWidget(page)).toHaveAccessibleName(/Battery 39%/);
    await expect.poll(() => hasPurplePixel(page)).toBe(true);
  });
});
