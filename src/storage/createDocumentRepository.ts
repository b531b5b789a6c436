import { createEmitter } from '../utils/createEmitter';
import { createSerialQueue } from '../utils/createSerialQueue';
import type { VersionedFiles } from './createVersionedFiles';
import type { DocumentDefinition, DocumentRepository } from './repository';

export function createDocumentRepository<Value>(
  files: VersionedFiles,
  { path, schema, defaultValue }: DocumentDefinition<Value>,
): DocumentRepository<Value> {
  const enqueue = createSerialQueue();
  const changeEmitter = createEmitter();
  let cache: { value: Value } | null = null;

  async function loadValue(): Promise<Value> {
    cache ??= { value: (await files.readFile(path, schema)) ?? defaultValue };
    return cache.value;
  }

  return {
    read: () => enqueue(loadValue),
    update: getNextValue =>
      enqueue(async () => {
        const previousValue = await loadValue();
        const value = getNextValue(previousValue);
        if (value === previousValue) return value;
        // Throws on a value that the next start could not read.
        schema.parse(value);
        await files.writeFile(path, value);
        cache = { value };
        changeEmitter.emit();
        return value;
      }),
    subscribe: changeEmitter.subscribe,
  };
}
