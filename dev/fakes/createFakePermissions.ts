import type { Permissions } from '../../src/services/Permissions';
import type { PermissionId } from '../../src/types/permission';
import type { DeviceState } from './deviceState';
import type { ObservableState } from './observableState';

export interface FakePermissions extends Permissions {
  /** The permissions that the user was prompted for, in order. */
  readonly promptedPermissions: readonly PermissionId[];
}

export function createFakePermissions(device: ObservableState<DeviceState>): FakePermissions {
  const promptedPermissions: PermissionId[] = [];
  const isGranted = async (permission: PermissionId): Promise<boolean> =>
    !device.get().deniedPermissions.includes(permission);

  return {
    promptedPermissions,
    isGranted,
    async requestPermission(permission) {
      const { deniedPermissions, permissionAnswer } = device.get();
      if (deniedPermissions.includes(permission)) {
        promptedPermissions.push(permission);
        if (permissionAnswer === 'allow') {
          device.update({ deniedPermissions: deniedPermissions.filter(denied => denied !== permission) });
        }
      }
      return isGranted(permission);
    },
  };
}
