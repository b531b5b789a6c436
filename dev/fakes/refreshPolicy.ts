import { MS_PER_MINUTE } from '../../src/engine/time/timeUnits';
import type { RefreshEvent, RefreshPlan, RefreshReason } from '../../src/types/refresh';

export type SchedulerEvent = RefreshEvent | 'system';

/** Follows Kotlin's `RefreshPolicy`. */
export interface RefreshPolicy {
  recordEvent(plan: RefreshPlan, event: SchedulerEvent): void;
  /** Returns the reasons of the request to send now; empty if there is none. */
  takeReasons(plan: RefreshPlan, nowMs: number, isScreenOn: boolean): RefreshReason[];
}

export function hasTrigger(plan: RefreshPlan): boolean {
  return plan.hasMinuteUpdates || plan.nextChangeAtMs !== null || plan.events.length > 0;
}

export function getMinuteIndex(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_MINUTE);
}

function isRelevant(plan: RefreshPlan, event: SchedulerEvent): boolean {
  return event === 'system' ? hasTrigger(plan) : plan.events.includes(event);
}

export function createRefreshPolicy(): RefreshPolicy {
  let pendingEvents: SchedulerEvent[] = [];
  let lastRequestMinuteIndex: number | null = null;
  let lastRequestedChangeAtMs: number | null = null;

  return {
    recordEvent(plan, event) {
      if (isRelevant(plan, event) && !pendingEvents.includes(event)) pendingEvents.push(event);
    },

    takeReasons(plan, nowMs, isScreenOn) {
      pendingEvents = pendingEvents.filter(event => isRelevant(plan, event));
      if (!isScreenOn) return [];

      const isNewMinute = getMinuteIndex(nowMs) !== lastRequestMinuteIndex;
      const passedChangeAtMs = (plan.nextChangeAtMs ?? Infinity) <= nowMs ? plan.nextChangeAtMs : null;
      const isChangeDue = passedChangeAtMs !== null && (isNewMinute || passedChangeAtMs !== lastRequestedChangeAtMs);
      const isDue = isChangeDue || (plan.hasMinuteUpdates && isNewMinute);
      const reasons: RefreshReason[] = isDue ? [...pendingEvents, 'due'] : pendingEvents;
      const isThrottled = !isNewMinute && reasons.every(reason => reason === 'batteryDetail');
      if (reasons.length === 0 || isThrottled) return [];

      pendingEvents = [];
      lastRequestMinuteIndex = getMinuteIndex(nowMs);
      lastRequestedChangeAtMs = passedChangeAtMs;
      return reasons;
    },
  };
}
