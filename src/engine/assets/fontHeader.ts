import { createDataView, readLatin1 } from './binaryFields';

export type FontExtension = 'ttf' | 'otf';

export interface FontHeader {
  /** The font's own full name, such as `Lobster Two Bold`; empty if it has none. */
  readonly name: string;
}

interface NameRecord {
  readonly nameId: number;
  readonly languageId: number;
  readonly platformId: number;
  readonly bytes: Uint8Array;
}

const EXTENSIONS_BY_SIGNATURE = new Map<string, FontExtension>([
  ['\0\x01\0\0', 'ttf'],
  ['true', 'ttf'],
  ['OTTO', 'otf'],
]);
const FILE_HEADER_LENGTH = 12;
const TABLE_RECORD_LENGTH = 16;
const NAME_HEADER_LENGTH = 6;
const NAME_RECORD_LENGTH = 12;
const FULL_NAME_ID = 4;
const MACINTOSH_PLATFORM_ID = 1;
const WINDOWS_ENGLISH_LANGUAGE_ID = 0x409;
const MAX_NAME_BYTES = 128;

/** Identifies the format by content, whatever the file is called. */
export function detectFontExtension(bytes: Uint8Array): FontExtension | null {
  return EXTENSIONS_BY_SIGNATURE.get(readLatin1(bytes, 0, 4)) ?? null;
}

/** Returns null if a table extends past the end of the file. */
function readTables(bytes: Uint8Array): Map<string, Uint8Array> | null {
  if (bytes.length < FILE_HEADER_LENGTH) return null;
  const view = createDataView(bytes);
  const endOffset = FILE_HEADER_LENGTH + view.getUint16(4) * TABLE_RECORD_LENGTH;
  if (endOffset > bytes.length) return null;

  const tables = new Map<string, Uint8Array>();
  for (let offset = FILE_HEADER_LENGTH; offset < endOffset; offset += TABLE_RECORD_LENGTH) {
    const tableOffset = view.getUint32(offset + 8);
    const tableEndOffset = tableOffset + view.getUint32(offset + 12);
    if (tableEndOffset > bytes.length) return null;
    tables.set(readLatin1(bytes, offset, 4), bytes.subarray(tableOffset, tableEndOffset));
  }
  return tables;
}

function readNameRecords(table: Uint8Array): NameRecord[] {
  if (table.length < NAME_HEADER_LENGTH) return [];
  const view = createDataView(table);
  const endOffset = Math.min(NAME_HEADER_LENGTH + view.getUint16(2) * NAME_RECORD_LENGTH, table.length);
  const records: NameRecord[] = [];
  for (let offset = NAME_HEADER_LENGTH; offset + NAME_RECORD_LENGTH <= endOffset; offset += NAME_RECORD_LENGTH) {
    const textOffset = view.getUint16(4) + view.getUint16(offset + 10);
    records.push({
      platformId: view.getUint16(offset),
      languageId: view.getUint16(offset + 4),
      nameId: view.getUint16(offset + 6),
      bytes: table.subarray(textOffset, textOffset + Math.min(view.getUint16(offset + 8), MAX_NAME_BYTES)),
    });
  }
  return records;
}

/** Macintosh records have one byte per character; all others are UTF-16BE. */
function decodeName({ platformId, bytes }: NameRecord): string {
  if (platformId === MACINTOSH_PLATFORM_ID) return readLatin1(bytes, 0, bytes.length);
  const view = createDataView(bytes);
  const codeUnits = Array.from({ length: Math.floor(bytes.length / 2) }, (_, index) => view.getUint16(index * 2));
  return String.fromCharCode(...codeUnits.filter(codeUnit => codeUnit !== 0));
}

/** Reads a TrueType or OpenType file. Returns null if it is truncated. */
export function readFontHeader(bytes: Uint8Array): FontHeader | null {
  const tables = readTables(bytes);
  if (!tables) return null;
  const records = readNameRecords(tables.get('name') ?? new Uint8Array()).filter(
    record => record.nameId === FULL_NAME_ID,
  );
  const record = records.find(candidate => candidate.languageId === WINDOWS_ENGLISH_LANGUAGE_ID) ?? records[0];
  const fullName = record ? decodeName(record).trim() : '';
  return { name: fullName.replace(/[ -]Regular$/, '') };
}
