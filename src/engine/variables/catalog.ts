import type { Dependencies } from '../../types/dependencies';
import { createDependencies } from './dependencies';
import { ASTRONOMY_VARIABLES } from './groups/astronomyVariables';
import { AUTOMATION_VARIABLES } from './groups/automationVariables';
import { BATTERY_VARIABLES } from './groups/batteryVariables';
import { CALENDAR_VARIABLES } from './groups/calendarVariables';
import { CLOCK_VARIABLES } from './groups/clockVariables';
import { NETWORK_VARIABLES } from './groups/networkVariables';
import { NOTIFICATION_VARIABLES } from './groups/notificationVariables';
import { PALETTE_VARIABLES } from './groups/paletteVariables';
import { SYSTEM_VARIABLES } from './groups/systemVariables';
import { TIME_VARIABLES } from './groups/timeVariables';
import { TRAFFIC_VARIABLES } from './groups/trafficVariables';
import { WEATHER_VARIABLES } from './groups/weatherVariables';
import { WIDGET_VARIABLES } from './groups/widgetVariables';
import { CURRENT_LOCATION_REFERENCE, FIRST_LOCATION_REFERENCE } from './locationReferences';
import type { VariableDefinition } from './variableDefinition';

export const VARIABLES: readonly VariableDefinition[] = [
  ...TIME_VARIABLES,
  ...BATTERY_VARIABLES,
  ...WEATHER_VARIABLES,
  ...CLOCK_VARIABLES,
  ...CALENDAR_VARIABLES,
  ...SYSTEM_VARIABLES,
  ...NETWORK_VARIABLES,
  ...TRAFFIC_VARIABLES,
  ...NOTIFICATION_VARIABLES,
  ...ASTRONOMY_VARIABLES,
  ...AUTOMATION_VARIABLES,
  ...PALETTE_VARIABLES,
  ...WIDGET_VARIABLES,
];

/** Omits the minute trigger of a running clock, which depends on how the value is used. */
export function getVariableDependencies(definition: VariableDefinition, locationReference: string): Dependencies {
  const { source, triggers, permissions = [], hasLocation } = definition;
  const locationReferences = hasLocation ? [locationReference] : [];
  return createDependencies({
    sources: source === undefined ? [] : [source],
    triggers,
    permissions: locationReferences.includes(CURRENT_LOCATION_REFERENCE) ? [...permissions, 'location'] : permissions,
    locationReferences,
    weatherLocationReferences: source === 'weather' ? locationReferences : [],
  });
}

/** Covers every source and permission, with the weather of the first saved location. */
export const ALL_SOURCE_DEPENDENCIES: Dependencies = createDependencies({
  sources: VARIABLES.flatMap(definition => definition.source ?? []),
  triggers: VARIABLES.flatMap(definition => definition.triggers),
  permissions: VARIABLES.flatMap(definition => definition.permissions ?? []),
  locationReferences: [FIRST_LOCATION_REFERENCE],
  weatherLocationReferences: [FIRST_LOCATION_REFERENCE],
});
