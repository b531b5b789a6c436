import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { CURRENT_LOCATION_NAME, POSITION_FAILURE_TEXTS } from '../../constants/locationTexts';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { formatCoordinates } from '../../engine/locations/coordinates';
import { formatLocalTime, summarizeWeather, type WeatherSummary } from '../../engine/locations/locationSummary';
import { formatElapsedTime } from '../../engine/time/formatElapsedTime';
import type { Location } from '../../types/location';
import type { Snapshot } from '../../types/snapshot';
import { CurrentConditions } from './CurrentConditions';

interface LocationCardProps {
  location: Location;
  snapshot: Snapshot;
  isDefault: boolean;
  /** True for a current location that can no longer be read, and so keeps its last position. */
  isLocationOff: boolean;
  onPress: (location: Location) => void;
}

function describeWeather({ condition, isStale, ageMs }: WeatherSummary): string {
  return isStale ? `${condition}, ${formatElapsedTime(ageMs)}` : condition;
}

export function LocationCard({
  location,
  snapshot,
  isDefault,
  isLocationOff,
  onPress,
}: LocationCardProps): ReactElement {
  const weather = summarizeWeather(snapshot, location);
  const details = [
    formatLocalTime(snapshot, location.tz),
    weather ? describeWeather(weather) : formatCoordinates(location),
  ];
  const currentLocationRole = isLocationOff ? POSITION_FAILURE_TEXTS.off.summary : CURRENT_LOCATION_NAME;

  return (
    <Card>
      <View style={styles.row}>
        <Pressable
          role="button"
          onPress={() => onPress(location)}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          <View style={styles.texts}>
            <AppText variant="section" numberOfLines={2}>
              {location.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {details.join(' · ')}
            </AppText>
            <View style={styles.tags}>
              <AppText variant="smallCode" color="syntaxReference" style={styles.id}>
                {location.id}
              </AppText>
              {isDefault && (
                <AppText variant="small" color="textHint">
                  Default
                </AppText>
              )}
              {location.isCurrent && (
                <View style={styles.currentLocation}>
                  <Icon
                    name={isLocationOff ? 'crosshairs-off' : 'crosshairs-gps'}
                    size={14}
                    color={isLocationOff ? 'warning' : 'liveValue'}
                  />
                  <AppText variant="small" color={isLocationOff ? 'warning' : 'liveValue'}>
                    {currentLocationRole}
                  </AppText>
                </View>
              )}
            </View>
          </View>
          {weather && <CurrentConditions weather={weather} />}
        </Pressable>
        <Sortable.Handle style={styles.handle}>
          <Icon name="drag-vertical" color="textHint" />
        </Sortable.Handle>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    paddingVertical: SPACING.cardPadding,
    paddingLeft: 16,
  },
  pressed: { backgroundColor: COLORS.pressed },
  texts: { flex: 1, gap: 2 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gap,
    rowGap: 4,
    marginTop: 6,
  },
  id: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: 6, backgroundColor: COLORS.accentTint },
  currentLocation: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  handle: { width: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
