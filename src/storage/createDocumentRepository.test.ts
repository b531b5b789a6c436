import { z } from 'zod';
import { createFakeFileStore } from '../../dev/fakes/createFakeFileStore';
import { createDocumentRepository } from './createDocumentRepository';
import { createVersionedFiles } from './createVersionedFiles';

const COUNTER = { path: 'counter.json', schema: z.number(), defaultValue: 0 };

function openCounter(fileStore = createFakeFileStore()) {
  return {
    fileStore,
    counter: createDocumentRepository(createVersionedFiles(fileStore, { getNowMs: () => 7 }), COUNTER),
  };
}

test('an absent file reads as the default value', async () => {
  expect(await openCounter().counter.read()).toBe(0);
});

test('a file that fails validation reads as the default value', async () => {
  const { fileStore, counter } = openCounter();
  await fileStore.writeText('counter.json', '{"version":1,"data":"three"}');
  expect(await counter.read()).toBe(0);
});

test('the file holds the format version and the value', async () => {
  const { fileStore, counter } = openCounter();
  await counter.update(() => 3);
  expect(await fileStore.readText('counter.json')).toBe('{"version":1,"data":3}');
});

test('concurrent updates all apply', async () => {
  const { counter } = openCounter();
  await Promise.all([1, 2, 3].map(increment => counter.update(count => count + increment)));
  expect(await counter.read()).toBe(6);
});

test('an update after a failed one succeeds', async () => {
  const { fileStore, counter } = openCounter();
  fileStore.state.update({ isDiskFull: true });
  await expect(counter.update(count => count + 1)).rejects.toThrow('ENOSPC');
  fileStore.state.update({ isDiskFull: false });
  expect(await counter.update(count => count + 1)).toBe(1);
});

test('subscribers are notified only of updates that change the value', async () => {
  const { counter } = openCounter();
  const listener = jest.fn();
  counter.subscribe(listener);
  await counter.update(count => count);
  await counter.update(count => count + 1);
  expect(listener).toHaveBeenCalledTimes(1);
});
