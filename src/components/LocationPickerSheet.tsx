import { useEffect, useRef, useState, type ReactElement } from 'react';
import { CURRENT_LOCATION_NAME, POSITION_FAILURE_TEXTS } from '../constants/locationTexts';
import { formatLocalTime } from '../engine/locations/locationSummary';
import { NO_DEPENDENCIES } from '../engine/variables/dependencies';
import { resolveLocationReference } from '../engine/variables/locationReferences';
import { describeFailure } from '../hooks/describeFailure';
import { useCities } from '../hooks/locations/useCities';
import { useLocations } from '../hooks/locations/useLocations';
import { useLiveSnapshot } from '../hooks/useLiveSnapshot';
import type { NewLocation } from '../types/location';
import { Button } from './Button';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { LoadingState } from './LoadingState';
import { LocationSearchResults } from './locations/LocationSearchResults';
import { LocationSuggestions } from './locations/LocationSuggestions';
import { SearchSheet } from './locations/SearchSheet';
import { Notice } from './Notice';
import { Section } from './Section';

interface LocationPickerSheetProps {
  title: string;
  /** A location id or any other location reference. */
  selectedLocationId?: string;
  /** False offers only new locations. */
  hasSavedLocations?: boolean;
  /** A new location is saved before this call. The sheet stays open until the parent unmounts it. */
  onSelect: (locationId: string) => void;
  /** Adds a button that continues without a location. */
  onSkip?: () => void;
  /** Called only when the user dismisses the sheet. */
  onClose: () => void;
}

interface Problem {
  readonly summary: string;
  readonly advice: string;
}

export function LocationPickerSheet({
  title,
  selectedLocationId,
  hasSavedLocations = true,
  onSelect,
  onSkip,
  onClose,
}: LocationPickerSheetProps): ReactElement {
  const { locations, addLocation, requestCurrentLocation } = useLocations();
  const { status, cities } = useCities();
  const snapshot = useLiveSnapshot(NO_DEPENDENCIES);
  const [query, setQuery] = useState('');
  const [isLocating, setIsLocating] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);
  const isMounted = useRef(true);
  const selectedLocation =
    selectedLocationId === undefined ? null : resolveLocationReference(selectedLocationId, locations);
  const isSearching = query.trim() !== '';

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const handleFailure = (error: unknown): void => setProblem({ summary: 'Not saved', advice: describeFailure(error) });

  const handleAdd = (location: NewLocation): void => {
    addLocation(location).then(onSelect, handleFailure);
  };

  const handleLocate = (): void => {
    setProblem(null);
    setIsLocating(true);
    requestCurrentLocation()
      .then(result => {
        // A fix can take 20 s, by which time the user may have chosen another location.
        if (!isMounted.current) return;
        if (result.status === 'located') onSelect(result.locationId);
        else setProblem(POSITION_FAILURE_TEXTS[result.status]);
      }, handleFailure)
      .finally(() => setIsLocating(false));
  };

  const handleQueryChange = (nextQuery: string): void => {
    setProblem(null);
    setQuery(nextQuery);
  };

  return (
    <SearchSheet
      title={title}
      searchLabel="City or coordinates"
      query={query}
      onQueryChange={handleQueryChange}
      onClose={onClose}
    >
      {problem && <Notice tone="warning" title={problem.summary} message={problem.advice} />}
      {status === 'failed' && (
        <Notice
          tone="error"
          title="The city list didn’t load"
          message="You can still type coordinates or use your current location."
        />
      )}
      {snapshot === null || status === 'loading' ? (
        <LoadingState />
      ) : isSearching ? (
        <LocationSearchResults query={query} cities={cities} snapshot={snapshot} onAdd={handleAdd} />
      ) : (
        <>
          {hasSavedLocations && locations.length > 0 && (
            <Section title="Your places">
              <Card>
                {locations.map(location => (
                  <ListRow
                    key={location.id}
                    icon={location.isCurrent ? 'crosshairs-gps' : 'map-marker-outline'}
                    title={location.isCurrent ? CURRENT_LOCATION_NAME : location.name}
                    subtitle={formatLocalTime(snapshot, location.tz)}
                    isSelected={location === selectedLocation}
                    onPress={() => onSelect(location.id)}
                  />
                ))}
              </Card>
            </Section>
          )}
          <LocationSuggestions
            cities={cities}
            snapshot={snapshot}
            isLocating={isLocating}
            onAddCity={handleAdd}
            onLocate={handleLocate}
          />
          {onSkip && <Button label="Not now" variant="neutral" onPress={onSkip} />}
        </>
      )}
    </SearchSheet>
  );
}
