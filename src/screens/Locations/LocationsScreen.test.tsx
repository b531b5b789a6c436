import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { storeWeatherCache } from '../../../dev/fakes/storeWeatherState';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { OSLO, readLocations, TOKYO } from '../../../test/support/locations';
import { placeText } from '../../../test/support/placedWidgets';
import { renderComponent } from '../../../test/support/renderComponent';
import { pressText, typeText } from '../../../test/support/userActions';
import { requestCurrentLocation } from '../../tasks/locations/currentLocation';
import { addLocation } from '../../tasks/locations/savedLocations';
import { LocationsScreen } from './LocationsScreen';

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime({ nowUtc: '2027-01-10T18:00:00Z', timeZone: 'Europe/London' });
});

const renderLocations = () => renderComponent(runtime, <LocationsScreen />);
const expectLocations = (expectedLocations: object[]) =>
  waitFor(async () => expect(await readLocations(runtime)).toMatchObject(expectedLocations));

function storeOsloWeather(fetchedAt: string) {
  const current = { tempC: 20, code: 800, humidity: 50, windKph: 5 };
  return storeWeatherCache(runtime.repositories, {
    locationId: 'loc1',
    provider: 'metno',
    fetchedAt,
    current,
    daily: [],
  });
}

test('shows the next step when there are no locations', async () => {
  await renderLocations();
  expect(screen.getByText('No places yet')).toBeOnTheScreen();
});

test('lists a location added by search', async () => {
  await renderLocations();
  await pressText('Add a place');
  await typeText('City or coordinates', 'sao paulo');
  await pressText('São Paulo');
  expect(await screen.findByText('loc1')).toBeOnTheScreen();
});

test('shows "Location off" on a current location whose permission was revoked', async () => {
  await requestCurrentLocation(runtime);
  runtime.device.update({ deniedPermissions: ['location'] });
  await renderLocations();
  expect(await screen.findByText('Location off')).toBeOnTheScreen();
});

describe('after a refused permission', () => {
  beforeEach(async () => {
    runtime.device.update({ deniedPermissions: ['location'], permissionAnswer: 'deny' });
    await requestCurrentLocation(runtime);
    await renderLocations();
  });

  test('"Try again" finds the position once it is allowed', async () => {
    runtime.device.update({ permissionAnswer: 'allow' });
    await pressText('Try again');
    await screen.findByText('London');
    await waitFor(() => expect(screen.queryByText('Location off')).toBeNull());
  });

  test('the entry can be removed', async () => {
    await fireEventAsync.press(screen.getByLabelText('Remove current location'));
    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
  });
});

describe('with saved locations', () => {
  beforeEach(async () => {
    await addLocation(runtime, OSLO);
    await addLocation(runtime, TOKYO);
  });

  test('shows the local time, and the day if it differs', async () => {
    await renderLocations();
    expect(await screen.findByText(/^03:00 tomorrow/)).toBeOnTheScreen();
  });

  test('requests no weather', async () => {
    await renderLocations();
    await screen.findByText('Oslo');
    expect(runtime.services.weatherProviders.metno.requests).toEqual([]);
  });

  test('shows the cached temperature in the chosen units', async () => {
    await storeOsloWeather('2027-01-10T17:50:00Z');
    await runtime.repositories.settings.update(settings => ({ ...settings, units: 'imperial' }));
    await renderLocations();
    expect(await screen.findByText('68°')).toBeOnTheScreen();
  });

  test('shows the age of stale weather', async () => {
    await storeOsloWeather('2027-01-10T13:00:00Z');
    await renderLocations();
    expect(await screen.findByText(/5 h ago$/)).toBeOnTheScreen();
  });

  test('renames a location', async () => {
    await renderLocations();
    await pressText('Oslo');
    await pressText('Rename');
    await typeText('Name', ' Home ');
    await pressText('Rename');
    expect(await screen.findByText('Home')).toBeOnTheScreen();
  });

  test('changes the zone of a location', async () => {
    await renderLocations();
    await pressText('Oslo');
    await pressText('Time zone');
    await pressText('Europe / Stockholm');
    await expectLocations([{ tz: 'Europe/Stockholm' }, TOKYO]);
  });

  test('reorders without dragging', async () => {
    await renderLocations();
    await pressText('Tokyo');
    await pressText('Move up');
    await expectLocations([TOKYO, OSLO]);
  });

  test('deletes an unused location after confirmation', async () => {
    await renderLocations();
    await pressText('Tokyo');
    await pressText('Delete');
    await screen.findByText('Delete Tokyo?');
    await pressText('Delete');
    await expectLocations([OSLO]);
  });

  test('opens the menu again after the widget count failed to load', async () => {
    await renderLocations();
    await pressText('Tokyo');
    jest.spyOn(runtime.repositories.instances, 'readAll').mockRejectedValueOnce(new Error('EIO'));
    await pressText('Delete');
    await pressText('Tokyo');
    expect(screen.getByText('Move up')).toBeOnTheScreen();
  });

  test('says how many widgets prevent a deletion', async () => {
    await placeText(runtime, '{clock.loc2.now}');
    await placeText(runtime, '{sun.loc2.rise}');
    await renderLocations();
    await pressText('Tokyo');
    await pressText('Delete');
    expect(await screen.findByText('Used by 2 widgets')).toBeOnTheScreen();
  });
});
