import { Linking } from 'react-native';
import SendIntent from 'react-native-send-intent';
import type { RefreshPlan } from '../../types/refresh';
import { createScheduler } from './createScheduler';
import NativeScheduler from './specs/NativeScheduler';

jest.mock('./specs/NativeScheduler', () => ({ applyPlan: jest.fn() }));
jest.mock('react-native-send-intent', () => ({ openSettings: jest.fn() }));

test('sends the plan as JSON', async () => {
  const plan: RefreshPlan = { hasMinuteUpdates: true, nextChangeAtMs: null, events: ['battery'], isServiceEnabled: true };
  await createScheduler().applyPlan(plan);
  expect(JSON.parse(jest.mocked(NativeScheduler.applyPlan).mock.lastCall![0])).toEqual(plan);
});

test.each([
  ['batteryOptimization', 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'],
  ['exactAlarms', 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM'],
] as const)('opens the %s screen by its intent action', async (screen, expectedAction) => {
  await createScheduler().openSystemSettings(screen);
  expect(SendIntent.openSettings).toHaveBeenLastCalledWith(expectedAction);
});

test('opens the details of the app through Linking', async () => {
  await createScheduler().openSystemSettings('appDetails');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
