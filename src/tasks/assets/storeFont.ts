import { strToU8 } from 'fflate';
import { FONT_DIRECTORY } from '../../constants/directories';
import { MAX_ASSET_FILE_BYTES } from '../../constants/limits';
import { splitIntoNames } from '../../engine/assets/assetReferences';
import { detectFontExtension, readFontHeader } from '../../engine/assets/fontHeader';
import { decodeTypeface } from '../../rendering/assetDecoding';
import { writeFileAtomically } from '../../storage/writeFileAtomically';
import type { Font } from '../../types/assets';
import type { FontRejection } from '../../types/fontDirectory';
import { hashBytes } from '../../utils/hashBytes';
import type { Runtime } from '../runtime';

/** Keeps the ids apart from those of the bundled fonts. */
const FONT_ID_PREFIX = 'user';
/** An id becomes a file name, so a longer or non-ASCII name is hashed. */
const MAX_READABLE_ID_LENGTH = 80;

export interface FontSource {
  readonly origin: Exclude<Font['origin'], 'bundled'>;
  /** Used if the font file holds no name. */
  readonly fallbackName: string;
  /** The font that these bytes are a new version of, if their names agree. */
  readonly previousFontId?: string | null;
}

export type FontResult =
  { readonly type: 'accepted'; readonly font: Font } | { readonly type: 'rejected'; readonly reason: FontRejection };

function createFontId(name: string): string {
  const words = splitIntoNames(name.toLowerCase()).join('-');
  const isReadable = /^[\w.-]+$/.test(words) && words.length <= MAX_READABLE_ID_LENGTH;
  return `${FONT_ID_PREFIX}-${isReadable ? words : hashBytes(strToU8(name))}`;
}

/** Writes nothing. The id derives from the name inside the file, so it is the same on every device. */
export function validateFont({ services }: Runtime, bytes: Uint8Array, source: FontSource): FontResult {
  if (bytes.length > MAX_ASSET_FILE_BYTES) return { type: 'rejected', reason: 'fileTooLarge' };
  const extension = detectFontExtension(bytes);
  if (extension === null) return { type: 'rejected', reason: bytes.length === 0 ? 'corrupt' : 'unsupportedFormat' };
  const header = readFontHeader(bytes);
  const typeface = header && decodeTypeface(services.skia, bytes);
  if (!header || !typeface) return { type: 'rejected', reason: 'corrupt' };
  typeface.dispose();

  const name = header.name || source.fallbackName;
  const path = `${FONT_DIRECTORY}/${hashBytes(bytes)}.${extension}`;
  return { type: 'accepted', font: { id: createFontId(name), name, path, origin: source.origin } };
}

function resolveFontRecord(font: Font, storedFonts: readonly Font[], source: FontSource, bytes: Uint8Array): Font {
  const sameFile = storedFonts.find(stored => stored.path === font.path);
  if (sameFile) return sameFile.origin === 'imported' ? { ...sameFile, origin: font.origin } : sameFile;

  const previous = storedFonts.find(stored => stored.id === source.previousFontId);
  if (previous?.origin === font.origin && previous.name === font.name) return { ...font, id: previous.id };

  // Unrelated fonts can share a name, as generated icon fonts do.
  const isIdTaken = storedFonts.some(stored => stored.id === font.id);
  return isIdTaken ? { ...font, id: `${font.id}-${hashBytes(bytes)}` } : font;
}

/**
 * Validates the font and stores its file and record. Identical bytes resolve to the existing record. Call it inside
 * `runWithAssetLock`. Rejects if a write fails.
 */
export async function storeFont(runtime: Runtime, bytes: Uint8Array, source: FontSource): Promise<FontResult> {
  const result = validateFont(runtime, bytes, source);
  if (result.type === 'rejected') return result;

  const { services, repositories } = runtime;
  const font = resolveFontRecord(result.font, await repositories.fonts.readAll(), source, bytes);
  await writeFileAtomically(services.fileStore, font.path, bytes);
  await repositories.fonts.write(font);
  return { type: 'accepted', font };
}
