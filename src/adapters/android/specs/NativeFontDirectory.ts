import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface NativeDirectoryEntry {
  documentId: string;
  name: string;
  isDirectory: boolean;
  byteCount: number;
  modifiedAtMs: number;
}

/** `treeUri` is a result of `ACTION_OPEN_DOCUMENT_TREE`. Each method rejects if its document cannot be accessed. */
export interface Spec extends TurboModule {
  readDirectoryName(treeUri: string): Promise<string>;
  /** A null `documentId` selects the root of the tree. */
  listEntries(treeUri: string, documentId: string | null): Promise<NativeDirectoryEntry[]>;
  /** Resolves to base64. Reads at most `maxByteCount` bytes. */
  readFile(treeUri: string, documentId: string, maxByteCount: number): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FontDirectory');
