import { WEATHER_FAILURE_TEXTS } from '../../constants/weatherFailureTexts';
import { WEATHER_PROVIDER_NAMES } from '../../constants/weatherProviders';
import { listPlacedWeatherStatuses } from '../../tasks/weather/listPlacedWeatherStatuses';
import type { WeatherStatus } from '../../types/weatherRequest';
import { useLiveQuery, type LiveSource } from '../useLiveQuery';
import { useReportFailure } from '../useReportFailure';
import { useStoredData } from '../useStoredData';

/** `unchecked`: no request has been answered since the key was entered. */
export type ApiKeyState = 'notNeeded' | 'missing' | 'unchecked' | 'accepted' | 'refused';

interface WeatherStatusApi {
  /** For the locations whose weather a placed widget shows; null until the first read. */
  statuses: readonly WeatherStatus[] | null;
  keyState: ApiKeyState;
  /** The provider's name, followed by the problem with its key if there is one. */
  summary: string;
}

const WEATHER_STATUS_SOURCE: LiveSource<readonly WeatherStatus[]> = {
  readValue: listPlacedWeatherStatuses,
  subscribe: ({ repositories, widgetRefresher }, listener) =>
    [repositories.weather, repositories.settings, widgetRefresher].map(source => source.subscribe(listener)),
};

function getKeyState(key: string, statuses: readonly WeatherStatus[]): ApiKeyState {
  if (key === '') return 'missing';
  if (statuses.some(status => status.failureCause === 'keyRefused')) return 'refused';
  return statuses.some(status => status.requestedAtMs !== null && !status.failureCause) ? 'accepted' : 'unchecked';
}

export function useWeatherStatus(): WeatherStatusApi {
  const { provider, openWeatherMapKey } = useStoredData('settings');
  const statuses = useLiveQuery(WEATHER_STATUS_SOURCE, useReportFailure()).value;

  const keyState = provider === 'owm' ? getKeyState(openWeatherMapKey, statuses ?? []) : 'notNeeded';
  const keyProblems = [
    ...(keyState === 'missing' ? [WEATHER_FAILURE_TEXTS.missingKey.summary] : []),
    ...(keyState === 'refused' ? [WEATHER_FAILURE_TEXTS.keyRefused.summary] : []),
  ];
  return { statuses, keyState, summary: [WEATHER_PROVIDER_NAMES[provider], ...keyProblems].join(' · ') };
}
