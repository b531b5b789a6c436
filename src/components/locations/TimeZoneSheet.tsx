import { useMemo, useState, type ReactElement } from 'react';
import { formatLocalTime } from '../../engine/locations/locationSummary';
import { formatTimeZoneName, listNearbyTimeZones, searchTimeZones } from '../../engine/locations/timeZoneSearch';
import { NO_DEPENDENCIES } from '../../engine/variables/dependencies';
import { useCities } from '../../hooks/locations/useCities';
import { useLiveSnapshot } from '../../hooks/useLiveSnapshot';
import type { NewLocation } from '../../types/location';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SearchSheet } from './SearchSheet';

interface TimeZoneSheetProps {
  location: NewLocation;
  onChange: (timeZone: string) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

export function TimeZoneSheet({ location, onChange, onClose }: TimeZoneSheetProps): ReactElement {
  const { cities } = useCities();
  const snapshot = useLiveSnapshot(NO_DEPENDENCIES);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const timeZones = useMemo(
    () => (isSearching ? searchTimeZones(cities, query) : listNearbyTimeZones(cities, location)),
    [cities, isSearching, query, location],
  );

  const handleZonePress = (timeZone: string): void => {
    onChange(timeZone);
    onClose();
  };

  return (
    <SearchSheet
      title="Time zone"
      searchLabel="Zone, city or country"
      query={query}
      onQueryChange={setQuery}
      onClose={onClose}
    >
      {timeZones.length === 0 ? (
        <EmptyState icon="clock-outline" title="No time zone found" message="Try a large city with the same time." />
      ) : (
        <Section title={isSearching ? 'Results' : 'Nearby'}>
          <Card>
            {timeZones.map(timeZone => (
              <ListRow
                key={timeZone}
                title={formatTimeZoneName(timeZone)}
                subtitle={snapshot && formatLocalTime(snapshot, timeZone)}
                isSelected={timeZone === location.tz}
                onPress={() => handleZonePress(timeZone)}
              />
            ))}
          </Card>
        </Section>
      )}
    </SearchSheet>
  );
}
