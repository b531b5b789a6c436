/** Returns the cached result for `key`, or computes and stores it. `compute` must depend on nothing but the key. */
export type Memo<Result> = (key: string, compute: (key: string) => Result) => Result;

/** Past `capacity` entries the oldest is dropped, so memory stays bounded however long the process lives. */
export function createMemo<Result extends NonNullable<unknown> | null>(capacity: number): Memo<Result> {
  const results = new Map<string, Result>();
  return (key, compute) => {
    const cachedResult = results.get(key);
    if (cachedResult !== undefined) {
      return cachedResult;
    }

    const result = compute(key);
    results.set(key, result);
    if (results.size > capacity) {
      results.delete(results.keys().next().value ?? key);
    }
    return result;
  };
}
