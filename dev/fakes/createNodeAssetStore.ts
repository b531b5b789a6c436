import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { AssetStore } from '../../src/services/AssetStore';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../src/assets');

/** Reads synchronously, so that the order of a test's events does not depend on the disk. */
export function createNodeAssetStore(): AssetStore {
  return { readAsset: async assetPath => new Uint8Array(readFileSync(path.join(ASSET_DIRECTORY, assetPath))) };
}
