import { addCity, LONG_NAME, placeSample, updateDevice } from './phoneSetup';
import { scenario } from './scenario';

scenario('adding a place', async ({ page, app }) => {
  await app.tap('Places');
  await app.capture('places-empty');
  await app.tap('Add a place');
  await app.capture('places-suggestions');
  await app.fill('City or coordinates', 'san');
  await app.captureWithKeyboard('places-search-keyboard');
  await app.fill('City or coordinates', 'zzzz');
  await app.capture('places-no-match');
  await app.fill('City or coordinates', '59.91, 10.75');
  await app.capture('places-coordinates');
  await app.closeSheet();
  await updateDevice(page, { deniedPermissions: ['location'], permissionAnswer: 'deny' });
  await app.tap('Use current location');
  await app.capture('places-denied');
});

scenario('saved places', async ({ page, app }) => {
  await addCity(app, 'Lisbon', /Portugal/);
  await addCity(app, 'Sapporo', /Japan/);
  await placeSample(page, app, 'Five days');
  await app.tap('Places');
  await app.tap(/^Sapporo/);
  await app.capture('places-menu');
  await app.tap('Rename');
  await app.fill('Name', LONG_NAME);
  await app.tap('Rename');
  await app.capture('places-long-name');
  await app.tap(/^Lisbon/);
  await app.tap('Delete');
  await app.capture('places-delete');
});
