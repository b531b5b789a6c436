import SendIntent from 'react-native-send-intent';
import { createActionRunner } from './createActionRunner';
import NativeActionRunner from './specs/NativeActionRunner';

jest.mock('react-native-send-intent', () => ({ openApp: jest.fn(async packageName => packageName === 'org.example') }));
jest.mock('./specs/NativeActionRunner', () => ({
  readAppIcon: jest.fn(async packageName => (packageName === 'org.example' ? 'cG5n' : null)),
  openCalendar: jest.fn(),
  runAutomationTask: jest.fn(),
  requestRefresh: jest.fn(),
}));

const nativeModule = jest.mocked(NativeActionRunner);
const actionRunner = createActionRunner();

test('opens an installed app', async () => {
  expect(await actionRunner.runAction({ type: 'openApp', target: 'org.example' })).toBe('started');
  expect(SendIntent.openApp).toHaveBeenCalledWith('org.example', {});
});

test('reports an app that is not installed', async () => {
  expect(await actionRunner.runAction({ type: 'openApp', target: 'org.removed' })).toBe('targetMissing');
});

test('reports a device without a calendar app', async () => {
  nativeModule.openCalendar.mockResolvedValue(false);
  expect(await actionRunner.runAction({ type: 'openCalendar', target: '' })).toBe('targetMissing');
});

test('sends the name of an automation task', async () => {
  nativeModule.runAutomationTask.mockResolvedValue(true);
  expect(await actionRunner.runAction({ type: 'automationTask', target: 'Lights off' })).toBe('started');
  expect(nativeModule.runAutomationTask).toHaveBeenCalledWith('Lights off');
});

test('requests a refresh', async () => {
  expect(await actionRunner.runAction({ type: 'refresh', target: '' })).toBe('started');
  expect(nativeModule.requestRefresh).toHaveBeenCalledTimes(1);
});

test('returns an icon as a data URI', async () => {
  expect(await actionRunner.readAppIcon('org.example')).toBe('data:image/png;base64,cG5n');
});

test('returns no icon for an app that is not installed', async () => {
  expect(await actionRunner.readAppIcon('org.removed')).toBeNull();
});
