import type { DocumentPicker, PickedDocument } from '../../src/services/DocumentPicker';

export interface FakeFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

export interface FileDialogs {
  /** Resolves to null if the user cancels. */
  chooseFile(): Promise<FakeFile | null>;
  saveFile(file: FakeFile, mimeType: string): void;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** The next `pickDocument` resolves to this file. With none queued and no dialogs, the user cancels. */
  queueFile(file: FakeFile): void;
  /** Oldest first. */
  readonly savedFiles: readonly FakeFile[];
  /** The length of each read, oldest first. */
  readonly readLengths: readonly number[];
  /** The number of picked documents that have not been released. */
  getOpenDocumentCount(): number;
  setDialogs(dialogs: FileDialogs): void;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const queuedFiles: FakeFile[] = [];
  const savedFiles: FakeFile[] = [];
  const readLengths: number[] = [];
  const openFiles = new Set<PickedDocument>();
  let dialogs: FileDialogs | null = null;

  function openDocument({ name, bytes }: FakeFile): PickedDocument {
    const document: PickedDocument = {
      name,
      byteCount: bytes.length,
      async readBytes(offset, length) {
        if (!openFiles.has(document)) throw new Error(`document "${name}" was read after its release`);
        readLengths.push(length);
        return new Uint8Array(bytes.subarray(offset, offset + length));
      },
      release: async () => void openFiles.delete(document),
    };
    openFiles.add(document);
    return document;
  }

  return {
    savedFiles,
    readLengths,
    queueFile: file => void queuedFiles.push(file),
    getOpenDocumentCount: () => openFiles.size,
    setDialogs(nextDialogs) {
      dialogs = nextDialogs;
    },
    async pickDocument() {
      const file = queuedFiles.shift() ?? (await dialogs?.chooseFile());
      return file ? openDocument(file) : null;
    },
    async saveDocument(name, mimeType, bytes) {
      savedFiles.push({ name, bytes });
      dialogs?.saveFile({ name, bytes }, mimeType);
      return true;
    },
  };
}
