import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { AssetStore } from '../../src/services/AssetStore';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../src/assets');

export function createNodeAssetStore(): AssetStore {
  return { readAsset: async assetPath => new Uint8Array(await readFile(path.join(ASSET_DIRECTORY, assetPath))) };
}
