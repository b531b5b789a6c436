import type { Automation } from '../../services/Automation';
import NativeAutomation from './specs/NativeAutomation';

export function createAutomation(): Automation {
  return {
    getConfiguration: () => NativeAutomation.getConfiguration(),
    setEnabled: isEnabled => NativeAutomation.setEnabled(isEnabled),
    regenerateToken: () => NativeAutomation.regenerateToken(),
    async listVariables() {
      const variables = await NativeAutomation.listVariables();
      return variables.map(({ name, value, updatedAtMs }) => ({
        name,
        value,
        updatedAt: new Date(updatedAtMs).toISOString(),
      }));
    },
    deleteVariables: names => NativeAutomation.deleteVariables(names),
  };
}
