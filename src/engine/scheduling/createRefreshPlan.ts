import type { Dependencies } from '../../types/dependencies';
import type { RefreshEvent, RefreshPlan } from '../../types/refresh';
import { getEarliestTimeMs } from './getNextChangeAtMs';

const REFRESH_EVENTS: readonly RefreshEvent[] = [
  'battery',
  'batteryDetail',
  'automation',
  'notifications',
  'appearance',
];

export interface WidgetSchedule {
  readonly dependencies: Dependencies;
  /** Null if only an event can change the widget. */
  readonly nextChangeAtMs: number | null;
}

/** `otherWorkAtMs` is when work that belongs to no one widget is due: a weather request or a retry. */
export function createRefreshPlan(
  widgets: readonly WidgetSchedule[],
  otherWorkAtMs: number | null,
  isServiceEnabled: boolean,
): RefreshPlan {
  // The next change of a widget with minute updates is left out, so that the plan stays equal between ticks.
  const slowWidgets = widgets.filter(widget => !widget.dependencies.triggers.has('minute'));
  return {
    hasMinuteUpdates: slowWidgets.length < widgets.length,
    nextChangeAtMs: getEarliestTimeMs([otherWorkAtMs, ...slowWidgets.map(widget => widget.nextChangeAtMs)]),
    events: REFRESH_EVENTS.filter(event => widgets.some(widget => widget.dependencies.triggers.has(event))),
    isServiceEnabled,
  };
}
