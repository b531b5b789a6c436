/** What the refresh task did for one widget. */
export interface WidgetActivity {
  /** When a frame was last published; null if none has been. */
  readonly lastUpdateAtMs: number | null;
  /** The local day, in days since 1970-01-01, to which the counts belong. */
  readonly epochDay: number;
  readonly redrawCount: number;
  readonly requestCount: number;
  /** Why the last refresh failed; null if it succeeded. */
  readonly lastError: string | null;
}

export interface StoredWidgetStatus {
  readonly savedAtMs: number;
  readonly activitiesByInstanceId: Readonly<Record<string, WidgetActivity>>;
}
