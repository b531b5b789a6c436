export interface PickedDocument {
  readonly name: string;
  /** Known before any content is read or copied. */
  readonly byteCount: number;
  /** Reads up to `length` bytes from `offset`, so that a large file need not be held in memory. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the temporary copy. */
  release(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Resolves to false if the user cancels. */
  saveDocument(fileName: string, mimeType: string, bytes: Uint8Array): Promise<boolean>;
}
