import { FALLBACK_FONT_ID } from '../constants/defaultAssets';
import type { Figure } from '../engine/layout/drawCommand';
import type { Layout } from '../engine/layout/layoutLayers';
import type { MissingAsset, Scene } from '../engine/layout/scene';
import { type AssetCache, type AssetFile, getAssetKey, MISSING_REVISION } from './assetCache';
import type { AssetCatalog } from './assetCatalog';

export interface SceneWithFiles {
  readonly scene: Scene;
  /** The files that the scene uses and that are unloaded, invalidated or missing. */
  readonly filesToLoad: readonly AssetFile[];
}

export const FALLBACK_FONT_WEIGHT = 400;

/** Completes a layout with the state of the fonts and images that its commands use. */
export function attachAssetState(layout: Layout, catalog: AssetCatalog, cache: AssetCache): SceneWithFiles {
  const assetRevisions: Record<string, string> = {};
  const filesToLoad: AssetFile[] = [];
  const missingAssets = new Map<string, MissingAsset>();
  const keysByFile = new Map<AssetFile, string>();
  const fallbackFontFile = catalog.findFontFile(FALLBACK_FONT_ID, FALLBACK_FONT_WEIGHT);
  let hasUnloadedAssets = false;

  /** Returns false if the file is known to be missing. */
  function registerFile(file: AssetFile | null): boolean {
    if (file === null) {
      return false;
    }
    const key = keysByFile.get(file) ?? getAssetKey(file);
    if (assetRevisions[key] === undefined) {
      const revision = cache.findAsset(key)?.revision ?? 'unloaded';
      const needsLoading = cache.needsLoading(key);
      keysByFile.set(file, key);
      assetRevisions[key] = revision;
      hasUnloadedAssets ||= needsLoading;
      if (needsLoading || revision === MISSING_REVISION) {
        filesToLoad.push(file);
      }
    }
    return assetRevisions[key] !== MISSING_REVISION;
  }

  function addMissingAsset(asset: MissingAsset): void {
    missingAssets.set(JSON.stringify([asset.type, asset.id, asset.layerId]), asset);
  }

  function registerFigure(figure: Figure, layerId: string): void {
    if (figure.type === 'text') {
      const { fontId, weight } = figure.block;
      registerFile(fallbackFontFile);
      if (!registerFile(catalog.findFontFile(fontId, weight))) {
        addMissingAsset({ type: 'font', id: fontId, layerId });
      }
    } else if (figure.type === 'image' && figure.image && !registerFile({ type: 'image', ...figure.image })) {
      const { path } = figure.image;
      addMissingAsset({ type: 'bitmap', id: path.slice(path.lastIndexOf('/') + 1), layerId });
    }
  }

  layout.missingAssets.forEach(addMissingAsset);
  for (const { figures, layerId } of layout.commands) {
    figures.forEach(figure => registerFigure(figure, layerId));
  }
  const scene = { ...layout, missingAssets: [...missingAssets.values()], hasUnloadedAssets, assetRevisions };
  return { scene, filesToLoad };
}
