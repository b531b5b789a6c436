import { CachesDirectoryPath, read, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { Base64 } from 'js-base64';
import type { DocumentPicker, PickedDocument } from '../../services/DocumentPicker';
import { createId } from '../../utils/createId';
import { convertCancellationToNull, loadDocumentPicker } from './documentPickerLibrary';


/** A provider's stream may not support seeking, so reads use a copy. Resolves to the copy's path. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await loadDocumentPicker().keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`copy failed for uri "${uri}": ${copy.copyError}`);
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

/** `reportedByteCount` is null if the provider does not report a size. */
async function openDocument(uri: string, name: string, reportedByteCount: number | null): Promise<PickedDocument> {
  let copy: Promise<string> | null = null;
  const getCopyPath = (): Promise<string> => (copy ??= copyToCache(uri));
  const byteCount = reportedByteCount ?? (await stat(await getCopyPath())).size;

  return {
    name,
    byteCount,
    async readBytes(offset, length) {
      // react-native-fs rejects a read that starts at the end of the file.
      const availableLength = Math.min(length, byteCount - offset);
      if (availableLength <= 0) return new Uint8Array();
      return Base64.toUint8Array(await read(await getCopyPath(), availableLength, offset, 'base64'));
    },
    async release() {
      // A failed copy has been reported by `readBytes`.
      const path = await copy?.catch(() => null);
      copy = null;
      // The library creates a directory for each copy.
      if (path) await unlink(path.slice(0, path.lastIndexOf('/')));
    },
  };
}

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // No type filter: mail and chat apps save JSON and ZIP files under many MIME types.
      const [file] = (await loadDocumentPicker().pick().catch(convertCancellationToNull)) ?? [];
      return file ? openDocument(file.uri, file.name ?? '', file.size) : null;
    },
    async saveDocument(fileName, mimeType, bytes) {
      const path = `${CachesDirectoryPath}/export-${createId()}`;
      await writeFile(path, Base64.fromUint8Array(bytes), 'base64');
      try {
        const options = { sourceUris: [`file://${path}`], fileName, mimeType };
        const [file] = (await loadDocumentPicker().saveDocuments(options).catch(convertCancellationToNull)) ?? [];
        // The library resolves, with `error`, when the destination cannot be opened.
        if (file?.error) throw new Error(`write failed for fileName "${fileName}": ${file.error}`);
        return file !== undefined;
      } finally {
        await unlink(path);
      }
    },
  };
}
