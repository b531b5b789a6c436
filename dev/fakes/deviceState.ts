import { z } from 'zod';
import { MS_PER_MINUTE } from '../../src/engine/time/timeUnits';
import { weatherCacheSchema } from '../../src/storage/definitions/weather';
import { PERMISSION_IDS } from '../../src/types/permission';

const instantSchema = z.iso.datetime();
const countSchema = z.int().nonnegative();
const signalLevelSchema = z.int().min(0).max(4).nullable().default(null);
const optionalNumberSchema = z.number().nullable().default(null);
const optionalTextSchema = z.string().nullable().default(null);
const coordinatesShape = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };

const batterySchema = z.strictObject({
  percent: z.number().min(0).max(100),
  isCharging: z.boolean().default(false),
  temperatureC: z.number().optional(),
  voltageV: z.number().optional(),
  remainingMs: z.number().optional(),
});

const systemSchema = z.strictObject({
  uptimeMs: z.number().nonnegative().default(0),
  nextAlarmUtc: instantSchema.nullable().default(null),
  storageFreeBytes: optionalNumberSchema,
  storageTotalBytes: optionalNumberSchema,
  model: optionalTextSchema,
});

const networkSchema = z.strictObject({
  type: z.enum(['Wi-Fi', '5G', '4G', '3G', '2G', 'Mobile', 'Ethernet', 'Offline']),
  ssid: optionalTextSchema,
  operator: optionalTextSchema,
  mobileSignalLevel: signalLevelSchema,
  wifiSignalLevel: signalLevelSchema,
});

const byteCountsSchema = z.strictObject({ received: countSchema, sent: countSchema }).nullable().default(null);

const trafficSchema = z.partialRecord(
  z.enum(['today', 'yesterday', 'week', 'month', 'lastMonth', 'billingCycle']),
  z.strictObject({ mobile: byteCountsSchema, wifi: byteCountsSchema }),
);

const calendarEventSchema = z.strictObject({
  title: z.string(),
  startUtc: instantSchema,
  endUtc: instantSchema,
  isAllDay: z.boolean().default(false),
  location: z.string().optional(),
  color: z.string().optional(),
});

const gmailAccountSchema = z.strictObject({
  address: z.string(),
  labels: z.array(z.strictObject({ key: z.string(), name: z.string(), unreadCount: countSchema })),
});

const mailAppSchema = z.strictObject({ packageName: z.string(), label: z.string(), notificationCount: countSchema });

const paletteSchema = z.record(
  z.enum(['primary', 'onPrimary', 'secondary', 'surface', 'onSurface', 'outline']),
  z.string().regex(/^#[0-9A-F]{8}$/i),
);

const locationSchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  ...coordinatesShape,
  tz: z.string(),
  isCurrent: z.boolean().default(false),
});

const weatherResponseSchema = z.strictObject({
  locationId: z.string(),
  provider: z.enum(['metno', 'owm']),
  /** Response bodies by URL path. */
  bodies: z.record(z.string(), z.unknown()),
});

/** A simulated phone. A group that is absent is unavailable: its variables are null. */
export const deviceStateSchema = z.strictObject({
  nowUtc: instantSchema,
  timeZone: z.string().default('UTC'),
  locale: z.string().default('en-US'),
  is24Hour: z.boolean().default(true),
  isDarkMode: z.boolean().default(false),
  isScreenOn: z.boolean().default(true),
  flavor: z.enum(['play', 'direct']).default('direct'),
  deniedPermissions: z.array(z.enum(PERMISSION_IDS)).default([]),
  /** How the user answers a permission prompt. */
  permissionAnswer: z.enum(['allow', 'deny']).default('allow'),

  battery: batterySchema.optional(),
  system: systemSchema.optional(),
  network: networkSchema.optional(),
  traffic: trafficSchema.optional(),
  calendarEvents: z.array(calendarEventSchema).optional(),
  calls: z.strictObject({ missedCount: countSchema, lastCaller: optionalTextSchema }).optional(),
  messages: z.strictObject({ unreadCount: countSchema }).optional(),
  gmailAccounts: z.array(gmailAccountSchema).optional(),
  mailApps: z.array(mailAppSchema).optional(),
  palette: z.strictObject({ light: paletteSchema, dark: paletteSchema }).optional(),
  currentPosition: z.strictObject(coordinatesShape).optional(),

  // The command-line tools put the remaining fields in storage; no fake reads them.
  units: z.enum(['metric', 'imperial']).default('metric'),
  billingDay: z.int().min(1).max(31).default(1),
  locations: z.array(locationSchema).default([]),
  /** Field sources of `{var.*}`, evaluated in order. */
  variables: z.record(z.string(), z.string()).default({}),
  automation: z.record(z.string(), z.string()).optional(),
  weatherCaches: z.array(weatherCacheSchema).default([]),
  weatherResponses: z.array(weatherResponseSchema).default([]),
});

export type DeviceState = z.output<typeof deviceStateSchema>;

const MB = 1_000_000;
const GB = 1000 * MB;

function createTraffic(mobileMb: number, wifiMb: number): NonNullable<DeviceState['traffic']>['today'] {
  const splitTotal = (totalMb: number): { received: number; sent: number } => ({
    received: totalMb * 0.875 * MB,
    sent: totalMb * 0.125 * MB,
  });
  return { mobile: splitTotal(mobileMb), wifi: splitTotal(wifiMb) };
}

export const EXAMPLE_DEVICE_STATE: DeviceState = deviceStateSchema.parse({
  nowUtc: '2027-01-10T09:41:00Z',
  timeZone: 'Europe/London',
  locale: 'en-GB',
  isDarkMode: true,
  battery: { percent: 72, isCharging: false, temperatureC: 31.2, voltageV: 4.02, remainingMs: 545 * MS_PER_MINUTE },
  system: {
    uptimeMs: 4572 * MS_PER_MINUTE,
    nextAlarmUtc: '2027-01-11T06:45:00Z',
    storageFreeBytes: 46 * GB,
    storageTotalBytes: 128 * GB,
    model: 'Pixel 9',
  },
  network: { type: 'Wi-Fi', ssid: 'Maple House', operator: 'EE', mobileSignalLevel: 3, wifiSignalLevel: 4 },
  traffic: {
    today: createTraffic(84, 412),
    yesterday: createTraffic(356, 1840),
    week: createTraffic(2210, 11_300),
    month: createTraffic(3240, 16_900),
    lastMonth: createTraffic(9870, 52_400),
    billingCycle: createTraffic(3240, 16_900),
  },
  calendarEvents: [
    {
      title: 'Brunch with Maya',
      startUtc: '2027-01-10T11:00:00Z',
      endUtc: '2027-01-10T12:30:00Z',
      location: 'Corner Café',
      color: '#FF33B679',
    },
    { title: 'Climbing', startUtc: '2027-01-10T17:30:00Z', endUtc: '2027-01-10T19:00:00Z', color: '#FFF6BF26' },
    {
      title: 'Design review',
      startUtc: '2027-01-11T10:00:00Z',
      endUtc: '2027-01-11T11:00:00Z',
      location: 'Room 4',
      color: '#FF039BE5',
    },
    {
      title: 'Dad’s birthday',
      startUtc: '2027-01-14T00:00:00Z',
      endUtc: '2027-01-15T00:00:00Z',
      isAllDay: true,
      color: '#FFE67C73',
    },
    {
      title: 'Flight to Lisbon',
      startUtc: '2027-01-20T07:25:00Z',
      endUtc: '2027-01-20T10:10:00Z',
      location: 'Gatwick',
      color: '#FF8E24AA',
    },
  ],
  calls: { missedCount: 1, lastCaller: 'Maya Patel' },
  messages: { unreadCount: 2 },
  gmailAccounts: [
    {
      address: 'sam.rivera@example.com',
      labels: [
        { key: '^sq_ig_i_personal', name: 'Primary', unreadCount: 5 },
        { key: '^sq_ig_i_promo', name: 'Promotions', unreadCount: 23 },
        { key: '^t', name: 'Starred', unreadCount: 0 },
        { key: 'Travel', name: 'Travel', unreadCount: 2 },
      ],
    },
    {
      address: 'sam@work.example.com',
      labels: [
        { key: '^i', name: 'Inbox', unreadCount: 12 },
        { key: 'Reviews', name: 'Reviews', unreadCount: 3 },
      ],
    },
  ],
  mailApps: [
    { packageName: 'com.microsoft.office.outlook', label: 'Outlook', notificationCount: 4 },
    { packageName: 'net.thunderbird.android', label: 'Thunderbird', notificationCount: 1 },
  ],
  palette: {
    light: {
      primary: '#FF1F6A4E',
      onPrimary: '#FFFFFFFF',
      secondary: '#FF4D6357',
      surface: '#FFEFF5EF',
      onSurface: '#FF171D1A',
      outline: '#FF707973',
    },
    dark: {
      primary: '#FF8DD5B2',
      onPrimary: '#FF003826',
      secondary: '#FFB3CCBD',
      surface: '#FF171D1A',
      onSurface: '#FFDEE4DE',
      outline: '#FF8A938C',
    },
  },
  currentPosition: { lat: 51.5072, lon: -0.1276 },
});
