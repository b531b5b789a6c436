import { MS_PER_MINUTE } from '../time/timeUnits';
import { getNextMinuteMs } from './getNextChangeAtMs';

const MAX_RETRY_DELAY_MIN = 30;

/** The next minute boundary after the first failure; then 2, 4, 8, 16 and 30 minutes ahead. */
export function getRetryAtMs(nowMs: number, failureCount: number): number {
  const delayMin = Math.min(2 ** (failureCount - 1), MAX_RETRY_DELAY_MIN);
  return getNextMinuteMs(nowMs) + (delayMin - 1) * MS_PER_MINUTE;
}
