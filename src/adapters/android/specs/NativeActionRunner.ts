import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { InstalledApp } from '../../../services/ActionRunner';

export interface Spec extends TurboModule {
  listApps(): Promise<InstalledApp[]>;
  /** Resolves to a base64 PNG, or to null if the app is not installed. */
  readAppIcon(packageName: string): Promise<string | null>;
  /** Resolves to whether a calendar app is installed. */
  openCalendar(): Promise<boolean>;
  /** Resolves to whether an automation app is installed. */
  runAutomationTask(taskName: string): Promise<boolean>;
  requestRefresh(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ActionRunner');
