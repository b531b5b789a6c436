import type { BuildFlavor } from '../types/permission';
import type {
  BatteryReading,
  CalendarEvent,
  CallsReading,
  DeviceEnvironment,
  NetworkReading,
  Readings,
  SystemReading,
  TrafficPeriod,
} from '../types/snapshot';
import type { Unsubscribe } from '../types/subscription';
import type { InstalledApp } from './ActionRunner';

export interface BuildConfiguration {
  /** Sent to weather providers in the User-Agent header. */
  readonly weatherContact: string;
  readonly adUnitId: string;
  readonly appVersion: string;
  readonly flavor: BuildFlavor;
}

/** The end is exclusive. */
export interface TimeRange {
  readonly startMs: number;
  readonly endMs: number;
}

export interface GmailLabel {
  /** Gmail's canonical name, such as `^i`. */
  readonly key: string;
  readonly name: string;
  readonly unreadCount: number;
}

/** A read resolves to null if the device has no such data, and rejects if it fails. Callers check permissions first. */
export interface DeviceDataSource {
  getBuildConfiguration(): BuildConfiguration;
  readEnvironment(): Promise<DeviceEnvironment>;
  /** `remainingMs` is Android's own prediction, which many devices lack. */
  readBattery(): Promise<BatteryReading | null>;
  readSystem(): Promise<SystemReading | null>;
  readNetwork(): Promise<NetworkReading | null>;
  readTraffic(ranges: Readonly<Record<TrafficPeriod, TimeRange>>): Promise<Readings['traffic']>;
  /** Events that overlap `range`, in visible calendars, neither cancelled nor declined. */
  readCalendar(range: TimeRange): Promise<readonly CalendarEvent[] | null>;
  readCalls(): Promise<CallsReading | null>;
  readMessages(): Promise<Readings['messages']>;
  readPalette(): Promise<Readings['palette']>;
  /** Shows Android's account chooser. Resolves to the address, or to null if the user cancels. */
  chooseGmailAccount(): Promise<string | null>;
  /** Resolves to null if Gmail is not installed or does not have the account. */
  listGmailLabels(address: string): Promise<readonly GmailLabel[] | null>;
  /** Installed mail apps, including Gmail. */
  listMailApps(): Promise<readonly InstalledApp[]>;
  readNotificationCount(packageName: string): Promise<number | null>;
  /** Notifies at each minute boundary, and when the battery, time, zone, locale or dark mode changes. */
  subscribe(listener: () => void): Unsubscribe;
}
