import { createDataView, readLatin1 } from './binaryFields';

export type ImageExtension = 'png' | 'jpg';

export interface ImageHeader {
  readonly extension: ImageExtension;
  /** As stored, before the EXIF orientation is applied. */
  readonly widthPx: number;
  readonly heightPx: number;
  /** False if the bytes end before the format's end marker. */
  readonly isComplete: boolean;
  /** Whether the file has an EXIF or XMP block, which can hold the position at which a photo was taken. */
  readonly hasMetadata: boolean;
}

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
/** A chunk's length, type and checksum. */
const PNG_CHUNK_OVERHEAD = 12;

const JPEG_SIGNATURE = '\xff\xd8\xff';
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_METADATA_MARKER = 0xe1;
const JPEG_START_OF_SCAN_MARKER = 0xda;
const JPEG_END_MARKER = 0xd9;
/** Baseline, extended and progressive, each with Huffman and with arithmetic coding. */
const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc9, 0xca];
/** From a frame segment's marker to the end of its width field. */
const JPEG_FRAME_PREFIX_LENGTH = 9;

/** Identifies the format by content, whatever the file is called. */
export function detectImageExtension(bytes: Uint8Array): ImageExtension | null {
  const signature = readLatin1(bytes, 0, PNG_SIGNATURE.length);
  if (signature === PNG_SIGNATURE) return 'png';
  return signature.startsWith(JPEG_SIGNATURE) ? 'jpg' : null;
}

function readPngHeader(bytes: Uint8Array): ImageHeader | null {
  const view = createDataView(bytes);
  const chunkTypes = new Set<string>();
  let offset = PNG_SIGNATURE.length;
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.length && !chunkTypes.has('IEND')) {
    chunkTypes.add(readLatin1(bytes, offset + 4, 4));
    offset += view.getUint32(offset) + PNG_CHUNK_OVERHEAD;
  }
  if (!chunkTypes.has('IHDR') || bytes.length < PNG_HEIGHT_OFFSET + 4) return null;
  return {
    extension: 'png',
    widthPx: view.getUint32(PNG_WIDTH_OFFSET),
    heightPx: view.getUint32(PNG_HEIGHT_OFFSET),
    isComplete: chunkTypes.has('IDAT') && chunkTypes.has('IEND'),
    hasMetadata: chunkTypes.has('eXIf'),
  };
}

/** The marker need not be last: a motion photo appends a video. */
function hasJpegEndMarker(bytes: Uint8Array, scanOffset: number): boolean {
  let offset = bytes.indexOf(JPEG_MARKER_PREFIX, scanOffset);
  while (offset !== -1 && bytes[offset + 1] !== JPEG_END_MARKER) offset = bytes.indexOf(JPEG_MARKER_PREFIX, offset + 1);
  return offset !== -1;
}

function readJpegHeader(bytes: Uint8Array): ImageHeader | null {
  const view = createDataView(bytes);
  let size: Pick<ImageHeader, 'widthPx' | 'heightPx'> | null = null;
  let hasMetadata = false;
  let offset = 2;
  while (offset + JPEG_FRAME_PREFIX_LENGTH <= bytes.length) {
    const marker = view.getUint8(offset + 1);
    if (bytes[offset] !== JPEG_MARKER_PREFIX || marker === JPEG_MARKER_PREFIX) {
      // Padding between segments.
      offset += 1;
      continue;
    }
    if (marker === JPEG_START_OF_SCAN_MARKER) break;
    if (JPEG_FRAME_MARKERS.includes(marker)) {
      size = { heightPx: view.getUint16(offset + 5), widthPx: view.getUint16(offset + 7) };
    }
    hasMetadata ||= marker === JPEG_METADATA_MARKER;
    offset += 2 + view.getUint16(offset + 2);
  }
  return size && { extension: 'jpg', ...size, hasMetadata, isComplete: hasJpegEndMarker(bytes, offset) };
}

/** Decodes no pixels. Returns null unless `bytes` start a PNG or JPEG file and reach its dimensions. */
export function readImageHeader(bytes: Uint8Array): ImageHeader | null {
  const extension = detectImageExtension(bytes);
  if (extension === null) return null;
  return extension === 'png' ? readPngHeader(bytes) : readJpegHeader(bytes);
}
