import type { IconName } from '../../components/Icon';
import { WEATHER_FAILURE_TEXTS } from '../../constants/weatherFailureTexts';
import type { DataSource } from '../../types/snapshot';
import type { WeatherFailureCause } from '../../types/weatherRequest';
import type { SchedulerProblem, WidgetProblem } from '../../types/widgetStatus';

export type FixId =
  | 'refresh'
  | 'editTemplate'
  | 'chooseTemplate'
  | 'openLocations'
  | 'openWeatherSettings'
  | 'openMailSettings'
  | 'openAutomationSettings';

export type SchedulerFixId = 'refresh' | 'restartService' | 'openAppDetails' | 'openExactAlarms';

export interface ProblemText<Fix> {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  /** Null if the control is a permission chip. */
  readonly fix: { readonly id: Fix; readonly label: string } | null;
}

const RETRY_FIX = { id: 'refresh', label: 'Try again' } as const;
const EDIT_FIX = { id: 'editTemplate', label: 'Edit design' } as const;
const SETTINGS_FAILURE_CAUSES: readonly WeatherFailureCause[] = [
  'missingKey',
  'keyRefused',
  'forbidden',
  'rateLimited',
];

const SOURCE_NAMES: Readonly<Record<DataSource, string>> = {
  battery: 'the battery',
  system: 'system information',
  network: 'the network',
  traffic: 'data usage',
  calendar: 'your calendar',
  calls: 'missed calls',
  messages: 'messages',
  mail: 'mail',
  automation: 'automation variables',
  palette: 'wallpaper colours',
  weather: 'the saved weather',
};

type PlainProblemType = Exclude<WidgetProblem['type'], 'permission' | 'weather' | 'sourceFailed'>;

const PLAIN_PROBLEM_TEXTS: Readonly<Record<PlainProblemType, ProblemText<FixId>>> = {
  noTemplate: {
    icon: 'shape-outline',
    title: 'Nothing to show',
    message: 'This widget is waiting for a design.',
    fix: { id: 'chooseTemplate', label: 'Choose a design' },
  },
  noLocation: {
    icon: 'map-marker-question-outline',
    title: 'No place chosen',
    message: 'This design uses a place that isn’t saved.',
    fix: { id: 'openLocations', label: 'Add a place' },
  },
  locationOff: {
    icon: 'map-marker-off-outline',
    title: 'Location off',
    message: 'Inlay can’t tell where you are now.',
    fix: { id: 'openLocations', label: 'Open Places' },
  },
  noMailAccount: {
    icon: 'email-outline',
    title: 'No mail account',
    message: 'Choose whose unread mail to count.',
    fix: { id: 'openMailSettings', label: 'Add a mail account' },
  },
  automationOff: {
    icon: 'robot-off-outline',
    title: 'Automation is off',
    message: 'This design shows values from an automation app.',
    fix: { id: 'openAutomationSettings', label: 'Set up automation' },
  },
  expressionError: {
    icon: 'function-variant',
    title: 'A formula has a mistake',
    message: 'The widget shows ERR in its place.',
    fix: EDIT_FIX,
  },
  missingAsset: {
    icon: 'image-off-outline',
    title: 'A font, icon or picture is missing',
    message: 'The widget shows a stand-in.',
    fix: EDIT_FIX,
  },
  refreshFailed: {
    icon: 'sync-alert',
    title: 'The last update failed',
    message: 'The widget still shows its previous picture.',
    fix: RETRY_FIX,
  },
};

export const SCHEDULER_PROBLEM_TEXTS: Readonly<Record<SchedulerProblem, ProblemText<SchedulerFixId>>> = {
  backgroundRestricted: {
    icon: 'battery-alert-variant-outline',
    title: 'Android is restricting Inlay',
    message: 'Widgets stop while the app is closed. In App info, open Battery and allow background use.',
    fix: { id: 'openAppDetails', label: 'Open App info' },
  },
  serviceStopped: {
    icon: 'timer-off-outline',
    title: 'Live updates have stopped',
    message: 'Clocks and battery levels can be late until they run again.',
    fix: { id: 'restartService', label: 'Start again' },
  },
  inexactAlarms: {
    icon: 'alarm-off',
    title: 'Clocks can be minutes late',
    message: 'Switch on live updates below, or let Inlay set exact alarms.',
    fix: { id: 'openExactAlarms', label: 'Allow exact alarms' },
  },
  refreshIncomplete: {
    icon: 'sync-alert',
    title: 'The last update didn’t finish',
    message: 'Inlay will keep trying. Check that your phone has free space.',
    fix: RETRY_FIX,
  },
};

export function describeProblem(problem: WidgetProblem): ProblemText<FixId> {
  switch (problem.type) {
    case 'permission':
      return {
        icon: 'shield-lock-outline',
        title: 'Permission needed',
        message: 'Some values show “--” until you allow it.',
        fix: null,
      };
    case 'sourceFailed':
      return {
        icon: 'sync-alert',
        title: `Couldn’t read ${SOURCE_NAMES[problem.source]}`,
        message: 'Its values show “--” for now.',
        fix: RETRY_FIX,
      };
    case 'weather':
      return {
        icon: 'weather-cloudy-alert',
        title: `${WEATHER_FAILURE_TEXTS[problem.cause].summary} · ${problem.locationName}`,
        message: WEATHER_FAILURE_TEXTS[problem.cause].advice,
        fix: SETTINGS_FAILURE_CAUSES.includes(problem.cause)
          ? { id: 'openWeatherSettings', label: 'Weather settings' }
          : RETRY_FIX,
      };
    default:
      return PLAIN_PROBLEM_TEXTS[problem.type];
  }
}
