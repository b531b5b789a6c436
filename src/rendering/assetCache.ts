import type { SkImage, SkTypeface } from '@shopify/react-native-skia';
import { MAX_BITMAP_SIDE_PX } from '../constants/limits';
import type { AssetStore } from '../services/AssetStore';
import type { FileStore } from '../services/FileStore';
import { decodeImage, decodeTypeface } from './assetDecoding';
import { BYTES_PER_PIXEL } from './pixels';
import type { Skia } from './skiaTypes';

export interface AssetFile {
  readonly type: 'font' | 'image';
  /** `bundled` selects the `AssetStore`, `user` the `FileStore`. */
  readonly origin: 'bundled' | 'user';
  readonly path: string;
}

/** Both `typeface` and `image` are null if the file is absent, unreadable or invalid. */
export interface Asset {
  readonly typeface: SkTypeface | null;
  readonly image: SkImage | null;
  readonly byteCount: number;
  /** Differs whenever the content may differ. */
  readonly revision: string;
}

interface CacheEntry extends Asset {
  readonly file: AssetFile;
  readonly userGeneration: number;
}

export interface AssetCache {
  /** Returns null until the file has been loaded. */
  findAsset(key: string): Asset | null;
  /** True if the file has not been loaded, or not since it was invalidated. */
  needsLoading(key: string): boolean;
  /** Never rejects. */
  loadAsset(file: AssetFile): Promise<void>;
  /** The loaded user files stay usable until they are loaded again. */
  invalidateUserFiles(): void;
  releaseAssets(keysToKeep: ReadonlySet<string>): void;
  getRetainedBytes(): number;
}

export const MISSING_REVISION = 'missing';
const MISSING_ASSET: Asset = { typeface: null, image: null, byteCount: 0, revision: MISSING_REVISION };

export function getAssetKey({ type, origin, path }: AssetFile): string {
  return `${type}:${origin}:${path}`;
}

function decodeAsset(skia: Skia, type: AssetFile['type'], bytes: Uint8Array, revision: string): Asset {
  const typeface = type === 'font' ? decodeTypeface(skia, bytes) : null;
  const image = type === 'image' ? decodeImage(skia, bytes) : null;

  if (typeface) {
    return { typeface, image: null, byteCount: bytes.length, revision };
  }
  if (image && Math.max(image.width(), image.height()) <= MAX_BITMAP_SIDE_PX) {
    const byteCount = bytes.length + image.width() * image.height() * BYTES_PER_PIXEL;
    return { typeface: null, image, byteCount, revision };
  }
  image?.dispose();
  return MISSING_ASSET;
}

function disposeAsset(asset: Asset | undefined): void {
  asset?.typeface?.dispose();
  asset?.image?.dispose();
}

/** `onChange` is called after an asset has been added, replaced or released. */
export function createAssetCache(
  skia: Skia,
  assetStore: AssetStore,
  fileStore: FileStore,
  onChange: () => void,
): AssetCache {
  const entries = new Map<string, CacheEntry>();
  const pendingLoads = new Map<string, Promise<void>>();
  let userGeneration = 0;

  async function readAsset({ type, origin, path }: AssetFile): Promise<Asset> {
    const revision = origin === 'bundled' ? 'bundled' : String(userGeneration);
    try {
      const bytes = await (origin === 'bundled' ? assetStore.readAsset(path) : fileStore.readBytes(path));
      return bytes ? decodeAsset(skia, type, bytes, revision) : MISSING_ASSET;
    } catch {
      // The scene reports it in `missingAssets`, and the next `loadScene` tries again.
      return MISSING_ASSET;
    }
  }

  async function replaceEntry(key: string, file: AssetFile): Promise<void> {
    const generationAtRead = userGeneration;
    const asset = await readAsset(file);
    const previous = entries.get(key);
    const isStillMissing =
      asset === MISSING_ASSET &&
      previous?.revision === MISSING_REVISION &&
      previous.userGeneration === generationAtRead;
    disposeAsset(previous);
    entries.set(key, { ...asset, file, userGeneration: generationAtRead });
    pendingLoads.delete(key);
    if (!isStillMissing) {
      onChange();
    }
  }

  return {
    findAsset: key => entries.get(key) ?? null,
    needsLoading(key) {
      const entry = entries.get(key);
      return !entry || (entry.file.origin === 'user' && entry.userGeneration !== userGeneration);
    },
    loadAsset(file) {
      const key = getAssetKey(file);
      const load = pendingLoads.get(key) ?? replaceEntry(key, file);
      pendingLoads.set(key, load);
      return load;
    },
    invalidateUserFiles() {
      userGeneration++;
    },
    releaseAssets(keysToKeep) {
      for (const [key, entry] of entries) {
        if (!keysToKeep.has(key)) {
          disposeAsset(entry);
          entries.delete(key);
          onChange();
        }
      }
    },
    getRetainedBytes: () => [...entries.values()].reduce((total, entry) => total + entry.byteCount, 0),
  };
}
