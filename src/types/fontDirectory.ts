export type FontRejection = 'unsupportedFormat' | 'corrupt' | 'fileTooLarge';

/** A directory to which the user has granted lasting read access. */
export interface GrantedDirectory {
  readonly uri: string;
  readonly name: string;
}

export interface ScannedFontFile {
  /** Relative to the granted directory. */
  readonly path: string;
  readonly byteCount: number;
  readonly modifiedAtMs: number;
  /** Null if no version of the file has been stored. */
  readonly fontId: string | null;
  readonly problem: FontRejection | 'archive' | 'unreadable' | null;
}

export interface FontDirectoryState {
  readonly directory: GrantedDirectory | null;
  /** False if the last scan could not list the directory. `files` is then the result of the scan before. */
  readonly isAvailable: boolean;
  readonly files: readonly ScannedFontFile[];
}
