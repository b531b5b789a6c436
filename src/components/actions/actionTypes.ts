import type { ActionType } from '../../types/action';
import type { IconName } from '../Icon';

interface ActionTypeDetails {
  readonly icon: IconName;
  readonly title: string;
  readonly description: string;
  /** Shown when no installed app handles the action. */
  readonly missingTargetMessage: string;
}

export const ACTION_TYPES: readonly ActionType[] = ['openApp', 'openCalendar', 'refresh', 'automationTask'];

export const ACTION_TYPE_DETAILS: Readonly<Record<ActionType, ActionTypeDetails>> = {
  openApp: {
    icon: 'apps',
    title: 'Open an app',
    description: 'Any app on this phone',
    missingTargetMessage: 'This app isn’t on your phone. Install it, or choose another action.',
  },
  openCalendar: {
    icon: 'calendar-outline',
    title: 'Open the calendar',
    description: 'At today’s date',
    missingTargetMessage: 'There’s no calendar app on your phone. Install one, or choose another action.',
  },
  refresh: {
    icon: 'refresh',
    title: 'Refresh widgets',
    description: 'Get the latest weather and data',
    missingTargetMessage: 'Your widgets couldn’t be refreshed. Please try again.',
  },
  automationTask: {
    icon: 'robot-outline',
    title: 'Run an automation task',
    description: 'In Tasker or a similar app',
    missingTargetMessage: 'There’s no automation app on your phone. Install Tasker, or choose another action.',
  },
};
