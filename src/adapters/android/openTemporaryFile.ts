import { read, stat, unlink } from '@dr.pogodin/react-native-fs';
import { Base64 } from 'js-base64';
import type { PickedDocument } from '../../services/DocumentPicker';

/** `fileUri` is the `file://` URI of a picker's copy in the cache directory. */
export async function openTemporaryFile(fileUri: string, name: string): Promise<PickedDocument> {
  const path = decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
  const { size: byteCount } = await stat(path);
  return {
    name,
    byteCount,
    async readBytes(offset, length) {
      const availableLength = Math.min(length, byteCount - offset);
      return availableLength > 0
        ? Base64.toUint8Array(await read(path, availableLength, offset, 'base64'))
        : new Uint8Array();
    },
    release: () => unlink(path),
  };
}
