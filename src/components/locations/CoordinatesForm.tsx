import { useState, type ReactElement } from 'react';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { formatCoordinates } from '../../engine/locations/coordinates';
import { formatLocalTime } from '../../engine/locations/locationSummary';
import { formatTimeZoneName } from '../../engine/locations/timeZoneSearch';
import type { NewLocation } from '../../types/location';
import type { Snapshot } from '../../types/snapshot';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { TextField } from '../TextField';
import { TimeZoneSheet } from './TimeZoneSheet';

interface CoordinatesFormProps {
  /** The typed coordinates, with the name and zone that apply until the user changes them. */
  proposal: NewLocation;
  snapshot: Snapshot;
  onAdd: (location: NewLocation) => void;
}

export function CoordinatesForm({ proposal, snapshot, onAdd }: CoordinatesFormProps): ReactElement {
  const [name, setName] = useState('');
  const [chosenTimeZone, setChosenTimeZone] = useState<string | null>(null);
  const [isChoosingTimeZone, setIsChoosingTimeZone] = useState(false);
  const location = { ...proposal, name: name.trim() || proposal.name, tz: chosenTimeZone ?? proposal.tz };

  return (
    <>
      <Card>
        <ListRow
          icon="map-marker-outline"
          iconColor="accent"
          title={formatCoordinates(location)}
          subtitle="Coordinates"
        />
        <ListRow
          icon="clock-outline"
          title={formatTimeZoneName(location.tz)}
          subtitle={`Time zone · ${formatLocalTime(snapshot, location.tz)}`}
          onPress={() => setIsChoosingTimeZone(true)}
        />
      </Card>
      <TextField
        label="Name"
        placeholder={proposal.name}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setName}
        onSubmitEditing={() => onAdd(location)}
      />
      <Button label="Add this place" icon="plus" onPress={() => onAdd(location)} />
      {isChoosingTimeZone && (
        <TimeZoneSheet location={location} onChange={setChosenTimeZone} onClose={() => setIsChoosingTimeZone(false)} />
      )}
    </>
  );
}
