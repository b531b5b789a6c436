import { Linking } from 'react-native';
import SendIntent from 'react-native-send-intent';
import type { ActionRunner } from '../../services/ActionRunner';
import type { Action } from '../../types/action';
import NativeActionRunner from './specs/NativeActionRunner';

/** Resolves to whether an app handles `action`. */
async function startAction(action: Action): Promise<boolean> {
  switch (action.type) {
    case 'openApp':
      return SendIntent.openApp(action.target, {});
    // react-native-send-intent cannot broadcast, and its calendar intent does not report a missing app.
    case 'openCalendar':
      return NativeActionRunner.openCalendar();
    case 'automationTask':
      return NativeActionRunner.runAutomationTask(action.target);
    case 'refresh':
      await NativeActionRunner.requestRefresh();
      return true;
  }
}

export function createActionRunner(): ActionRunner {
  return {
    listApps: () => NativeActionRunner.listApps(),
    async readAppIcon(packageName) {
      const pngBase64 = await NativeActionRunner.readAppIcon(packageName);
      return pngBase64 === null ? null : `data:image/png;base64,${pngBase64}`;
    },
    runAction: async action => ((await startAction(action)) ? 'started' : 'targetMissing'),
    openUrl: url => Linking.openURL(url),
  };
}
