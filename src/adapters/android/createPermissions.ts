import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import type { Permissions } from '../../services/Permissions';
import type { PermissionId } from '../../types/permission';
import { getEffectivePermission } from '../../utils/getEffectivePermission';
import { getBuildConfiguration } from './getBuildConfiguration';
import NativeDeviceAccess from './specs/NativeDeviceAccess';

interface Requirement {
  /** Requested together, in one prompt. */
  readonly runtimePermissions: readonly Permission[];
  /** Granted on the system screen of the same name. */
  readonly specialAccess?: 'usageAccess' | 'notificationAccess' | 'postNotifications';
}

const ANDROID_10_API_LEVEL = 29;
const ANDROID_13_API_LEVEL = 33;
/** Android refuses a blocked permission sooner than a user can dismiss a prompt. */
const MAX_AUTOMATIC_REFUSAL_MS = 700;
// React Native's type lists only Android's own permissions.
const READ_GMAIL_LABELS = 'com.google.android.gm.permission.READ_CONTENT_PROVIDER' as Permission;

function getRequirement(permission: PermissionId): Requirement {
  const apiLevel = Number(Platform.Version);
  switch (getEffectivePermission(permission, getBuildConfiguration().flavor)) {
    case null:
      return { runtimePermissions: [] };
    case 'location':
      return { runtimePermissions: ['android.permission.ACCESS_COARSE_LOCATION'] };
    case 'wifiName':
      // From Android 12, a request for precise location alone is ignored.
      return {
        runtimePermissions: ['android.permission.ACCESS_COARSE_LOCATION', 'android.permission.ACCESS_FINE_LOCATION'],
      };
    case 'calendar':
      return { runtimePermissions: ['android.permission.READ_CALENDAR'] };
    case 'missedCalls':
      return { runtimePermissions: ['android.permission.READ_CALL_LOG'] };
    case 'callerName':
      return { runtimePermissions: ['android.permission.READ_CONTACTS'] };
    case 'messages':
      return { runtimePermissions: ['android.permission.READ_SMS'] };
    case 'mail':
      return { runtimePermissions: [READ_GMAIL_LABELS] };
    case 'notificationAccess':
      return { runtimePermissions: [], specialAccess: 'notificationAccess' };
    case 'usageAccess':
      // Before Android 10, mobile traffic is queried by subscriber id.
      return {
        runtimePermissions: apiLevel < ANDROID_10_API_LEVEL ? ['android.permission.READ_PHONE_STATE'] : [],
        specialAccess: 'usageAccess',
      };
    case 'postNotifications':
      return {
        runtimePermissions: apiLevel >= ANDROID_13_API_LEVEL ? ['android.permission.POST_NOTIFICATIONS'] : [],
        specialAccess: 'postNotifications',
      };
  }
}

async function areAllGranted(runtimePermissions: readonly Permission[]): Promise<boolean> {
  const results = await Promise.all(runtimePermissions.map(permission => PermissionsAndroid.check(permission)));
  return results.every(Boolean);
}

async function requestRuntimePermissions(runtimePermissions: readonly Permission[]): Promise<boolean> {
  if (await areAllGranted(runtimePermissions)) return true;

  const rationales = await Promise.all(runtimePermissions.map(name => NativeDeviceAccess.shouldShowRationale(name)));
  const requestedAtMs = Date.now();
  const results = await PermissionsAndroid.requestMultiple([...runtimePermissions]);
  // The app's system screen opens only if Android showed no prompt. `never_ask_again` is also the result of a second
  // refusal, which had a rationale, and of a dismissed first prompt, which differs only in its duration.
  const isBlocked =
    Date.now() - requestedAtMs <= MAX_AUTOMATIC_REFUSAL_MS &&
    runtimePermissions.some((name, index) => results[name] === 'never_ask_again' && !rationales[index]);
  if (isBlocked) await NativeDeviceAccess.openSystemScreen('appDetails');
  return areAllGranted(runtimePermissions);
}

async function requestSpecialAccess(access: string): Promise<boolean> {
  if (await NativeDeviceAccess.hasSpecialAccess(access)) return true;
  await NativeDeviceAccess.openSystemScreen(access);
  return NativeDeviceAccess.hasSpecialAccess(access);
}

export function createPermissions(): Permissions {
  return {
    async isGranted(permission) {
      const { runtimePermissions, specialAccess } = getRequirement(permission);
      if (!(await areAllGranted(runtimePermissions))) return false;
      return !specialAccess || NativeDeviceAccess.hasSpecialAccess(specialAccess);
    },
    async requestPermission(permission) {
      const { runtimePermissions, specialAccess } = getRequirement(permission);
      if (!(await requestRuntimePermissions(runtimePermissions))) return false;
      return !specialAccess || requestSpecialAccess(specialAccess);
    },
  };
}
