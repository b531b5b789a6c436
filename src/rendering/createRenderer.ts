import type { Scene } from '../engine/layout/scene';
import type { AssetStore } from '../services/AssetStore';
import type { FileStore } from '../services/FileStore';
import type { Font, IconSet } from '../types/assets';
import type { WidgetSize } from '../types/geometry';
import type { Snapshot } from '../types/snapshot';
import type { Template } from '../types/template';
import { createAssetCache } from './assetCache';
import { createAssetCatalog } from './assetCatalog';
import { areScenesEqual } from './compareScenes';
import { drawCommand } from './drawCommand';
import { createFrameEncoder } from './frameEncoder';
import { readBackdrops } from './readBackdrops';
import type { Renderer, SceneOptions } from './Renderer';
import { createSceneBuilder } from './sceneBuilder';
import { ClipOp, type Skia } from './skiaTypes';

export interface RendererOptions {
  readonly skia: Skia;
  readonly assetStore: AssetStore;
  readonly fileStore: FileStore;
  /** The user's records, without the bundled ones. Called again after `invalidateUserAssets`. */
  readonly readFonts: () => Promise<readonly Font[]>;
  readonly readIconSets: () => Promise<readonly IconSet[]>;
}

export function createRenderer({ skia, assetStore, fileStore, readFonts, readIconSets }: RendererOptions): Renderer {
  let catalog = createAssetCatalog([], []);
  let invalidationCount = 0;
  /** The `invalidationCount` at which the user's records in `catalog` were read. */
  let catalogRevision = -1;

  const assetCache = createAssetCache(skia, assetStore, fileStore, () => sceneBuilder.resetLayouts());
  const sceneBuilder = createSceneBuilder(skia, assetCache, () => catalog);
  const frameEncoder = createFrameEncoder(skia, sceneBuilder.getResources);

  async function updateCatalog(): Promise<void> {
    const revision = invalidationCount;
    const [fonts, iconSets] = await Promise.all([readFonts(), readIconSets()]);
    if (revision > catalogRevision) {
      catalog = createAssetCatalog(fonts, iconSets);
      catalogRevision = revision;
      sceneBuilder.resetLayouts();
    }
  }

  function buildScene(template: Template, snapshot: Snapshot, size: WidgetSize, options?: SceneOptions): Scene {
    const { scene } = sceneBuilder.buildScene(template, snapshot, size, options);
    return catalogRevision === invalidationCount ? scene : { ...scene, hasUnloadedAssets: true };
  }

  async function loadScene(
    template: Template,
    snapshot: Snapshot,
    size: WidgetSize,
    options?: SceneOptions,
  ): Promise<Scene> {
    // Repeats, because assets can be released or invalidated while a file is being read.
    for (;;) {
      if (catalogRevision !== invalidationCount) {
        await updateCatalog();
      }
      const { scene, filesToLoad } = sceneBuilder.buildScene(template, snapshot, size, options);
      if (filesToLoad.length === 0 && catalogRevision === invalidationCount) {
        return scene;
      }
      await Promise.all(filesToLoad.map(assetCache.loadAsset));
      const loadedScene = buildScene(template, snapshot, size, options);
      if (!loadedScene.hasUnloadedAssets) {
        return loadedScene;
      }
    }
  }

  return {
    loadScene,
    buildScene,
    areScenesEqual,
    encodeScene: frameEncoder.encodeScene,
    encodeFrameImage: frameEncoder.encodeFrameImage,
    readBackdrops: (scene, pointsByCommand) => readBackdrops(sceneBuilder.getResources(), scene, pointsByCommand),
    drawScene(canvas, { size, commands }) {
      const resources = sceneBuilder.getResources();
      canvas.save();
      canvas.clipRect({ x: 0, y: 0, width: size.widthDp, height: size.heightDp }, ClipOp.Intersect, false);
      commands.forEach(command => drawCommand(resources, canvas, command));
      canvas.restore();
    },
    releaseAssets(scenesToKeep) {
      const scenes = [...scenesToKeep];
      sceneBuilder.releaseBuilds(new Set(scenes));
      assetCache.releaseAssets(new Set(scenes.flatMap(scene => Object.keys(scene.assetRevisions))));
      frameEncoder.releaseSurface();
    },
    invalidateUserAssets() {
      invalidationCount++;
      assetCache.invalidateUserFiles();
    },
    getRetainedBytes: () => assetCache.getRetainedBytes() + frameEncoder.getRetainedBytes(),
  };
}
