import type { CurrentWeather, WeatherCache } from './weather';

export const WEATHER_FAILURE_CAUSES = [
  /** No connection, or the connection was lost. */
  'unreachable',
  'timeout',
  /** The provider needs an API key and none is set. No request was sent. */
  'missingKey',
  /** HTTP 401 from every endpoint. */
  'keyRefused',
  /** HTTP 403: the provider has blocked the client. */
  'forbidden',
  /** HTTP 429. */
  'rateLimited',
  /** HTTP 5xx or any other unexpected status. */
  'serverError',
  /** The body is not a forecast: a captive portal's page, truncated JSON or an unknown format. */
  'invalidResponse',
] as const;
export type WeatherFailureCause = (typeof WEATHER_FAILURE_CAUSES)[number];

/** In the order in which they are tried. */
export const OPEN_WEATHER_MAP_APIS = ['oneCall4', 'oneCall3', 'free'] as const;
export type OpenWeatherMapApi = (typeof OPEN_WEATHER_MAP_APIS)[number];

export interface HourlyWeather extends CurrentWeather {
  readonly timeMs: number;
}

/** What a provider needs from its last successful response to make the next request. */
export interface WeatherProviderState {
  /** The `Last-Modified` header, verbatim. */
  readonly lastModified?: string;
  /** The source of the current values after a 304 response. */
  readonly hourly?: readonly HourlyWeather[];
  /** The API that accepted the key. */
  readonly api?: OpenWeatherMapApi;
}

export interface WeatherFailure {
  readonly cause: WeatherFailureCause;
  readonly consecutiveCount: number;
}

export interface WeatherRequestState {
  /** Identifies the provider, key, coordinates and zone of the request. It does not contain the key. */
  readonly signature: string;
  readonly requestedAtMs: number;
  /** No request is sent before this time, even on the user's demand: `Expires`, or the back-off after a refusal. */
  readonly blockedUntilMs: number;
  readonly providerState: WeatherProviderState;
  /** Null if the request succeeded. */
  readonly failure: WeatherFailure | null;
}

export interface WeatherRecord {
  /** The location's id. */
  readonly id: string;
  readonly cache: WeatherCache | null;
  readonly lastRequest: WeatherRequestState | null;
}

export interface WeatherStatus {
  readonly locationId: string;
  /** Null if nothing is cached. */
  readonly fetchedAtMs: number | null;
  /** Null if no request has been made with the present settings. */
  readonly requestedAtMs: number | null;
  /** Null if no request can succeed until the settings change. */
  readonly nextRequestAtMs: number | null;
  /** Why the last request with the present settings failed; null if it succeeded or none was made. */
  readonly failureCause: WeatherFailureCause | null;
}
