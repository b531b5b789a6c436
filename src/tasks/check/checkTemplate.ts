import { checkScene } from '../../engine/check/checkScene';
import { listCheckStates } from '../../engine/check/checkStates';
import { type Finding, mergeFindings } from '../../engine/check/finding';
import { applyPreviewState } from '../../engine/check/previewState';
import type { WidgetSize } from '../../types/geometry';
import type { Snapshot } from '../../types/snapshot';
import type { Template } from '../../types/template';
import type { Runtime } from '../runtime';

export interface CheckOptions {
  /** For the states that set no size. The default is the template's own. */
  readonly size?: WidgetSize;
  readonly signal?: AbortSignal;
  /** Awaited before each state. */
  readonly waitUntilIdle?: () => Promise<void>;
}

/** An old forecast is dimmed on purpose, which must not be reported as low contrast. */
function resetWeatherAge(snapshot: Snapshot): Snapshot {
  const fetchedAt = new Date(snapshot.nowMs).toISOString();
  return { ...snapshot, weather: snapshot.weather?.map(cache => ({ ...cache, fetchedAt })) ?? null };
}

/** Checks one state at a time. `snapshot` should include example data. Resolves to null once `signal` is aborted. */
export async function checkTemplate(
  { renderer }: Pick<Runtime, 'renderer'>,
  template: Template,
  snapshot: Snapshot,
  { size = template, signal, waitUntilIdle }: CheckOptions = {},
): Promise<readonly Finding[] | null> {
  const baseSnapshot = resetWeatherAge(snapshot);
  let findings: readonly Finding[] = [];
  for (const state of listCheckStates(template, baseSnapshot)) {
    await waitUntilIdle?.();
    if (signal?.aborted) {
      return null;
    }
    const { previewState } = state;
    const stateSnapshot = applyPreviewState(baseSnapshot, previewState);
    const scene = await renderer.loadScene(template, stateSnapshot, previewState.size ?? size, { isCached: false });
    const sceneFindings = checkScene(template, scene, points => renderer.readBackdrops(scene, points));
    findings = mergeFindings(findings, sceneFindings, state);
  }
  return signal?.aborted ? null : findings;
}
