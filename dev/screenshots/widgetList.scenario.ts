import { placeWidget } from '../../test/flows/support/preview';
import { addCity, OFFLINE_NETWORK, placeSample, updateBilling, updateDevice } from './phoneSetup';
import { scenario } from './scenario';

const DRAFT_STORAGE_DELAY_MS = 2000;

scenario('the Widget list', async ({ page, app }) => {
  await app.capture('list-empty');
  await addCity(app, 'Lisbon', /Portugal/);
  for (const sampleName of ['Glance', 'Paper month', 'Five days']) await placeSample(page, app, sampleName);
  await app.capture('list-free');
  await app.tap('More for Paper month');
  await app.capture('list-menu');
  await app.tap(/^Lock/);
  await app.tap(/^Unlock for/);
  await app.capture('list-paid');
  await updateBilling(page, { ownership: 'notOwned' });
  await app.tap(/^Paper month,/);
  await app.capture('list-locked-lapsed');
});

scenario('the notices of the Widget list', async ({ page, app }) => {
  await page.evaluate(() => window.preview.services.widgetHost.placeWidget());
  await app.tap('Back');
  await app.capture('list-unassigned');
  await placeWidget(page, 'Blank');
  await app.tap('Add text');
  await app.capture('editor-new-text');
  await page.waitForTimeout(DRAFT_STORAGE_DELAY_MS);
  await page.reload();
  await page.getByText('Pick up where you left off').waitFor();
  await app.capture('list-stored-draft');
});

scenario('Widget status', async ({ page, app }) => {
  await app.tap('Settings');
  await app.tap(/^Widget status/);
  await app.capture('status-empty');
  await app.tap('Back');
  await app.tap('Back');
  await updateDevice(page, { deniedPermissions: ['calendar'], network: OFFLINE_NETWORK });
  await placeSample(page, app, 'Agenda');
  await addCity(app, 'Oslo', /Norway/);
  await placeSample(page, app, 'Five days');
  await app.capture('list-denied-offline');
  await app.tap(/^2 placed/);
  await app.capture('status-denied');
  await app.scrollTo('Five days');
  await app.capture('status-offline');
});
