import { DocumentDirectoryPath, exists, readDir, readFile, unlink } from '@dr.pogodin/react-native-fs';
import { strToU8 } from 'fflate';
import { Base64 } from 'js-base64';
import type { FileStore } from '../../services/FileStore';
import NativeDurableFiles from './specs/NativeDurableFiles';

function resolvePath(path: string): string {
  if (path.split('/').includes('..')) {
    throw new Error(`path must stay inside the data directory, received "${path}"`);
  }
  return `${DocumentDirectoryPath}/data/${path}`;
}

// react-native-fs reports every failure to open a file as ENOENT, so absence is checked separately.
async function readFileOrNull(path: string, encoding: 'utf8' | 'base64'): Promise<string | null> {
  const absolutePath = resolvePath(path);
  return (await exists(absolutePath)) ? readFile(absolutePath, encoding) : null;
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  await NativeDurableFiles.writeFile(resolvePath(path), Base64.fromUint8Array(bytes));
}

/**
 * Writes and moves bypass react-native-fs. Its `writeFile` does not sync, so a power cut can leave a renamed file
 * empty, and its `moveFile` answers a failed rename with a copy that truncates the destination.
 */
export function createFileStore(): FileStore {
  return {
    readText: path => readFileOrNull(path, 'utf8'),
    async readBytes(path) {
      const base64 = await readFileOrNull(path, 'base64');
      return base64 === null ? null : Base64.toUint8Array(base64);
    },
    writeText: (path, text) => writeBytes(path, strToU8(text)),
    writeBytes,
    async moveFile(sourcePath, destinationPath) {
      await NativeDurableFiles.renameFile(resolvePath(sourcePath), resolvePath(destinationPath));
    },
    async deleteFile(path) {
      const absolutePath = resolvePath(path);
      if (await exists(absolutePath)) await unlink(absolutePath);
    },
    async listFiles(directory) {
      const absolutePath = resolvePath(directory);
      const entries = (await exists(absolutePath)) ? await readDir(absolutePath) : [];
      return entries.filter(entry => entry.isFile()).map(entry => entry.name);
    },
  };
}
