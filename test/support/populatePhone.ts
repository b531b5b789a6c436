import { BUNDLED_ICON_SETS } from '../../src/engine/icons/bundledIconSets';
import { duplicateIconSet, setIconImage } from '../../src/tasks/assets/iconSetEdits';
import { chooseFontDirectory } from '../../src/tasks/assets/scanFontDirectory';
import { purchasePro } from '../../src/tasks/billing/entitlement';
import { getDraftId } from '../../src/tasks/drafts/storedDrafts';
import { addLocation } from '../../src/tasks/locations/savedLocations';
import { addGmailAccount } from '../../src/tasks/mail/addGmailAccount';
import { addBitmap, createImageFile, readFontFile } from './assetFiles';
import { waitForRefresh, type TestRuntime } from './createTestRuntime';
import { placeTemplate } from './placeTemplate';
import { createTemplate } from './templates';
import { findTemplate, installFile } from './transfer';

/**
 * Uses every feature that stores data. Widget 1 shows the user template `kitchen`, which has the user's own font,
 * bitmap and icon set; widget 2 shows a template of the example theme.
 */
export async function populatePhone(runtime: TestRuntime) {
  const { services, repositories } = runtime;
  await purchasePro(runtime);
  await repositories.settings.update(settings => ({ ...settings, units: 'imperial', billingDay: 15 }));
  await addLocation(runtime, { name: 'Oslo', lat: 59.91, lon: 10.75, tz: 'Europe/Oslo' });
  await addGmailAccount(runtime);

  services.fontDirectory.queueDirectory({
    name: 'Fonts',
    files: [{ name: 'Bebas.ttf', bytes: readFontFile('BebasNeue-Regular') }],
  });
  await chooseFontDirectory(runtime);
  const [font] = await repositories.fonts.readAll();
  const iconSet = await duplicateIconSet(
    runtime,
    BUNDLED_ICON_SETS.find(({ mode }) => mode === 'battery')!,
  );
  await setIconImage(runtime, iconSet.id, Object.keys(iconSet.map)[0], createImageFile('PNG', 6, 6));

  const template = createTemplate(
    [
      { id: 'photo', kind: 'bitmap', props: { file: await addBitmap(runtime) } },
      { id: 'level', kind: 'icon', props: { set: iconSet.id, mode: 'battery', binding: '{batt.pct}' } },
      {
        id: 'label',
        kind: 'text',
        props: { text: '{wx.name} {wx.temp:0}° {batt.remainingTime}', font: font.id, size: 10 },
      },
    ],
    { id: 'kitchen', name: 'Kitchen' },
  );
  await placeTemplate(runtime, template);
  await repositories.drafts.write({
    id: getDraftId({ templateId: template.id, hostId: 1 }),
    templateId: template.id,
    hostId: 1,
    draft: { template: { ...template, name: 'Pantry' }, tapAction: null, locked: false },
    updatedAtMs: services.clock.getNowMs(),
  });

  await installFile(runtime);
  await placeTemplate(runtime, await findTemplate(runtime, 'Horizon'));
  await waitForRefresh(runtime);
}
