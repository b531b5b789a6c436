import { useMemo, type ReactElement } from 'react';
import { findCityOfTimeZone, type City } from '../../engine/locations/cities';
import { findSavedLocation } from '../../engine/locations/locationEdits';
import type { Snapshot } from '../../types/snapshot';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { CityRow } from './CityRow';

interface LocationSuggestionsProps {
  cities: readonly City[];
  snapshot: Snapshot;
  isLocating: boolean;
  onAddCity: (city: City) => void;
  onLocate: () => void;
}

/** Offers the city of the device's zone and the current location, unless they are saved already. */
export function LocationSuggestions({
  cities,
  snapshot,
  isLocating,
  onAddCity,
  onLocate,
}: LocationSuggestionsProps): ReactElement {
  const { timeZone, locations } = snapshot;
  const city = useMemo(() => findCityOfTimeZone(cities, timeZone), [cities, timeZone]);
  const isCityOffered = city !== null && findSavedLocation(locations, city) === undefined;
  const isCurrentLocationOffered = !locations.some(location => location.isCurrent);

  return (
    <>
      {(isCityOffered || isCurrentLocationOffered) && (
        <Section title="Suggested">
          <Card>
            {isCityOffered && <CityRow city={city} snapshot={snapshot} isSaved={false} onPress={onAddCity} />}
            {isCurrentLocationOffered && (
              <ListRow
                icon="crosshairs-gps"
                title="Use current location"
                subtitle={isLocating ? 'Finding you…' : 'Updates only while Inlay is open'}
                trailing={null}
                isDisabled={isLocating}
                onPress={onLocate}
              />
            )}
          </Card>
        </Section>
      )}
      <AppText variant="caption" color="textHint">
        Search works offline. For a small town, type its coordinates, such as 48.85, 2.35. Cities are from GeoNames (CC
        BY 4.0).
      </AppText>
    </>
  );
}
