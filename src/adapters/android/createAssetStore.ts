import { readFileAssets } from '@dr.pogodin/react-native-fs';
import { Base64 } from 'js-base64';
import type { AssetStore } from '../../services/AssetStore';

/** Gradle copies `src/assets` to the root of the Android assets. */
export function createAssetStore(): AssetStore {
  return {
    readAsset: async path => Base64.toUint8Array(await readFileAssets(path, 'base64')),
  };
}
