import type { SunTimeName } from 'suncalc';
import type { Location } from '../../../types/location';
import { createDateTime } from '../../expression/values';
import { findNextSunEvent, getMoonEvents, getMoonPhase, getSunTimes, isSunAboveHorizon } from '../astronomy';
import { createVariableFactory, selectLocation, type VariableDefinition } from '../variableDefinition';

const PHASE_NAMES = [
  'New moon',
  'Waxing crescent',
  'First quarter',
  'Waxing gibbous',
  'Full moon',
  'Waning gibbous',
  'Last quarter',
  'Waning crescent',
];

const defineLocalVariable = createVariableFactory(
  { group: 'Sun and moon', hasLocation: true, triggers: ['minute'] },
  selectLocation,
);
const definePhaseVariable = createVariableFactory({ group: 'Sun and moon', triggers: ['minute'] }, ({ nowMs }) =>
  getMoonPhase(nowMs),
);

function defineEvent(
  path: string,
  label: string,
  trigger: 'minute' | 'day',
  findTime: (location: Location, nowMs: number) => Date | null,
): VariableDefinition {
  return defineLocalVariable(
    path,
    'dateTime',
    label,
    (location, { nowMs }) => {
      const time = findTime(location, nowMs);
      return time && createDateTime(time.getTime(), location.tz);
    },
    { triggers: [trigger] },
  );
}

function defineSunEvent(path: string, label: string, event: SunTimeName | 'solarNoon'): VariableDefinition {
  return defineEvent(path, label, 'day', (location, nowMs) => getSunTimes(location, nowMs)[event]);
}

export const ASTRONOMY_VARIABLES: readonly VariableDefinition[] = [
  defineSunEvent('sun.rise', 'Sunrise', 'sunrise'),
  defineSunEvent('sun.set', 'Sunset', 'sunset'),
  defineSunEvent('sun.noon', 'Solar noon', 'solarNoon'),
  defineLocalVariable('sun.isAboveHorizon', 'boolean', 'Sun is up', (location, { nowMs }) =>
    isSunAboveHorizon(location, nowMs),
  ),
  defineEvent('sun.nextRise', 'Next sunrise', 'minute', (location, nowMs) =>
    findNextSunEvent(location, nowMs, 'sunrise'),
  ),
  defineEvent('sun.nextSet', 'Next sunset', 'minute', (location, nowMs) => findNextSunEvent(location, nowMs, 'sunset')),
  defineSunEvent('sun.civilDawn', 'Civil dawn', 'dawn'),
  defineSunEvent('sun.civilDusk', 'Civil dusk', 'dusk'),
  defineSunEvent('sun.nauticalDawn', 'Nautical dawn', 'nauticalDawn'),
  defineSunEvent('sun.nauticalDusk', 'Nautical dusk', 'nauticalDusk'),
  defineSunEvent('sun.astronomicalDawn', 'Astronomical dawn', 'nightEnd'),
  defineSunEvent('sun.astronomicalDusk', 'Astronomical dusk', 'night'),
  defineEvent('moon.rise', 'Moonrise', 'day', (location, nowMs) => getMoonEvents(location, nowMs).rise),
  defineEvent('moon.set', 'Moonset', 'day', (location, nowMs) => getMoonEvents(location, nowMs).set),
  definePhaseVariable(
    'moon.phaseName',
    'text',
    'Moon phase',
    ({ phase }) => PHASE_NAMES[Math.round(phase * PHASE_NAMES.length) % PHASE_NAMES.length] ?? null,
  ),
  definePhaseVariable('moon.illumination', 'number', 'Moon lit (%)', ({ fraction }) => fraction * 100),
  definePhaseVariable('moon.phase', 'number', 'Moon phase (0 new, 0.5 full)', ({ phase }) => phase),
];
