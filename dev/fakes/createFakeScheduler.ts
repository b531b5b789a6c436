import type { Scheduler, SchedulerStatus } from '../../src/services/Scheduler';
import type { RefreshPlan, RefreshRequest } from '../../src/types/refresh';
import type { DeviceState } from './deviceState';
import { createObservableState, type ObservableState } from './observableState';
import { createRefreshPolicy, getMinuteIndex, hasTrigger, type SchedulerEvent } from './refreshPolicy';

type TaskHandler = (request: RefreshRequest) => Promise<void>;

/** The values whose change Android reports as each event. */
const EVENT_SELECTORS: readonly (readonly [SchedulerEvent, (device: DeviceState) => unknown])[] = [
  ['system', ({ timeZone, locale, is24Hour }) => [timeZone, locale, is24Hour]],
  ['appearance', ({ isDarkMode, palette }) => [isDarkMode, palette]],
  ['batteryDetail', ({ battery }) => [battery?.temperatureC, battery?.voltageV, battery?.remainingMs]],
  ['battery', ({ battery }) => [battery?.percent, battery?.isCharging]],
  ['notifications', ({ calls, messages, gmailAccounts, mailApps }) => [calls, messages, gmailAccounts, mailApps]],
];

export interface FakeSchedulerState {
  readonly plan: RefreshPlan;
  /** Whether the user or the system stopped the foreground service. Affects only the reported status. */
  readonly isServiceStopped: boolean;
  readonly canScheduleExactAlarms: boolean;
  readonly isBackgroundRestricted: boolean;
  readonly isBatteryOptimized: boolean;
  /** The number of headless tasks started. */
  readonly taskCount: number;
}

export interface FakeScheduler extends Scheduler {
  readonly state: ObservableState<FakeSchedulerState>;
  /** Sets the headless task. Requests made before this call are dropped. */
  setTaskHandler(handler: TaskHandler): void;
  /** Starts a task regardless of the plan, as the widget provider and the refresh tap do. */
  startTask(request: RefreshRequest): void;
  /** Starts a task if the plan has `event`: now, or at screen-on. */
  sendEvent(event: SchedulerEvent): void;
  /** Resolves when no task is running. */
  waitUntilIdle(): Promise<void>;
}

function listEvents(device: DeviceState, previousDevice: DeviceState): SchedulerEvent[] {
  const events = EVENT_SELECTORS.filter(
    ([, select]) => JSON.stringify(select(device)) !== JSON.stringify(select(previousDevice)),
  ).map(([event]) => event);
  const isClockSetBack = Date.parse(device.nowUtc) < Date.parse(previousDevice.nowUtc);
  return isClockSetBack ? ['system', ...events] : events;
}

function getMode({ plan, isServiceStopped, canScheduleExactAlarms }: FakeSchedulerState): SchedulerStatus['mode'] {
  if (!hasTrigger(plan)) {
    return 'idle';
  }
  if (plan.isServiceEnabled && !isServiceStopped) {
    return 'service';
  }
  return canScheduleExactAlarms ? 'exactAlarm' : 'inexactAlarm';
}

export function createFakeScheduler(device: ObservableState<DeviceState>): FakeScheduler {
  const state = createObservableState<FakeSchedulerState>({
    plan: { hasMinuteUpdates: false, nextChangeAtMs: null, events: [], isServiceEnabled: true },
    isServiceStopped: false,
    canScheduleExactAlarms: false,
    isBackgroundRestricted: false,
    isBatteryOptimized: true,
    taskCount: 0,
  });
  const getNowMs = (): number => Date.parse(device.get().nowUtc);
  const isChangeDue = (): boolean => (state.get().plan.nextChangeAtMs ?? Infinity) <= getNowMs();
  const policy = createRefreshPolicy();
  const runningTasks = new Set<Promise<void>>();
  let taskHandler: TaskHandler | null = null;

  function startTask(request: RefreshRequest): void {
    if (taskHandler) {
      state.update({ taskCount: state.get().taskCount + 1 });
      const task: Promise<void> = taskHandler(request).finally(() => runningTasks.delete(task));
      runningTasks.add(task);
    }
  }

  function startDueTask(): void {
    const reasons = policy.takeReasons(state.get().plan, getNowMs(), device.get().isScreenOn);
    if (reasons.length > 0) startTask({ reasons, forcedHostIds: [], isNetworkAllowed: true });
  }

  function sendEvents(events: readonly SchedulerEvent[]): void {
    events.forEach(event => policy.recordEvent(state.get().plan, event));
    startDueTask();
  }

  device.subscribe((current, previous) => {
    const events = listEvents(current, previous);
    const isNewMinute = getMinuteIndex(Date.parse(current.nowUtc)) !== getMinuteIndex(Date.parse(previous.nowUtc));
    if (events.length > 0 || isNewMinute || current.isScreenOn !== previous.isScreenOn || isChangeDue()) {
      sendEvents(events);
    }
  });

  return {
    state,
    startTask,
    sendEvent: event => sendEvents([event]),
    setTaskHandler(handler) {
      taskHandler = handler;
    },
    async waitUntilIdle() {
      while (runningTasks.size > 0) {
        await Promise.all(runningTasks);
      }
    },

    async applyPlan(plan) {
      state.update({ plan });
      if (isChangeDue()) {
        startDueTask();
      }
    },
    isScreenOn: async () => device.get().isScreenOn,
    async getStatus() {
      const { isBackgroundRestricted, isBatteryOptimized } = state.get();
      return { mode: getMode(state.get()), isBackgroundRestricted, isBatteryOptimized };
    },
    restartService: async () => state.update({ isServiceStopped: false }),

    /** The simulated user lifts the restriction that the screen controls. */
    async openSystemSettings(screen) {
      const changesByScreen = {
        batteryOptimization: { isBatteryOptimized: false },
        exactAlarms: { canScheduleExactAlarms: true },
        appDetails: { isBackgroundRestricted: false },
      };
      state.update(changesByScreen[screen]);
    },
  };
}
