export interface Location {
  /** `loc1`, `loc2`, ...; never reused. */
  readonly id: string;
  readonly name: string;
  readonly lat: number;
  readonly lon: number;
  /** IANA time zone. */
  readonly tz: string;
  readonly isCurrent: boolean;
}
