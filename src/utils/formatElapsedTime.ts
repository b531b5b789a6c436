import { formatCount } from './formatCount';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** `just now`, `12 min ago`, `3 h ago`, `2 days ago`. */
export function formatElapsedTime(elapsedMs: number): string {
  const minutes = Math.floor(elapsedMs / MS_PER_MINUTE);
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  if (hours < HOURS_PER_DAY) return `${hours} h ago`;
  return `${formatCount(Math.floor(hours / HOURS_PER_DAY), 'day')} ago`;
}
