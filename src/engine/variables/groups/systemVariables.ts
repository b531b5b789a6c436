import { createDateTime, createElapsedDuration } from '../../expression/values';
import { createVariableFactory, selectSnapshot, type VariableDefinition } from '../variableDefinition';

const defineReadingVariable = createVariableFactory(
  { group: 'System', source: 'system', triggers: ['interval'] },
  snapshot => snapshot.system,
);
const defineSettingVariable = createVariableFactory({ group: 'System', triggers: [] }, selectSnapshot);

export const SYSTEM_VARIABLES: readonly VariableDefinition[] = [
  defineReadingVariable('sys.nextAlarm', 'dateTime', 'Next alarm', ({ nextAlarmMs }, { timeZone }) =>
    nextAlarmMs === null ? null : createDateTime(nextAlarmMs, timeZone),
  ),
  defineReadingVariable(
    'sys.uptime',
    'duration',
    'Time since restart',
    ({ bootTimeMs }, { nowMs }) => createElapsedDuration(nowMs - bootTimeMs),
    { triggers: ['minute'] },
  ),
  defineReadingVariable(
    'sys.bootTime',
    'dateTime',
    'Last restart',
    ({ bootTimeMs }, { timeZone }) => createDateTime(bootTimeMs, timeZone),
    { triggers: [] },
  ),
  defineReadingVariable('sys.storageFree', 'bytes', 'Free storage', system => system.storageFreeBytes),
  defineReadingVariable('sys.storageTotal', 'bytes', 'Total storage', system => system.storageTotalBytes),
  defineReadingVariable(
    'sys.storageUsedPct',
    'number',
    'Storage used (%)',
    ({ storageFreeBytes, storageTotalBytes }) =>
      storageFreeBytes === null || !storageTotalBytes
        ? null
        : (100 * (storageTotalBytes - storageFreeBytes)) / storageTotalBytes,
  ),
  defineReadingVariable('sys.model', 'text', 'Phone model', system => system.model, { triggers: [] }),
  defineSettingVariable('sys.isDarkMode', 'boolean', 'Dark mode', snapshot => snapshot.isDarkMode, {
    triggers: ['appearance'],
  }),
  defineSettingVariable('sys.is24Hour', 'boolean', '24-hour clock', snapshot => snapshot.is24Hour),
];
