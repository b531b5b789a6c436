import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Option } from '../../components/option';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { useWeatherStatus } from '../../hooks/weather/useWeatherStatus';
import type { UnitSystem } from '../../types/settings';

const UNIT_OPTIONS: readonly Option<UnitSystem>[] = [
  { value: 'metric', label: '°C, km/h' },
  { value: 'imperial', label: '°F, mph' },
];

export function WeatherSection(): ReactElement {
  const navigation = useAppNavigation();
  const { settings, updateSettings } = useSettings();
  const { summary } = useWeatherStatus();

  return (
    <Section title="Weather">
      <Card>
        <View>
          <ListRow
            icon="weather-partly-cloudy"
            title="Provider"
            subtitle={summary}
            onPress={() => navigation.navigate('WeatherSettings')}
          />
          <View style={styles.units}>
            <SegmentedControl
              label="Units"
              options={UNIT_OPTIONS}
              value={settings.units}
              onChange={units => updateSettings({ units })}
            />
          </View>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  units: { paddingHorizontal: SPACING.cardPadding, paddingBottom: SPACING.cardPadding },
});
