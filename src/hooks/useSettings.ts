import { useCallback } from 'react';
import type { Settings } from '../types/settings';
import { useReportFailure } from './useReportFailure';
import { useRuntime } from './useRuntime';
import { useStoredData } from './useStoredData';

interface SettingsApi {
  settings: Settings;
  /** Never rejects: a failure is shown in a toast. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function useSettings(): SettingsApi {
  const { repositories } = useRuntime();
  const reportFailure = useReportFailure();
  const updateSettings = useCallback(
    async (changes: Partial<Settings>) => {
      await repositories.settings.update(settings => ({ ...settings, ...changes })).catch(reportFailure);
    },
    [repositories, reportFailure],
  );
  return { settings: useStoredData('settings'), updateSettings };
}
