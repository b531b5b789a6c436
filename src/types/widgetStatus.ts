import type { RefreshTrigger } from './dependencies';
import type { PermissionId } from './permission';
import type { DataSource } from './snapshot';
import type { Template } from './template';
import type { WeatherFailureCause } from './weatherRequest';
import type { WidgetInstance, WidgetSurface } from './widgetInstance';

/** What the refresh task did for one widget. */
export interface WidgetActivity {
  /** When the widget was last drawn; null if it has not been. */
  readonly lastUpdateAtMs: number | null;
  /** The local day, in days since 1970-01-01, to which the counts belong. */
  readonly epochDay: number;
  readonly redrawCount: number;
  readonly requestCount: number;
  /** Why the last refresh failed; null if it succeeded. */
  readonly lastError: string | null;
  /** Identifies the images that the host displays, so that a new process need not draw them again; null if unknown. */
  readonly imageHash: number | null;
}

export interface StoredWidgetStatus {
  readonly savedAtMs: number;
  readonly activitiesByInstanceId: Readonly<Record<string, WidgetActivity>>;
}

/** Why a value of a widget is stale or missing. */
export type WidgetProblem =
  | { readonly type: 'permission'; readonly permission: PermissionId }
  | { readonly type: 'weather'; readonly cause: WeatherFailureCause; readonly locationName: string }
  | { readonly type: 'sourceFailed'; readonly source: DataSource }
  | {
      readonly type:
        | 'noTemplate'
        | 'noLocation'
        | 'locationOff'
        | 'noMailAccount'
        | 'automationOff'
        | 'expressionError'
        | 'missingAsset'
        | 'refreshFailed';
    };

/** Why every widget may be late. */
export type SchedulerProblem = 'backgroundRestricted' | 'serviceStopped' | 'inexactAlarms' | 'refreshIncomplete';

export interface WidgetStatus {
  readonly hostId: number;
  readonly surface: WidgetSurface;
  /** Null if the widget has no template. */
  readonly details: {
    readonly instance: WidgetInstance;
    readonly template: Template;
    readonly activity: WidgetActivity;
    readonly triggers: ReadonlySet<RefreshTrigger>;
    /** Null if only an event can change the widget. */
    readonly nextUpdateAtMs: number | null;
  } | null;
  readonly problems: readonly WidgetProblem[];
}
