import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type BuildConstants = { weatherContact: string; adUnitId: string; appVersion: string; hasCallLogAccess: boolean };
type Environment = { timeZone: string; locale: string; is24Hour: boolean; isDarkMode: boolean };
type BatteryDetails = {
  temperatureC: number | null;
  voltageV: number | null;
  timeToFullMs: number | null;
  timeToEmptyMs: number | null;
};
type SystemTimes = { bootTimeMs: number; nextAlarmMs: number | null };
type NetworkDetails = { ssid: string | null; wifiSignalLevel: number | null; mobileSignalLevel: number | null };
type ByteCounts = { received: number; sent: number };
type TrafficTotals = { mobile: ByteCounts | null; wifi: ByteCounts | null };
type CalendarEvent = {
  title: string;
  startMs: number;
  endMs: number;
  isAllDay: boolean;
  location: string;
  color: string | null;
};
type MissedCalls = { missedCount: number; lastCaller: string | null };
type Palette = {
  primary: string;
  onPrimary: string;
  secondary: string;
  surface: string;
  onSurface: string;
  outline: string;
};
type Palettes = { light: Palette; dark: Palette };
type GmailLabel = { key: string; name: string; unreadCount: number };
type MailApp = { packageName: string; label: string };

export interface Spec extends TurboModule {
  getBuildConfiguration(): BuildConstants;
  readEnvironment(): Promise<Environment>;
  readBatteryDetails(): Promise<BatteryDetails>;
  readSystemTimes(): Promise<SystemTimes>;
  readNetworkDetails(): Promise<NetworkDetails>;
  readTraffic(startMs: number, endMs: number): Promise<TrafficTotals>;
  readCalendar(startMs: number, endMs: number): Promise<CalendarEvent[] | null>;
  readMissedCalls(): Promise<MissedCalls | null>;
  readUnreadMessageCount(): Promise<number | null>;
  readPalette(): Promise<Palettes | null>;
  listGmailLabels(address: string): Promise<GmailLabel[] | null>;
  listMailApps(): Promise<MailApp[]>;
  readNotificationCount(packageName: string): Promise<number | null>;
  /** Registers or unregisters the receiver that emits `onChange`. */
  setChangeEventsEnabled(isEnabled: boolean): void;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceData');
