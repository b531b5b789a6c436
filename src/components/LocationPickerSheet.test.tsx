import { screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime, type TestRuntime } from '../../test/support/createTestRuntime';
import { OSLO, readLocations, TOKYO } from '../../test/support/locations';
import { renderComponent } from '../../test/support/renderComponent';
import { pressText, typeText } from '../../test/support/userActions';
import { addLocation } from '../tasks/locations/savedLocations';
import { LocationPickerSheet } from './LocationPickerSheet';

const onSelect = jest.fn();
let runtime: TestRuntime;
beforeEach(() => {
  onSelect.mockClear();
  runtime = createTestRuntime({ timeZone: 'Europe/Berlin' });
});

const renderSheet = (selectedLocationId?: string) =>
  renderComponent(
    runtime,
    <LocationPickerSheet
      title="Place"
      selectedLocationId={selectedLocationId}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );
const typeQuery = (query: string) => typeText('City or coordinates', query);

async function readSelectedLocation() {
  await waitFor(() => expect(onSelect).toHaveBeenCalled());
  return (await readLocations(runtime)).find(location => location.id === onSelect.mock.lastCall[0]);
}

test('suggests the city of the device zone', async () => {
  await renderSheet();
  await pressText('Berlin');
  expect(await readSelectedLocation()).toMatchObject({ name: 'Berlin', tz: 'Europe/Berlin' });
});

test('marks the selected location', async () => {
  await addLocation(runtime, OSLO);
  await addLocation(runtime, TOKYO);
  await renderSheet('loc2');
  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/Tokyo/);
});

test('selects a saved location', async () => {
  await addLocation(runtime, OSLO);
  await renderSheet();
  await pressText('Oslo');
  expect(onSelect).toHaveBeenCalledWith('loc1');
});

test('adds typed coordinates with the looked-up zone and the typed name', async () => {
  await renderSheet();
  await typeQuery('48,85; 2,35');
  await typeText('Name', 'Studio');
  await pressText('Add this place');
  expect(await readSelectedLocation()).toMatchObject({ name: 'Studio', lat: 48.85, lon: 2.35, tz: 'Europe/Paris' });
});

test('corrects the looked-up zone before adding', async () => {
  await renderSheet();
  await typeQuery('48.85, 2.35');
  await pressText('Europe / Paris');
  await pressText('Europe / Brussels');
  await pressText('Add this place');
  expect(await readSelectedLocation()).toMatchObject({ tz: 'Europe/Brussels' });
});

test('explains coordinates that are out of range', async () => {
  await renderSheet();
  await typeQuery('139.69, 35.69');
  expect(await screen.findByText(/Latitude comes first/)).toBeOnTheScreen();
});

test('points to coordinates when no city matches', async () => {
  await renderSheet();
  await typeQuery('Little Snoring');
  expect(await screen.findByText(/For anywhere else, type its coordinates/)).toBeOnTheScreen();
});

test('selects the current location', async () => {
  await renderSheet();
  await pressText('Use current location');
  expect(await readSelectedLocation()).toMatchObject({ isCurrent: true });
});

test('stays open with "Location off" when the permission is refused', async () => {
  runtime.device.update({ deniedPermissions: ['location'], permissionAnswer: 'deny' });
  await renderSheet();
  await pressText('Use current location');
  expect(await screen.findByText('Location off')).toBeOnTheScreen();
  expect(onSelect).not.toHaveBeenCalled();
});

test('shows a failed save', async () => {
  await renderSheet();
  jest.spyOn(runtime.services.fileStore, 'writeText').mockRejectedValue(new Error('ENOSPC'));
  await pressText('Berlin');
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});
