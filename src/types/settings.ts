import type { WeatherProviderId } from './weather';

export type UnitSystem = 'metric' | 'imperial';

export interface Settings {
  readonly provider: WeatherProviderId;
  readonly openWeatherMapKey: string;
  readonly units: UnitSystem;
  readonly minIntervalMin: number;
  /** Day of the month, 1 to 31, on which the traffic billing cycle starts. */
  readonly billingDay: number;
  /** Whether a template is shown as a lock-screen notification. */
  readonly lockScreen: boolean;
  /** Whether calendar titles and caller names are resolved on the lock surface. */
  readonly isPrivateDataOnLockScreen: boolean;
  /** Whether the scheduler may run as a foreground service. If false, it uses alarms only. */
  readonly isSchedulerServiceEnabled: boolean;
}

export interface Entitlement {
  readonly paid: boolean;
  /** ISO 8601, UTC; when the store last confirmed or revoked the purchase. Null if it never has. */
  readonly verifiedAt: string | null;
}
