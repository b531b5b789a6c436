import NativeClipboard from '@react-native-clipboard/clipboard';
import { createClipboard } from './createClipboard';

jest.mock('@react-native-clipboard/clipboard', () => jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'));

test('copies the text', () => {
  createClipboard().copyText('app.inlay.widgets');
  expect(NativeClipboard.setString).toHaveBeenCalledWith('app.inlay.widgets');
});
