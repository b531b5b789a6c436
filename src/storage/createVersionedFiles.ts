import { z, type ZodType } from 'zod';
import { DAMAGED_DIRECTORY } from '../constants/directories';
import type { Clock } from '../services/Clock';
import type { FileStore } from '../services/FileStore';
import type { Unsubscribe } from '../types/subscription';
import { createEmitter } from '../utils/createEmitter';
import { createSerialQueue } from '../utils/createSerialQueue';
import { NewerVersionError } from './NewerVersionError';
import { writeFileAtomically } from './writeFileAtomically';

const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown() });

export interface StorageFault {
  readonly path: string;
  readonly cause: 'damaged' | 'newerVersion';
}

/** JSON files of the form `{version, data}`. Callers serialise access to a path, and read it before they write it. */
export interface VersionedFiles {
  /** Resolves to null if the file is absent or unusable. An unusable file stays in place and is listed as a fault. */
  readFile<Value>(path: string, schema: ZodType<Value>): Promise<Value | null>;
  writeFile(path: string, value: unknown): Promise<void>;
  deleteFile(path: string): Promise<void>;
  listFiles(directory: string): Promise<string[]>;
  /** The same array until a fault is added or dismissed. */
  listFaults(): readonly StorageFault[];
  /** Moves each damaged file to `damaged/`, so that it is kept but no longer reported. */
  archiveDamagedFiles(): Promise<void>;
  subscribeToFaults(listener: () => void): Unsubscribe;
}

type DecodeResult<Value> = { value: Value } | { cause: StorageFault['cause'] };

function decodeFile<Value>(text: string, schema: ZodType<Value>): DecodeResult<Value> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version > STORAGE_FORMAT_VERSION ? { cause: 'newerVersion' } : { value: schema.parse(data) };
  } catch {
    return { cause: 'damaged' };
  }
}

export function createVersionedFiles(fileStore: FileStore, clock: Clock): VersionedFiles {
  const faultEmitter = createEmitter();
  let faults: readonly StorageFault[] = [];
  // A file archived by a write remains a fault until the user has seen the report.
  const archivedPaths = new Set<string>();
  // `archiveDamagedFiles` runs outside the repositories' queues, so it can overlap a write of the same path.
  const enqueueArchiving = createSerialQueue();

  function setFaults(nextFaults: readonly StorageFault[]): void {
    faults = nextFaults;
    faultEmitter.emit();
  }

  function archiveFile(path: string): Promise<void> {
    return enqueueArchiving(async () => {
      if (archivedPaths.has(path)) return;
      await fileStore.moveFile(path, `${DAMAGED_DIRECTORY}/${clock.getNowMs()}-${path.replaceAll('/', '-')}`);
      archivedPaths.add(path);
    });
  }

  /** Ensures that writing or deleting `path` destroys no data that this release could not read. */
  async function protectUnusableFile(path: string): Promise<void> {
    const fault = faults.find(candidate => candidate.path === path);
    if (fault?.cause === 'newerVersion') throw new NewerVersionError(path);
    if (fault?.cause === 'damaged') await archiveFile(path);
  }

  return {
    async readFile(path, schema) {
      const text = await fileStore.readText(path);
      if (text === null) return null;
      const result = decodeFile(text, schema);
      if ('value' in result) return result.value;
      setFaults([...faults.filter(fault => fault.path !== path), { path, cause: result.cause }]);
      return null;
    },
    async writeFile(path, value) {
      await protectUnusableFile(path);
      await writeFileAtomically(fileStore, path, JSON.stringify({ version: STORAGE_FORMAT_VERSION, data: value }));
    },
    async deleteFile(path) {
      await protectUnusableFile(path);
      await fileStore.deleteFile(path);
    },
    listFiles: directory => fileStore.listFiles(directory),
    listFaults: () => faults,
    async archiveDamagedFiles() {
      for (const { path, cause } of faults) {
        if (cause === 'damaged') await archiveFile(path);
      }
      setFaults(faults.filter(fault => !archivedPaths.has(fault.path)));
    },
    subscribeToFaults: faultEmitter.subscribe,
  };
}
