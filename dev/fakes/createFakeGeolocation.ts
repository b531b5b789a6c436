import type { Geolocation } from '../../src/services/Geolocation';
import type { DeviceState } from './deviceState';
import type { ObservableState } from './observableState';

export interface FakeGeolocation extends Geolocation {
  getReadCount(): number;
}

/** A device without `currentPosition` gets no fix. */
export function createFakeGeolocation(device: ObservableState<DeviceState>): FakeGeolocation {
  let readCount = 0;

  return {
    getReadCount: () => readCount,

    async readPosition() {
      readCount += 1;
      const { deniedPermissions, currentPosition } = device.get();
      if (deniedPermissions.includes('location')) {
        return { status: 'off' };
      }
      return currentPosition === undefined
        ? { status: 'timeout' }
        : { status: 'located', coordinates: currentPosition };
    },
  };
}
