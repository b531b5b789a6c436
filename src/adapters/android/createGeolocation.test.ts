import NativeGeolocation from '@react-native-community/geolocation';
import { createGeolocation } from './createGeolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const getCurrentPosition = NativeGeolocation.getCurrentPosition as jest.Mock;

beforeEach(() => {
  getCurrentPosition.mockImplementation(onSuccess => onSuccess({ coords: { latitude: 59.91, longitude: 10.75 } }));
});

test('resolves to the coordinates of the fix', async () => {
  expect(await createGeolocation().readPosition()).toEqual({
    status: 'located',
    coordinates: { lat: 59.91, lon: 10.75 },
  });
});

test('asks for a coarse fix with a timeout', async () => {
  await createGeolocation().readPosition();
  expect(getCurrentPosition.mock.lastCall[2]).toMatchObject({ enableHighAccuracy: false, timeout: 20_000 });
});

test('turns off the permission prompt of the library', async () => {
  await createGeolocation().readPosition();
  expect(NativeGeolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test.each([
  ['PERMISSION_DENIED', 'off'],
  ['POSITION_UNAVAILABLE', 'off'],
  ['TIMEOUT', 'timeout'],
] as const)('reports the error %s as %s', async (errorName, expectedStatus) => {
  getCurrentPosition.mockImplementation((_, onError) => onError({ ...ERROR_CODES, code: ERROR_CODES[errorName] }));
  expect(await createGeolocation().readPosition()).toEqual({ status: expectedStatus });
});
