import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { OPEN_WEATHER_MAP_KEYS_URL, WEATHER_CREDITS, WEATHER_PROVIDER_NAMES } from '../../constants/weatherProviders';
import { useReportFailure } from '../../hooks/useReportFailure';
import { useRuntime } from '../../hooks/useRuntime';
import { useSettings } from '../../hooks/useSettings';
import { useWeatherStatus } from '../../hooks/useWeatherStatus';
import { ApiKeySection } from './ApiKeySection';
import { LastUpdateSection } from './LastUpdateSection';

const PROVIDER_ROWS = [
  { id: 'metno', icon: 'weather-partly-cloudy', description: 'Free and worldwide, with no account' },
  { id: 'owm', icon: 'key-outline', description: 'Your own key; chance of rain worldwide' },
] as const;

export function WeatherSettingsScreen(): ReactElement {
  const { actionRunner } = useRuntime().services;
  const reportFailure = useReportFailure();
  const { settings, updateSettings } = useSettings();
  const { statuses, keyState } = useWeatherStatus();

  const handleOpenUrl = (url: string): void => {
    actionRunner.openUrl(url).catch(reportFailure);
  };

  return (
    <ScrollScreen title="Weather">
      <Section
        title="Provider"
        footer="The provider sees your IP address and the coordinates of the places on your widgets."
      >
        <Card>
          {PROVIDER_ROWS.map(({ id, icon, description }) => (
            <ListRow
              key={id}
              icon={icon}
              title={WEATHER_PROVIDER_NAMES[id]}
              subtitle={description}
              isSelected={settings.provider === id}
              onPress={() => updateSettings({ provider: id })}
            />
          ))}
        </Card>
      </Section>
      {keyState !== 'notNeeded' && (
        <ApiKeySection keyState={keyState} onOpenAccount={() => handleOpenUrl(OPEN_WEATHER_MAP_KEYS_URL)} />
      )}
      {statuses && <LastUpdateSection statuses={statuses} />}
      <Section title="Credits">
        <Card>
          {WEATHER_CREDITS.map(({ title, detail, url }) => (
            <ListRow
              key={url}
              icon="open-in-new"
              title={title}
              subtitle={detail}
              trailing={null}
              onPress={() => handleOpenUrl(url)}
            />
          ))}
        </Card>
      </Section>
    </ScrollScreen>
  );
}
