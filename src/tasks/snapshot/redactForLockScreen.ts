import type { Snapshot } from '../../types/snapshot';

/** Removes event titles, event locations and the caller's name. The engine resolves an empty event field to null. */
export function redactForLockScreen(snapshot: Snapshot): Snapshot {
  return {
    ...snapshot,
    calendar: snapshot.calendar?.map(event => ({ ...event, title: '', location: '' })) ?? null,
    calls: snapshot.calls && { ...snapshot.calls, lastCaller: null },
  };
}
