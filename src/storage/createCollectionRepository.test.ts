import { z } from 'zod';
import { createFakeFileStore } from '../../dev/fakes/createFakeFileStore';
import { createCollectionRepository } from './createCollectionRepository';
import { createVersionedFiles } from './createVersionedFiles';
import { NewerVersionError } from './NewerVersionError';

const NOTES = { directory: 'notes', schema: z.object({ id: z.string(), text: z.string() }) };
const NEWER_FILE = '{"version":2,"data":{"id":"a","richText":[]}}';

function openNotes(fileStore = createFakeFileStore()) {
  const files = createVersionedFiles(fileStore, { getNowMs: () => 7 });
  return { fileStore, files, notes: createCollectionRepository(files, NOTES) };
}

test('a written record is read after a restart', async () => {
  const { fileStore, notes } = openNotes();
  await notes.write({ id: 'a', text: 'one' });
  expect(await openNotes(fileStore).notes.readAll()).toEqual([{ id: 'a', text: 'one' }]);
});

test('a removed record is absent after a restart', async () => {
  const { fileStore, notes } = openNotes();
  await notes.write({ id: 'a', text: 'one' });
  await notes.remove('a');
  expect(await openNotes(fileStore).notes.readAll()).toEqual([]);
});

test('reading one record reads no other file', async () => {
  const { fileStore, notes } = openNotes();
  await notes.write({ id: 'a', text: 'one' });
  await notes.write({ id: 'b', text: 'two' });
  const readText = jest.spyOn(fileStore, 'readText');
  await openNotes(fileStore).notes.read('b');
  expect(readText.mock.calls).toEqual([['notes/b.json']]);
});

test('concurrent updates all apply', async () => {
  const { notes } = openNotes();
  await notes.write({ id: 'a', text: '' });
  await Promise.all(['1', '2', '3'].map(digit => notes.update('a', note => ({ ...note, text: note.text + digit }))));
  expect(await notes.read('a')).toEqual({ id: 'a', text: '123' });
});

test('an id with path separators stays inside the directory', async () => {
  const { fileStore, notes } = openNotes();
  await notes.write({ id: '../settings', text: 'one' });
  expect([...fileStore.state.get().files.keys()]).toEqual(['notes/..%2Fsettings.json']);
});

test('a record that fails validation is not written', async () => {
  const { fileStore, notes } = openNotes();
  await expect(notes.write({ id: 'a', text: 5 })).rejects.toThrow();
  expect(fileStore.state.get().files.size).toBe(0);
});

test('a write to a full disk keeps the previous record', async () => {
  const { fileStore, notes } = openNotes();
  await notes.write({ id: 'a', text: 'old' });
  fileStore.state.update({ isDiskFull: true });
  await expect(notes.write({ id: 'a', text: 'new' })).rejects.toThrow('ENOSPC');
  expect([await notes.read('a'), await openNotes(fileStore).notes.read('a')]).toEqual([
    { id: 'a', text: 'old' },
    { id: 'a', text: 'old' },
  ]);
});

describe('a damaged file', () => {
  async function openWithDamagedFile() {
    const { fileStore, notes } = openNotes();
    await notes.write({ id: 'b', text: 'intact' });
    await fileStore.writeText('notes/a.json', '{"version":1,"da');
    return openNotes(fileStore);
  }

  test('leaves the other records usable', async () => {
    const { notes } = await openWithDamagedFile();
    expect(await notes.readAll()).toEqual([{ id: 'b', text: 'intact' }]);
  });

  test('is reported', async () => {
    const { notes, files } = await openWithDamagedFile();
    await notes.readAll();
    expect(files.listFaults()).toEqual([{ path: 'notes/a.json', cause: 'damaged' }]);
  });

  test('is archived before its path is written', async () => {
    const { notes, fileStore } = await openWithDamagedFile();
    await notes.write({ id: 'a', text: 'new' });
    expect(await fileStore.readText('damaged/7-notes-a.json')).toBe('{"version":1,"da');
  });

  test('is not reported again after it is archived', async () => {
    const { notes, files, fileStore } = await openWithDamagedFile();
    await notes.readAll();
    await files.archiveDamagedFiles();
    const restarted = openNotes(fileStore);
    await restarted.notes.readAll();
    expect(restarted.files.listFaults()).toEqual([]);
  });

  test('is archived without the record that replaced it', async () => {
    const { notes, files, fileStore } = await openWithDamagedFile();
    await notes.write({ id: 'a', text: 'new' });
    await files.archiveDamagedFiles();
    expect(await openNotes(fileStore).notes.read('a')).toEqual({ id: 'a', text: 'new' });
  });
});

describe('a file from a newer version', () => {
  test.each([
    ['overwritten', notes => notes.write({ id: 'a', text: 'old format' })],
    ['deleted', notes => notes.remove('a')],
  ])('is never %s', async (_, modify) => {
    const { notes, fileStore } = openNotes();
    await fileStore.writeText('notes/a.json', NEWER_FILE);
    await expect(modify(notes)).rejects.toThrow(NewerVersionError);
    expect(await fileStore.readText('notes/a.json')).toBe(NEWER_FILE);
  });
});
