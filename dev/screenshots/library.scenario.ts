import { strToU8, zipSync } from 'fflate';
import { chooseTemplate } from '../../test/flows/support/preview';
import { readDirectoryFiles } from '../tools/readDirectoryFiles';
import { LONG_NAME, queueFile, updateBilling } from './phoneSetup';
import { scenario } from './scenario';

const TEMPLATE_COUNT = 50;

scenario('the Template picker', async ({ page, app }) => {
  await app.tap('New widget');
  await page.getByText('Example').first().waitFor();
  await app.capture('picker-samples');
  await app.tap('Mine', 'tab');
  await app.capture('picker-mine-empty');
  await app.tap('Themes', 'tab');
  await app.capture('picker-themes-empty');
  await app.tap('Search');
  await app.fill('Search designs', 'zzzz');
  await app.captureWithKeyboard('picker-no-match-keyboard');
});

scenario('many designs, export and import', async ({ page, app }) => {
  await updateBilling(page, { ownership: 'paid' });
  await app.tap('New widget');
  await chooseTemplate(page, 'Blank');
  await app.tap('Add progress');
  await app.tap('Save');
  await app.capture('editor-saved-without-widget');
  await page.evaluate(
    async ({ count, longName }) => {
      const { templates } = window.preview.runtime.repositories;
      const [template] = await templates.readAll();
      for (let index = 1; index < count; index += 1) {
        await templates.write({ ...template!, id: `copy${index}`, name: `${longName} ${index}` });
      }
    },
    { count: TEMPLATE_COUNT, longName: LONG_NAME },
  );
  await app.tap('Done');
  await app.tap('Back');
  await app.tap('Mine', 'tab');
  await app.capture('picker-fifty-designs');
  await page
    .getByRole('button', { name: /^More for Kitchen/ })
    .first()
    .tap();
  await app.capture('picker-menu-long-name');
  await app.tap('Export');
  await app.capture('picker-exported');
  await page.evaluate(() => {
    const { documentPicker } = window.preview.services;
    documentPicker.queueFile(documentPicker.savedFiles[0]!);
  });
  await app.tap('Import a design');
  await app.capture('import-review');
  await app.closeSheet();
  await queueFile(page, 'notes.txt', strToU8('Shopping list'));
  await app.tap('Import a design');
  await app.capture('import-refused');
  await app.closeSheet();
  await app.tap('Back');
  await app.tap('Settings');
  await app.tap(/^Export a design/);
  await app.capture('export-list');
  await app.closeSheet();
  await app.tap(/^Theme packages/);
  await app.tap(/^Create a theme/);
  await app.capture('theme-create');
});

scenario('themes', async ({ page, app }) => {
  await app.tap('Themes');
  await app.tap(/^Unlock for/);
  await app.capture('themes-empty');
  await queueFile(page, 'sunset-drive.zip', zipSync(readDirectoryFiles('dev/exampleTheme')));
  await app.tap('Install from a file');
  await app.capture('theme-review');
  await app.tap(/^Install/);
  await app.capture('themes-installed');
  await app.tap(/^Sunset Drive/);
  await app.capture('theme-detail');
  await app.tap('Theme options');
  await app.capture('theme-menu');
  await app.closeSheet();
  await app.tap('Back');
  await updateBilling(page, { ownership: 'notOwned' });
  await app.capture('themes-lapsed');
});
