/** Settles like `promise`, or rejects after `timeoutMs`. It does not cancel the underlying operation. */
export function rejectAfterTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No result within timeoutMs (${timeoutMs})`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
