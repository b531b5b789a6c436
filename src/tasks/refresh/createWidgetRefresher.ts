import type { Scene } from '../../engine/layout/scene';
import type { RefreshRequest } from '../../types/refresh';
import type { Unsubscribe } from '../../types/subscription';
import { createEmitter } from '../../utils/createEmitter';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { Runtime } from '../runtime';
import { type ActivityLog, createActivityLog } from './createActivityLog';
import { createRefreshPass, type PassResult } from './createRefreshPass';
import { mergeRequests } from './mergeRequests';
import type { PlacedWidget } from './placedWidget';

const APP_REQUEST: RefreshRequest = { reasons: ['app'], forcedHostIds: [], isNetworkAllowed: true };

export interface WidgetRefresher {
  /** The headless task. Publishes the due widgets, awaits any weather request, and publishes again. Never rejects. */
  refreshWidgets(request: RefreshRequest): Promise<void>;
  /**
   * Call when stored data has changed or the app has come to the foreground. Resolves when the frames are published,
   * without waiting for weather. Never rejects.
   */
  refreshAfterChange(): Promise<void>;
  /** Frees the fonts and bitmaps that no placed widget uses. */
  releaseUnplacedAssets(): Promise<void>;
  /** Notifies after each refresh. */
  subscribe(listener: () => void): Unsubscribe;
  /** Resolves when no refresh or weather request is in progress. */
  waitUntilIdle(): Promise<void>;
  /** The widgets as of the last refresh. */
  getWidgets(): readonly PlacedWidget[];
  getActivity: ActivityLog['getActivity'];
  /** Why the last refresh was incomplete, other than by the failure of one widget; null if it was complete. */
  getError(): string | null;
}

function listPublishedScenes(widget: PlacedWidget): Scene[] {
  return widget.publishedFrame?.variants.map(variant => variant.scene) ?? [];
}

export function createWidgetRefresher(runtime: Omit<Runtime, 'widgetRefresher'>): WidgetRefresher {
  const { services, renderer, weatherUpdater } = runtime;
  const activityLog = createActivityLog(runtime);
  const pass = createRefreshPass(runtime, activityLog);
  const enqueue = createSerialQueue();
  const refreshEmitter = createEmitter();
  const runningTasks = new Set<Promise<void>>();
  /** The pass that has not started yet. Later requests are merged into it. */
  let queuedPass: { request: RefreshRequest; readonly result: Promise<PassResult> } | null = null;

  function enqueuePass(request: RefreshRequest): Promise<PassResult> {
    if (queuedPass) {
      queuedPass.request = mergeRequests(queuedPass.request, request);
      return queuedPass.result;
    }
    const result = enqueue(() => {
      const mergedRequest = queuedPass?.request ?? request;
      queuedPass = null;
      return pass.run(mergedRequest);
    });
    queuedPass = { request, result };
    return result;
  }

  async function recordRequests(requestedLocationIds: readonly string[]): Promise<void> {
    const { timeZone } = await services.deviceData.readEnvironment();
    const time = { nowMs: services.clock.getNowMs(), timeZone };
    for (const { instance, weatherLocationIds } of pass.getWidgets()) {
      const requestCount = weatherLocationIds.filter(id => requestedLocationIds.includes(id)).length;
      if (requestCount > 0) activityLog.recordRequests(instance.id, time, requestCount);
    }
  }

  /** Resolves to whether a cached forecast may have changed. */
  async function updateWeather(locationIds: readonly string[], isForced: boolean): Promise<boolean> {
    try {
      const { hasChanged, requestedLocationIds } = await weatherUpdater.updateWeatherCaches(locationIds, { isForced });
      await recordRequests(requestedLocationIds);
      return hasChanged;
    } catch {
      // A response that could not be stored leaves the request due, so it would be sent again each minute.
      await pass.postponeWeather();
      return true;
    }
  }

  /** Weather is awaited outside the queue, so that a slow request delays no other refresh. */
  async function finishTask(request: RefreshRequest, passResult: Promise<PassResult>): Promise<void> {
    const { weatherLocationIds, isWeatherDue } = await passResult;
    refreshEmitter.emit();
    const isForced = request.reasons.includes('user') && weatherLocationIds.length > 0;
    if (!request.isNetworkAllowed || !(isWeatherDue || isForced)) return;

    const hasChanged = await updateWeather(weatherLocationIds, isForced);
    await enqueuePass({ reasons: [hasChanged ? 'app' : 'due'], forcedHostIds: [], isNetworkAllowed: true });
    refreshEmitter.emit();
  }

  function startTask(request: RefreshRequest, passResult: Promise<PassResult>): Promise<void> {
    // React Native never reports the end of a headless task that rejects. The applied plan already holds a retry.
    const task: Promise<void> = finishTask(request, passResult)
      .catch(() => {})
      .finally(() => runningTasks.delete(task));
    runningTasks.add(task);
    return task;
  }

  return {
    refreshWidgets: request => startTask(request, enqueuePass(request)),
    async refreshAfterChange() {
      const passResult = enqueuePass(APP_REQUEST);
      startTask(APP_REQUEST, passResult);
      await passResult;
    },
    releaseUnplacedAssets: () =>
      enqueue(async () => renderer.releaseAssets(pass.getWidgets().flatMap(listPublishedScenes))),
    subscribe: refreshEmitter.subscribe,
    async waitUntilIdle() {
      while (runningTasks.size > 0) await Promise.all(runningTasks);
    },
    getWidgets: pass.getWidgets,
    getActivity: activityLog.getActivity,
    getError: pass.getError,
  };
}
