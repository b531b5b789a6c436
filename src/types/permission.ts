/** A capability that the user grants. The adapter maps it to Android permissions for the build flavour. */
export type PermissionId =
  | 'location'
  | 'wifiName'
  | 'calendar'
  | 'missedCalls'
  | 'callerName'
  | 'messages'
  | 'mail'
  | 'usageAccess'
  | 'postNotifications';
