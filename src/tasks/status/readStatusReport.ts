import { getEarliestTimeMs } from '../../engine/scheduling/getNextChangeAtMs';
import type { SchedulerStatus } from '../../services/Scheduler';
import type { HostWidget } from '../../services/WidgetHost';
import type { SchedulerProblem, WidgetStatus } from '../../types/widgetStatus';
import type { Runtime } from '../runtime';
import { listWidgetProblems } from './listWidgetProblems';

export interface StatusReport {
  readonly nowMs: number;
  readonly scheduler: SchedulerStatus;
  readonly schedulerProblems: readonly SchedulerProblem[];
  /** Widgets with problems come first. */
  readonly widgets: readonly WidgetStatus[];
}

async function readWidgetStatus(
  runtime: Runtime,
  { hostId, surface }: HostWidget,
  time: { nowMs: number; timeZone: string },
): Promise<WidgetStatus> {
  const { widgetRefresher, weatherUpdater } = runtime;
  const widget = widgetRefresher.getWidgets().find(({ hostWidget }) => hostWidget.hostId === hostId);
  if (!widget) return { hostId, surface, details: null, problems: [{ type: 'noTemplate' }] };

  const { instance, template, dependencies, nextChangeAtMs, weatherLocationIds } = widget;
  const nextRequestAtMs = await weatherUpdater.getNextRequestAtMs(weatherLocationIds);
  return {
    hostId,
    surface,
    details: {
      instance,
      template,
      activity: widgetRefresher.getActivity(instance.id, time),
      triggers: dependencies.triggers,
      nextUpdateAtMs: getEarliestTimeMs([nextChangeAtMs, nextRequestAtMs]),
    },
    problems: await listWidgetProblems(runtime, widget),
  };
}

async function listSchedulerProblems(
  { repositories, widgetRefresher }: Runtime,
  { mode, isBackgroundRestricted }: SchedulerStatus,
): Promise<SchedulerProblem[]> {
  const { isSchedulerServiceEnabled } = await repositories.settings.read();
  const isAlarmMode = mode === 'exactAlarm' || mode === 'inexactAlarm';
  const problems: SchedulerProblem[] = [];
  if (widgetRefresher.getError() !== null) problems.push('refreshIncomplete');
  if (isBackgroundRestricted && mode !== 'idle') problems.push('backgroundRestricted');
  if (isSchedulerServiceEnabled && isAlarmMode) problems.push('serviceStopped');
  if (!isSchedulerServiceEnabled && mode === 'inexactAlarm') problems.push('inexactAlarms');
  return problems;
}

/** Describes the outcome of the last refresh, without starting one. */
export async function readStatusReport(runtime: Runtime): Promise<StatusReport> {
  const { clock, deviceData, scheduler, widgetHost } = runtime.services;
  const [{ timeZone }, schedulerStatus, hostWidgets] = await Promise.all([
    deviceData.readEnvironment(),
    scheduler.getStatus(),
    widgetHost.listWidgets(),
  ]);
  const nowMs = clock.getNowMs();
  const widgets = await Promise.all(hostWidgets.map(widget => readWidgetStatus(runtime, widget, { nowMs, timeZone })));
  return {
    nowMs,
    scheduler: schedulerStatus,
    schedulerProblems: await listSchedulerProblems(runtime, schedulerStatus),
    widgets: [
      ...widgets.filter(widget => widget.problems.length > 0),
      ...widgets.filter(widget => widget.problems.length === 0),
    ],
  };
}
