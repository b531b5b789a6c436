import { expect } from '@playwright/test';
import { NOTIFICATION_HOST_ID } from '../../src/constants/hostIds';
import { chooseTemplate, openApp, test } from './support/preview';

test('the switch in Settings leads to a template on the lock screen', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('switch', { name: 'Lock screen' }).tap();
  await chooseTemplate(page, 'Battery ring');

  const readShownText = () =>
    page.evaluate(
      hostId => window.preview.services.widgetHost.getWidget(hostId).frame?.description,
      NOTIFICATION_HOST_ID,
    );
  await expect.poll(readShownText).toContain('72');
});
