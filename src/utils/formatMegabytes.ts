import { BYTES_PER_MEGABYTE } from '../constants/limits';

/** For the size limits, which are whole megabytes: `32 MB`. */
export function formatMegabytes(byteCount: number): string {
  return `${byteCount / BYTES_PER_MEGABYTE} MB`;
}
