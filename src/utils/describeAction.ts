import type { Action } from '../types/action';

/** One line for the user. Without `appLabel`, an `openApp` action names its app by package name. */
export function describeAction({ type, target }: Action, appLabel?: string): string {
  switch (type) {
    case 'openApp':
      return `Open ${appLabel ?? target}`;
    case 'openCalendar':
      return 'Open the calendar';
    case 'refresh':
      return 'Refresh widgets';
    case 'automationTask':
      return `Run the task “${target}”`;
  }
}
