import type { ImagePicker } from '../../src/services/ImagePicker';

export interface FakeFile {
  /** May contain `/`, for a file in a subdirectory. */
  readonly name: string;
  readonly bytes: Uint8Array;
}

export interface FakeImagePicker extends ImagePicker {
  /** Sets the answer to a later `pickImage`. */
  queueFile(file: FakeFile): void;
  /** `chooseFile` answers while no file is queued. Without it, the user cancels. */
  setFileChooser(chooseFile: () => Promise<FakeFile | null>): void;
  /** The number of picked files that have not been released. */
  getOpenFileCount(): number;
}

export function createFakeImagePicker(): FakeImagePicker {
  const queuedFiles: FakeFile[] = [];
  let chooseFile = async (): Promise<FakeFile | null> => null;
  let openFileCount = 0;

  return {
    queueFile: file => void queuedFiles.push(file),
    setFileChooser: chooser => void (chooseFile = chooser),
    getOpenFileCount: () => openFileCount,
    async pickImage() {
      const file = queuedFiles.shift() ?? (await chooseFile());
      if (!file) return null;
      openFileCount += 1;
      return {
        name: file.name,
        byteCount: file.bytes.length,
        readBytes: async (offset, length) => file.bytes.slice(offset, offset + length),
        release: async () => void (openFileCount -= 1),
      };
    },
  };
}
