import { strFromU8 } from 'fflate';
import { getSampleTemplate } from '../../src/storage/sampleTemplates';
import { setIconImage } from '../../src/tasks/assets/iconSetEdits';
import { removeUnusedAssets } from '../../src/tasks/assets/removeUnusedAssets';
import { scanFontDirectory } from '../../src/tasks/assets/scanFontDirectory';
import { addLocation } from '../../src/tasks/locations/savedLocations';
import { readTemplate } from '../../src/tasks/templates/readTemplate';
import { saveDraft } from '../../src/tasks/templates/saveDraft';
import { duplicateTemplate, renameTemplate } from '../../src/tasks/templates/templateLibrary';
import { removeTheme } from '../../src/tasks/themes/removeTheme';
import { assignTemplate } from '../../src/tasks/widgets/assignTemplate';
import { addBitmap, createImageFile, readFontFile } from '../support/assetFiles';
import { restartRuntime, waitForRefresh, type TestRuntime } from '../support/createTestRuntime';
import { createWidgetRuntime } from '../support/placedWidgets';
import { failFileStore } from '../support/failFileStore';
import { populatePhone } from '../support/populatePhone';
import { createTemplate } from '../support/templates';
import { drawTemplate, EXAMPLE_THEME_ID, importFile, installFile, toJsonBytes } from '../support/transfer';

// Each run of an operation must assign the same ids, so that its records can be compared.
let mockIdCount = 0;
jest.mock('../../src/utils/createId', () => ({ createId: () => `id${mockIdCount++}` }));

/** Counters that every refresh rewrites. They are checked for damage only. */
const BOOKKEEPING_PATTERN = /^(widget-status|host-records|battery-samples)\.json$/;

async function saveWithLock(runtime: TestRuntime, templateId: string) {
  const template = { ...(await readTemplate(runtime.repositories, templateId)), name: 'Changed' };
  const draft = { template, locked: true, tapAction: { type: 'openCalendar', target: '' } };
  await saveDraft(runtime, { target: { templateId, hostId: 1 }, draft, copyId: 'copy', screenDensity: 1 });
}

const OPERATIONS: Record<string, (runtime: TestRuntime) => Promise<unknown>> = {
  'changing a setting': ({ repositories }) =>
    repositories.settings.update(settings => ({ ...settings, billingDay: 3 })),
  'adding a location': runtime => addLocation(runtime, { name: 'Lima', lat: -12, lon: -77, tz: 'America/Lima' }),
  'saving a user template': runtime => saveWithLock(runtime, 'kitchen'),
  'saving a copy of a sample': runtime => saveWithLock(runtime, 'battery-ring'),
  'assigning a template': runtime => assignTemplate(runtime, 1, 'battery-ring'),
  'duplicating a template': runtime => duplicateTemplate(runtime, getSampleTemplate('battery-ring')),
  'renaming a template': runtime => renameTemplate(runtime, 'kitchen', 'Hall'),
  'importing a template': runtime => importFile(runtime, toJsonBytes(createTemplate([]))),
  'updating a theme package': runtime => installFile(runtime),
  'removing a theme package': runtime => removeTheme(runtime, EXAMPLE_THEME_ID),
  async 'changing an icon to an image'(runtime) {
    const { id, map } = (await runtime.repositories.iconSets.readAll()).find(({ origin }) => origin === 'user');
    await setIconImage(runtime, id, Object.keys(map)[1], createImageFile('PNG', 5, 5));
  },
  async 'scanning the font directory'(runtime) {
    runtime.services.fontDirectory.writeFile('Doto.ttf', readFontFile('Doto-Regular'));
    await scanFontDirectory(runtime);
  },
  async 'removing an unused bitmap'(runtime) {
    await addBitmap(runtime, createImageFile('PNG', 3, 3));
    await removeUnusedAssets(runtime);
  },
  async 'removing a widget'(runtime) {
    runtime.services.widgetHost.removeWidget(1);
    await waitForRefresh(runtime);
  },
  async 'updating the weather'(runtime) {
    runtime.services.clock.advanceTime(2 * 3_600_000);
    await waitForRefresh(runtime);
  },
};

const populatedPhone = createWidgetRuntime();
beforeAll(() => populatePhone(populatedPhone));

function clonePhone() {
  const phone = createWidgetRuntime();
  const { fileStore, widgetHost, scheduler, fontDirectory } = populatedPhone.services;
  phone.services.fileStore.state.update({ files: new Map(fileStore.state.get().files) });
  phone.services.widgetHost.state.update(widgetHost.state.get());
  phone.services.scheduler.state.update(scheduler.state.get());
  phone.services.fontDirectory.state.update(fontDirectory.state.get());
  mockIdCount = 1000;
  return phone;
}

function readRecords({ services }: TestRuntime) {
  const files = [...services.fileStore.state.get().files];
  const records = files.filter(([path]) => path.endsWith('.json') && !BOOKKEEPING_PATTERN.test(path));
  return new Map(records.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

async function expectUsableAfterRestart(phone: TestRuntime) {
  const restarted = restartRuntime(phone);
  const { faults, ...repositories } = restarted.repositories;
  await Promise.all(Object.values(repositories).map(repository => repository.readAll?.() ?? repository.read()));
  expect(faults.listFaults()).toEqual([]);

  for (const { templateId } of await repositories.instances.readAll()) {
    const template = await readTemplate(restarted.repositories, templateId);
    expect((await drawTemplate(restarted, template)).missingAssets).toEqual([]);
  }
  restarted.renderer.releaseAssets([]);
}

describe.each(['processDeath', 'fullDisk'] as const)('after %s at any step', failure => {
  test.each(Object.entries(OPERATIONS))('of %s, each record is the old or the new version', async (_, runOperation) => {
    const oldRecords = readRecords(populatedPhone);
    const completedPhone = clonePhone();
    const { countSteps } = failFileStore(completedPhone.services.fileStore, failure, Infinity);
    await runOperation(completedPhone);
    const newRecords = readRecords(completedPhone);
    expect(countSteps()).toBeGreaterThan(0);

    for (let failingStep = 0; failingStep < countSteps(); failingStep++) {
      const phone = clonePhone();
      const { restore } = failFileStore(phone.services.fileStore, failure, failingStep);
      await Promise.allSettled([runOperation(phone)]);
      await waitForRefresh(phone);
      phone.renderer.releaseAssets([]);
      restore();

      const records = readRecords(phone);
      for (const path of new Set([...oldRecords.keys(), ...records.keys()])) {
        expect([oldRecords.get(path), newRecords.get(path)]).toContain(records.get(path));
      }
      await expectUsableAfterRestart(phone);
    }
  });
});
