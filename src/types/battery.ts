export interface BatterySample {
  readonly timeMs: number;
  readonly percent: number;
  readonly isCharging: boolean;
}
