import { Base64 } from 'js-base64';
import { MAX_ASSET_FILE_BYTES } from '../../constants/limits';
import type { FontDirectory } from '../../services/FontDirectory';
import type { GrantedDirectory } from '../../types/fontDirectory';
import { convertCancellationToNull, loadDocumentPicker } from './documentPickerLibrary';
import type { Spec } from './specs/NativeFontDirectory';

/** Loaded on first use, so that a widget refresh does not load it. */
function loadNativeModule(): Spec {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./specs/NativeFontDirectory').default;
}

async function pickDirectory(): Promise<GrantedDirectory | null> {
  const response = await loadDocumentPicker().pickDirectory({ requestLongTermAccess: true }).catch(convertCancellationToNull);
  if (!response) return null;
  if (response.bookmarkStatus === 'error') {
    throw new Error(`The grant for uri "${response.uri}" could not be persisted: ${response.bookmarkError}`);
  }
  return { uri: response.uri, name: await loadNativeModule().readDirectoryName(response.uri) };
}

export function createFontDirectory(): FontDirectory {
  return {
    pickDirectory,
    async releaseDirectory(directoryUri) {
      await loadDocumentPicker().releaseLongTermAccess([directoryUri]);
    },
    listEntries: (directoryUri, documentId) => loadNativeModule().listEntries(directoryUri, documentId),
    async readFile(directoryUri, documentId) {
      // The extra byte lets validation detect an oversized file whose size the provider did not report.
      const base64 = await loadNativeModule().readFile(directoryUri, documentId, MAX_ASSET_FILE_BYTES + 1);
      return Base64.toUint8Array(base64);
    },
  };
}
