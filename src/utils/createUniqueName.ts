/** Returns `baseName`, or else the first of `baseName 2`, `baseName 3`, ... that is not taken. */
export function createUniqueName(baseName: string, isTaken: (name: string) => boolean, separator = ' '): string {
  let name = baseName;
  for (let suffix = 2; isTaken(name); suffix += 1) name = baseName + separator + suffix;
  return name;
}
