import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../../services/Clipboard';

export function createClipboard(): Clipboard {
  return {
    copyText: text => NativeClipboard.setString(text),
  };
}
