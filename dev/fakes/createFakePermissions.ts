import type { Permissions } from '../../src/services/Permissions';
import type { PermissionId } from '../../src/types/permission';
import { getEffectivePermission } from '../../src/utils/getEffectivePermission';
import type { DeviceState } from './deviceState';
import type { ObservableState } from './observableState';

export interface FakePermissions extends Permissions {
  /** The permissions that the user was prompted for, in order. */
  readonly promptedPermissions: readonly PermissionId[];
}

export function createFakePermissions(device: ObservableState<DeviceState>): FakePermissions {
  const promptedPermissions: PermissionId[] = [];

  function findDeniedPermission(permission: PermissionId): PermissionId | undefined {
    const { deniedPermissions, flavor } = device.get();
    return deniedPermissions.find(denied => denied === getEffectivePermission(permission, flavor));
  }

  return {
    promptedPermissions,
    isGranted: async permission => !findDeniedPermission(permission),
    async requestPermission(permission) {
      const deniedPermission = findDeniedPermission(permission);
      if (!deniedPermission) return true;

      promptedPermissions.push(deniedPermission);
      const { deniedPermissions, permissionAnswer } = device.get();
      if (permissionAnswer === 'deny') return false;
      device.update({ deniedPermissions: deniedPermissions.filter(denied => denied !== deniedPermission) });
      return true;
    },
  };
}
