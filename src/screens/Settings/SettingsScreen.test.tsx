import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { renderComponent } from '../../../test/support/renderComponent';
import { SettingsScreen } from './SettingsScreen';

async function openSettings() {
  const runtime = createTestRuntime();
  await renderComponent(runtime, <SettingsScreen />);
  return runtime;
}

const pressOption = async name => fireEvent.press(await screen.findByRole('radio', { name }));

test('choosing units stores them', async () => {
  const { repositories } = await openSettings();
  await pressOption('°F, mph');
  await waitFor(() => expect(screen.getByRole('radio', { name: '°F, mph' })).toBeChecked());
  expect((await repositories.settings.read()).units).toBe('imperial');
});

test('choosing an update interval stores it in minutes', async () => {
  const { repositories } = await openSettings();
  fireEvent.press(screen.getByText('Update at most every'));
  await pressOption('2 hours');
  await screen.findByText('2 hours');
  expect((await repositories.settings.read()).minIntervalMin).toBe(120);
});

test('choosing a billing day shows it in the row', async () => {
  await openSettings();
  fireEvent.press(screen.getByText('Data billing day'));
  await pressOption('15');
  expect(await screen.findByText('Day 15 of each month')).toBeOnTheScreen();
});

test('a setting that cannot be stored keeps its value and says why', async () => {
  const { services } = await openSettings();
  services.fileStore.state.update({ isDiskFull: true });
  await pressOption('°F, mph');
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '°C, km/h' })).toBeChecked();
});
