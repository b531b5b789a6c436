import { createRefreshPlan } from '../../engine/scheduling/createRefreshPlan';
import { getEarliestTimeMs, getNextMinuteMs } from '../../engine/scheduling/getNextChangeAtMs';
import { getRetryAtMs } from '../../engine/scheduling/getRetryAtMs';
import { MS_PER_MINUTE } from '../../engine/time/timeUnits';
import type { RefreshPlan, RefreshReason, RefreshRequest } from '../../types/refresh';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { isDeepEqual } from '../../utils/isDeepEqual';
import type { Runtime } from '../runtime';
import type { ActivityLog } from './createActivityLog';
import { loadPlacedWidgets } from './loadPlacedWidgets';
import { mergeRequests } from './mergeRequests';
import type { PlacedWidget } from './placedWidget';
import { refreshDueWidgets } from './refreshDueWidgets';

/** Any of these can change which widgets exist or what any of them shows. */
const RELOAD_REASONS: readonly RefreshReason[] = ['system', 'host', 'user', 'app'];
const INVALIDATION_REASONS: readonly RefreshReason[] = ['system', 'user'];

export interface PassResult {
  /** The locations that placed widgets show a forecast for. Empty if the screen was off. */
  readonly weatherLocationIds: readonly string[];
  readonly isWeatherDue: boolean;
}

/** One refresh without the network: publishes the due widgets and applies the plan. Calls must not overlap. */
export interface RefreshPass {
  /** Never rejects. */
  run(request: RefreshRequest): Promise<PassResult>;
  /** Makes no weather request due for one update interval. */
  postponeWeather(): Promise<void>;
  getWidgets(): readonly PlacedWidget[];
  /** Why the last pass was incomplete, other than by the failure of one widget; null if it was complete. */
  getError(): string | null;
}

const EMPTY_RESULT: PassResult = { weatherLocationIds: [], isWeatherDue: false };

export function createRefreshPass(runtime: Omit<Runtime, 'widgetRefresher'>, activityLog: ActivityLog): RefreshPass {
  const { services, repositories, snapshotReader, weatherUpdater } = runtime;
  let widgets: readonly PlacedWidget[] = [];
  let isReloadNeeded = true;
  /** What arrived while the screen was off. */
  let deferredRequest: RefreshRequest | null = null;
  let appliedPlan: RefreshPlan | null = null;
  let weatherPostponedUntilMs = 0;
  let failure: { readonly message: string; readonly consecutiveCount: number } | null = null;

  function recordFailure(error: unknown): void {
    failure = { message: getErrorMessage(error), consecutiveCount: (failure?.consecutiveCount ?? 0) + 1 };
    isReloadNeeded = true;
  }

  async function applyPlan(otherWorkAtMs: number | null): Promise<RefreshPlan> {
    const { isSchedulerServiceEnabled } = await repositories.settings.read();
    const plan = createRefreshPlan(widgets, otherWorkAtMs, isSchedulerServiceEnabled);
    if (!isDeepEqual(plan, appliedPlan)) {
      await services.scheduler.applyPlan(plan);
      appliedPlan = plan;
    }
    return plan;
  }

  /** A plan that is already due makes the scheduler call back at screen-on. */
  async function deferUntilScreenOn(request: RefreshRequest): Promise<PassResult> {
    if (!deferredRequest) await applyPlan(services.clock.getNowMs());
    deferredRequest = mergeRequests(deferredRequest, request);
    return EMPTY_RESULT;
  }

  async function reloadWidgets(forcedHostIds: readonly number[]): Promise<void> {
    widgets = widgets.map(widget =>
      forcedHostIds.includes(widget.hostWidget.hostId) ? { ...widget, publishedFrame: null } : widget,
    );
    await activityLog.load();
    const result = await loadPlacedWidgets(runtime, widgets);
    widgets = result.widgets;
    if (result.errors.length > 0) {
      recordFailure(result.errors[0]);
    } else {
      isReloadNeeded = false;
    }
  }

  /** Android often ends the process between two screen-on periods, and most widgets have not changed since. */
  function attachStoredImageHashes(): void {
    widgets = widgets.map(widget => ({ ...widget, storedImageHash: activityLog.getImageHash(widget.instance.id) }));
  }

  function getRetryTimeMs(): number | null {
    return failure && getRetryAtMs(services.clock.getNowMs(), failure.consecutiveCount);
  }

  async function getWeatherRequestAtMs(locationIds: readonly string[]): Promise<number | null> {
    const requestAtMs = locationIds.length > 0 ? await weatherUpdater.getNextRequestAtMs(locationIds) : null;
    return requestAtMs === null ? null : Math.max(requestAtMs, weatherPostponedUntilMs);
  }

  async function refresh({ reasons, forcedHostIds, isNetworkAllowed }: RefreshRequest): Promise<PassResult> {
    if (reasons.some(reason => INVALIDATION_REASONS.includes(reason))) {
      snapshotReader.invalidate();
      weatherPostponedUntilMs = 0;
    }
    // Applying a plan restarts a terminated service, which Android allows while the app is visible.
    if (reasons.includes('app')) appliedPlan = null;
    if (forcedHostIds.length > 0 || reasons.some(reason => RELOAD_REASONS.includes(reason))) {
      await reloadWidgets(forcedHostIds);
    } else if (isReloadNeeded) {
      await reloadWidgets([]);
      attachStoredImageHashes();
    }
    const weatherLocationIds = [...new Set(widgets.flatMap(widget => widget.weatherLocationIds))];
    weatherUpdater.cancelUnreferencedRequests(weatherLocationIds);

    widgets = await refreshDueWidgets(runtime, activityLog, widgets, reasons);
    if (!isReloadNeeded) failure = null;

    const requestAtMs = await getWeatherRequestAtMs(weatherLocationIds);
    const nowMs = services.clock.getNowMs();
    const isWeatherDue = requestAtMs !== null && requestAtMs <= nowMs;
    // A due time makes the scheduler call back at once. That is pointless if this task is about to send the request,
    // and would loop if this task is such a call.
    const weatherAtMs =
      isWeatherDue && (isNetworkAllowed || reasons.includes('due')) ? getNextMinuteMs(nowMs) : requestAtMs;
    const plan = await applyPlan(getEarliestTimeMs([weatherAtMs, getRetryTimeMs()]));

    const instanceIds = widgets.map(widget => widget.instance.id);
    // A failure to store the activities is no reason to refresh again; the next pass repeats the attempt.
    await activityLog.save(instanceIds, plan.hasMinuteUpdates).catch(() => {});
    return { weatherLocationIds, isWeatherDue };
  }

  async function scheduleRetry(): Promise<void> {
    const retryAtMs = getRetryTimeMs();
    widgets = widgets.map(widget => ({ ...widget, nextChangeAtMs: retryAtMs }));
    // If this fails too, the scheduler keeps the previous plan and retries it.
    await applyPlan(retryAtMs).catch(() => {});
  }

  return {
    async run(request) {
      try {
        if (!(await services.scheduler.isScreenOn())) return await deferUntilScreenOn(request);
        const mergedRequest = mergeRequests(deferredRequest, request);
        deferredRequest = null;
        return await refresh({ ...mergedRequest, isNetworkAllowed: request.isNetworkAllowed });
      } catch (error) {
        recordFailure(error);
        await scheduleRetry();
        return EMPTY_RESULT;
      }
    },
    async postponeWeather() {
      const { minIntervalMin } = await repositories.settings.read();
      weatherPostponedUntilMs = services.clock.getNowMs() + minIntervalMin * MS_PER_MINUTE;
    },
    getWidgets: () => widgets,
    getError: () => failure?.message ?? null,
  };
}
