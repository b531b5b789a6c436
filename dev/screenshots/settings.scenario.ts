import { chooseTemplate } from '../../test/flows/support/preview';
import { updateBilling, updateDevice } from './phoneSetup';
import { scenario } from './scenario';

scenario.beforeEach(({ app }) => app.tap('Settings'));

scenario('Settings and its sheets', async ({ app }) => {
  await app.capture('settings-free');
  await app.tap(/^Update at most every/);
  await app.capture('settings-interval');
  await app.closeSheet();
  await app.tap(/^Data billing day/);
  await app.capture('settings-billing-day');
  await app.closeSheet();
  await app.tap(/^Restore purchase/);
  await app.capture('settings-nothing-to-restore');
  await app.tap('OK');
  await app.capture('settings-end');
  await app.tap(/^Credits and privacy/);
  await app.capture('credits');
  await app.tap(/^Open-source libraries/);
  await app.capture('credits-licence');
});

scenario('the paywall', async ({ page, app }) => {
  await updateBilling(page, { isReachable: false });
  await app.tap(/^Inlay Pro/);
  await app.capture('paywall-offline');
  await app.closeSheet();
  await updateBilling(page, { isReachable: true, dialogOutcome: 'failed' });
  await app.tap(/^Inlay Pro/);
  await app.capture('paywall');
  await app.tap(/^Unlock for/);
  await app.capture('paywall-failed');
  await updateBilling(page, { ownership: 'pending' });
  await app.capture('paywall-pending');
  await updateBilling(page, { ownership: 'paid' });
  await app.capture('settings-paid');
});

scenario('weather, mail and automation', async ({ page, app }) => {
  await app.tap(/^Provider/);
  await app.capture('weather');
  await app.tap(/^OpenWeather/, 'radio');
  await app.fill('OpenWeather key', 'not a key');
  await app.tap('Save key');
  await app.capture('weather-key-error');
  await app.tap('Back');
  await app.tap(/^Mail accounts/);
  await app.capture('mail-empty');
  await app.tap(/^Add a Gmail account/);
  await app.capture('mail-account');
  await app.tap(/^Choose labels/);
  await app.capture('mail-labels');
  await app.tap('Done');
  await app.tap('Back');
  await app.tap(/^Automation/);
  await app.capture('automation-off');
  await app.tap('Receive variables', 'switch');
  await app.capture('automation-on');
  await page.evaluate(() => window.preview.services.automation.sendVariable('steps', '8421'));
  await page.getByText('8421').waitFor();
  await app.tap('Broadcast', 'radio');
  await app.capture('automation-received');
});

scenario('the lock screen and Lawnchair', async ({ page, app }) => {
  await app.tap(/^Lock screen/);
  await app.capture('lock-screen-off');
  await updateDevice(page, { deniedPermissions: ['postNotifications'], permissionAnswer: 'deny' });
  await app.tap('Show on the lock screen', 'switch');
  await app.capture('lock-screen-denied');
  await updateDevice(page, { permissionAnswer: 'allow' });
  await app.tap('Show on the lock screen', 'switch');
  await chooseTemplate(page, 'Word clock');
  await page.getByRole('tab', { name: 'Layers' }).waitFor();
  await app.tap('Back');
  await app.capture('lock-screen-on');
  await app.tap('Back');
  await app.tap(/^Lawnchair/);
  await app.capture('lawnchair');
});

scenario('fonts and icon sets', async ({ app }) => {
  await app.tap(/^Fonts folder/);
  await app.capture('fonts');
  await app.tap('Back');
  await app.tap(/^Icon sets/);
  await app.capture('icon-sets');
  await app.tap(/, Weather$/);
  await app.capture('icon-set-built-in');
  await app.tap('Duplicate to edit');
  await app.capture('icon-set-own');
  await app.tap('More options');
  await app.capture('icon-set-menu');
  await app.tap('Rename');
  await app.capture('rename');
  await app.fill('Name', '');
  await app.tap('Rename');
  await app.captureWithKeyboard('rename-error-keyboard');
});
