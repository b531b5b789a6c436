import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { SchedulerStatus } from '../../../services/Scheduler';

export interface Spec extends TurboModule {
  /** `planJson` is a `RefreshPlan`. */
  applyPlan(planJson: string): Promise<void>;
  isScreenOn(): Promise<boolean>;
  getStatus(): Promise<SchedulerStatus>;
  restartService(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Scheduler');
