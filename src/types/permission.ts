export const PERMISSION_IDS = [
  'location',
  'wifiName',
  'calendar',
  'missedCalls',
  'callerName',
  'messages',
  /** Gmail's labels. Other mail apps are counted through `notificationAccess`. */
  'mail',
  'notificationAccess',
  'usageAccess',
  'postNotifications',
] as const;

/** A capability that the user grants. The adapter maps it to Android permissions for the build flavour. */
export type PermissionId = (typeof PERMISSION_IDS)[number];

/** `direct` reads the call log and the SMS provider; `play` counts notifications instead. */
export type BuildFlavor = 'play' | 'direct';
