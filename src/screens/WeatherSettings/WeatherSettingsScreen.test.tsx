import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { OSLO } from '../../../test/support/locations';
import { placeText } from '../../../test/support/placedWidgets';
import { renderApp } from '../../../test/support/renderApp';
import { API_KEY } from '../../../test/support/weatherServer';
import { pressText } from '../../../test/support/userActions';
import { addLocation } from '../../tasks/locations/savedLocations';

let runtime: TestRuntime;
beforeEach(async () => {
  runtime = createTestRuntime();
  await addLocation(runtime, OSLO);
});

const expectStoredKey = (expectedKey: string) =>
  waitFor(async () => expect((await runtime.repositories.settings.read()).openWeatherMapKey).toBe(expectedKey));

async function typeKey(text: string) {
  await renderApp(runtime, 'WeatherSettings');
  await pressText('OpenWeather');
  await fireEventAsync.changeText(await screen.findByPlaceholderText('Paste your key'), text);
}

test('choosing OpenWeather asks for a key', async () => {
  await renderApp(runtime, 'WeatherSettings');
  await pressText('OpenWeather');
  expect(await screen.findByText('Key needed')).toBeOnTheScreen();
});

test('saves a pasted key without the white space around it', async () => {
  await typeKey(` ${API_KEY}\n`);
  await pressText('Save key');
  await expectStoredKey(API_KEY);
});

test('saves a typed key on leaving the screen', async () => {
  await typeKey(API_KEY);
  await fireEventAsync.press(screen.getByLabelText('Back'));
  await expectStoredKey(API_KEY);
});

test('saves a typed key on choosing another provider', async () => {
  await typeKey(API_KEY);
  await pressText('Free, with no account');
  await expectStoredKey(API_KEY);
});

test('sends no request for a new key while no widget shows weather', async () => {
  await typeKey(API_KEY);
  await pressText('Save key');
  await screen.findByText('Key saved');
  expect(runtime.services.weatherProviders.owm.requests).toEqual([]);
});

test('shows that the key was accepted', async () => {
  await placeText(runtime, '{wx.temp}');
  await typeKey(API_KEY);
  await pressText('Save key');
  expect(await screen.findByText('Key accepted')).toBeOnTheScreen();
});

test('shows that the key was refused', async () => {
  await placeText(runtime, '{wx.temp}');
  runtime.services.weatherProviders.owm.setFailure('keyRefused');
  await typeKey(API_KEY);
  await pressText('Save key');
  expect(await screen.findByText('Key refused')).toBeOnTheScreen();
});

test('shows why a location was not updated', async () => {
  runtime.services.weatherProviders.metno.setFailure('unreachable');
  await placeText(runtime, '{wx.temp}');
  await renderApp(runtime, 'WeatherSettings');
  expect(await screen.findByText('No connection · Not updated yet')).toBeOnTheScreen();
});

test('opens the link of a credit', async () => {
  const openUrl = jest.spyOn(runtime.services.actionRunner, 'openUrl');
  await renderApp(runtime, 'WeatherSettings');
  await pressText('Weather data provided by OpenWeather');
  expect(openUrl).toHaveBeenCalledWith('https://openweathermap.org/');
});
