import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { WeatherSummary } from '../../engine/locations/locationSummary';
import { useWeatherIconUri } from '../../hooks/weather/useWeatherIconUri';

interface CurrentConditionsProps {
  weather: WeatherSummary;
}

export function CurrentConditions({ weather }: CurrentConditionsProps): ReactElement {
  const iconUri = useWeatherIconUri(weather.code, weather.isDay);

  return (
    <View style={[styles.conditions, weather.isStale && styles.stale]}>
      <View style={styles.icon}>{iconUri && <Image source={{ uri: iconUri }} style={styles.icon} aria-hidden />}</View>
      <AppText variant="heading" maxFontSizeMultiplier={1.1}>
        {weather.temperature}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  conditions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stale: { opacity: 0.5 },
  icon: { width: 34, height: 34 },
});
