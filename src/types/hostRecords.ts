import type { WidgetInstance } from './widgetInstance';

/** The outcome of a `restored` host change, stored before it is applied because ids can chain. */
export interface RestoreJournal {
  readonly changeId: string;
  readonly hostIdsByInstanceId: Readonly<Record<string, number>>;
}

export interface HostRecords {
  /** Instances whose host id disappeared without a `deleted` change, newest first. */
  readonly detachedInstances: readonly WidgetInstance[];
  /** Null unless a restore is in progress or was interrupted. */
  readonly restoreJournal: RestoreJournal | null;
}
