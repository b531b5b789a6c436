import type { FileStore } from '../../src/services/FileStore';

const WRITE_METHODS = ['writeText', 'writeBytes'];
const OTHER_MODIFYING_METHODS = ['moveFile', 'deleteFile'];

/**
 * Counts the calls that modify `fileStore`, from 0. A write at `failingStep` stores half of its content and rejects.
 * After `processDeath` every later call rejects; on a `fullDisk`, only writes do.
 */
export function failFileStore(fileStore: FileStore, failure: 'processDeath' | 'fullDisk', failingStep: number) {
  const originalMethods = { ...fileStore };
  let stepCount = 0;

  for (const name of [...WRITE_METHODS, ...OTHER_MODIFYING_METHODS]) {
    const isWrite = WRITE_METHODS.includes(name);
    fileStore[name] = async (path, content) => {
      const step = stepCount++;
      if (step < failingStep || (failure === 'fullDisk' && !isWrite)) return originalMethods[name](path, content);
      if (step === failingStep && isWrite) await originalMethods[name](path, content.slice(0, content.length / 2));
      throw new Error(`${name} failed at step ${step} with ${failure}`);
    };
  }
  return {
    countSteps: () => stepCount,
    hasFailed: () => stepCount > failingStep,
    restore: () => Object.assign(fileStore, originalMethods),
  };
}
