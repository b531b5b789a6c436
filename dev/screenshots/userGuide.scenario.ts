import { chooseTemplate } from '../../test/flows/support/preview';
import { addCity } from './phoneSetup';
import { scenario } from './scenario';

// These follow the examples in docs/user-guide.md.

scenario('a month calendar', async ({ page, app }) => {
  await app.tap('New widget');
  await chooseTemplate(page, 'Blank');
  await app.capture('editor-blank');
  await app.tap('Add series');
  await app.tap(/^Month grid/);
  await app.capture('guide-month-grid');
  await app.tap('Position', 'tab');
  await app.fill('Y', '8');
  await app.tap('Done');
  await app.tap('Add text');
  await app.fill('Text', '{time.today:MMMM YYYY}');
  await app.fill('Size', '14');
  await app.tap('Position', 'tab');
  await app.fill('Y', '-70');
  await app.tap('Done');
  await page.getByRole('button', { name: 'No problems' }).waitFor();
  await app.capture('guide-month-calendar');
  await app.tap('Save');
  await app.tap('Add to home screen');
});

scenario('two cities', async ({ page, app }) => {
  await addCity(app, 'Lisbon', /Portugal/);
  await addCity(app, 'Oslo', /Norway/);
  await app.tap('New widget');
  await chooseTemplate(page, 'Blank');
  await app.tap('Add series');
  await app.tap(/^Forecast days/);
  await app.tap('Position', 'tab');
  await app.fill('Y', '-40');
  await app.tap('Duplicate layer');
  await app.tap('Position', 'tab');
  await app.fill('X', '0');
  await app.fill('Y', '40');
  await app.tap('Series', 'tab');
  await app.tap(/^Place:/);
  await app.capture('properties-place');
  await app.tap(/^Oslo/, 'radio');
  await app.capture('guide-forecast');
  await app.tap('Done');
  await app.tap('Save');
  await app.tap('Add to home screen');
  await app.tap('Back');
  await app.tap('Back');
  await app.capture('guide-forecast-placed');
});
