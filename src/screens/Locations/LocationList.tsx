import type { ReactElement } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { LoadingState } from '../../components/LoadingState';
import { SPACING } from '../../constants/theme';
import { createDependencies } from '../../engine/variables/dependencies';
import { useLocations } from '../../hooks/locations/useLocations';
import { useLiveSnapshot } from '../../hooks/useLiveSnapshot';
import { useReportFailure } from '../../hooks/useReportFailure';
import type { Location } from '../../types/location';
import { LocationCard } from './LocationCard';

interface LocationListProps {
  /** Scrolls while a card is dragged past its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  isLocationOff: boolean;
  onLocationPress: (location: Location) => void;
}

export function LocationList({ scrollViewRef, isLocationOff, onLocationPress }: LocationListProps): ReactElement {
  const { locations, moveLocation } = useLocations();
  const reportFailure = useReportFailure();
  const snapshot = useLiveSnapshot(
    createDependencies({ sources: ['weather'], weatherLocationReferences: locations.map(location => location.id) }),
  );
  if (snapshot === null) return <LoadingState />;

  return (
    <Sortable.Grid
      data={[...locations]}
      columns={1}
      rowGap={SPACING.gap}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.02}
      overDrag="vertical"
      scrollableRef={scrollViewRef}
      onDragEnd={({ key, toIndex }) => moveLocation(key, toIndex).catch(reportFailure)}
      keyExtractor={location => location.id}
      renderItem={({ item, index }) => (
        <LocationCard
          location={item}
          snapshot={snapshot}
          isDefault={index === 0}
          isLocationOff={isLocationOff}
          onPress={onLocationPress}
        />
      )}
    />
  );
}
