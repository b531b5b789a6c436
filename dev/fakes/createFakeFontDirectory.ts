import type { DirectoryEntry, FontDirectory } from '../../src/services/FontDirectory';
import type { FakeFile } from './createFakeImagePicker';
import { createObservableState, type ObservableState } from './observableState';

export interface FakeDirectory {
  readonly name: string;
  readonly files: readonly FakeFile[];
}

interface StoredFile {
  /** Null makes the file unreadable. */
  readonly bytes: Uint8Array | null;
  readonly modifiedAtMs: number;
}

export interface FakeFontDirectoryState {
  /** Null while no directory is granted. Set it to null to revoke the grant. */
  readonly grantedUri: string | null;
  /** By path within the directory, which also serves as the document id. */
  readonly files: Readonly<Record<string, StoredFile>>;
  readonly writeCount: number;
}

export interface FakeFontDirectory extends FontDirectory {
  readonly state: ObservableState<FakeFontDirectoryState>;
  /** Sets the answer to a later `pickDirectory`. */
  queueDirectory(directory: FakeDirectory): void;
  /** `chooseDirectory` answers while no directory is queued. Without it, the user cancels. */
  setDirectoryChooser(chooseDirectory: () => Promise<FakeDirectory | null>): void;
  /** Null `bytes` leave a file that is listed but cannot be read. */
  writeFile(path: string, bytes: Uint8Array | null): void;
  deleteFile(path: string): void;
}

export function createFakeFontDirectory(): FakeFontDirectory {
  const state = createObservableState<FakeFontDirectoryState>({ grantedUri: null, files: {}, writeCount: 0 });
  const queuedDirectories: FakeDirectory[] = [];
  let chooseDirectory = async (): Promise<FakeDirectory | null> => null;

  function getGrantedFiles(directoryUri: string): FakeFontDirectoryState['files'] {
    const { grantedUri, files } = state.get();
    if (directoryUri !== grantedUri) throw new Error(`Permission denied for directoryUri "${directoryUri}"`);
    return files;
  }

  function writeFile(path: string, bytes: Uint8Array | null): void {
    const { files, writeCount } = state.get();
    state.update({ files: { ...files, [path]: { bytes, modifiedAtMs: writeCount + 1 } }, writeCount: writeCount + 1 });
  }

  return {
    state,
    writeFile,
    deleteFile(path) {
      state.update({ files: Object.fromEntries(Object.entries(state.get().files).filter(([key]) => key !== path)) });
    },
    queueDirectory: directory => void queuedDirectories.push(directory),
    setDirectoryChooser: chooser => void (chooseDirectory = chooser),

    async pickDirectory() {
      const directory = queuedDirectories.shift() ?? (await chooseDirectory());
      if (!directory) return null;
      const uri = `content://documents/tree/${encodeURIComponent(directory.name)}`;
      state.update({ grantedUri: uri, files: {} });
      directory.files.forEach(file => writeFile(file.name, file.bytes));
      return { uri, name: directory.name };
    },
    async releaseDirectory(directoryUri) {
      if (directoryUri === state.get().grantedUri) state.update({ grantedUri: null });
    },
    async listEntries(directoryUri, parentId) {
      const prefix = parentId === null ? '' : `${parentId}/`;
      const entries = new Map<string, DirectoryEntry>();
      for (const [path, { bytes, modifiedAtMs }] of Object.entries(getGrantedFiles(directoryUri))) {
        if (!path.startsWith(prefix)) continue;
        const [name = ''] = path.slice(prefix.length).split('/');
        const documentId = prefix + name;
        const isDirectory = documentId !== path;
        entries.set(name, { documentId, name, isDirectory, byteCount: bytes?.length ?? 0, modifiedAtMs });
      }
      return [...entries.values()];
    },
    async readFile(directoryUri, documentId) {
      const bytes = getGrantedFiles(directoryUri)[documentId]?.bytes;
      if (!bytes) throw new Error(`No readable file for documentId "${documentId}"`);
      return bytes;
    },
  };
}
