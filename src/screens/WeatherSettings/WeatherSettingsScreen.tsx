import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { LinkCard } from '../../components/LinkCard';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { OPEN_WEATHER_MAP_KEYS_URL, WEATHER_CREDITS, WEATHER_PROVIDER_NAMES } from '../../constants/weatherProviders';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useSettings } from '../../hooks/useSettings';
import { useWeatherStatus } from '../../hooks/weather/useWeatherStatus';
import { ApiKeySection } from './ApiKeySection';
import { LastUpdateSection } from './LastUpdateSection';

const PROVIDER_ROWS = [
  { id: 'metno', icon: 'weather-partly-cloudy', description: 'Free, with no account' },
  { id: 'owm', icon: 'key-outline', description: 'With your own free or paid key' },
] as const;

export function WeatherSettingsScreen(): ReactElement {
  const openUrl = useOpenUrl();
  const { settings, updateSettings } = useSettings();
  const { statuses, keyState } = useWeatherStatus();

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
        <ApiKeySection keyState={keyState} onOpenAccount={() => openUrl(OPEN_WEATHER_MAP_KEYS_URL)} />
      )}
      {statuses && <LastUpdateSection statuses={statuses} />}
      <Section title="Credits">
        <LinkCard links={WEATHER_CREDITS} />
      </Section>
    </ScrollScreen>
  );
}
