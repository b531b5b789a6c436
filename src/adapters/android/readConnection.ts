import type { NetInfoState } from '@react-native-community/netinfo';
import type { ConnectionType, NetworkReading } from '../../types/snapshot';

type NetInfo = typeof import('@react-native-community/netinfo');

const CELLULAR_TYPES = { '2g': '2G', '3g': '3G', '4g': '4G', '5g': '5G' } as const;
const FIRST_STATE_TIMEOUT_MS = 500;

/** Importing the library registers a network callback for the life of the process, so it is loaded on first use. */
export function loadNetInfo(): NetInfo {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const netInfo: NetInfo = require('@react-native-community/netinfo');
  // Android validates the connection itself. The library's fallback would poll a Google server.
  netInfo.configure({ useNativeReachability: true, reachabilityShouldRun: () => false });
  return netInfo;
}

/** The library reports `unknown` until its first callback, which may come after the first read of a process. */
function waitForKnownState(netInfo: NetInfo): Promise<void> {
  let unsubscribe: () => void;
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>(resolve => {
    timer = setTimeout(resolve, FIRST_STATE_TIMEOUT_MS);
    unsubscribe = netInfo.addEventListener(state => state.type !== 'unknown' && resolve());
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
}

function getConnectionType(state: NetInfoState): ConnectionType {
  if (!state.isConnected) return 'Offline';
  switch (state.type) {
    case 'wifi':
      return 'Wi-Fi';
    case 'ethernet':
      return 'Ethernet';
    case 'cellular':
      return state.details.cellularGeneration ? CELLULAR_TYPES[state.details.cellularGeneration] : 'Mobile';
    default:
      // Bluetooth tethering, or a VPN that does not name its underlying network.
      return 'Mobile';
  }
}

export async function readConnection(netInfo: NetInfo): Promise<Pick<NetworkReading, 'type' | 'isOnline'>> {
  let state = await netInfo.refresh();
  if (state.type === 'unknown') {
    await waitForKnownState(netInfo);
    state = await netInfo.refresh();
  }
  return { type: getConnectionType(state), isOnline: state.isInternetReachable === true };
}
