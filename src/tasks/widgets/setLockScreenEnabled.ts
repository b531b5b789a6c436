import { NOTIFICATION_HOST_ID } from '../../constants/hostIds';
import type { Runtime } from '../runtime';

/**
 * Shows or hides the lock-screen notification. Its template stays assigned while it is hidden.
 * `permissionDenied`: the user refused notifications, and nothing has changed.
 */
export async function setLockScreenEnabled(
  { services, repositories, widgetRefresher }: Runtime,
  isEnabled: boolean,
): Promise<'applied' | 'permissionDenied'> {
  if (isEnabled && !(await services.permissions.requestPermission('postNotifications'))) return 'permissionDenied';

  await repositories.settings.update(settings => ({ ...settings, lockScreen: isEnabled }));
  await services.widgetHost.setReservedHostEnabled(NOTIFICATION_HOST_ID, isEnabled);
  await widgetRefresher.refreshAfterChange();
  return 'applied';
}
