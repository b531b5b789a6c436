import { LAUNCHER_HOST_ID } from '../../constants/hostIds';
import type { Runtime } from '../../tasks/runtime';
import { readReservedHost, type ReservedHost } from '../../tasks/widgets/readReservedHost';
import { usePaidGate } from '../billing/usePaidGate';
import { useAppNavigation } from '../useAppNavigation';
import { type RefreshedQuery, useRefreshedQuery } from '../useRefreshedQuery';
import { useRuntime } from '../useRuntime';

const SMARTSPACER_PACKAGE_NAME = 'com.kieronquinn.app.smartspacer';
const SMARTSPACER_URL = 'https://github.com/KieronQuinn/Smartspacer';

export interface LauncherPluginApi {
  readonly query: RefreshedQuery<ReservedHost>;
  /** Switching on is paid, and asks for a template if there is none. Switching off is always allowed. */
  setEnabled(isEnabled: boolean): void;
  /** Opens the app if it is installed, otherwise its web page. */
  openSmartspacer(): void;
}

function readLauncherHost(runtime: Runtime): Promise<ReservedHost> {
  return readReservedHost(runtime, LAUNCHER_HOST_ID);
}

export function useLauncherPlugin(): LauncherPluginApi {
  const runtime = useRuntime();
  const { actionRunner, widgetHost } = runtime.services;
  const navigation = useAppNavigation();
  const { runIfPaid } = usePaidGate();
  const query = useRefreshedQuery(readLauncherHost);

  async function applySwitch(isEnabled: boolean): Promise<void> {
    await widgetHost.setReservedHostEnabled(LAUNCHER_HOST_ID, isEnabled);
    await runtime.widgetRefresher.refreshAfterChange();
    if (isEnabled && !(await readLauncherHost(runtime)).assignment) {
      navigation.navigate('TemplatePicker', { hostId: LAUNCHER_HOST_ID });
    }
  }

  return {
    query,
    setEnabled(isEnabled) {
      const runSwitch = (): void => void query.runCommand(() => applySwitch(isEnabled));
      return isEnabled ? runIfPaid(runSwitch) : runSwitch();
    },
    openSmartspacer: () =>
      query.runCommand<unknown>(() =>
        query.value?.support.launcherPlugin === 'installed'
          ? actionRunner.runAction({ type: 'openApp', target: SMARTSPACER_PACKAGE_NAME })
          : actionRunner.openUrl(SMARTSPACER_URL),
      ),
  };
}
