import { act } from '@testing-library/react-native';
import { useState } from 'react';
import { createDeferred } from '../../test/support/createDeferred';
import { createTestRuntime } from '../../test/support/createTestRuntime';
import { renderAppHook } from '../../test/support/renderAppHook';
import { useLoadedValue } from './useLoadedValue';

async function renderLoader() {
  const loads = { first: createDeferred<string>(), second: createDeferred<string>() };
  const loadValue = (_, key) => loads[key].promise;
  const getResult = await renderAppHook(createTestRuntime(), () => {
    const [key, setKey] = useState('first');
    return { state: useLoadedValue(loadValue, key), setKey };
  });
  return { loads, getState: () => getResult().state, setKey: key => act(async () => getResult().setKey(key)) };
}

test('the value of the previous key is dropped while the next one loads', async () => {
  const { loads, getState, setKey } = await renderLoader();
  await act(async () => loads.first.resolve('A'));
  await setKey('second');
  expect(getState()).toEqual({ status: 'loading', value: null });
});

test('a late result for the previous key is ignored', async () => {
  const { loads, getState, setKey } = await renderLoader();
  await setKey('second');
  await act(async () => loads.second.resolve('B'));
  await act(async () => loads.first.resolve('A'));
  expect(getState()).toEqual({ status: 'loaded', value: 'B' });
});

test('a rejection is a failed state', async () => {
  const { loads, getState } = await renderLoader();
  await act(async () => loads.first.reject(new Error('load failed')));
  expect(getState()).toEqual({ status: 'failed', value: null });
});
