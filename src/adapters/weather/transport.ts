import type { z } from 'zod';

import { roundCoordinates } from '../../engine/locations/coordinates';
import { MS_PER_SECOND } from '../../engine/time/timeUnits';
import type { ForecastFailure, ForecastRequest, ForecastResult, WeatherProvider } from '../../services/WeatherProvider';
import type { Coordinates } from '../../types/location';
import type { WeatherFailureCause } from '../../types/weatherRequest';

export const REQUEST_TIMEOUT_MS = 10_000;

/** The part of `Response` that the providers read. */
export interface HttpResponse {
  readonly status: number;
  readonly headers: { get(name: string): string | null };
  text(): Promise<string>;
}

export type Fetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<HttpResponse>;

export interface TransportOptions {
  readonly fetch: Fetch;
  readonly baseUrl: string;
  readonly userAgent: string;
  readonly timeoutMs: number;
}

/** Carries no URL, body or underlying error, because each of them can contain the API key. */
export class WeatherRequestError extends Error {
  constructor(
    readonly failureCause: WeatherFailureCause,
    readonly retryAfterMs = 0,
  ) {
    super(`Weather request failed with cause ${failureCause}`);
  }
}

export function isKeyRefusal(error: unknown): boolean {
  return error instanceof WeatherRequestError && error.failureCause === 'keyRefused';
}

const FAILURE_CAUSES_BY_STATUS: Readonly<Record<number, WeatherFailureCause>> = {
  401: 'keyRefused',
  403: 'forbidden',
  429: 'rateLimited',
  511: 'invalidResponse',
};

export const HTTP_NOT_MODIFIED = 304;

/** MET Norway refuses more than four decimals, and no forecast is finer than that. */
export function formatCoordinateQuery(coordinates: Coordinates): string {
  const { lat, lon } = roundCoordinates(coordinates, 4);
  return `lat=${lat}&lon=${lon}`;
}

/** Measured from the server's `Date` header, so that a wrong device clock has no effect. 0 for a missing header. */
export function getMsUntilHeaderDate(response: HttpResponse, headerName: string, nowMs: number): number {
  const serverNowMs = Date.parse(response.headers.get('Date') ?? '') || nowMs;
  return Math.max(Date.parse(response.headers.get(headerName) ?? '') - serverNowMs, 0) || 0;
}

/** `Retry-After` is either a number of seconds or a date. */
function getRetryAfterMs(response: HttpResponse, nowMs: number): number {
  const seconds = Number(response.headers.get('Retry-After'));
  return Number.isNaN(seconds) ? getMsUntilHeaderDate(response, 'Retry-After', nowMs) : seconds * MS_PER_SECOND;
}

/** Resolves for a 2xx or 304 status, and throws `WeatherRequestError` otherwise. */
export async function sendRequest(
  transport: TransportOptions,
  pathAndQuery: string,
  headers: Readonly<Record<string, string>>,
  { signal, nowMs }: ForecastRequest,
): Promise<HttpResponse> {
  const { fetch, baseUrl, userAgent } = transport;
  const response = await fetch(baseUrl + pathAndQuery, {
    headers: { ...headers, 'User-Agent': userAgent },
    signal,
  }).catch(() => {
    throw new WeatherRequestError('unreachable');
  });
  if (response.status >= 300 && response.status !== HTTP_NOT_MODIFIED) {
    const cause = FAILURE_CAUSES_BY_STATUS[response.status] ?? 'serverError';
    throw new WeatherRequestError(cause, getRetryAfterMs(response, nowMs));
  }
  return response;
}

export async function parseResponseBody<Body>(response: HttpResponse, schema: z.ZodType<Body>): Promise<Body> {
  try {
    return schema.parse(JSON.parse(await response.text()));
  } catch {
    throw new WeatherRequestError('invalidResponse');
  }
}

function convertToFailure(error: unknown, hasTimedOut: boolean): ForecastFailure {
  if (!(error instanceof WeatherRequestError)) {
    throw error;
  }
  return { isSuccess: false, cause: hasTimedOut ? 'timeout' : error.failureCause, retryAfterMs: error.retryAfterMs };
}

/** Gives all HTTP requests of one forecast a common timeout, and turns `WeatherRequestError` into a result. */
export function createTimedProvider(
  timeoutMs: number,
  requestForecast: (request: ForecastRequest) => Promise<ForecastResult>,
): WeatherProvider {
  return {
    async fetchForecast(request) {
      const controller = new AbortController();
      const abortRequests = (): void => controller.abort();
      const timer = setTimeout(abortRequests, timeoutMs);
      request.signal.addEventListener('abort', abortRequests);
      try {
        return await requestForecast({ ...request, signal: controller.signal });
      } catch (error) {
        return convertToFailure(error, controller.signal.aborted && !request.signal.aborted);
      } finally {
        clearTimeout(timer);
        request.signal.removeEventListener('abort', abortRequests);
      }
    },
  };
}
