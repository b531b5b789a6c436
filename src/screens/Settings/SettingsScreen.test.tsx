import { screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { renderComponent } from '../../../test/support/renderComponent';
import { pressControl, pressText } from '../../../test/support/userActions';
import { SettingsScreen } from './SettingsScreen';

async function openSettings() {
  const runtime = createTestRuntime();
  await renderComponent(runtime, <SettingsScreen />);
  return runtime;
}

test('choosing units stores them', async () => {
  const { repositories } = await openSettings();
  await pressControl('radio', '°F, mph');
  await waitFor(() => expect(screen.getByRole('radio', { name: '°F, mph' })).toBeChecked());
  expect((await repositories.settings.read()).units).toBe('imperial');
});

test('choosing an update interval stores it in minutes', async () => {
  const { repositories } = await openSettings();
  await pressText('Update at most every');
  await pressControl('radio', '2 hours');
  await screen.findByText('2 hours');
  expect((await repositories.settings.read()).minIntervalMin).toBe(120);
});

test('choosing a billing day shows it in the row', async () => {
  await openSettings();
  await pressText('Data billing day');
  await pressControl('radio', '15');
  expect(await screen.findByText('Day 15 of each month')).toBeOnTheScreen();
});

test('a setting that cannot be stored keeps its value and says why', async () => {
  const { services } = await openSettings();
  services.fileStore.state.update({ isDiskFull: true });
  await pressControl('radio', '°F, mph');
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '°C, km/h' })).toBeChecked();
});
