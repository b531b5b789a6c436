import { formatCount } from '../../utils/formatCount';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from './timeUnits';

/** `just now`, `12 min ago`, `3 h ago`, `2 days ago`. */
export function formatElapsedTime(elapsedMs: number): string {
  if (elapsedMs < MS_PER_MINUTE) return 'just now';
  if (elapsedMs < MS_PER_HOUR) return `${Math.floor(elapsedMs / MS_PER_MINUTE)} min ago`;
  if (elapsedMs < MS_PER_DAY) return `${Math.floor(elapsedMs / MS_PER_HOUR)} h ago`;
  return `${formatCount(Math.floor(elapsedMs / MS_PER_DAY), 'day')} ago`;
}
