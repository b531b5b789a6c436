const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The 32-bit FNV-1a hash followed by the length, in hexadecimal. It is not cryptographic. */
export function hashBytes(bytes: Uint8Array): string {
  const { imul } = Math;
  const { length } = bytes;
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < length; index++) {
    hash = imul(hash ^ (bytes[index] ?? 0), FNV_PRIME);
  }
  return [hash >>> 0, length].map(part => part.toString(16).padStart(8, '0')).join('');
}
