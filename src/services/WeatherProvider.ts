import type { Location } from '../types/location';
import type { WeatherCache } from '../types/weather';
import type { WeatherFailureCause, WeatherProviderState } from '../types/weatherRequest';

export interface ForecastRequest {
  readonly location: Location;
  readonly nowMs: number;
  /** Empty for a provider that needs no key. */
  readonly apiKey: string;
  /** Supplies the hours of today that the response no longer covers. */
  readonly previousCache: WeatherCache | null;
  /** From the last successful request with the same location and key; otherwise empty. */
  readonly providerState: WeatherProviderState;
  readonly signal: AbortSignal;
}

export interface ForecastSuccess {
  readonly isSuccess: true;
  readonly cache: WeatherCache;
  readonly providerState: WeatherProviderState;
  /** The time for which the provider's terms forbid another request. */
  readonly retryAfterMs: number;
}

export interface ForecastFailure {
  readonly isSuccess: false;
  readonly cause: WeatherFailureCause;
  /** From the `Retry-After` header; 0 without one. */
  readonly retryAfterMs: number;
}

export type ForecastResult = ForecastSuccess | ForecastFailure;

export interface WeatherProvider {
  /** Expected failures are results. Settles within the request timeout, or as soon as `signal` is aborted. */
  fetchForecast(request: ForecastRequest): Promise<ForecastResult>;
}
