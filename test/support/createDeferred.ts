/** A promise that the test settles. */
export function createDeferred<Value = void>() {
  let resolve: (value: Value) => void;
  let reject: (error: Error) => void;
  const promise = new Promise<Value>((...settlers) => ([resolve, reject] = settlers));
  return { promise, resolve, reject };
}
