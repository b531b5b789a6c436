import { NOTIFICATION_HOST_ID } from '../../constants/hostIds';
import type { Runtime } from '../../tasks/runtime';
import { readReservedHost, type ReservedHost } from '../../tasks/widgets/readReservedHost';
import { setLockScreenEnabled } from '../../tasks/widgets/setLockScreenEnabled';
import { useAppNavigation } from '../useAppNavigation';
import { type RefreshedQuery, useRefreshedQuery } from '../useRefreshedQuery';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';

export interface LockScreenState extends ReservedHost {
  readonly canPostNotifications: boolean;
}

export interface LockScreenApi {
  readonly query: RefreshedQuery<LockScreenState>;
  readonly isEnabled: boolean;
  /** One line for the Settings row; empty while loading. */
  readonly summary: string;
  /** Switching on asks for the notification permission, then for a template if there is none. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

async function readLockScreenState(runtime: Runtime): Promise<LockScreenState> {
  return {
    ...(await readReservedHost(runtime, NOTIFICATION_HOST_ID)),
    canPostNotifications: await runtime.services.permissions.isGranted('postNotifications'),
  };
}

function summarizeState({ isEnabled, assignment, canPostNotifications }: LockScreenState): string {
  if (!isEnabled) return 'Off';
  if (!canPostNotifications) return 'Notifications are blocked';
  return assignment ? 'Shown as a notification' : 'Choose a design';
}

export function useLockScreen(): LockScreenApi {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const query = useRefreshedQuery(readLockScreenState);

  async function applySwitch(isEnabled: boolean): Promise<void> {
    if ((await setLockScreenEnabled(runtime, isEnabled)) === 'permissionDenied') {
      showToast('Allow notifications to show a design on the lock screen.');
    } else if (isEnabled && !(await readReservedHost(runtime, NOTIFICATION_HOST_ID)).assignment) {
      navigation.navigate('TemplatePicker', { hostId: NOTIFICATION_HOST_ID });
    }
  }

  return {
    query,
    isEnabled: query.value?.isEnabled ?? false,
    summary: query.value ? summarizeState(query.value) : '',
    setEnabled: isEnabled => query.runCommand(() => applySwitch(isEnabled)),
  };
}
