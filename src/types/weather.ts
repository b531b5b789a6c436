export type WeatherProviderId = 'metno' | 'owm';

export interface CurrentWeather {
  readonly tempC: number;
  /** OpenWeatherMap condition id, for both providers. */
  readonly code: number;
  readonly humidity: number;
  readonly windKph: number;
}

export interface DailyForecast {
  /** `YYYY-MM-DD` in the location's zone. */
  readonly date: string;
  readonly minC: number;
  readonly maxC: number;
  readonly code: number | null;
  readonly precipPct: number | null;
}

export interface WeatherCache {
  readonly locationId: string;
  readonly provider: WeatherProviderId;
  /** ISO 8601, UTC. */
  readonly fetchedAt: string;
  readonly current: CurrentWeather;
  /** The entry for the date of `fetchedAt`. */
  readonly fetchDateForecast?: DailyForecast | null;
  /** Up to five days after the date of `fetchedAt`. */
  readonly daily: readonly DailyForecast[];
}
