import { FONT_DIRECTORY } from '../../constants/directories';
import { createRenderer } from '../../rendering/createRenderer';
import type { Renderer } from '../../rendering/Renderer';
import type { Font, IconSet } from '../../types/assets';
import type { AssetBundle, BundleFile } from '../../types/transfer';
import { getBitmapPath } from '../assets/storeBitmap';
import type { Runtime } from '../runtime';

const getFontPath = ({ id }: BundleFile): string => `${FONT_DIRECTORY}/${id}`;

/** A renderer that finds the bundle's assets before the stored ones, for a preview that stores nothing. */
export function createBundleRenderer({ services, repositories }: Runtime, bundle: AssetBundle): Renderer {
  const { skia, assetStore, fileStore } = services;
  const filesByPath = new Map([
    ...bundle.fonts.map(font => [getFontPath(font), font] as const),
    ...bundle.bitmaps.map(bitmap => [getBitmapPath(bitmap.id), bitmap] as const),
  ]);
  const fonts = bundle.fonts.map((font): Font => ({
    id: font.id,
    name: font.name,
    path: getFontPath(font),
    origin: 'imported',
  }));
  const iconSets = bundle.iconSets.map((iconSet): IconSet => ({ ...iconSet, origin: 'user' }));

  return createRenderer({
    skia,
    assetStore,
    fileStore: { ...fileStore, readBytes: path => filesByPath.get(path)?.readBytes() ?? fileStore.readBytes(path) },
    readFonts: async () => [...(await repositories.fonts.readAll()), ...fonts],
    readIconSets: async () => [...(await repositories.iconSets.readAll()), ...iconSets],
  });
}
