import { MS_PER_HOUR, MS_PER_MINUTE } from '../../engine/time/timeUnits';
import type { RefreshTrigger } from '../../types/dependencies';

const EVENT_TEXTS: readonly (readonly [RefreshTrigger, string])[] = [
  ['battery', 'when the battery changes'],
  ['batteryDetail', 'when the battery changes'],
  ['notifications', 'on a call or message'],
  ['automation', 'when a variable arrives'],
  ['appearance', 'when your colours change'],
];

function formatDelay(delayMs: number): string {
  if (delayMs <= 0) return 'now';
  const minutes = Math.ceil(delayMs / MS_PER_MINUTE);
  return minutes < 60 ? `in ${minutes} min` : `in ${Math.round(delayMs / MS_PER_HOUR)} h`;
}

/** `every minute`, `in 12 min, or when the battery changes`, `only when you edit it`. */
export function describeNextUpdate(triggers: ReadonlySet<RefreshTrigger>, delayMs: number | null): string {
  if (triggers.has('minute')) return 'every minute';

  const eventText = EVENT_TEXTS.find(([trigger]) => triggers.has(trigger))?.[1];
  const text = [delayMs === null ? null : formatDelay(delayMs), eventText].filter(Boolean).join(', or ');
  return text || 'only when you edit it';
}
