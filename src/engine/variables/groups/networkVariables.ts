import { createVariableFactory, type VariableDefinition } from '../variableDefinition';

const defineVariable = createVariableFactory(
  { group: 'Network', source: 'network', triggers: ['interval'] },
  snapshot => snapshot.network,
);

export const NETWORK_VARIABLES: readonly VariableDefinition[] = [
  defineVariable('net.type', 'text', 'Connection', network => network.type),
  defineVariable('net.isOnline', 'boolean', 'Online', network => network.isOnline),
  defineVariable('net.ssid', 'text', 'Wi-Fi name', network => network.ssid, { permissions: ['wifiName'] }),
  defineVariable('net.operator', 'text', 'Mobile operator', network => network.operator),
  defineVariable('net.mobileSignalLevel', 'number', 'Mobile signal (0 to 4)', network => network.mobileSignalLevel),
  defineVariable('net.wifiSignalLevel', 'number', 'Wi-Fi signal (0 to 4)', network => network.wifiSignalLevel),
];
