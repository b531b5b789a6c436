import type { Automation, AutomationVariable } from '../../src/services/Automation';
import type { FakeScheduler } from './createFakeScheduler';
import type { DeviceState } from './deviceState';
import { createObservableState, type ObservableState } from './observableState';

const PACKAGE_NAME = 'app.inlay.widgets';
const VARIABLE_NAME_PATTERN = /^\w{1,64}$/;
const MAX_VARIABLE_COUNT = 500;
const MAX_VALUE_LENGTH = 4096;

export interface FakeAutomationState {
  readonly isEnabled: boolean;
  readonly token: string;
  readonly variables: readonly AutomationVariable[];
}

export interface FakeAutomation extends Automation {
  readonly state: ObservableState<FakeAutomationState>;
  /** Delivers a `SET_VARIABLE` broadcast, by default with the valid token. Returns whether it was accepted. */
  sendVariable(name: string, value: string, token?: string): boolean;
}

function createToken(): string {
  return `t${Array.from({ length: 32 }, () => Math.floor(Math.random() * 16).toString(16)).join('')}`;
}

export function createFakeAutomation(device: ObservableState<DeviceState>, scheduler: FakeScheduler): FakeAutomation {
  const state = createObservableState<FakeAutomationState>({ isEnabled: false, token: createToken(), variables: [] });

  function listVariablesExcept(names: readonly string[]): AutomationVariable[] {
    const lowerCaseNames = names.map(name => name.toLowerCase());
    return state.get().variables.filter(variable => !lowerCaseNames.includes(variable.name.toLowerCase()));
  }

  function storeVariables(variables: readonly AutomationVariable[]): void {
    state.update({ variables });
    scheduler.sendEvent('automation');
  }

  return {
    state,
    async getConfiguration() {
      const { isEnabled, token } = state.get();
      return { isEnabled, token, packageName: PACKAGE_NAME, broadcastAction: `${PACKAGE_NAME}.action.SET_VARIABLE` };
    },
    setEnabled: async isEnabled => state.update({ isEnabled }),
    regenerateToken: async () => state.update({ token: createToken() }),
    listVariables: async () => [...state.get().variables],
    deleteVariables: async names => storeVariables(listVariablesExcept(names)),

    sendVariable(name, value, token = state.get().token) {
      const otherVariables = listVariablesExcept([name]);
      const isAccepted =
        state.get().isEnabled &&
        token === state.get().token &&
        VARIABLE_NAME_PATTERN.test(name) &&
        value.length <= MAX_VALUE_LENGTH &&
        otherVariables.length < MAX_VARIABLE_COUNT;
      if (isAccepted) {
        storeVariables([...otherVariables, { name, value, updatedAt: device.get().nowUtc }]);
      }
      return isAccepted;
    },
  };
}
