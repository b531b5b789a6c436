import { createEmitter } from '../utils/createEmitter';
import { createSerialQueue } from '../utils/createSerialQueue';
import type { VersionedFiles } from './createVersionedFiles';
import type { CollectionDefinition, CollectionRepository } from './repository';

const FILE_EXTENSION = '.json';

export function createCollectionRepository<Item extends { readonly id: string }>(
  files: VersionedFiles,
  { directory, schema }: CollectionDefinition<Item>,
): CollectionRepository<Item> {
  const enqueue = createSerialQueue();
  const changeEmitter = createEmitter();
  /** By file name. Null records a file that is absent or unusable. */
  const cache = new Map<string, Item | null>();
  let isCacheComplete = false;

  // Ids come from imported files too, so they are encoded to stay inside the directory.
  const getFileName = (id: string): string => encodeURIComponent(id) + FILE_EXTENSION;

  async function loadFile(fileName: string): Promise<Item | null> {
    if (!cache.has(fileName)) cache.set(fileName, await files.readFile(`${directory}/${fileName}`, schema));
    return cache.get(fileName) ?? null;
  }

  async function loadAllItems(): Promise<Item[]> {
    if (!isCacheComplete) {
      const fileNames = await files.listFiles(directory);
      await Promise.all(fileNames.filter(fileName => fileName.endsWith(FILE_EXTENSION)).map(loadFile));
      isCacheComplete = true;
    }
    return [...cache.values()].filter(item => item !== null);
  }

  /** Null deletes the record. */
  async function storeItem(id: string, item: Item | null): Promise<void> {
    const fileName = getFileName(id);
    const path = `${directory}/${fileName}`;
    // The read detects an unusable file at `path`, which must be kept.
    await loadFile(fileName);
    if (item) {
      // Throws on a record that the next start could not read.
      schema.parse(item);
      await files.writeFile(path, item);
    } else {
      await files.deleteFile(path);
    }
    cache.set(fileName, item);
    changeEmitter.emit();
  }

  return {
    read: id => enqueue(() => loadFile(getFileName(id))),
    readAll: () => enqueue(loadAllItems),
    write: item => enqueue(() => storeItem(item.id, item)),
    update: (id, getNextItem) =>
      enqueue(async () => {
        const previousItem = await loadFile(getFileName(id));
        const item = previousItem && getNextItem(previousItem);
        if (item !== previousItem) await storeItem(id, item);
      }),
    remove: id => enqueue(() => storeItem(id, null)),
    subscribe: changeEmitter.subscribe,
  };
}
