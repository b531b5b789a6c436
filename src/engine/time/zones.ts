import moment from 'moment-timezone';
import { createMemo } from '../../utils/createMemo';
import { createSearchKey } from '../locations/createSearchKey';
import { MS_PER_DAY, MS_PER_MINUTE } from './timeUnits';

// A wall time (`wallMs`) is an instant plus its zone's offset, so that its UTC fields are the local date and time.
// An epoch day is a calendar date, counted from 1970-01-01. Both avoid zoned moments, which cost 30 times as much.

const zoneMemo = createMemo<moment.MomentZone | null>(32);

function loadZone(timeZone: string): moment.MomentZone | null {
  return moment.tz.zone(timeZone) ?? null;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return zoneMemo(timeZone, loadZone) !== null;
}

export function listTimeZones(): string[] {
  return moment.tz.names();
}

const zoneNameMemo = createMemo<string | null>(8);

function searchZoneNames(query: string): string | null {
  const queryKey = createSearchKey(query);
  return (
    listTimeZones().find(
      timeZone => timeZone.includes('/') && createSearchKey(timeZone.slice(timeZone.lastIndexOf('/'))) === queryKey,
    ) ?? null
  );
}

/** `query` is a zone's name or the city in it: `Asia/Tokyo`, `new york`, `São Paulo`. Returns null for other text. */
export function findTimeZone(query: string): string | null {
  const name = query.trim();
  return isKnownTimeZone(name) ? name : zoneNameMemo(name, searchZoneNames);
}

/** Positive east of UTC. An unknown zone is read as UTC. */
export function getOffsetMs(epochMs: number, timeZone: string): number {
  const zone = zoneMemo(timeZone, loadZone);
  return zone === null ? 0 : Math.round(0 - zone.utcOffset(epochMs) * MS_PER_MINUTE);
}

export function getZoneAbbreviation(epochMs: number, timeZone: string): string {
  return zoneMemo(timeZone, loadZone)?.abbr(epochMs) ?? 'UTC';
}

export function toWallMs(epochMs: number, timeZone: string): number {
  return epochMs + getOffsetMs(epochMs, timeZone);
}

/** A skipped wall time moves forward by the gap, and a repeated one is its first occurrence. */
export function toEpochMs(wallMs: number, timeZone: string): number {
  const earlierOffsetMs = getOffsetMs(wallMs - MS_PER_DAY, timeZone);
  const firstCandidateMs = wallMs - earlierOffsetMs;
  const laterOffsetMs = getOffsetMs(firstCandidateMs, timeZone);
  if (laterOffsetMs === earlierOffsetMs) {
    return firstCandidateMs;
  }
  const secondCandidateMs = wallMs - laterOffsetMs;
  return getOffsetMs(secondCandidateMs, timeZone) === laterOffsetMs ? secondCandidateMs : firstCandidateMs;
}

export function getEpochDay(epochMs: number, timeZone: string): number {
  return Math.floor(toWallMs(epochMs, timeZone) / MS_PER_DAY);
}

/** Returns the first instant of the date, which is later than 00:00 if a clock change skips midnight. */
export function getDayStartMs(epochDay: number, timeZone: string): number {
  return toEpochMs(epochDay * MS_PER_DAY, timeZone);
}
