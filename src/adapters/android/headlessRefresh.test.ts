/* eslint-disable @typescript-eslint/no-require-imports -- A mock factory cannot use imports. */
import { AppRegistry } from 'react-native';
import { createTextWidgetTemplate } from '../../../test/support/placedWidgets';

// Each mock records that its module was evaluated.
const mockLoadedModules = [];
jest.mock('react-native-iap', () => void mockLoadedModules.push('react-native-iap'));
jest.mock('react-native-google-mobile-ads', () => void mockLoadedModules.push('react-native-google-mobile-ads'));
jest.mock('@react-navigation/native', () => void mockLoadedModules.push('@react-navigation/native'));
jest.mock('react-redux', () => void mockLoadedModules.push('react-redux'));
jest.mock('../../App', () => void mockLoadedModules.push('App'));
jest.mock('../../components/AppText', () => void mockLoadedModules.push('AppText'));

// The native side: one placed widget, and the files of its instance and template.
const mockFiles = new Map();
const mockPublishFrame = jest.fn(async () => true);
jest.mock('@shopify/react-native-skia', () => ({
  Skia: require('../../../dev/fakes/createSkia').createSkia(global.CanvasKit),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '',
  exists: async path => [...mockFiles.keys()].some(filePath => filePath.startsWith(path)),
  readFile: async path => mockFiles.get(path),
  readDir: async directory =>
    [...mockFiles.keys()]
      .filter(path => path.startsWith(directory))
      .map(path => ({ name: path.split('/').pop(), isFile: () => true })),
  readFileAssets: async path => require('node:fs').readFileSync(`src/assets/${path}`, 'base64'),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('react-native-send-intent', () => ({}));
jest.mock('./specs/NativeActionRunner', () => ({}));
jest.mock('./specs/NativeAutomation', () => ({}));
jest.mock('./specs/NativeDeviceAccess', () => ({}));
jest.mock('./specs/NativeDurableFiles', () => ({ writeFile: async () => {}, renameFile: async () => {} }));
jest.mock('./specs/NativeScheduler', () => ({ applyPlan: async () => {}, isScreenOn: async () => true }));
jest.mock('./specs/NativeDeviceData', () => ({
  getBuildConfiguration: () => ({ appVersion: '1.0', adUnitId: 'unit-1', weatherContact: 'owner@example.com' }),
  readEnvironment: async () => ({ timeZone: 'UTC', locale: 'en-GB', is24Hour: true, isDarkMode: false }),
}));
jest.mock('./specs/NativeWidgetHost', () => ({
  listWidgets: async () => [{ hostId: 1, surface: 'home', density: 1, sizes: [{ widthDp: 200, heightDp: 100 }] }],
  listHostChanges: async () => [],
  acknowledgeHostChanges: async () => {},
  publishFrame: mockPublishFrame,
}));

function storeFile(path, data) {
  mockFiles.set(`/data/${path}`, JSON.stringify({ version: 1, data }));
}

test('the entry point refreshes a widget without loading a screen, navigation, ads or billing', async () => {
  storeFile('templates/greeting.json', createTextWidgetTemplate('Hello', { id: 'greeting' }));
  storeFile('instances/first.json', {
    id: 'first',
    hostId: 1,
    templateId: 'greeting',
    widthDp: 200,
    heightDp: 100,
    surface: 'home',
    locked: false,
    tapAction: null,
    createdAt: '2027-01-10T09:41:00.000Z',
  });
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  require('../../../index');
  const [[, getTask]] = registerHeadlessTask.mock.calls;
  await getTask()({ reasons: ['user'], forcedHostIds: [], isNetworkAllowed: false });

  expect(mockPublishFrame).toHaveBeenCalledWith(1, expect.stringContaining('"description":"Hello"'));
  expect(mockLoadedModules).toEqual([]);
});
