import { getMoonIllumination, getMoonTimes, getTimes, type MoonIllumination, type SunTimes } from 'suncalc';
import type { Location } from '../../types/location';
import { createMemo } from '../../utils/createMemo';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/timeUnits';
import { getDayStartMs, getEpochDay, getOffsetMs, toEpochMs } from '../time/zones';

export type HorizonEvent = 'sunrise' | 'sunset';

export interface MoonEvents {
  readonly rise: Date | null;
  readonly set: Date | null;
}

/** At a pole the sun rises once a year. */
const MAX_SEARCH_DAYS = 370;
/** Yesterday's sunset can fall after midnight, and tomorrow's sunrise before it. */
const NEARBY_DAY_OFFSETS = [-1, 0, 1];

const sunTimesMemo = createMemo<SunTimes>(48);
const laterEventMemo = createMemo<Date | null>(16);
const moonEventsMemo = createMemo<MoonEvents>(16);
const illuminationMemo = createMemo<MoonIllumination>(1);

function getDayKey({ lat, lon, tz }: Location, epochDay: number): string {
  return `${lat} ${lon} ${tz} ${epochDay}`;
}

/** Anchored at local noon with no offset, suncalc gives one solar day, so a sunset follows its sunrise. */
function computeSunTimes({ lat, lon, tz }: Location, epochDay: number): SunTimes {
  return getTimes(new Date(toEpochMs((epochDay + 0.5) * MS_PER_DAY, tz)), lat, lon);
}

/** Returns the events around the location's noon, `dayOffset` days from its date at `nowMs`. */
export function getSunTimes(location: Location, nowMs: number, dayOffset = 0): SunTimes {
  const epochDay = getEpochDay(nowMs, location.tz) + dayOffset;
  return sunTimesMemo(getDayKey(location, epochDay), () => computeSunTimes(location, epochDay));
}

function listNearbyEvents(location: Location, nowMs: number, event: HorizonEvent): Date[] {
  return NEARBY_DAY_OFFSETS.flatMap(dayOffset => getSunTimes(location, nowMs, dayOffset)[event] ?? []);
}

function searchSunEvent(location: Location, firstDay: number, event: HorizonEvent): Date | null {
  for (let epochDay = firstDay; epochDay < firstDay + MAX_SEARCH_DAYS; epochDay += 1) {
    const time = computeSunTimes(location, epochDay)[event];
    if (time !== null) {
      return time;
    }
  }
  return null;
}

/** In polar day or night the result may be months away. */
export function findNextSunEvent(location: Location, nowMs: number, event: HorizonEvent): Date | null {
  const firstLaterDay = getEpochDay(nowMs, location.tz) + 2;
  return (
    listNearbyEvents(location, nowMs, event).find(time => time.getTime() > nowMs) ??
    laterEventMemo(`${getDayKey(location, firstLaterDay)} ${event}`, () =>
      searchSunEvent(location, firstLaterDay, event),
    )
  );
}

/** Derived from the rise and set times, so that it changes exactly when they say. */
export function isSunAboveHorizon(location: Location, nowMs: number): boolean {
  const crossings = (['sunrise', 'sunset'] as const)
    .flatMap(event => listNearbyEvents(location, nowMs, event).map(time => ({ event, epochMs: time.getTime() })))
    .sort((left, right) => left.epochMs - right.epochMs);
  const latestCrossing = crossings.filter(crossing => crossing.epochMs <= nowMs).pop();
  if (latestCrossing !== undefined) {
    return latestCrossing.event === 'sunrise';
  }
  return crossings[0] === undefined ? getSunTimes(location, nowMs).alwaysUp === true : crossings[0].event === 'sunset';
}

/** suncalc searches 24 hours at one offset, so a day with a clock change is searched at both of its offsets. */
function computeMoonEvents({ lat, lon, tz }: Location, epochDay: number): MoonEvents {
  const startMs = getDayStartMs(epochDay, tz);
  const endMs = getDayStartMs(epochDay + 1, tz);
  const offsetsMs = new Set([getOffsetMs(startMs, tz), getOffsetMs(endMs - 1, tz)]);
  const results = [...offsetsMs].map(offsetMs =>
    getMoonTimes(new Date((startMs + endMs) / 2), lat, lon, offsetMs / MS_PER_MINUTE),
  );
  const findEvent = (event: keyof MoonEvents): Date | null =>
    results.flatMap(result => result[event] ?? []).find(time => time.getTime() >= startMs && time.getTime() < endMs) ??
    null;
  return { rise: findEvent('rise'), set: findEvent('set') };
}

/** Returns the events within the location's calendar day at `nowMs`. */
export function getMoonEvents(location: Location, nowMs: number): MoonEvents {
  const epochDay = getEpochDay(nowMs, location.tz);
  return moonEventsMemo(getDayKey(location, epochDay), () => computeMoonEvents(location, epochDay));
}

export function getMoonPhase(nowMs: number): MoonIllumination {
  return illuminationMemo(String(nowMs), () => getMoonIllumination(new Date(nowMs)));
}
