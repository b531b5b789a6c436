import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { createTestRuntime, unlockPro } from '../../../test/support/createTestRuntime';
import { OSLO, TOKYO } from '../../../test/support/locations';
import { renderComponent } from '../../../test/support/renderComponent';
import { createTemplate } from '../../../test/support/templates';
import { toJsonBytes } from '../../../test/support/transfer';
import { pressButton, pressControl } from '../../../test/support/userActions';
import { addLocation } from '../../tasks/locations/savedLocations';
import { SharingSection } from './SharingSection';

const createTextFile = (text, layerChanges = {}) =>
  toJsonBytes(createTemplate([{ id: 'text', kind: 'text', props: { text }, ...layerChanges }]));

async function renderSection(runtime = createTestRuntime()) {
  await unlockPro(runtime);
  await renderComponent(runtime, <SharingSection />);
  return runtime;
}

async function chooseFile(bytes, runtime = createTestRuntime()) {
  runtime.services.documentPicker.queueFile({ name: 'Design.JSON', bytes });
  await renderSection(runtime);
  await pressButton(/^Import a design/);
  return runtime;
}

test('an invalid file shows "Not a template file"', async () => {
  await chooseFile(strToU8('Shopping list'));
  expect(screen.getByText('Not a template file')).toBeOnTheScreen();
});

test('the review lists the tap actions', async () => {
  await chooseFile(createTextFile('Lights', { tapAction: { type: 'automationTask', target: 'Lights off' } }));
  expect(screen.getByText('Run the task “Lights off”')).toBeOnTheScreen();
});

test('the review lists the permissions', async () => {
  await chooseFile(createTextFile('{until:cal.next}'));
  expect(screen.getByText('Calendar')).toBeOnTheScreen();
});

test('cancelling the review stores nothing', async () => {
  const runtime = await chooseFile(createTextFile('Hello'));
  await pressButton('Cancel');
  expect(await runtime.repositories.templates.readAll()).toEqual([]);
});

test('an imported location becomes the saved one that the user chooses', async () => {
  const runtime = createTestRuntime();
  await addLocation(runtime, OSLO);
  const tokyoId = await addLocation(runtime, TOKYO);
  await chooseFile(createTextFile('{wx.loc9.temp}'), runtime);
  await pressButton(/^Oslo/);
  await pressControl('radio', /^Tokyo/);
  await pressButton('Import');
  const [template] = await runtime.repositories.templates.readAll();
  expect(template.layers[0].props.text).toBe(`{wx.${tokyoId}.temp}`);
});

test('a file cannot be imported while one of its locations is not chosen', async () => {
  await chooseFile(createTextFile('{wx.loc9.temp}'));
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('after a full disk, the review stays open for another attempt', async () => {
  const runtime = await chooseFile(createTextFile('Hello'));
  runtime.services.fileStore.state.update({ isDiskFull: true });
  await pressButton('Import');
  screen.getByText(/out of space/);
  runtime.services.fileStore.state.update({ isDiskFull: false });
  await pressButton('Import');
  expect(screen.getByText('Imported “Test”')).toBeOnTheScreen();
});

test('the chosen template is exported under its name', async () => {
  const runtime = createTestRuntime();
  await runtime.repositories.templates.write(createTemplate([], { name: 'Kitchen' }));
  await renderSection(runtime);
  await pressButton(/^Export a design/);
  await pressButton(/Kitchen/);
  expect(runtime.services.documentPicker.savedFiles).toMatchObject([{ name: 'Kitchen.json' }]);
});
