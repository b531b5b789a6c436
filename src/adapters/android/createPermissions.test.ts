import { type Permission, PermissionsAndroid, type PermissionStatus, Platform } from 'react-native';
import { createPermissions } from './createPermissions';
import NativeDeviceAccess from './specs/NativeDeviceAccess';
import NativeDeviceData from './specs/NativeDeviceData';

jest.mock('./specs/NativeDeviceAccess', () => ({
  hasSpecialAccess: jest.fn(),
  shouldShowRationale: jest.fn(),
  openSystemScreen: jest.fn(),
}));
jest.mock('./specs/NativeDeviceData', () => ({ getBuildConfiguration: jest.fn() }));

jest.useFakeTimers();

const nativeAccess = jest.mocked(NativeDeviceAccess);
const permissions = createPermissions();

/** Returns the mock of the prompt, and the set of granted Android permissions and special accesses. */
function setUpAndroid({ apiLevel = 36, hasCallLogAccess = true, answer = 'granted' as PermissionStatus, answerDelayMs = 0 } = {}) {
  const grants = new Set<string>();
  jest.resetAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest
    .mocked(NativeDeviceData.getBuildConfiguration)
    .mockReturnValue({ weatherContact: '', adUnitId: '', appVersion: '', hasCallLogAccess });
  nativeAccess.hasSpecialAccess.mockImplementation(async access => grants.has(access));
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async name => grants.has(name));
  const prompt = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async names => {
    jest.advanceTimersByTime(answerDelayMs);
    if (answer === 'granted') names.forEach(name => grants.add(name));
    return Object.fromEntries(names.map(name => [name, answer])) as Record<Permission, PermissionStatus>;
  });
  return { grants, prompt };
}

test('a permission is granted after the user accepts its prompt', async () => {
  setUpAndroid();
  expect(await permissions.isGranted('calendar')).toBe(false);
  expect(await permissions.requestPermission('calendar')).toBe(true);
});

test('a granted permission shows no prompt', async () => {
  const { grants, prompt } = setUpAndroid();
  grants.add('android.permission.READ_CALENDAR');
  await permissions.requestPermission('calendar');
  expect(prompt).not.toHaveBeenCalled();
});

test('a first refusal opens no system screen', async () => {
  setUpAndroid({ answer: 'denied' });
  expect(await permissions.requestPermission('calendar')).toBe(false);
  expect(nativeAccess.openSystemScreen).not.toHaveBeenCalled();
});

test('a dismissed first prompt opens no system screen', async () => {
  setUpAndroid({ answer: 'never_ask_again', answerDelayMs: 1500 });
  expect(await permissions.requestPermission('calendar')).toBe(false);
  expect(nativeAccess.openSystemScreen).not.toHaveBeenCalled();
});

test('a second refusal opens no system screen', async () => {
  setUpAndroid({ answer: 'never_ask_again' });
  nativeAccess.shouldShowRationale.mockResolvedValue(true);
  expect(await permissions.requestPermission('calendar')).toBe(false);
  expect(nativeAccess.openSystemScreen).not.toHaveBeenCalled();
});

test('a permission that Android no longer prompts for is granted on the app’s system screen', async () => {
  const { grants } = setUpAndroid({ answer: 'never_ask_again' });
  nativeAccess.openSystemScreen.mockImplementation(async () => void grants.add('android.permission.READ_CALENDAR'));
  expect(await permissions.requestPermission('calendar')).toBe(true);
  expect(nativeAccess.openSystemScreen).toHaveBeenCalledWith('appDetails');
});

test('special access is checked again when the user is back from its screen', async () => {
  const { grants } = setUpAndroid();
  nativeAccess.openSystemScreen.mockImplementation(async screen => void grants.add(screen));
  expect(await permissions.requestPermission('usageAccess')).toBe(true);
});

test('special access stays denied if the user comes back without granting it', async () => {
  setUpAndroid();
  expect(await permissions.requestPermission('usageAccess')).toBe(false);
});

test.each([
  ['location', 36, ['ACCESS_COARSE_LOCATION']],
  ['wifiName', 36, ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']],
  ['missedCalls', 36, ['READ_CALL_LOG']],
  ['callerName', 36, ['READ_CONTACTS']],
  ['messages', 36, ['READ_SMS']],
  ['mail', 36, ['READ_CONTENT_PROVIDER']],
  ['usageAccess', 28, ['READ_PHONE_STATE']],
  ['usageAccess', 29, []],
  ['postNotifications', 32, []],
  ['postNotifications', 33, ['POST_NOTIFICATIONS']],
] as const)('%s on API %i prompts for %j', async (permission, apiLevel, expectedNames) => {
  const { grants } = setUpAndroid({ apiLevel });
  await permissions.requestPermission(permission);
  expect([...grants].map(name => name.split('.').pop())).toEqual(expectedNames);
});

test.each(['missedCalls', 'messages'] as const)('the play flavour asks for notification access for %s', async permission => {
  const { prompt } = setUpAndroid({ hasCallLogAccess: false });
  await permissions.requestPermission(permission);
  expect(prompt).not.toHaveBeenCalled();
  expect(nativeAccess.openSystemScreen).toHaveBeenCalledWith('notificationAccess');
});

test('the play flavour never prompts for contacts', async () => {
  const { prompt } = setUpAndroid({ hasCallLogAccess: false });
  await permissions.requestPermission('callerName');
  expect(prompt).not.toHaveBeenCalled();
});
