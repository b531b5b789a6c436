export type ActionType = 'openApp' | 'openCalendar' | 'refresh' | 'automationTask';

export interface Action {
  readonly type: ActionType;
  /** Package name for `openApp`, task name for `automationTask`, otherwise empty. */
  readonly target: string;
}
