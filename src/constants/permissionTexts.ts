import type { PermissionId } from '../types/permission';

export interface PermissionText {
  /** The label of the control that requests the permission. */
  readonly label: string;
  /** Shown first, where Android's own prompt or screen does not say why the app asks or what to do. */
  readonly explanation?: {
    readonly message: string;
    readonly steps: readonly string[];
    readonly continueLabel: string;
    readonly note?: string;
  };
}

const RESTRICTED_SETTINGS_NOTE =
  'If Android greys out the switch, open Inlay’s App info, tap the menu and choose “Allow restricted settings”.';

export const PERMISSION_TEXTS: Readonly<Record<PermissionId, PermissionText>> = {
  location: { label: 'Allow location' },
  wifiName: {
    label: 'Allow Wi-Fi name',
    explanation: {
      message:
        'Android only tells the network’s name to apps that have precise location. Inlay uses it for the name alone.',
      steps: ['Choose “Precise” and “While using the app”', 'Keep Location switched on'],
      continueLabel: 'Continue',
      note: 'After you join another network, open Inlay once so that it can read the new name.',
    },
  },
  calendar: { label: 'Allow calendar' },
  missedCalls: { label: 'Allow call log' },
  callerName: { label: 'Allow contacts' },
  messages: { label: 'Allow messages' },
  mail: { label: 'Allow Gmail' },
  notificationAccess: {
    label: 'Allow notification access',
    explanation: {
      message:
        'Inlay counts the notifications for missed calls, messages and mail. It never reads or keeps what they say. Dismissing a notification clears its count.',
      steps: ['Find Inlay in the list', 'Switch notification access on', 'Come back here'],
      continueLabel: 'Open settings',
      note: RESTRICTED_SETTINGS_NOTE,
    },
  },
  usageAccess: {
    label: 'Allow data usage',
    explanation: {
      message: 'Android keeps data totals behind usage access. Inlay reads the totals only, never which apps you use.',
      steps: ['Find Inlay in the list', 'Switch usage access on', 'Come back here'],
      continueLabel: 'Open settings',
      note: RESTRICTED_SETTINGS_NOTE,
    },
  },
  postNotifications: { label: 'Allow notifications' },
};
