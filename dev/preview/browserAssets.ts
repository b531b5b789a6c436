import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { FONT_FAMILIES } from '../../src/constants/theme';
import type { AssetStore } from '../../src/services/AssetStore';

const ASSET_PREFIX = '../../src/assets/';
const ASSET_URLS = import.meta.glob<string>('../../src/assets/**/*.{ttf,png,jpg,txt,json}', {
  query: '?url',
  import: 'default',
});

async function getAssetUrl(path: string): Promise<string> {
  const importUrl = ASSET_URLS[ASSET_PREFIX + path];
  if (!importUrl) throw new Error(`path must name an asset, received "${path}"`);
  return importUrl();
}

async function registerFont(family: string, url: string): Promise<void> {
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

export function createBrowserAssetStore(): AssetStore {
  return {
    async readAsset(path) {
      const response = await fetch(await getAssetUrl(path));
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}

/** Android finds these fonts in its assets; a browser needs them registered. */
export async function loadInterfaceFonts(): Promise<void> {
  await Promise.all([
    registerFont('MaterialDesignIcons', iconFontUrl),
    ...Object.values(FONT_FAMILIES).map(async family => registerFont(family, await getAssetUrl(`fonts/${family}.ttf`))),
  ]);
}
