/** Compares plain data: primitives, arrays, plain objects and maps. Shared references are not traversed. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  if (first === second) {
    return true;
  }
  if (typeof first !== 'object' || typeof second !== 'object' || first === null || second === null) {
    return false;
  }
  if (first instanceof Map && second instanceof Map) {
    return isDeepEqual([...first], [...second]);
  }
  const keys = Object.keys(first);
  if (keys.length !== Object.keys(second).length) {
    return false;
  }
  for (const key of keys) {
    const value = (first as Record<string, unknown>)[key];
    if (!isDeepEqual(value, (second as Record<string, unknown>)[key]) || (value === undefined && !(key in second))) {
      return false;
    }
  }
  return true;
}
