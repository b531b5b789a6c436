import type { Location } from './location';
import type { UnitSystem } from './settings';
import type { WeatherCache } from './weather';

export interface DeviceEnvironment {
  readonly timeZone: string;
  /** BCP 47 tag. */
  readonly locale: string;
  readonly is24Hour: boolean;
  readonly isDarkMode: boolean;
}

export interface BatteryReading {
  readonly percent: number;
  readonly isCharging: boolean;
  readonly temperatureC: number | null;
  readonly voltageV: number | null;
  /** To empty, or to full while charging. */
  readonly remainingMs: number | null;
}

export interface SystemReading {
  readonly bootTimeMs: number;
  readonly nextAlarmMs: number | null;
  readonly storageFreeBytes: number | null;
  readonly storageTotalBytes: number | null;
  readonly model: string | null;
}

export type ConnectionType = 'Wi-Fi' | '5G' | '4G' | '3G' | '2G' | 'Mobile' | 'Ethernet' | 'Offline';

export interface NetworkReading {
  readonly type: ConnectionType;
  readonly isOnline: boolean;
  readonly ssid: string | null;
  readonly operator: string | null;
  /** 0 to 4. */
  readonly mobileSignalLevel: number | null;
  /** 0 to 4. */
  readonly wifiSignalLevel: number | null;
}

export type TrafficPeriod = 'today' | 'yesterday' | 'week' | 'month' | 'lastMonth' | 'billingCycle';

export interface ByteCounts {
  readonly received: number;
  readonly sent: number;
}

export interface TrafficTotals {
  readonly mobile: ByteCounts | null;
  readonly wifi: ByteCounts | null;
}

/** As Android stores it: an all-day event is bounded by UTC midnights, and its end is exclusive. */
export interface CalendarEvent {
  readonly title: string;
  readonly startMs: number;
  readonly endMs: number;
  readonly isAllDay: boolean;
  readonly location: string;
  /** `#AARRGGBB`. */
  readonly color: string | null;
}

export interface CallsReading {
  readonly missedCount: number;
  readonly lastCaller: string | null;
}

/** Unread counts by account id (`account1`), then label id (`label2`). Null if the label is unreadable. */
export type MailReading = Readonly<Record<string, Readonly<Record<string, number | null>>>>;

export type PaletteRole = 'primary' | 'onPrimary' | 'secondary' | 'surface' | 'onSurface' | 'outline';
export type Palette = Readonly<Record<PaletteRole, string>>;

/** One entry per data source. Null means not read, not permitted or failed. */
export interface Readings {
  readonly battery: BatteryReading | null;
  readonly system: SystemReading | null;
  readonly network: NetworkReading | null;
  readonly traffic: Readonly<Partial<Record<TrafficPeriod, TrafficTotals>>> | null;
  readonly calendar: readonly CalendarEvent[] | null;
  readonly calls: CallsReading | null;
  readonly messages: { readonly unreadCount: number } | null;
  readonly mail: MailReading | null;
  /** Values by lower-case variable name. */
  readonly automation: ReadonlyMap<string, string> | null;
  /** Null selects the fixed palette. */
  readonly palette: { readonly light: Palette; readonly dark: Palette } | null;
  readonly weather: readonly WeatherCache[] | null;
}

export type DataSource = keyof Readings;

/** Everything that a template can read at one instant. The engine has no other input. */
export interface Snapshot extends DeviceEnvironment, Readings {
  readonly nowMs: number;
  readonly units: UnitSystem;
  readonly billingDay: number;
  /** In the user's order. */
  readonly locations: readonly Location[];
}
