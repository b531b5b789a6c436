/* eslint-disable @typescript-eslint/no-require-imports -- Widget refreshes use neither native module. */
import { Base64 } from 'js-base64';
import { MAX_ASSET_FILE_BYTES } from '../../constants/assetLimits';
import type { FontDirectory } from '../../services/FontDirectory';
import type { GrantedDirectory } from '../../types/fontDirectory';
import type { Spec } from './specs/NativeFontDirectory';

function loadPicker(): typeof import('@react-native-documents/picker') {
  return require('@react-native-documents/picker');
}

function loadNativeModule(): Spec {
  return require('./specs/NativeFontDirectory').default;
}

async function pickDirectory(): Promise<GrantedDirectory | null> {
  const picker = loadPicker();
  try {
    const response = await picker.pickDirectory({ requestLongTermAccess: true });
    if (response.bookmarkStatus === 'error') {
      throw new Error(`The grant for uri "${response.uri}" could not be persisted: ${response.bookmarkError}`);
    }
    return { uri: response.uri, name: await loadNativeModule().readDirectoryName(response.uri) };
  } catch (error) {
    if (picker.isErrorWithCode(error) && error.code === picker.errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export function createFontDirectory(): FontDirectory {
  return {
    pickDirectory,
    async releaseDirectory(directoryUri) {
      await loadPicker().releaseLongTermAccess([directoryUri]);
    },
    listEntries: (directoryUri, documentId) => loadNativeModule().listEntries(directoryUri, documentId),
    async readFile(directoryUri, documentId) {
      // The extra byte lets validation detect an oversized file whose size the provider did not report.
      const base64 = await loadNativeModule().readFile(directoryUri, documentId, MAX_ASSET_FILE_BYTES + 1);
      return Base64.toUint8Array(base64);
    },
  };
}
