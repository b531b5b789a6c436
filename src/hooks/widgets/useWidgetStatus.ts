import type { Scheduler } from '../../services/Scheduler';
import { requestPermission } from '../../tasks/permissions/requestPermission';
import { readStatusReport, type StatusReport } from '../../tasks/status/readStatusReport';
import type { PermissionId } from '../../types/permission';
import { formatCount } from '../../utils/formatCount';
import { useExclusiveCommand } from '../useExclusiveCommand';
import { type RefreshedQuery, useRefreshedQuery } from '../useRefreshedQuery';
import { useRuntime } from '../useRuntime';

export interface WidgetStatusApi {
  readonly query: RefreshedQuery<StatusReport>;
  /** One line for the Settings row; empty while loading. */
  readonly summary: string;
  readonly hasProblems: boolean;
  readonly isRefreshing: boolean;
  /** Discards cached readings and fetches the weather. */
  refreshNow(): void;
  restartService(): void;
  openSystemSettings(screen: Parameters<Scheduler['openSystemSettings']>[0]): void;
  requestPermission(permission: PermissionId): void;
}

function countWidgetsWithProblems(report: StatusReport): number {
  return report.widgets.filter(widget => widget.problems.length > 0).length;
}

function summarizeReport(report: StatusReport): string {
  const widgetCount = countWidgetsWithProblems(report);
  if (report.widgets.length === 0) return 'No widgets yet';
  if (widgetCount > 0) return `${formatCount(widgetCount, 'widget needs', 'widgets need')} attention`;
  return report.schedulerProblems.length > 0 ? 'Updates may be late' : 'Everything is up to date';
}

/** `pollIntervalMs` follows what changes without a refresh, such as the service starting. */
export function useWidgetStatus(pollIntervalMs?: number): WidgetStatusApi {
  const runtime = useRuntime();
  const { scheduler } = runtime.services;
  const query = useRefreshedQuery(readStatusReport, pollIntervalMs);
  const { isRunning, runExclusively } = useExclusiveCommand();
  const report = query.value;

  return {
    query,
    summary: report ? summarizeReport(report) : '',
    hasProblems: report !== null && countWidgetsWithProblems(report) + report.schedulerProblems.length > 0,
    isRefreshing: isRunning,
    refreshNow: () =>
      runExclusively(() =>
        runtime.widgetRefresher.refreshWidgets({ reasons: ['user'], forcedHostIds: [], isNetworkAllowed: true }),
      ),
    restartService: () => query.runCommand(() => scheduler.restartService()),
    openSystemSettings: screen => query.runCommand(() => scheduler.openSystemSettings(screen)),
    requestPermission: permission => query.runCommand(() => requestPermission(runtime, permission)),
  };
}
