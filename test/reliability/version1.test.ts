import path from 'node:path';
import { readDirectoryFiles } from '../../dev/tools/readDirectoryFiles';
import { waitForRefresh } from '../support/createTestRuntime';
import { createWidgetRuntime, getShownText } from '../support/placedWidgets';
import { drawTemplate, fromJsonBytes } from '../support/transfer';

const FILES = readDirectoryFiles(path.join(__dirname, '../fixtures/version1'));

const DOCUMENT_PATHS = {
  batterySamples: 'battery-samples.json',
  entitlement: 'entitlement.json',
  fontDirectory: 'font-directory.json',
  hostRecords: 'host-records.json',
  locations: 'locations.json',
  mailAccounts: 'mail-accounts.json',
  settings: 'settings.json',
  widgetStatus: 'widget-status.json',
};

const COLLECTION_DIRECTORIES = {
  drafts: 'drafts',
  fonts: 'font-records',
  iconSets: 'icon-sets',
  instances: 'instances',
  templates: 'templates',
  themePackages: 'themes',
  weather: 'weather',
};

function openVersion1Phone() {
  const runtime = createWidgetRuntime({ nowUtc: '2027-01-10T10:11:00Z' });
  runtime.services.fileStore.state.update({ files: new Map(Object.entries(FILES)) });
  return runtime;
}

test.each(Object.entries(DOCUMENT_PATHS))('the %s document opens whole', async (name, filePath) => {
  expect(await openVersion1Phone().repositories[name].read()).toMatchObject(fromJsonBytes(FILES[filePath]).data);
});

test.each(Object.entries(COLLECTION_DIRECTORIES))('every record of %s opens whole', async (name, directory) => {
  const { repositories } = openVersion1Phone();
  const records = Object.keys(FILES)
    .filter(filePath => filePath.startsWith(`${directory}/`))
    .map(filePath => fromJsonBytes(FILES[filePath]).data);

  expect(records).not.toEqual([]);
  expect(await Promise.all(records.map(({ id }) => repositories[name].read(id)))).toMatchObject(records);
});

test('every template finds its fonts, bitmaps and icon sets', async () => {
  const runtime = openVersion1Phone();
  const templates = await runtime.repositories.templates.readAll();
  const drawings = await Promise.all(templates.map(template => drawTemplate(runtime, template)));
  expect(drawings.map(({ missingAssets }) => missingAssets)).toEqual([[], [], [], [], []]);
});

test('a placed widget shows its stored location, weather and units', async () => {
  const runtime = openVersion1Phone();
  const hostId = runtime.services.widgetHost.placeWidget();
  await waitForRefresh(runtime);
  expect(getShownText(runtime, hostId)).toMatch(/^Oslo 32°/);
});
