import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../engine/time/timeUnits';
import type { ForecastRequest, WeatherProvider } from '../../../services/WeatherProvider';
import type { DailyForecast } from '../../../types/weather';
import type { HourlyWeather } from '../../../types/weatherRequest';
import { aggregateSteps, createWeatherCache, listCachedDays } from '../forecastDays';
import {
  createTimedProvider,
  formatCoordinateQuery,
  getMsUntilHeaderDate,
  HTTP_NOT_MODIFIED,
  isKeyRefusal,
  parseResponseBody,
  sendRequest,
  WeatherRequestError,
  type HttpResponse,
  type TransportOptions,
} from '../transport';
import { convertToForecastStep, convertToHourlyWeather, dropPastSteps } from './conversion';
import { locationForecastSchema } from './responseSchema';

const FORECAST_PATH = '/weatherapi/locationforecast/2.0/complete';
const HTTP_DEPRECATED = 203;
/** Added to `Expires` at random, so that installations do not all ask again at the same instant. */
const MAX_JITTER_MS = 5 * MS_PER_MINUTE;
const RETAINED_STEP_COUNT = 12;

interface Forecast {
  readonly hourly: readonly HourlyWeather[];
  readonly days: readonly DailyForecast[];
  readonly lastModified: string | undefined;
}

/** A 304 response is usable only while the retained steps still cover the present hour. */
function getConditionalHeaders({ providerState, nowMs }: ForecastRequest): Record<string, string> {
  const { lastModified, hourly = [] } = providerState;
  const hasCurrentStep = hourly.some(step => step.timeMs + MS_PER_HOUR > nowMs);
  return lastModified !== undefined && hasCurrentStep ? { 'If-Modified-Since': lastModified } : {};
}

async function readForecast(response: HttpResponse, request: ForecastRequest): Promise<Forecast> {
  if (response.status === HTTP_NOT_MODIFIED) {
    const { hourly = [], lastModified } = request.providerState;
    return { hourly, days: listCachedDays(request.previousCache), lastModified };
  }
  if (response.status === HTTP_DEPRECATED) {
    console.warn(`MET Norway answered status 203: ${FORECAST_PATH} is deprecated.`);
  }
  const { timeseries } = (await parseResponseBody(response, locationForecastSchema)).properties;
  return {
    hourly: convertToHourlyWeather(timeseries),
    days: aggregateSteps(timeseries.map(convertToForecastStep), request),
    lastModified: response.headers.get('Last-Modified') ?? undefined,
  };
}

export function createMetNorwayProvider(transport: TransportOptions): WeatherProvider {
  return createTimedProvider(transport.timeoutMs, async request => {
    const pathAndQuery = `${FORECAST_PATH}?${formatCoordinateQuery(request.location)}`;
    const response = await sendRequest(transport, pathAndQuery, getConditionalHeaders(request), request).catch(
      error => {
        // This provider takes no key, so a 401 is not about one.
        throw isKeyRefusal(error) ? new WeatherRequestError('forbidden') : error;
      },
    );
    const forecast = await readForecast(response, request);
    const hourly = dropPastSteps(forecast.hourly, request.nowMs).slice(0, RETAINED_STEP_COUNT);
    const [current] = hourly;
    if (current === undefined) {
      throw new WeatherRequestError('invalidResponse');
    }
    return {
      isSuccess: true,
      cache: createWeatherCache('metno', current, forecast.days, request),
      providerState: { lastModified: forecast.lastModified, hourly },
      retryAfterMs:
        getMsUntilHeaderDate(response, 'Expires', request.nowMs) + Math.round(Math.random() * MAX_JITTER_MS),
    };
  });
}
