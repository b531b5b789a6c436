import { z } from 'zod';
import { createFakeFileStore } from '../../dev/fakes/createFakeFileStore';
import { createVersionedFiles } from './createVersionedFiles';

async function openDamagedFiles() {
  const fileStore = createFakeFileStore();
  await fileStore.writeText('a.json', '{"a');
  await fileStore.writeText('b.json', '{"b');
  const files = createVersionedFiles(fileStore, { getNowMs: () => 7 });
  await files.readFile('a.json', z.number());
  return { fileStore, files };
}

test('a damaged file that is found while others are archived stays reported', async () => {
  const { fileStore, files } = await openDamagedFiles();
  const { moveFile } = fileStore;
  jest.spyOn(fileStore, 'moveFile').mockImplementationOnce(async (sourcePath, destinationPath) => {
    await files.readFile('b.json', z.number());
    await moveFile(sourcePath, destinationPath);
  });
  await files.archiveDamagedFiles();
  expect(files.listFaults()).toEqual([{ path: 'b.json', cause: 'damaged' }]);
});

test('a write during archiving keeps both the damaged and the new content', async () => {
  const { fileStore, files } = await openDamagedFiles();
  await Promise.all([files.archiveDamagedFiles(), files.writeFile('a.json', 1)]);
  expect(await fileStore.readText('damaged/7-a.json')).toBe('{"a');
  expect(await files.readFile('a.json', z.number())).toBe(1);
});
