import { expect } from '@playwright/test';
import { openApp, placeWidget, test } from './support/preview';

const TOO_WIDE_WHEN_FULL = '$ {batt.pct} > 99 ? "Fully charged and ready for a very long day out and about" : "OK" $';

test.use({ viewport: { width: 360, height: 640 } });

test('a problem is found, previewed and fixed on a small phone', async ({ page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const canvas = page.getByRole('img', { name: /^Widget preview/ });
  const textField = page.getByRole('textbox', { name: 'Text', exact: true });
  await openApp(page);
  await placeWidget(page, 'Blank');
  await getButton('Add text').tap();
  await textField.fill(TOO_WIDE_WHEN_FULL);
  await getButton('Done').tap();

  await getButton('1 problem').tap();
  await getButton(/edge of the widget.*Battery at 100%/).tap();
  await expect(canvas).toHaveAccessibleName(/Fully charged/);

  await getButton('Edit Text').tap();
  await textField.fill('{batt.pct}%');
  await getButton('Done').tap();
  await expect(page.getByText('No problems found')).toBeVisible();
  await getButton('Done').tap();

  await getButton('Preview').tap();
  // A tap during the opening animation would make Playwright scroll the sheet's clipped container.
  await expect(getButton('Battery: one step down')).toBeInViewport({ ratio: 1 });
  await getButton('Battery: one step down').tap();
  await expect(canvas).toHaveAccessibleName(/99%/);
  const canvasBox = (await canvas.boundingBox())!;
  const headingBox = (await page.getByRole('heading', { name: 'Preview any moment' }).boundingBox())!;
  expect(canvasBox.y + canvasBox.height).toBeLessThan(headingBox.y);

  await getButton(/Back to live$/).tap();
  await expect(canvas).toHaveAccessibleName(/72%/);
});
