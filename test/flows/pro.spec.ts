import { expect } from '@playwright/test';
import { openApp, placeWidget, test } from './support/preview';

test('a free user buys Pro from the Tap action row, and the locked widget opens the calendar', async ({ page }) => {
  await openApp(page);
  const hostId = await placeWidget(page, 'Battery ring', { widthDp: 170, heightDp: 170 });
  await page.getByRole('tab', { name: 'Widget' }).tap();
  await page.getByRole('button', { name: 'Tap action' }).tap();
  await page.getByRole('button', { name: 'Unlock for €3.99' }).tap();
  await page.getByRole('radio', { name: 'Open the calendar' }).tap();
  await page.getByRole('button', { name: 'Lock', exact: true }).tap();
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByText('Saved. Your widget is up to date.')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  const executedActions = await page.evaluate(tappedHostId => {
    const { widgetHost } = window.preview.services;
    widgetHost.tapWidget(tappedHostId);
    return widgetHost.state.get().executedActions;
  }, hostId);

  expect(executedActions).toEqual([{ type: 'openCalendar', target: '' }]);
  await expect(page.getByText('Locked', { exact: true })).toBeVisible();
});
