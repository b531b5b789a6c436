import { Inflate, ZipPassThrough } from 'fflate';
import { createDataView } from '../assets/binaryFields';
import { RefusalError, REFUSALS } from './refusals';
import { readExactBytes, type ByteSource, type ZipEntry } from './zipDirectory';

const LOCAL_HEADER_LENGTH = 30;
const READ_LENGTH = 256 * 1024;
/** Deflate expands by at most 1,032 times, so one push overruns the declared size by at most 8.5 MB. */
const PUSH_LENGTH = 8 * 1024;

/** fflate exposes its CRC-32 only through its ZIP writer. */
function computeChecksum(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc;
}

async function readDataOffset(source: ByteSource, { headerOffset }: ZipEntry): Promise<number> {
  const header = createDataView(await readExactBytes(source, headerOffset, LOCAL_HEADER_LENGTH));
  return headerOffset + LOCAL_HEADER_LENGTH + header.getUint16(26, true) + header.getUint16(28, true);
}

/** Throws a `RefusalError` as soon as the content outgrows its declared size, or if its size or checksum differs. */
export async function expandZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const dataOffset = await readDataOffset(source, entry);
  const content = new Uint8Array(entry.byteCount);
  let contentLength = 0;

  function appendContent(bytes: Uint8Array): void {
    // Throws a RangeError past the end of `content`.
    content.set(bytes, contentLength);
    contentLength += bytes.length;
  }

  const decoder = entry.isDeflated ? new Inflate(appendContent) : { push: appendContent };
  for (let offset = 0; offset < entry.compressedByteCount; offset += READ_LENGTH) {
    const length = Math.min(READ_LENGTH, entry.compressedByteCount - offset);
    const bytes = await readExactBytes(source, dataOffset + offset, length);
    try {
      for (let start = 0; start < length; start += PUSH_LENGTH) {
        const end = start + PUSH_LENGTH;
        decoder.push(bytes.subarray(start, end), offset + end >= entry.compressedByteCount);
      }
    } catch {
      throw new RefusalError(REFUSALS.damagedArchive, entry.path);
    }
  }
  if (contentLength !== entry.byteCount || computeChecksum(content) !== entry.checksum) {
    throw new RefusalError(REFUSALS.damagedArchive, entry.path);
  }
  return content;
}
