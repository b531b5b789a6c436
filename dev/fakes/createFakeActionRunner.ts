import { encode } from 'js-base64';
import type { ActionRunner, InstalledApp } from '../../src/services/ActionRunner';
import type { Action } from '../../src/types/action';
import { createObservableState, type ObservableState } from './observableState';

const CALENDAR_PACKAGE_NAME = 'com.google.android.calendar';
const AUTOMATION_PACKAGE_NAME = 'net.dinglisch.android.taskerm';

// Unsorted, as the system returns them.
const EXAMPLE_APPS: readonly InstalledApp[] = [
  { packageName: 'com.android.settings', label: 'Settings' },
  { packageName: 'com.google.android.deskclock', label: 'Clock' },
  { packageName: CALENDAR_PACKAGE_NAME, label: 'Calendar' },
  { packageName: 'com.spotify.music', label: 'Spotify' },
  { packageName: 'com.android.chrome', label: 'Chrome' },
  { packageName: 'com.google.android.gm', label: 'Gmail' },
  { packageName: 'com.ebay.mobile', label: 'eBay' },
  { packageName: 'com.google.android.apps.maps', label: 'Maps' },
  { packageName: 'fr.meteo', label: 'Météo-France' },
  { packageName: 'com.google.android.apps.messaging', label: 'Messages' },
  { packageName: 'com.google.android.dialer', label: 'Phone' },
  { packageName: 'com.google.android.apps.photos', label: 'Photos' },
  { packageName: 'org.thoughtcrime.securesms', label: 'Signal' },
  { packageName: 'de.danoeh.antennapod', label: 'AntennaPod' },
  { packageName: 'com.google.android.calculator', label: 'Calculator' },
  { packageName: AUTOMATION_PACKAGE_NAME, label: 'Tasker' },
  { packageName: 'org.wikipedia', label: 'Wikipedia' },
  { packageName: 'no.nrk.yr', label: 'Yr' },
];

export interface FakeActionRunnerState {
  readonly apps: readonly InstalledApp[];
  readonly startedActions: readonly Action[];
  readonly openedUrls: readonly string[];
}

export interface FakeActionRunner extends ActionRunner {
  readonly state: ObservableState<FakeActionRunnerState>;
  uninstallApp(packageName: string): void;
}

/** A disc with the app's initial. */
function createIconUri({ packageName, label }: InstalledApp): string {
  const hue = (packageName.length * 47 + label.charCodeAt(0) * 23) % 360;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48">
    <circle cx="24" cy="24" r="24" fill="hsl(${hue} 55% 42%)"/>
    <text x="24" y="32" text-anchor="middle" font-family="sans-serif" font-size="23" fill="white">${label[0]}</text>
  </svg>`;
  return `data:image/svg+xml;base64,${encode(svg)}`;
}

export function createFakeActionRunner(): FakeActionRunner {
  const state = createObservableState<FakeActionRunnerState>({
    apps: EXAMPLE_APPS,
    startedActions: [],
    openedUrls: [],
  });

  function findApp(packageName: string): InstalledApp | undefined {
    return state.get().apps.find(app => app.packageName === packageName);
  }

  function hasHandler({ type, target }: Action): boolean {
    if (type === 'refresh') return true;
    const packageNames = {
      openApp: target,
      openCalendar: CALENDAR_PACKAGE_NAME,
      automationTask: AUTOMATION_PACKAGE_NAME,
    };
    return findApp(packageNames[type]) !== undefined;
  }

  return {
    state,
    listApps: async () => [...state.get().apps],
    async readAppIcon(packageName) {
      const app = findApp(packageName);
      return app ? createIconUri(app) : null;
    },
    async runAction(action) {
      if (!hasHandler(action)) return 'targetMissing';
      state.update({ startedActions: [...state.get().startedActions, action] });
      return 'started';
    },
    openUrl: async url => state.update({ openedUrls: [...state.get().openedUrls, url] }),
    uninstallApp: packageName =>
      state.update({ apps: state.get().apps.filter(app => app.packageName !== packageName) }),
  };
}
