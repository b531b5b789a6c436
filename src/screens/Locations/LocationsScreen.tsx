import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { LocationPickerSheet } from '../../components/LocationPickerSheet';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CURRENT_LOCATION_NAME, POSITION_FAILURE_TEXTS } from '../../constants/locationTexts';
import { SPACING } from '../../constants/theme';
import { useLocations } from '../../hooks/locations/useLocations';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { usePermissions } from '../../hooks/usePermissions';
import { useReportFailure } from '../../hooks/useReportFailure';
import type { PermissionId } from '../../types/permission';
import { LocationList } from './LocationList';
import { LocationSheets } from './LocationSheets';

const LOCATION_PERMISSIONS: ReadonlySet<PermissionId> = new Set(['location']);

export function LocationsScreen(): ReactElement {
  const { locations, positionAttempt, requestCurrentLocation, discardPositionAttempt } = useLocations();
  const { missingPermissions } = usePermissions(LOCATION_PERMISSIONS);
  const reportFailure = useReportFailure();
  const paddingBottom = useBottomPadding();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [isAdding, setIsAdding] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const [openLocationId, setOpenLocationId] = useState<string | null>(null);

  const openLocation = locations.find(location => location.id === openLocationId);
  const hasPosition = locations.some(location => location.isCurrent);
  // A permission revoked in the system's settings shows at once, without waiting for the next attempt.
  const positionStatus = positionAttempt && (missingPermissions.length > 0 ? 'off' : positionAttempt.status);
  const positionFailure =
    positionStatus && positionStatus !== 'located' ? POSITION_FAILURE_TEXTS[positionStatus] : null;

  const handleLocate = (): void => {
    setIsLocating(true);
    requestCurrentLocation()
      .catch(reportFailure)
      .finally(() => setIsLocating(false));
  };

  const addButtons = (
    <>
      <Button label="Add a place" icon="plus" onPress={() => setIsAdding(true)} />
      {positionAttempt === null && !hasPosition && (
        <Button
          label="Use current location"
          icon="crosshairs-gps"
          variant="secondary"
          isBusy={isLocating}
          onPress={handleLocate}
        />
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Places">
        {locations.length > 0 && <IconButton icon="plus" label="New place" onPress={() => setIsAdding(true)} />}
      </ScreenHeader>
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={[styles.content, { paddingBottom }]}>
        {locations.length === 0 && positionAttempt === null ? (
          <EmptyState
            icon="map-marker-outline"
            title="No places yet"
            message="Add a place to show its weather, time, sunrise or moon on a widget."
          >
            {addButtons}
          </EmptyState>
        ) : (
          <>
            {locations.length > 0 && (
              <LocationList
                scrollViewRef={scrollViewRef}
                isLocationOff={positionStatus === 'off'}
                onLocationPress={location => setOpenLocationId(location.id)}
              />
            )}
            {positionFailure && !hasPosition && (
              <Card>
                <ListRow
                  icon="crosshairs-off"
                  iconColor="warning"
                  title={CURRENT_LOCATION_NAME}
                  subtitle={
                    <AppText variant="caption" color="warning">
                      {positionFailure.summary}
                    </AppText>
                  }
                  trailing={
                    <IconButton
                      icon="close"
                      label="Remove current location"
                      size={20}
                      color="textHint"
                      onPress={() => discardPositionAttempt().catch(reportFailure)}
                    />
                  }
                />
              </Card>
            )}
            {isLocating && positionAttempt && <Notice icon="crosshairs-gps" message="Finding you…" />}
            {!isLocating && positionFailure && (
              <Notice
                tone="warning"
                message={positionFailure.advice}
                actions={[{ label: 'Try again', onPress: handleLocate }]}
              />
            )}
            {addButtons}
            <AppText variant="caption" color="textHint" style={styles.footer}>
              Designs use the first place unless they name another. Weather is downloaded only for places that a widget
              shows.
            </AppText>
          </>
        )}
      </Animated.ScrollView>
      {isAdding && (
        <LocationPickerSheet
          title="Add a place"
          hasSavedLocations={false}
          onSelect={() => setIsAdding(false)}
          onClose={() => setIsAdding(false)}
        />
      )}
      {openLocation && (
        <LocationSheets location={openLocation} onLocate={handleLocate} onClose={() => setOpenLocationId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingTop: 2, paddingHorizontal: SPACING.gutter },
  footer: { marginTop: 4 },
});
