import type { PermissionId } from './permission';
import type { DataSource } from './snapshot';

/** What can change a value. */
export type RefreshTrigger =
  /** Each minute boundary. */
  | 'minute'
  /** Midnight in the device's zone or in the zone of a location in use. */
  | 'day'
  /** Every `minIntervalMin`. */
  | 'interval'
  /** Level or charging state. */
  | 'battery'
  /** Temperature, voltage or remaining time; at most once a minute. */
  | 'batteryDetail'
  | 'automation'
  | 'notifications'
  /** Dark mode or wallpaper colours. */
  | 'appearance';

/** Known without evaluating. Alone decides what is read, fetched and scheduled. */
export interface Dependencies {
  readonly sources: ReadonlySet<DataSource>;
  readonly triggers: ReadonlySet<RefreshTrigger>;
  readonly permissions: ReadonlySet<PermissionId>;
  /** Location references of any group: an id, `current`, or empty for the first saved location. */
  readonly locationReferences: ReadonlySet<string>;
  /** The subset of `locationReferences` that needs a forecast. */
  readonly weatherLocationReferences: ReadonlySet<string>;
}
