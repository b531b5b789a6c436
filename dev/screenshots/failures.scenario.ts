import { placeWidget } from '../../test/flows/support/preview';
import { scenario } from './scenario';

scenario('a screen that loads slowly, then fails', async ({ page, app }) => {
  await app.tap('Settings');
  await page.evaluate(() => {
    window.preview.services.automation.getConfiguration = () => new Promise(() => {});
  });
  await app.tap(/^Automation/);
  await app.capture('screen-loading');
  await app.tap('Back');
  await page.evaluate(() => {
    window.preview.services.automation.getConfiguration = () => Promise.reject(new Error('simulated read failure'));
  });
  await app.tap(/^Automation/);
  await app.capture('screen-failed');
});

scenario('a save on a full phone', async ({ page, app }) => {
  await placeWidget(page, 'Countdown', { widthDp: 170, heightDp: 170 });
  await app.tap(/^Date:/);
  await app.capture('date-picker');
  await app.closeSheet();
  await app.tap('Edit variables');
  await app.tap('Add a variable');
  await app.capture('variable-form');
  await app.closeSheet();
  await app.tap('Layers', 'tab');
  await app.tap('Add icon');
  await app.tap(/^Icon: star/i);
  await app.capture('icon-picker');
  await app.closeSheet();
  await app.tap('Style', 'tab');
  await app.tap('Colour picker');
  await app.capture('colour-picker');
  await page.evaluate(() => window.preview.services.fileStore.state.update({ isDiskFull: true }));
  await app.tap('Save');
  await app.capture('editor-save-failed');
});
