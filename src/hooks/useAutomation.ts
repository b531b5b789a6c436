import type { AutomationConfiguration, AutomationVariable } from '../services/Automation';
import type { Runtime } from '../tasks/runtime';
import { formatCount } from '../utils/formatCount';
import { type RefreshedQuery, useRefreshedQuery } from './useRefreshedQuery';
import { useRuntime } from './useRuntime';

export interface AutomationState extends AutomationConfiguration {
  readonly nowMs: number;
  /** The most recently received first. */
  readonly variables: readonly AutomationVariable[];
}

export interface AutomationApi {
  readonly query: RefreshedQuery<AutomationState>;
  /** One line for the Settings row; empty while loading. */
  readonly summary: string;
  setEnabled(isEnabled: boolean): void;
  regenerateToken(): void;
  deleteVariables(names: readonly string[]): void;
}

async function readAutomationState({ services: { automation, clock } }: Runtime): Promise<AutomationState> {
  const [configuration, variables] = await Promise.all([automation.getConfiguration(), automation.listVariables()]);
  variables.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  return { ...configuration, variables, nowMs: clock.getNowMs() };
}

function summarizeState({ isEnabled, variables }: AutomationState): string {
  if (!isEnabled) return 'Off';
  return variables.length === 0 ? 'On' : `On · ${formatCount(variables.length, 'variable')}`;
}

/** A variable that no widget shows causes no refresh, so a screen that lists variables passes `pollIntervalMs`. */
export function useAutomation(pollIntervalMs?: number): AutomationApi {
  const { services, widgetRefresher } = useRuntime();
  const { automation } = services;
  const query = useRefreshedQuery(readAutomationState, pollIntervalMs);

  return {
    query,
    summary: query.value ? summarizeState(query.value) : '',
    setEnabled: isEnabled =>
      query.runCommand(() => automation.setEnabled(isEnabled).then(widgetRefresher.refreshAfterChange)),
    regenerateToken: () => query.runCommand(() => automation.regenerateToken()),
    deleteVariables: names =>
      query.runCommand(() => automation.deleteVariables(names).then(widgetRefresher.refreshAfterChange)),
  };
}
