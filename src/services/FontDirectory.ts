import type { GrantedDirectory } from '../types/fontDirectory';

export interface DirectoryEntry {
  /** Opaque, and valid only with the granted directory that it was listed from. */
  readonly documentId: string;
  readonly name: string;
  readonly isDirectory: boolean;
  /** 0 if the storage provider does not report it. */
  readonly byteCount: number;
  /** 0 if the storage provider does not report it. */
  readonly modifiedAtMs: number;
}

/** A directory outside the app that the user picks. Reads reject once it is deleted or its grant is revoked. */
export interface FontDirectory {
  /** Opens the system picker. Resolves to null if the user cancels. */
  pickDirectory(): Promise<GrantedDirectory | null>;
  /** Gives up the grant. Does nothing if it is already gone. */
  releaseDirectory(directoryUri: string): Promise<void>;
  /** Lists the children of a subdirectory, or of the granted directory if `documentId` is null. */
  listEntries(directoryUri: string, documentId: string | null): Promise<DirectoryEntry[]>;
  readFile(directoryUri: string, documentId: string): Promise<Uint8Array>;
}
