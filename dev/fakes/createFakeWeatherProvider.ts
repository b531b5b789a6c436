import { aggregateSteps, createWeatherCache, type ForecastStep } from '../../src/adapters/weather/forecastDays';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/engine/time/timeUnits';
import type { ForecastFailure, ForecastResult, WeatherProvider } from '../../src/services/WeatherProvider';
import type { Coordinates } from '../../src/types/location';
import type { WeatherProviderId } from '../../src/types/weather';
import type { HourlyWeather, WeatherFailureCause } from '../../src/types/weatherRequest';
import { hasOpenWeatherMapKeyFormat } from '../../src/utils/openWeatherMapKey';
import type { DeviceState } from './deviceState';
import type { ObservableState } from './observableState';

const STEP_MS = 3 * MS_PER_HOUR;
const STEP_COUNT = 56;
const DAYS_PER_YEAR = 365.25;
const SKIES = [
  { code: 800, precipPct: 0 },
  { code: 802, precipPct: 10 },
  { code: 500, precipPct: 70 },
  { code: 804, precipPct: 30 },
  { code: 801, precipPct: 5 },
  { code: 521, precipPct: 85 },
  { code: 803, precipPct: 20 },
] as const;
const SNOW_CODE = 600;

export interface RecordedWeatherRequest {
  readonly locationId: string;
  readonly requestedAtMs: number;
  readonly signal: AbortSignal;
}

export interface FakeWeatherProvider extends WeatherProvider {
  readonly requests: readonly RecordedWeatherRequest[];
  /** With `hang`, a request settles only when it is aborted. Null restores success. */
  setFailure(failure: WeatherFailureCause | 'hang' | null): void;
}

/** A deterministic climate: colder towards the poles, in winter and at night. */
function simulateWeather({ lat, lon }: Coordinates, timeMs: number): HourlyWeather & ForecastStep {
  const solarDay = timeMs / MS_PER_DAY + lon / 360;
  const dayIndex = Math.floor(solarDay) + Math.round(Math.abs(lat) + Math.abs(lon));
  const meanC = 28 - 0.0062 * lat ** 2;
  const seasonalC = -0.13 * lat * Math.cos((2 * Math.PI * (solarDay - 15)) / DAYS_PER_YEAR);
  const diurnalC = 3.5 * Math.cos(2 * Math.PI * (solarDay - 15 / 24));
  const tempC = Math.round((meanC + seasonalC + diurnalC + 2 * Math.sin(dayIndex * 1.3)) * 10) / 10;
  const { code, precipPct } = SKIES[dayIndex % SKIES.length] ?? SKIES[0];
  return {
    timeMs,
    tempC,
    code: precipPct > 50 && tempC < 1 ? SNOW_CODE : code,
    precipPct,
    humidity: 55 + precipPct * 0.4,
    windKph: 8 + (dayIndex % 5) * 3,
  };
}

function createFailure(cause: WeatherFailureCause): ForecastFailure {
  return { isSuccess: false, cause, retryAfterMs: 0 };
}

export function createFakeWeatherProvider(
  providerId: WeatherProviderId,
  device: ObservableState<DeviceState>,
): FakeWeatherProvider {
  const requests: RecordedWeatherRequest[] = [];
  let failure: WeatherFailureCause | 'hang' | null = null;

  return {
    requests,

    setFailure(nextFailure) {
      failure = nextFailure;
    },

    async fetchForecast(request): Promise<ForecastResult> {
      const { location, nowMs, apiKey, signal } = request;
      if (providerId === 'owm' && apiKey === '') {
        return createFailure('missingKey');
      }
      requests.push({ locationId: location.id, requestedAtMs: nowMs, signal });
      if (device.get().network?.type === 'Offline') {
        return createFailure('unreachable');
      }
      if (failure === 'hang') {
        return new Promise(resolve => signal.addEventListener('abort', () => resolve(createFailure('unreachable'))));
      }
      if (failure !== null) {
        return createFailure(failure);
      }
      if (providerId === 'owm' && !hasOpenWeatherMapKeyFormat(apiKey)) {
        return createFailure('keyRefused');
      }
      const steps = Array.from({ length: STEP_COUNT }, (_, index) =>
        simulateWeather(location, nowMs + index * STEP_MS),
      );
      const days = aggregateSteps(steps, request);
      const cache = createWeatherCache(providerId, simulateWeather(location, nowMs), days, request);
      return { isSuccess: true, cache, providerState: {}, retryAfterMs: 0 };
    },
  };
}
