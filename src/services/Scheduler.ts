import type { RefreshPlan } from '../types/refresh';

export interface SchedulerStatus {
  /** `idle`: the plan has no trigger. */
  readonly mode: 'service' | 'exactAlarm' | 'inexactAlarm' | 'idle';
  /** Whether Android's background restriction is on for the app. */
  readonly isBackgroundRestricted: boolean;
  readonly isBatteryOptimized: boolean;
}

export interface Scheduler {
  /** Stores the plan, and starts or stops the `:scheduler` process accordingly. */
  applyPlan(plan: RefreshPlan): Promise<void>;
  isScreenOn(): Promise<boolean>;
  getStatus(): Promise<SchedulerStatus>;
  /** Starts the service again after the user or the system stopped it. */
  restartService(): Promise<void>;
  openSystemSettings(screen: 'batteryOptimization' | 'exactAlarms' | 'appDetails'): Promise<void>;
}
