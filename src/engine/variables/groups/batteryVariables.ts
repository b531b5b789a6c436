import { createElapsedDuration } from '../../expression/values';
import { convertTemperature } from '../units';
import { createVariableFactory, type VariableDefinition } from '../variableDefinition';

const defineLevelVariable = createVariableFactory(
  { group: 'Battery', source: 'battery', triggers: ['battery'] },
  snapshot => snapshot.battery,
);

const defineDetailVariable = createVariableFactory(
  { group: 'Battery', source: 'battery', triggers: ['battery', 'batteryDetail'] },
  snapshot => snapshot.battery,
);

export const BATTERY_VARIABLES: readonly VariableDefinition[] = [
  defineLevelVariable('batt.pct', 'number', 'Level', battery => battery.percent),
  defineLevelVariable('batt.isCharging', 'boolean', 'Charging', battery => battery.isCharging),
  defineDetailVariable('batt.remainingTime', 'duration', 'Time left', ({ remainingMs }) =>
    remainingMs === null ? null : createElapsedDuration(remainingMs),
  ),
  defineDetailVariable('batt.temp', 'number', 'Temperature', ({ temperatureC }, { units }) =>
    temperatureC === null ? null : convertTemperature(temperatureC, units),
  ),
  defineDetailVariable('batt.voltage', 'number', 'Voltage', battery => battery.voltageV),
];
