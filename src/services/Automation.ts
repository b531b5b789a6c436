export interface AutomationVariable {
  readonly name: string;
  readonly value: string;
  /** ISO 8601, UTC. */
  readonly updatedAt: string;
}

export interface AutomationConfiguration {
  readonly isEnabled: boolean;
  readonly token: string;
  readonly packageName: string;
  readonly broadcastAction: string;
}

/** Variables are written only by the `:scheduler` process. */
export interface Automation {
  getConfiguration(): Promise<AutomationConfiguration>;
  setEnabled(isEnabled: boolean): Promise<void>;
  regenerateToken(): Promise<void>;
  listVariables(): Promise<AutomationVariable[]>;
  /** Resolves after `:scheduler` has deleted them. */
  deleteVariables(names: readonly string[]): Promise<void>;
}
