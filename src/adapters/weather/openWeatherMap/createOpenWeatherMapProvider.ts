import type { z } from 'zod';
import { MS_PER_MINUTE } from '../../../engine/time/timeUnits';
import type { ForecastRequest, WeatherProvider } from '../../../services/WeatherProvider';
import type { CurrentWeather, DailyForecast } from '../../../types/weather';
import { OPEN_WEATHER_MAP_APIS, type OpenWeatherMapApi } from '../../../types/weatherRequest';
import { aggregateSteps, createWeatherCache } from '../forecastDays';
import {
  createTimedProvider,
  formatCoordinateQuery,
  isKeyRefusal,
  parseResponseBody,
  sendRequest,
  WeatherRequestError,
  type TransportOptions,
} from '../transport';
import { convertFreeCurrent, convertFreeStep, convertOneCallCurrent, convertOneCallDay } from './conversion';
import {
  freeCurrentSchema,
  freeForecastSchema,
  oneCall3Schema,
  oneCall4CurrentSchema,
  oneCall4DailySchema,
} from './responseSchemas';

/** The data changes every 10 minutes, and an earlier request would only use up the user's quota. */
const DATA_LIFETIME_MS = 10 * MS_PER_MINUTE;
/** Keeps the URL, which contains the key, out of the HTTP client's disk cache. */
const REQUEST_HEADERS = { 'Cache-Control': 'no-store' };

interface Forecast {
  readonly current: CurrentWeather;
  readonly days: readonly DailyForecast[];
}

type GetBody = <Body>(path: string, schema: z.ZodType<Body>, extraQuery?: string) => Promise<Body>;

// The two requests of an API are sent in turn, so that a key without access to it costs one request.
const FORECAST_READERS: Record<OpenWeatherMapApi, (getBody: GetBody, request: ForecastRequest) => Promise<Forecast>> = {
  async oneCall4(getBody, { location }) {
    const current = await getBody('/data/4.0/onecall/current', oneCall4CurrentSchema);
    const daily = await getBody('/data/4.0/onecall/timeline/1day', oneCall4DailySchema);
    return {
      current: convertOneCallCurrent(current.data[0]),
      days: daily.data.map(day => convertOneCallDay(day, location.tz)),
    };
  },

  async oneCall3(getBody, { location }) {
    const { current, daily } = await getBody('/data/3.0/onecall', oneCall3Schema, '&exclude=minutely,hourly,alerts');
    return { current: convertOneCallCurrent(current), days: daily.map(day => convertOneCallDay(day, location.tz)) };
  },

  async free(getBody, request) {
    const current = convertFreeCurrent(await getBody('/data/2.5/weather', freeCurrentSchema));
    const { list } = await getBody('/data/2.5/forecast', freeForecastSchema);
    // The series starts up to three hours from now, so late in the evening only the current reading covers today.
    const currentStep = { timeMs: request.nowMs, tempC: current.tempC, code: current.code };
    return { current, days: aggregateSteps([currentStep, ...list.map(convertFreeStep)], request) };
  },
};

function listApisToTry(rememberedApi: OpenWeatherMapApi | undefined): readonly OpenWeatherMapApi[] {
  const otherApis = OPEN_WEATHER_MAP_APIS.filter(api => api !== rememberedApi);
  return rememberedApi === undefined ? otherApis : [rememberedApi, ...otherApis];
}

export function createOpenWeatherMapProvider(transport: TransportOptions): WeatherProvider {
  /** Resolves to null if `api` refuses the key. */
  async function requestFromApi(api: OpenWeatherMapApi, request: ForecastRequest): Promise<Forecast | null> {
    const query = `${formatCoordinateQuery(request.location)}&units=metric&appid=${encodeURIComponent(request.apiKey)}`;
    const getBody: GetBody = async (path, schema, extraQuery = '') =>
      parseResponseBody(
        await sendRequest(transport, `${path}?${query}${extraQuery}`, REQUEST_HEADERS, request),
        schema,
      );
    try {
      return await FORECAST_READERS[api](getBody, request);
    } catch (error) {
      if (isKeyRefusal(error)) {
        return null;
      }
      throw error;
    }
  }

  return createTimedProvider(transport.timeoutMs, async request => {
    if (request.apiKey === '') {
      throw new WeatherRequestError('missingKey');
    }
    for (const api of listApisToTry(request.providerState.api)) {
      const forecast = await requestFromApi(api, request);
      if (forecast !== null) {
        return {
          isSuccess: true,
          cache: createWeatherCache('owm', forecast.current, forecast.days, request),
          providerState: { api },
          retryAfterMs: DATA_LIFETIME_MS,
        };
      }
    }
    throw new WeatherRequestError('keyRefused');
  });
}
