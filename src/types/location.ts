/** In decimal degrees. */
export interface Coordinates {
  readonly lat: number;
  readonly lon: number;
}

export interface Location extends Coordinates {
  /** `loc1`, `loc2`, ...; never reused. */
  readonly id: string;
  readonly name: string;
  /** IANA time zone. */
  readonly tz: string;
  readonly isCurrent: boolean;
}

/** A location before it is saved. */
export type NewLocation = Omit<Location, 'id' | 'isCurrent'>;

/** The outcome of the last attempt to read the device's position. */
export interface PositionAttempt {
  readonly status: 'located' | 'off' | 'timeout';
  readonly attemptedAtMs: number;
}

export interface SavedLocations {
  /** In the user's order. The current location is included once it has had a position. */
  readonly locations: readonly Location[];
  /** The number in the next location's id. */
  readonly nextIdNumber: number;
  /** Null unless the user has added the current location. */
  readonly positionAttempt: PositionAttempt | null;
}
