import { createDateTime } from '../../expression/values';
import { getEpochDay } from '../../time/zones';
import { createVariableFactory, selectLocation, type VariableDefinition } from '../variableDefinition';

const defineVariable = createVariableFactory({ group: 'World clock', hasLocation: true, triggers: [] }, selectLocation);

export const CLOCK_VARIABLES: readonly VariableDefinition[] = [
  defineVariable('clock.now', 'dateTime', 'Local time', ({ tz }, { nowMs }) => createDateTime(nowMs, tz), {
    triggers: ['day'],
    isRunningClock: true,
  }),
  defineVariable('clock.name', 'text', 'Place name', location => location.name),
  defineVariable(
    'clock.dayOffset',
    'number',
    'Days ahead of you',
    ({ tz }, { nowMs, timeZone }) => getEpochDay(nowMs, tz) - getEpochDay(nowMs, timeZone),
    { triggers: ['day'] },
  ),
  defineVariable('clock.lat', 'number', 'Latitude', location => location.lat),
  defineVariable('clock.lon', 'number', 'Longitude', location => location.lon),
];
