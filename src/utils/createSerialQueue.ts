export type EnqueueOperation = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Runs operations one at a time, in call order. A rejection reaches its own caller only. */
export function createSerialQueue(): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
