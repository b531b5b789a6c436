import { strFromU8, strToU8 } from 'fflate';
import type { FileStore } from '../../src/services/FileStore';
import { createObservableState, type ObservableState } from './observableState';

export interface FakeFileStoreState {
  /** Content by path. Modified in place. */
  readonly files: Map<string, Uint8Array>;
  /** While true, a write leaves an empty file and rejects, as on a full disk. */
  readonly isDiskFull: boolean;
}

export interface FakeFileStore extends FileStore {
  readonly state: ObservableState<FakeFileStoreState>;
}

export function createFakeFileStore(): FakeFileStore {
  const state = createObservableState<FakeFileStoreState>({ files: new Map(), isDiskFull: false });

  function modifyFiles(modify: (files: Map<string, Uint8Array>) => void): void {
    const { files } = state.get();
    modify(files);
    state.update({ files });
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    const { isDiskFull } = state.get();
    modifyFiles(files => files.set(path, isDiskFull ? new Uint8Array() : bytes.slice()));
    if (isDiskFull) throw new Error(`write failed for path "${path}": ENOSPC (No space left on device)`);
  }

  return {
    state,
    writeBytes,
    writeText: (path, text) => writeBytes(path, strToU8(text)),
    readBytes: async path => state.get().files.get(path) ?? null,
    async readText(path) {
      const bytes = state.get().files.get(path);
      return bytes ? strFromU8(bytes) : null;
    },
    async moveFile(sourcePath, destinationPath) {
      const bytes = state.get().files.get(sourcePath);
      if (!bytes) throw new Error(`sourcePath must exist, received "${sourcePath}"`);
      modifyFiles(files => files.set(destinationPath, bytes).delete(sourcePath));
    },
    deleteFile: async path => modifyFiles(files => files.delete(path)),
    async listFiles(directory) {
      const prefix = `${directory}/`;
      return [...state.get().files.keys()]
        .filter(path => path.startsWith(prefix))
        .map(path => path.slice(prefix.length))
        .filter(name => !name.includes('/'));
    },
  };
}
