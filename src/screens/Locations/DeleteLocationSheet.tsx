import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useLocations } from '../../hooks/locations/useLocations';
import { useReportFailure } from '../../hooks/useReportFailure';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { Location } from '../../types/location';
import { formatCount } from '../../utils/formatCount';

interface DeleteLocationSheetProps {
  location: Location;
  onClose: () => void;
}

export function DeleteLocationSheet({ location, onClose }: DeleteLocationSheetProps): ReactElement | null {
  const { countWidgetsUsingLocation, deleteLocation } = useLocations();
  const reportFailure = useReportFailure();
  const [widgetCount, setWidgetCount] = useState<number | null>(null);

  const handleFailure = useStableCallback((error: unknown) => {
    onClose();
    reportFailure(error);
  });

  useEffect(() => {
    countWidgetsUsingLocation(location.id).then(setWidgetCount, handleFailure);
  }, [countWidgetsUsingLocation, location.id, handleFailure]);

  const handleDelete = (): void => {
    deleteLocation(location.id).then(
      result => (result.status === 'inUse' ? setWidgetCount(result.widgetCount) : onClose()),
      handleFailure,
    );
  };

  if (widgetCount === null) return null;
  if (widgetCount > 0) {
    return (
      <ConfirmSheet
        title={`Used by ${formatCount(widgetCount, 'widget')}`}
        message={`To delete ${location.name}, first give ${widgetCount === 1 ? 'that widget' : 'those widgets'} another place.`}
        cancelLabel="OK"
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={`Delete ${location.name}?`}
      message={`No widget uses it. A saved design that refers to ${location.id} will show “--” instead.`}
      choices={[{ label: 'Delete', variant: 'destructive', onPress: handleDelete }]}
      onClose={onClose}
    />
  );
}
