import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `access` is `usageAccess`, `notificationAccess` or `postNotifications`. */
  hasSpecialAccess(access: string): Promise<boolean>;
  /** True if the user has declined `permission` and Android would still prompt for it. */
  shouldShowRationale(permission: string): Promise<boolean>;
  /** `screen` is a special access or `appDetails`. Resolves when the user is back in the app. */
  openSystemScreen(screen: string): Promise<void>;
  /** Resolves to the address, or to null if the user cancels. */
  chooseGoogleAccount(): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceAccess');
