import { MS_PER_MINUTE } from '../../engine/time/timeUnits';
import { getEpochDay } from '../../engine/time/zones';
import type { Snapshot } from '../../types/snapshot';
import type { WidgetActivity } from '../../types/widgetStatus';
import type { StorageRuntime } from '../runtime';

const SAVE_INTERVAL_MS = 15 * MS_PER_MINUTE;

type LocalTime = Pick<Snapshot, 'nowMs' | 'timeZone'>;

/** Counts in memory, because a clock would otherwise write a file each minute. */
export interface ActivityLog {
  /** Reads the stored activities on the first call. Must precede the other methods. */
  load(): Promise<void>;
  /** The counts are those of the local day of `time`. */
  getActivity(instanceId: string, time: LocalTime): WidgetActivity;
  getImageHash(instanceId: string): number | null;
  recordRedraw(instanceId: string, time: LocalTime, imageHash: number | null): void;
  recordRequests(instanceId: string, time: LocalTime, requestCount: number): void;
  recordError(instanceId: string, time: LocalTime, message: string): void;
  /**
   * Stores the activities of `instanceIds` if any has changed. If `isProcessKeptAlive`, it does so at most once in
   * `SAVE_INTERVAL_MS`, unless an image hash has changed.
   */
  save(instanceIds: readonly string[], isProcessKeptAlive: boolean): Promise<void>;
}

export function createActivityLog({ services, repositories }: StorageRuntime): ActivityLog {
  let activities = new Map<string, WidgetActivity>();
  let savedAtMs: number | null = null;
  let hasUnsavedChanges = false;
  let hasUnsavedImageHash = false;

  function getActivity(instanceId: string, { nowMs, timeZone }: LocalTime): WidgetActivity {
    const epochDay = getEpochDay(nowMs, timeZone);
    const activity = activities.get(instanceId);
    if (activity?.epochDay === epochDay) return activity;
    return {
      lastUpdateAtMs: null,
      lastError: null,
      imageHash: null,
      ...activity,
      epochDay,
      redrawCount: 0,
      requestCount: 0,
    };
  }

  function getImageHash(instanceId: string): number | null {
    return activities.get(instanceId)?.imageHash ?? null;
  }

  function setActivity(instanceId: string, activity: WidgetActivity): void {
    hasUnsavedImageHash ||= activity.imageHash !== getImageHash(instanceId);
    activities.set(instanceId, activity);
    hasUnsavedChanges = true;
  }

  return {
    getActivity,
    getImageHash,

    async load() {
      if (savedAtMs !== null) return;
      const stored = await repositories.widgetStatus.read();
      activities = new Map([...Object.entries(stored.activitiesByInstanceId), ...activities]);
      savedAtMs = stored.savedAtMs;
    },

    recordRedraw(instanceId, time, imageHash) {
      const activity = getActivity(instanceId, time);
      const redrawCount = activity.redrawCount + 1;
      setActivity(instanceId, { ...activity, redrawCount, imageHash, lastUpdateAtMs: time.nowMs, lastError: null });
    },

    recordRequests(instanceId, time, requestCount) {
      const activity = getActivity(instanceId, time);
      setActivity(instanceId, { ...activity, requestCount: activity.requestCount + requestCount });
    },

    recordError(instanceId, time, message) {
      const activity = getActivity(instanceId, time);
      if (activity.lastError !== message) setActivity(instanceId, { ...activity, lastError: message, imageHash: null });
    },

    async save(instanceIds, isProcessKeptAlive) {
      const nowMs = services.clock.getNowMs();
      if (savedAtMs === null || !(hasUnsavedChanges || hasUnsavedImageHash)) return;
      if (isProcessKeptAlive && !hasUnsavedImageHash && Math.abs(nowMs - savedAtMs) < SAVE_INTERVAL_MS) return;

      activities = new Map([...activities].filter(([instanceId]) => instanceIds.includes(instanceId)));
      savedAtMs = nowMs;
      hasUnsavedChanges = false;
      const activitiesByInstanceId = Object.fromEntries(activities);
      await repositories.widgetStatus.update(() => ({ savedAtMs: nowMs, activitiesByInstanceId }));
      hasUnsavedImageHash = false;
    },
  };
}
