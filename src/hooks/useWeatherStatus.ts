import { useEffect, useState } from 'react';
import { WEATHER_FAILURE_TEXTS } from '../constants/weatherFailureTexts';
import { WEATHER_PROVIDER_NAMES } from '../constants/weatherProviders';
import { listPlacedWeatherStatuses } from '../tasks/weather/listPlacedWeatherStatuses';
import type { WeatherStatus } from '../types/weatherRequest';
import { useReportFailure } from './useReportFailure';
import { useRuntime } from './useRuntime';
import { useStoredData } from './useStoredData';

/** `unchecked`: no request has been answered since the key was entered. */
export type ApiKeyState = 'notNeeded' | 'missing' | 'unchecked' | 'accepted' | 'refused';

interface WeatherStatusApi {
  /** For the locations whose weather a placed widget shows; null until the first read. */
  statuses: readonly WeatherStatus[] | null;
  keyState: ApiKeyState;
  /** The provider's name, followed by the problem with its key if there is one. */
  summary: string;
}

function getKeyState(key: string, statuses: readonly WeatherStatus[]): ApiKeyState {
  if (key === '') return 'missing';
  if (statuses.some(status => status.failureCause === 'keyRefused')) return 'refused';
  return statuses.some(status => status.requestedAtMs !== null && !status.failureCause) ? 'accepted' : 'unchecked';
}

export function useWeatherStatus(): WeatherStatusApi {
  const runtime = useRuntime();
  const reportFailure = useReportFailure();
  const { provider, openWeatherMapKey } = useStoredData('settings');
  const [statuses, setStatuses] = useState<readonly WeatherStatus[] | null>(null);

  useEffect(() => {
    let latestRead: Promise<WeatherStatus[]> | null = null;
    const updateStatuses = (): void => {
      const read = listPlacedWeatherStatuses(runtime);
      latestRead = read;
      read.then(nextStatuses => read === latestRead && setStatuses(nextStatuses), reportFailure);
    };

    updateStatuses();
    const sources = [runtime.repositories.weather, runtime.repositories.settings, runtime.widgetRefresher];
    const subscriptions = sources.map(source => source.subscribe(updateStatuses));
    return () => {
      latestRead = null;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [runtime, reportFailure]);

  const keyState = provider === 'owm' ? getKeyState(openWeatherMapKey, statuses ?? []) : 'notNeeded';
  const keyProblems = [
    ...(keyState === 'missing' ? [WEATHER_FAILURE_TEXTS.missingKey.summary] : []),
    ...(keyState === 'refused' ? [WEATHER_FAILURE_TEXTS.keyRefused.summary] : []),
  ];
  return { statuses, keyState, summary: [WEATHER_PROVIDER_NAMES[provider], ...keyProblems].join(' · ') };
}
