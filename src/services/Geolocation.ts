import type { Coordinates } from '../types/location';

export type PositionResult =
  | { readonly status: 'located'; readonly coordinates: Coordinates }
  /** `off`: the permission is missing or the device's location switch is off. `timeout`: no fix arrived. */
  | { readonly status: 'off' | 'timeout' };

export interface Geolocation {
  /** Reads one coarse position. Never shows a permission prompt and never rejects. */
  readPosition(): Promise<PositionResult>;
}
