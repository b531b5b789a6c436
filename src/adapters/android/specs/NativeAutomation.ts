import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { AutomationConfiguration } from '../../../services/Automation';

export interface Spec extends TurboModule {
  getConfiguration(): Promise<AutomationConfiguration>;
  setEnabled(isEnabled: boolean): Promise<void>;
  regenerateToken(): Promise<void>;
  listVariables(): Promise<{ name: string; value: string; updatedAtMs: number }[]>;
  deleteVariables(names: ReadonlyArray<string>): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Automation');
