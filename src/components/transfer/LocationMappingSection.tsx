import { useState, type ReactElement } from 'react';
import type { LocationMapping } from '../../engine/transfer/templateLocations';
import { useStoredData } from '../../hooks/useStoredData';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { LocationPickerSheet } from '../LocationPickerSheet';
import { Section } from '../Section';

interface LocationMappingSectionProps {
  /** The location ids in the file. */
  importedIds: readonly string[];
  mapping: LocationMapping;
  onChange: (importedId: string, savedId: string) => void;
}

export function LocationMappingSection({ importedIds, mapping, onChange }: LocationMappingSectionProps): ReactElement {
  const { locations } = useStoredData('locations');
  const [editedId, setEditedId] = useState<string | null>(null);

  const handleSelect = (importedId: string, savedId: string): void => {
    setEditedId(null);
    onChange(importedId, savedId);
  };

  return (
    <Section title="Places">
      <Card>
        {importedIds.map((importedId, index) => {
          const location = locations.find(({ id }) => id === mapping.get(importedId));
          return (
            <ListRow
              key={importedId}
              icon="map-marker-outline"
              iconColor={location ? undefined : 'warning'}
              title={location?.name ?? 'Choose a place'}
              subtitle={importedIds.length === 1 ? 'The place it shows' : `Place ${index + 1} of ${importedIds.length}`}
              onPress={() => setEditedId(importedId)}
            />
          );
        })}
      </Card>
      {editedId !== null && (
        <LocationPickerSheet
          title="Which place should it show?"
          selectedLocationId={mapping.get(editedId)}
          onSelect={savedId => handleSelect(editedId, savedId)}
          onClose={() => setEditedId(null)}
        />
      )}
    </Section>
  );
}
