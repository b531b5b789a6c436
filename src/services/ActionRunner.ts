import type { Action } from '../types/action';

export interface InstalledApp {
  readonly packageName: string;
  readonly label: string;
}

/** Runs actions from the app's own screens. A tap on a widget is handled natively. */
export interface ActionRunner {
  /** The apps with a launcher icon, in no particular order. */
  listApps(): Promise<InstalledApp[]>;
  /** A `data:` URI, or null if the app is not installed. */
  readAppIcon(packageName: string): Promise<string | null>;
  /** `targetMissing`: no installed app handles the action. */
  runAction(action: Action): Promise<'started' | 'targetMissing'>;
  openUrl(url: string): Promise<void>;
}
