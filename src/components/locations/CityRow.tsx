import type { ReactElement } from 'react';
import type { City } from '../../engine/locations/cities';
import { formatLocalTime } from '../../engine/locations/locationSummary';
import type { Snapshot } from '../../types/snapshot';
import { ListRow } from '../ListRow';

interface CityRowProps {
  city: City;
  snapshot: Snapshot;
  isSaved: boolean;
  onPress: (city: City) => void;
}

export function CityRow({ city, snapshot, isSaved, onPress }: CityRowProps): ReactElement {
  return (
    <ListRow
      icon={isSaved ? 'map-marker-check-outline' : 'map-marker-plus-outline'}
      iconColor={isSaved ? 'accent' : undefined}
      title={city.name}
      subtitle={[city.region, formatLocalTime(snapshot, city.tz), ...(isSaved ? ['Saved'] : [])].join(' · ')}
      trailing={null}
      onPress={() => onPress(city)}
    />
  );
}
