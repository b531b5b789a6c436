import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Paths are absolute. Both methods create missing parent directories. */
export interface Spec extends TurboModule {
  /** Resolves once the bytes are on the disk. */
  writeFile(path: string, base64: string): Promise<void>;
  /** Replaces the destination in one step, or rejects and leaves it as it was. */
  renameFile(sourcePath: string, destinationPath: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DurableFiles');
