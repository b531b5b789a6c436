/** The app's private files. Paths are relative and use `/`. Writes create missing parent directories. */
export interface FileStore {
  /** Resolves to null if the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Resolves to null if the file does not exist. */
  readBytes(path: string): Promise<Uint8Array | null>;
  writeText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Atomically replaces `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Names of the files directly in `directory`; empty if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
}
