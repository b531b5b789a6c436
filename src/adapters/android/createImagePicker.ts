import type { ImagePicker } from '../../services/ImagePicker';
import { openTemporaryFile } from './openTemporaryFile';

function loadPicker(): typeof import('react-native-image-picker') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-image-picker');
}

export function createImagePicker(): ImagePicker {
  return {
    async pickImage() {
      // With `maxWidth`, `maxHeight` or `quality`, the library would decode the whole image before any size check.
      // Without them it copies the bytes, so transparency and EXIF survive; it converts only HEIC, to JPEG.
      const response = await loadPicker().launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
      if (response.errorCode) {
        throw new Error(`launchImageLibrary failed with errorCode "${response.errorCode}": ${response.errorMessage}`);
      }
      const [asset] = response.assets ?? [];
      return asset?.uri ? openTemporaryFile(asset.uri, asset.fileName ?? '') : null;
    },
  };
}
