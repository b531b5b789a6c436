import { strFromU8 } from 'fflate';
import { MAX_THEME_ENTRY_COUNT, MAX_THEME_EXPANDED_BYTES } from '../../constants/limits';
import type { PickedDocument } from '../../services/DocumentPicker';
import { createDataView } from '../assets/binaryFields';
import { RefusalError, REFUSALS } from './refusals';

// fflate reads the central directory only from an archive that is wholly in memory, so it is parsed here.
// Field offsets are those of the ZIP specification (APPNOTE.TXT, sections 4.3.12 and 4.3.16).
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_LENGTH = 46;
const MAX_DIRECTORY_LENGTH = MAX_THEME_ENTRY_COUNT * 1024;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
/** Allows for the headers of entries that do not compress. */
const MAX_ARCHIVE_BYTES = MAX_THEME_EXPANDED_BYTES + 2 * MAX_DIRECTORY_LENGTH;

export type ByteSource = Pick<PickedDocument, 'byteCount' | 'readBytes'>;

/** Sizes and the checksum are as the archive declares them; `expandZipEntry` enforces them. */
export interface ZipEntry {
  readonly path: string;
  readonly isDeflated: boolean;
  readonly checksum: number;
  readonly compressedByteCount: number;
  readonly byteCount: number;
  readonly headerOffset: number;
}

/** Throws a `RefusalError` if the archive ends before `length` bytes. */
export async function readExactBytes(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  const bytes = offset + length <= source.byteCount ? await source.readBytes(offset, length) : null;
  if (bytes?.length !== length) throw new RefusalError(REFUSALS.damagedArchive);
  return bytes;
}

async function readEndRecord(source: ByteSource): Promise<DataView> {
  const tailLength = Math.min(source.byteCount, END_RECORD_LENGTH + MAX_COMMENT_LENGTH);
  const tail = await readExactBytes(source, source.byteCount - tailLength, tailLength);
  const view = createDataView(tail);
  for (let offset = tailLength - END_RECORD_LENGTH; offset >= 0; offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) return createDataView(tail.subarray(offset));
  }
  throw new RefusalError((await hasZipSignature(source)) ? REFUSALS.damagedArchive : REFUSALS.notTheme);
}

export async function hasZipSignature(source: ByteSource): Promise<boolean> {
  return strFromU8(await source.readBytes(0, 2), true) === 'PK';
}

function decodePath(bytes: Uint8Array): string {
  try {
    return strFromU8(bytes);
  } catch {
    throw new RefusalError(REFUSALS.unsupportedArchive, 'entry names must be UTF-8');
  }
}

function parseEntry(bytes: Uint8Array): { entry: ZipEntry; recordLength: number } {
  const view = createDataView(bytes);
  if (bytes.length < ENTRY_HEADER_LENGTH || view.getUint32(0, true) !== ENTRY_SIGNATURE) {
    throw new RefusalError(REFUSALS.damagedArchive);
  }
  const method = view.getUint16(10, true);
  const pathEnd = ENTRY_HEADER_LENGTH + view.getUint16(28, true);
  const entry = {
    path: decodePath(bytes.subarray(ENTRY_HEADER_LENGTH, pathEnd)),
    isDeflated: method === DEFLATED_METHOD,
    checksum: view.getInt32(16, true),
    compressedByteCount: view.getUint32(20, true),
    byteCount: view.getUint32(24, true),
    headerOffset: view.getUint32(42, true),
  };
  const isEncrypted = (view.getUint16(8, true) & ENCRYPTED_FLAG) !== 0;
  if (isEncrypted || (method !== STORED_METHOD && !entry.isDeflated) || entry.byteCount === ZIP64_MARKER) {
    throw new RefusalError(REFUSALS.unsupportedArchive, entry.path);
  }
  return { entry, recordLength: pathEnd + view.getUint16(30, true) + view.getUint16(32, true) };
}

export function checkArchiveLimits(entryCount: number, expandedByteCount: number): void {
  if (entryCount > MAX_THEME_ENTRY_COUNT) throw new RefusalError(REFUSALS.themeEntryCount);
  if (expandedByteCount > MAX_THEME_EXPANDED_BYTES) throw new RefusalError(REFUSALS.themeSize);
}

/** Lists the entries and checks the limits, without expanding anything. Throws a `RefusalError`. */
export async function readZipDirectory(source: ByteSource): Promise<ZipEntry[]> {
  if (source.byteCount > MAX_ARCHIVE_BYTES) throw new RefusalError(REFUSALS.themeSize);
  const endRecord = await readEndRecord(source);
  const entryCount = endRecord.getUint16(10, true);
  const directoryLength = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);
  if (directoryOffset === ZIP64_MARKER) throw new RefusalError(REFUSALS.unsupportedArchive);
  checkArchiveLimits(entryCount, 0);
  if (directoryLength > MAX_DIRECTORY_LENGTH) throw new RefusalError(REFUSALS.damagedArchive);

  let remainingBytes = await readExactBytes(source, directoryOffset, directoryLength);
  const entries: ZipEntry[] = [];
  let expandedByteCount = 0;
  let compressedByteCount = 0;
  while (entries.length < entryCount) {
    const { entry, recordLength } = parseEntry(remainingBytes);
    entries.push(entry);
    expandedByteCount += entry.byteCount;
    compressedByteCount += entry.compressedByteCount;
    remainingBytes = remainingBytes.subarray(recordLength);
  }
  checkArchiveLimits(entryCount, expandedByteCount);
  // Entries that overlap would have the same bytes inflated many times.
  if (compressedByteCount > source.byteCount) throw new RefusalError(REFUSALS.damagedArchive);
  return entries;
}
