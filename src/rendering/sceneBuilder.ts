import type { LayoutEnvironment } from '../engine/layout/layerContent';
import { layoutLayers } from '../engine/layout/layoutLayers';
import type { Scene } from '../engine/layout/scene';
import { evaluateTemplate, type ResolvedTemplate } from '../engine/template/evaluateTemplate';
import type { WidgetSize } from '../types/geometry';
import type { Snapshot } from '../types/snapshot';
import type { Template } from '../types/template';
import type { AssetCache } from './assetCache';
import type { AssetCatalog } from './assetCatalog';
import type { DrawingResources } from './paints';
import type { SceneOptions } from './Renderer';
import { attachAssetState, type SceneWithFiles } from './sceneAssets';
import type { Skia } from './skiaTypes';
import { createTypesetter } from './typesetter';

/** Builds scenes, each from the previous one of the same template id and size. */
export interface SceneBuilder {
  buildScene(template: Template, snapshot: Snapshot, size: WidgetSize, options?: SceneOptions): SceneWithFiles;
  getResources(): DrawingResources;
  /** Discards text measurements and layouts. Call after the catalog or the content of the asset cache changes. */
  resetLayouts(): void;
  releaseBuilds(scenesToKeep: ReadonlySet<Scene>): void;
}

interface Build {
  readonly resolved: ResolvedTemplate;
  readonly environment: LayoutEnvironment;
  readonly result: SceneWithFiles;
}

interface LayoutState {
  readonly resources: DrawingResources;
  readonly northern: LayoutEnvironment;
  readonly southern: LayoutEnvironment;
}

/** Bounds the memory of the cached builds. It admits both orientations of a template at the layer limit. */
const MAX_TOTAL_WEIGHT = 10_000;
/** What a build retains apart from its layers, in layers. */
const BUILD_OVERHEAD_WEIGHT = 10;

function getWeight({ result }: Build): number {
  return result.scene.boxes.length + BUILD_OVERHEAD_WEIGHT;
}

export function createSceneBuilder(skia: Skia, assetCache: AssetCache, getCatalog: () => AssetCatalog): SceneBuilder {
  /** Least recently used first. */
  const builds = new Map<string, Build>();
  let totalWeight = 0;
  let layoutState: LayoutState | null = null;

  function getLayoutState(): LayoutState {
    if (!layoutState) {
      const catalog = getCatalog();
      const typesetter = createTypesetter(skia, catalog, assetCache);
      const shared = { measureText: typesetter.measureText, findIconSet: catalog.findIconSet };
      layoutState = {
        resources: { skia, assetCache, typesetter },
        northern: { ...shared, isSouthernHemisphere: false },
        southern: { ...shared, isSouthernHemisphere: true },
      };
    }
    return layoutState;
  }

  function deleteBuild(key: string): void {
    const build = builds.get(key);
    totalWeight -= build ? getWeight(build) : 0;
    builds.delete(key);
  }

  function storeBuild(key: string, build: Build): void {
    deleteBuild(key);
    builds.set(key, build);
    totalWeight += getWeight(build);
    while (totalWeight > MAX_TOTAL_WEIGHT) {
      deleteBuild(builds.keys().next().value as string);
    }
  }

  return {
    buildScene(template, snapshot, size, { isCached } = { isCached: true }) {
      const key = `${size.widthDp} ${size.heightDp} ${template.id}`;
      const previous = isCached ? builds.get(key) : undefined;
      const resolved = evaluateTemplate(template, snapshot, size, previous?.resolved);
      const { northern, southern } = getLayoutState();
      const environment = (snapshot.locations[0]?.lat ?? 0) < 0 ? southern : northern;
      const isUnchanged =
        previous?.environment === environment &&
        previous.resolved.compiled === resolved.compiled &&
        previous.resolved.layers === resolved.layers;
      const result = isUnchanged
        ? previous.result
        : attachAssetState(layoutLayers(resolved, size, environment), getCatalog(), assetCache);
      if (isCached) {
        storeBuild(key, { resolved, environment, result });
      }
      return result;
    },
    getResources: () => getLayoutState().resources,
    resetLayouts() {
      layoutState?.resources.typesetter.dispose();
      layoutState = null;
    },
    releaseBuilds(scenesToKeep) {
      for (const [key, build] of builds) {
        if (!scenesToKeep.has(build.result.scene)) {
          deleteBuild(key);
        }
      }
    },
  };
}
