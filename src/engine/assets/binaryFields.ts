import { strFromU8 } from 'fflate';

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns fewer than `length` characters if the range ends past the last byte. */
export function readLatin1(bytes: Uint8Array, offset: number, length: number): string {
  return strFromU8(bytes.subarray(offset, offset + length), true);
}
