import { MS_PER_HOUR, MS_PER_MINUTE } from '../../engine/time/timeUnits';
import type { ForecastResult } from '../../services/WeatherProvider';
import type { Location } from '../../types/location';
import type { Settings } from '../../types/settings';
import type { WeatherFailure, WeatherRecord, WeatherRequestState } from '../../types/weatherRequest';
import { hashText } from '../../utils/hashText';

const FIRST_RETRY_DELAY_MS = 2 * MS_PER_MINUTE;
const FIRST_BACKOFF_MS = 30 * MS_PER_MINUTE;
const MAX_BLOCK_MS = 6 * MS_PER_HOUR;

export function getApiKey(settings: Settings): string {
  return settings.provider === 'owm' ? settings.openWeatherMapKey : '';
}

/** Changes whenever a stored response no longer answers the request. The key enters as a 31-bit hash. */
export function getRequestSignature(location: Location, settings: Settings): string {
  return [settings.provider, hashText(getApiKey(settings)), location.lat, location.lon, location.tz].join(' ');
}

/** The record's last request, or null if it was made with another provider, key or position. */
export function findMatchingRequest(record: WeatherRecord | null, signature: string): WeatherRequestState | null {
  return record?.lastRequest?.signature === signature ? record.lastRequest : null;
}

function getExponentialDelayMs(firstDelayMs: number, failure: WeatherFailure): number {
  return firstDelayMs * 2 ** (failure.consecutiveCount - 1);
}

export function createRequestState(
  result: ForecastResult,
  previousRequest: WeatherRequestState | null,
  signature: string,
  requestedAtMs: number,
): WeatherRequestState {
  const failure = result.isSuccess
    ? null
    : { cause: result.cause, consecutiveCount: countFailures(previousRequest, result.cause) + 1 };
  const isThrottled = failure?.cause === 'rateLimited' || failure?.cause === 'forbidden';
  const backoffMs = isThrottled ? getExponentialDelayMs(FIRST_BACKOFF_MS, failure) : 0;
  return {
    signature,
    requestedAtMs,
    blockedUntilMs: requestedAtMs + Math.min(Math.max(result.retryAfterMs, backoffMs), MAX_BLOCK_MS),
    providerState: result.isSuccess ? result.providerState : (previousRequest?.providerState ?? {}),
    failure,
  };
}

function countFailures(request: WeatherRequestState | null, cause: WeatherFailure['cause']): number {
  return request?.failure?.cause === cause ? request.failure.consecutiveCount : 0;
}

function getRequestDelayMs(failure: WeatherFailure | null, settings: Settings): number {
  const intervalMs = settings.minIntervalMin * MS_PER_MINUTE;
  // A new key can take hours to become active, so a refused key is retried, but no sooner than usual.
  return failure === null || failure.cause === 'keyRefused'
    ? intervalMs
    : Math.min(getExponentialDelayMs(FIRST_RETRY_DELAY_MS, failure), intervalMs);
}

/** At or before `nowMs` if a request is due. Null if no request can succeed until the settings change. */
export function getRequestDueAtMs(
  lastRequest: WeatherRequestState | null,
  settings: Settings,
  nowMs: number,
  isForced: boolean,
): number | null {
  // A request time in the future means that the device's clock was set back.
  if (lastRequest === null || lastRequest.requestedAtMs > nowMs) {
    return nowMs;
  }
  if (lastRequest.failure?.cause === 'missingKey') {
    return null;
  }
  const delayMs = isForced ? 0 : getRequestDelayMs(lastRequest.failure, settings);
  return Math.max(lastRequest.requestedAtMs + delayMs, lastRequest.blockedUntilMs);
}
