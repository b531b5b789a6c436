import type { Frame } from '../types/frame';
import type { WidgetSize } from '../types/geometry';
import type { Unsubscribe } from '../types/subscription';
import type { WidgetSurface } from '../types/widgetInstance';

export interface HostWidget {
  readonly hostId: number;
  readonly surface: WidgetSurface;
  /** Portrait first, without duplicates. Empty while the launcher has reported no size. */
  readonly sizes: readonly WidgetSize[];
  /** Pixels per dp. */
  readonly density: number;
}

/** Recorded natively, so that it survives until TypeScript has stored its effect. */
export type HostChange =
  | { readonly id: string; readonly type: 'pinned'; readonly hostId: number; readonly templateId: string }
  | { readonly id: string; readonly type: 'deleted'; readonly hostId: number }
  /** The two lists are parallel, and ids can chain (1 to 2, 2 to 3). */
  | {
      readonly id: string;
      readonly type: 'restored';
      readonly oldHostIds: readonly number[];
      readonly newHostIds: readonly number[];
    };

/** Why the app was opened. */
export type LaunchRequest =
  /** A widget was placed or reconfigured, or its placeholder was tapped. */
  | { readonly type: 'configure'; readonly hostId: number }
  /** An unlocked widget was tapped. */
  | { readonly type: 'edit'; readonly hostId: number }
  /** An automation app wants to set up the plugin action while automation is off, or a notification was tapped. */
  | { readonly type: 'openScreen'; readonly screen: 'AutomationSettings' | 'WidgetStatus' | 'LauncherSettings' };

export interface SurfaceSupport {
  readonly canPinWidgets: boolean;
  /** Whether this Android version can host widgets on the lock screen. */
  readonly hasLockScreenWidgets: boolean;
  readonly launcherPlugin: 'unsupported' | 'notInstalled' | 'installed';
}

export interface WidgetHost {
  /** Includes the notification and launcher surfaces while they are enabled. */
  listWidgets(): Promise<HostWidget[]>;
  /** `baseImageMissing`: a `patch` or `unchanged` image had no full image to refer to, and nothing was published. */
  publishFrame(hostId: number, frame: Frame): Promise<'published' | 'baseImageMissing'>;
  /** Shows "Tap to choose a design". */
  publishPlaceholder(hostId: number): Promise<void>;
  /** Resolves to whether the launcher took the request. Acceptance arrives later, as a `pinned` change. */
  requestPin(templateId: string, size: WidgetSize, previewPngBase64: string): Promise<boolean>;
  listHostChanges(): Promise<HostChange[]>;
  acknowledgeHostChanges(changeIds: readonly string[]): Promise<void>;
  /** `hostId` is one of `constants/hostIds`. */
  setReservedHostEnabled(hostId: number, isEnabled: boolean): Promise<void>;
  getSurfaceSupport(): Promise<SurfaceSupport>;
  /** Resolves to the pending request once, then to null. */
  takeLaunchRequest(): Promise<LaunchRequest | null>;
  /** Notifies that `takeLaunchRequest` has a request. */
  subscribeToLaunchRequests(listener: () => void): Unsubscribe;
}
