import { act } from '@testing-library/react-native';
import { createDeferred } from '../../test/support/createDeferred';
import { createTestRuntime } from '../../test/support/createTestRuntime';
import { renderAppHook } from '../../test/support/renderAppHook';
import { setAppState } from '../../test/support/userActions';
import { createEmitter } from '../utils/createEmitter';
import { useLiveQuery } from './useLiveQuery';

/** The first read is pending when this resolves. */
async function renderQuery() {
  const emitter = createEmitter();
  const reads = [];
  const source = {
    readValue() {
      reads.push(createDeferred());
      return reads.at(-1).promise;
    },
    subscribe: (_, listener) => [emitter.subscribe(listener)],
  };
  const getQuery = await renderAppHook(createTestRuntime(), () => useLiveQuery(source));
  return { reads, getQuery, notifyChange: () => act(async () => emitter.emit()) };
}

test('an earlier read does not replace the result of a later one', async () => {
  const { reads, getQuery, notifyChange } = await renderQuery();
  await notifyChange();
  await act(async () => reads[1].resolve('new'));
  await act(async () => reads[0].resolve('old'));
  expect(getQuery().value).toBe('new');
});

test('a read that is slower than the notifications still gives a value', async () => {
  const { reads, getQuery, notifyChange } = await renderQuery();
  await notifyChange();
  await act(async () => reads[0].resolve('first'));
  expect(getQuery().value).toBe('first');
});

test('a failed read keeps the previous value', async () => {
  const { reads, getQuery, notifyChange } = await renderQuery();
  await act(async () => reads[0].resolve('first'));
  await notifyChange();
  await act(async () => reads[1].reject(new Error('read failed')));
  expect(getQuery()).toMatchObject({ value: 'first', hasFailed: true });
});

test('nothing is read in the background', async () => {
  const { reads, notifyChange } = await renderQuery();
  await setAppState('background');
  await notifyChange();
  expect(reads).toHaveLength(1);
});

test('a return to the foreground reads again', async () => {
  const { reads } = await renderQuery();
  await setAppState('background');
  await setAppState('active');
  expect(reads).toHaveLength(2);
});
