import { createFakeFileStore } from '../../dev/fakes/createFakeFileStore';
import { createNodeAssetStore } from '../../dev/fakes/createNodeAssetStore';
import { createSkia } from '../../dev/fakes/createSkia';
import { createRenderer } from '../../src/rendering/createRenderer';
import type { Font, IconSet } from '../../src/types/assets';

/** The production renderer on real Skia. Tests add the user's records to `fonts` and `iconSets`. */
export function createTestRenderer() {
  const skia = createSkia(global.CanvasKit);
  const assetStore = createNodeAssetStore();
  const fileStore = createFakeFileStore();
  const fonts: Font[] = [];
  const iconSets: IconSet[] = [];
  const renderer = createRenderer({
    skia,
    assetStore,
    fileStore,
    readFonts: async () => fonts,
    readIconSets: async () => iconSets,
  });
  return { renderer, skia, assetStore, fileStore, fonts, iconSets };
}
