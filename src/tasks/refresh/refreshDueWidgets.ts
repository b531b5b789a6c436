import { getEarliestTimeMs, getNextChangeAtMs } from '../../engine/scheduling/getNextChangeAtMs';
import { getRetryAtMs } from '../../engine/scheduling/getRetryAtMs';
import { MS_PER_MINUTE } from '../../engine/time/timeUnits';
import { mergeDependencies } from '../../engine/variables/dependencies';
import type { RefreshReason } from '../../types/refresh';
import type { Settings } from '../../types/settings';
import type { Snapshot } from '../../types/snapshot';
import { getErrorMessage } from '../../utils/getErrorMessage';
import type { Runtime } from '../runtime';
import { redactForLockScreen } from '../snapshot/redactForLockScreen';
import type { ActivityLog } from './createActivityLog';
import type { PlacedWidget } from './placedWidget';
import { publishWidget } from './publishWidget';

type RefreshRuntime = Pick<Runtime, 'services' | 'repositories' | 'renderer' | 'snapshotReader'>;

function isWidgetDue(widget: PlacedWidget, reasons: readonly RefreshReason[], nowMs: number): boolean {
  const triggers: ReadonlySet<string> = widget.dependencies.triggers;
  return (widget.nextChangeAtMs ?? Infinity) <= nowMs || reasons.some(reason => triggers.has(reason));
}

/** A source that was denied or failed has no cached value, and is tried again after the update interval. */
function getReadingsExpiryMs(
  { snapshotReader }: RefreshRuntime,
  widget: PlacedWidget,
  settings: Settings,
): number | null {
  return getEarliestTimeMs(
    [...widget.dependencies.sources].map(source => {
      const status = snapshotReader.getSourceStatus(source);
      if (status?.problem) return status.readAtMs + settings.minIntervalMin * MS_PER_MINUTE;
      return status?.expiresAtMs ?? null;
    }),
  );
}

/** Never rejects. A widget that fails keeps its last frame and is tried again. */
async function refreshWidget(
  runtime: RefreshRuntime,
  activityLog: ActivityLog,
  widget: PlacedWidget,
  snapshot: Snapshot,
  settings: Settings,
): Promise<PlacedWidget> {
  try {
    const isRedacted = widget.hostWidget.surface === 'lock' && !settings.isPrivateDataOnLockScreen;
    const visibleSnapshot = isRedacted ? redactForLockScreen(snapshot) : snapshot;
    const { publishedFrame, isRedrawn } = await publishWidget(runtime, widget, visibleSnapshot);
    if (isRedrawn) activityLog.recordRedraw(widget.instance.id, snapshot, publishedFrame.imageHash);

    const readingsExpireAtMs = getReadingsExpiryMs(runtime, widget, settings);
    const nextChangeAtMs = getNextChangeAtMs(widget.dependencies, snapshot, readingsExpireAtMs);
    return { ...widget, publishedFrame, storedImageHash: null, nextChangeAtMs, failureCount: 0 };
  } catch (error) {
    activityLog.recordError(widget.instance.id, snapshot, getErrorMessage(error));
    const failureCount = widget.failureCount + 1;
    // The host may or may not have taken the frame, so the next one must not be a patch.
    return {
      ...widget,
      publishedFrame: null,
      storedImageHash: null,
      nextChangeAtMs: getRetryAtMs(snapshot.nowMs, failureCount),
      failureCount,
    };
  }
}

/** Evaluates only the widgets whose time has come or whose event is among `reasons`, from one snapshot. */
export async function refreshDueWidgets(
  runtime: RefreshRuntime,
  activityLog: ActivityLog,
  widgets: readonly PlacedWidget[],
  reasons: readonly RefreshReason[],
): Promise<readonly PlacedWidget[]> {
  const nowMs = runtime.services.clock.getNowMs();
  const dueWidgets = new Set(widgets.filter(widget => isWidgetDue(widget, reasons, nowMs)));
  if (dueWidgets.size === 0) return widgets;

  const dependencies = mergeDependencies([...dueWidgets].map(widget => widget.dependencies));
  const snapshot = await runtime.snapshotReader.readSnapshot(dependencies);
  const settings = await runtime.repositories.settings.read();
  const refreshedWidgets: PlacedWidget[] = [];
  for (const widget of widgets) {
    const isDue = dueWidgets.has(widget);
    refreshedWidgets.push(isDue ? await refreshWidget(runtime, activityLog, widget, snapshot, settings) : widget);
  }
  return refreshedWidgets;
}
