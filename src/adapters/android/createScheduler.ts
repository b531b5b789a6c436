import { Linking } from 'react-native';
import SendIntent from 'react-native-send-intent';
import type { Scheduler } from '../../services/Scheduler';
import NativeScheduler from './specs/NativeScheduler';

const SETTINGS_ACTIONS = {
  batteryOptimization: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  exactAlarms: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
};

export function createScheduler(): Scheduler {
  return {
    applyPlan: plan => NativeScheduler.applyPlan(JSON.stringify(plan)),
    isScreenOn: () => NativeScheduler.isScreenOn(),
    getStatus: () => NativeScheduler.getStatus(),
    restartService: () => NativeScheduler.restartService(),
    async openSystemSettings(screen) {
      // The app's details need a package URI, which react-native-send-intent cannot pass.
      if (screen === 'appDetails') await Linking.openSettings();
      else SendIntent.openSettings(SETTINGS_ACTIONS[screen]);
    },
  };
}
