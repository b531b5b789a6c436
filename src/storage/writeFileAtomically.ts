import type { FileStore } from '../services/FileStore';

const TEMPORARY_SUFFIX = '.tmp';

/** After an interruption at any step, `path` holds its previous content or the new content, whole. */
export async function writeFileAtomically(
  fileStore: FileStore,
  path: string,
  content: string | Uint8Array,
): Promise<void> {
  const temporaryPath = path + TEMPORARY_SUFFIX;
  try {
    await (typeof content === 'string'
      ? fileStore.writeText(temporaryPath, content)
      : fileStore.writeBytes(temporaryPath, content));
    await fileStore.moveFile(temporaryPath, path);
  } catch (error) {
    // A partial file would keep a full disk full.
    await fileStore.deleteFile(temporaryPath);
    throw error;
  }
}
