import type { PermissionId } from '../types/permission';

export interface Permissions {
  isGranted(permission: PermissionId): Promise<boolean>;
  /**
   * Shows the prompt, or the system screen if Android has no prompt for it or no longer shows one.
   * Resolves to whether the permission is granted when the user is back in the app.
   */
  requestPermission(permission: PermissionId): Promise<boolean>;
}
