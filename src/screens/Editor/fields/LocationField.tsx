import { useState, type ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { LocationPickerSheet } from '../../../components/LocationPickerSheet';
import { CURRENT_LOCATION_NAME } from '../../../constants/locationTexts';
import { resolveLocationReference } from '../../../engine/variables/locationReferences';
import { useLocations } from '../../../hooks/locations/useLocations';
import type { ControlProps } from './controlProps';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** `value` is a location reference. */
export function LocationField({
  label,
  value,
  onChange,
  onChangeEnd,
  badge,
  accessory,
}: ControlProps<string>): ReactElement {
  const location = resolveLocationReference(value, useLocations().locations);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleSelect = (locationId: string): void => {
    setIsPickerOpen(false);
    onChange(locationId);
    onChangeEnd?.();
  };

  return (
    <FieldFrame label={label} badge={badge}>
      <PickerButton
        label={label}
        text={location?.isCurrent ? CURRENT_LOCATION_NAME : (location?.name ?? 'Choose a place')}
        leading={<Icon name="map-marker-outline" color="textSecondary" />}
        accessory={accessory}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <LocationPickerSheet
          title={label}
          selectedLocationId={value}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
