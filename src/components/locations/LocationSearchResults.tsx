import { useMemo, type ReactElement } from 'react';
import { COORDINATES_ERROR_TEXTS } from '../../constants/locationTexts';
import { searchCities, type City } from '../../engine/locations/cities';
import { describeCoordinates } from '../../engine/locations/describeCoordinates';
import { findSavedLocation } from '../../engine/locations/locationEdits';
import { parseCoordinates } from '../../engine/locations/parseCoordinates';
import type { NewLocation } from '../../types/location';
import type { Snapshot } from '../../types/snapshot';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { CityRow } from './CityRow';
import { CoordinatesForm } from './CoordinatesForm';

interface LocationSearchResultsProps {
  query: string;
  cities: readonly City[];
  snapshot: Snapshot;
  onAdd: (location: NewLocation) => void;
}

export function LocationSearchResults({ query, cities, snapshot, onAdd }: LocationSearchResultsProps): ReactElement {
  const matches = useMemo(() => searchCities(cities, query), [cities, query]);
  const parsed = parseCoordinates(query);

  if (parsed && 'error' in parsed) {
    return <Notice tone="error" title="Check the coordinates" message={COORDINATES_ERROR_TEXTS[parsed.error]} />;
  }
  if (parsed) {
    return (
      <CoordinatesForm proposal={describeCoordinates(cities, parsed.coordinates)} snapshot={snapshot} onAdd={onAdd} />
    );
  }
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title="No city found"
        message="The list has larger cities only. For anywhere else, type its coordinates, such as 48.85,&nbsp;2.35."
      />
    );
  }
  return (
    <Card>
      {matches.map(city => (
        <CityRow
          key={`${city.name} ${city.lat} ${city.lon}`}
          city={city}
          snapshot={snapshot}
          isSaved={findSavedLocation(snapshot.locations, city) !== undefined}
          onPress={onAdd}
        />
      ))}
    </Card>
  );
}
