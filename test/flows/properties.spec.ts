import { expect, type Page } from '@playwright/test';
import { openApp, placeWidget, test } from './support/preview';

const getTextBox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function addTextLayer(page: Page) {
  await openApp(page);
  await placeWidget(page, 'Blank');
  await page.getByRole('button', { name: 'Add text' }).tap();
}

test('a sample is recoloured in three taps: the template, a swatch and Save', async ({ page }) => {
  await openApp(page);
  await placeWidget(page, 'Battery ring', { widthDp: 170, heightDp: 170 });
  await page.getByRole('radiogroup', { name: 'Accent' }).getByRole('radio', { name: 'Purple' }).tap();
  await expect(page.getByText(/[{$]/).filter({ visible: true })).toHaveCount(0);
  await page.getByRole('button', { name: 'Save', exact: true }).tap();

  await expect
    .poll(() => page.evaluate(() => window.preview.runtime.repositories.templates.readAll()))
    .toMatchObject([
      {
        source: 'user',
        variables: expect.arrayContaining([expect.objectContaining({ name: 'accent', value: '#FFB18CFF' })]),
      },
    ]);
});

test('a mistyped name shows an error, which one tap fixes', async ({ page }) => {
  await addTextLayer(page);
  await getTextBox(page, 'Show when').pressSequentially('{batt.pc} > 15');
  await expect(page.getByRole('alert')).toHaveText('There is no value called batt.pc');

  await page.getByRole('button', { name: 'Use batt.pct' }).tap();
  await expect(getTextBox(page, 'Show when')).toHaveValue('{batt.pct} > 15');
  await expect(page.getByText('Currently shown')).toBeVisible();
});

test('typing, keys and completions all continue at the cursor', async ({ page }) => {
  await addTextLayer(page);
  await getTextBox(page, 'Text').fill('At  now');
  for (let pressCount = 0; pressCount < ' now'.length; pressCount++) await page.keyboard.press('ArrowLeft');
  await page.getByRole('button', { name: 'Insert {' }).tap();
  await page.keyboard.type('batt.p');
  await page.getByRole('button', { name: 'Complete batt.pct' }).tap();
  await page.keyboard.type('%');

  await expect(getTextBox(page, 'Text')).toHaveValue('At {batt.pct}% now');
});

test('the font list offers the chosen font’s own weights', async ({ page }) => {
  await addTextLayer(page);
  await page.getByLabel('Font: Outfit', { exact: true }).tap();
  await page.getByLabel('Nunito', { exact: true }).tap();
  await page.getByLabel('Weight: Regular', { exact: true }).tap();

  await expect(page.getByLabel('Black', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Light', { exact: true })).toHaveCount(0);
});
