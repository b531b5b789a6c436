import { act, screen } from '@testing-library/react-native';
import { addLocation } from '../../src/tasks/locations/savedLocations';
import { createTestRuntime } from '../support/createTestRuntime';
import { OSLO } from '../support/locations';
import { advanceMinutes, getShownText, placeText } from '../support/placedWidgets';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

test('with location denied, the entry shows "Location off" and saved locations still render', async () => {
  const runtime = createTestRuntime({ deniedPermissions: ['location'], permissionAnswer: 'deny' });
  await addLocation(runtime, OSLO);
  const hostId = await placeText(runtime, '{wx.loc1.name} {wx.loc1.temp:0}°, here {wx.current.temp:0}°');
  await renderApp(runtime, 'Locations');

  await pressButton('Use current location');

  expect(await screen.findByText('Location off')).toBeOnTheScreen();
  expect(screen.getByText('Oslo')).toBeOnTheScreen();
  await act(() => advanceMinutes(runtime, 30));
  expect(getShownText(runtime, hostId)).toMatch(/^Oslo -?\d+°, here --°$/);
});
