import { createContext, useEffect, useMemo, useReducer } from 'react';
import { applyPreviewState } from '../../engine/check/previewState';
import type { BuildScene } from '../../engine/editing/layers/layerPlacement';
import type { Scene } from '../../engine/layout/scene';
import { compileTemplate } from '../../engine/template/compileTemplate';
import { applyExampleLocations } from '../../engine/variables/exampleData';
import type { Dependencies } from '../../types/dependencies';
import type { WidgetSize } from '../../types/geometry';
import type { DataSource, Snapshot } from '../../types/snapshot';
import type { Template } from '../../types/template';
import { useLiveSnapshot } from '../useLiveSnapshot';
import { useReportFailure } from '../useReportFailure';
import { useRequiredContext } from '../useRequiredContext';
import { useRuntime } from '../useRuntime';
import { useStableCallback } from '../useStableCallback';
import { useStableDependencies } from '../useStableDependencies';
import { useStoredData } from '../useStoredData';
import { useDraftTemplate } from './useEditorState';
import { usePreviewState } from './usePreviewState';

/** What the canvas shows. Live results and the layer list use the same values. */
export interface EditorPreview {
  readonly snapshot: Snapshot;
  readonly size: WidgetSize;
  /** `snapshot` and `size` without the preview state. */
  readonly liveSnapshot: Snapshot;
  readonly liveSize: WidgetSize;
  readonly scene: Scene;
  readonly dependencies: Dependencies;
  /** The unavailable sources for which `snapshot` holds example values. */
  readonly exampleSources: ReadonlySet<DataSource | 'locations'>;
}

export const EditorPreviewContext = createContext<EditorPreview | null>(null);
/** Separate from the preview, which changes with every edit, so that commands keep their identity. */
export const BuildSceneContext = createContext<BuildScene | null>(null);

export function useEditorPreview(): EditorPreview {
  return useRequiredContext(EditorPreviewContext, 'EditorPreviewContext');
}

/** Lays the template out during the render, so that the canvas never lags an edit, and again once its assets load. */
function useScene(template: Template, snapshot: Snapshot | null, size: WidgetSize): Scene | null {
  const { renderer } = useRuntime();
  const reportFailure = useReportFailure();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  // A change of either invalidates the renderer's assets.
  useStoredData('fonts');
  useStoredData('iconSets');

  const scene = snapshot && renderer.buildScene(template, snapshot, size);
  const hasUnloadedAssets = scene?.hasUnloadedAssets ?? false;
  useEffect(() => {
    if (snapshot && hasUnloadedAssets) renderer.loadScene(template, snapshot, size).then(requestRender, reportFailure);
  }, [renderer, template, snapshot, size, hasUnloadedAssets, reportFailure]);
  return scene;
}

/**
 * Evaluates the draft at `widgetSize`, or else at its own size, with the preview state applied. Null until the device's
 * values have been read.
 */
export function useLivePreview(widgetSize: WidgetSize | null): EditorPreview | null {
  const template = useDraftTemplate();
  const { widthDp, heightDp } = widgetSize ?? template;
  const liveSize = useMemo(() => ({ widthDp, heightDp }), [widthDp, heightDp]);
  const previewState = usePreviewState();
  const size = previewState.size ?? liveSize;
  const dependencies = useStableDependencies(compileTemplate(template).dependencies);
  const deviceSnapshot = useLiveSnapshot(dependencies);
  const data = useMemo(
    () => deviceSnapshot && applyExampleLocations(deviceSnapshot, dependencies),
    [deviceSnapshot, dependencies],
  );
  const liveSnapshot = data?.snapshot ?? null;
  const snapshot = useMemo(
    () => liveSnapshot && applyPreviewState(liveSnapshot, previewState),
    [liveSnapshot, previewState],
  );
  const scene = useScene(template, snapshot, size);

  return useMemo(() => {
    if (!data || !snapshot || !scene) return null;
    const { exampleSources } = data;
    return { snapshot, size, liveSnapshot: data.snapshot, liveSize, scene, dependencies, exampleSources };
  }, [data, snapshot, size, liveSize, scene, dependencies]);
}

/** Returns a function of constant identity that lays any template out with the latest `preview`'s values. */
export function useSceneBuilder(preview: EditorPreview): BuildScene {
  const { renderer } = useRuntime();
  return useStableCallback(template => renderer.buildScene(template, preview.snapshot, preview.size));
}
