import { MS_PER_MINUTE } from '../../src/engine/time/timeUnits';
import type { RefreshEvent, RefreshPlan, RefreshReason } from '../../src/types/refresh';

const RETRY_DELAY_MS = 15 * MS_PER_MINUTE;

/** The port of Kotlin's `RefreshPolicy`. Each `handle` method returns the reasons of the request to send, if any. */
export interface RefreshPolicy {
  handleTick(plan: RefreshPlan, nowMs: number, isScreenOn: boolean): RefreshReason[];
  handleEvent(plan: RefreshPlan, event: RefreshEvent | 'system', nowMs: number, isScreenOn: boolean): RefreshReason[];
}

export function hasTrigger(plan: RefreshPlan): boolean {
  return plan.hasMinuteUpdates || plan.nextChangeAtMs !== null || plan.events.length > 0;
}

export function getMinuteIndex(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_MINUTE);
}

export function createRefreshPolicy(startMs: number): RefreshPolicy {
  const pendingReasons = new Set<RefreshReason>();
  let lastRequestMinuteIndex = getMinuteIndex(startMs);
  let lastChangeRequest: { readonly changeAtMs: number; readonly requestedAtMs: number } | null = null;

  function takeChange({ nextChangeAtMs }: RefreshPlan, nowMs: number): boolean {
    if (nextChangeAtMs === null || nowMs < nextChangeAtMs) {
      return false;
    }
    if (lastChangeRequest?.changeAtMs === nextChangeAtMs && nowMs < lastChangeRequest.requestedAtMs + RETRY_DELAY_MS) {
      return false;
    }
    lastChangeRequest = { changeAtMs: nextChangeAtMs, requestedAtMs: nowMs };
    return true;
  }

  function handleTick(plan: RefreshPlan, nowMs: number, isScreenOn: boolean): RefreshReason[] {
    if (!isScreenOn) {
      return [];
    }
    const isMinuteDue = plan.hasMinuteUpdates && getMinuteIndex(nowMs) !== lastRequestMinuteIndex;
    if (takeChange(plan, nowMs) || isMinuteDue) {
      pendingReasons.add('due');
    }
    const reasons = [...pendingReasons];
    pendingReasons.clear();
    if (reasons.length > 0) {
      lastRequestMinuteIndex = getMinuteIndex(nowMs);
    }
    return reasons;
  }

  return {
    handleTick,
    handleEvent(plan, event, nowMs, isScreenOn) {
      if (!(event === 'system' ? hasTrigger(plan) : plan.events.includes(event))) {
        return [];
      }
      pendingReasons.add(event);
      return event === 'batteryDetail' ? [] : handleTick(plan, nowMs, isScreenOn);
    },
  };
}
