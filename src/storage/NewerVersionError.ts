/** A write was refused because it would replace data from a newer release. */
export class NewerVersionError extends Error {
  constructor(path: string) {
    super(`path "${path}" holds a newer format version and must not be overwritten`);
    this.name = 'NewerVersionError';
  }
}
