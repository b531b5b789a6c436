import type { Clock } from '../../src/services/Clock';
import type { DeviceState } from './deviceState';
import type { ObservableState } from './observableState';

export interface FakeClock extends Clock {
  advanceTime(durationMs: number): void;
}

export function createFakeClock(device: ObservableState<DeviceState>): FakeClock {
  const getNowMs = (): number => Date.parse(device.get().nowUtc);

  return {
    getNowMs,
    advanceTime: durationMs => device.update({ nowUtc: new Date(getNowMs() + durationMs).toISOString() }),
  };
}
