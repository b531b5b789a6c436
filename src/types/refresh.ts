import type { RefreshTrigger } from './dependencies';

export type RefreshEvent = Exclude<RefreshTrigger, 'minute' | 'day' | 'interval'>;

/** Written by TypeScript. The scheduler only compares events with it. */
export interface RefreshPlan {
  /** Refresh at each minute boundary while the screen is on. */
  readonly hasMinuteUpdates: boolean;
  /** The next other visible change (midnight, an interval, a weather request); null if there is none. */
  readonly nextChangeAtMs: number | null;
  readonly events: readonly RefreshEvent[];
  /** If false, the scheduler uses alarms and no foreground service. */
  readonly isServiceEnabled: boolean;
}

export type RefreshReason =
  | RefreshEvent
  /** A minute boundary, or `nextChangeAtMs` has passed. */
  | 'due'
  /** Boot, app update, or a change of time, zone or locale. */
  | 'system'
  /** A widget was added, resized, removed or restored. */
  | 'host'
  /** The refresh tap action or a button: cached readings are discarded. */
  | 'user'
  /** The app was opened, or stored data changed. */
  | 'app';

/** The headless task's input. */
export interface RefreshRequest {
  readonly reasons: readonly RefreshReason[];
  /** Widgets that need a full frame even if nothing changed, because Android asked for an update. */
  readonly forcedHostIds: readonly number[];
  /** False if the sender cannot keep the process active for as long as a weather request may take. */
  readonly isNetworkAllowed: boolean;
}
