import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TimeZoneSheet } from '../../components/locations/TimeZoneSheet';
import { RenameSheet } from '../../components/RenameSheet';
import { Sheet } from '../../components/Sheet';
import { formatCoordinates } from '../../engine/locations/coordinates';
import { formatTimeZoneName } from '../../engine/locations/timeZoneSearch';
import { useLocations } from '../../hooks/locations/useLocations';
import { useReportFailure } from '../../hooks/useReportFailure';
import type { Location } from '../../types/location';
import { DeleteLocationSheet } from './DeleteLocationSheet';

interface LocationSheetsProps {
  location: Location;
  onLocate: () => void;
  onClose: () => void;
}

/** The menu of one location, which is replaced by the sheet that its rows open. */
export function LocationSheets({ location, onLocate, onClose }: LocationSheetsProps): ReactElement {
  const { locations, updateLocation, moveLocation } = useLocations();
  const reportFailure = useReportFailure();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'timeZone' | 'delete'>('menu');
  const { id, name, tz, isCurrent } = location;
  const index = locations.indexOf(location);

  const handleMove = (nextIndex: number): void => {
    onClose();
    moveLocation(id, nextIndex).catch(reportFailure);
  };

  const handleLocate = (): void => {
    onClose();
    onLocate();
  };

  switch (openSheet) {
    case 'rename':
      return (
        <RenameSheet
          title="Rename place"
          initialName={name}
          onRename={nextName => updateLocation(id, { name: nextName }).catch(reportFailure)}
          onClose={onClose}
        />
      );
    case 'timeZone':
      return (
        <TimeZoneSheet
          location={location}
          onChange={timeZone => updateLocation(id, { tz: timeZone }).catch(reportFailure)}
          onClose={onClose}
        />
      );
    case 'delete':
      return <DeleteLocationSheet location={location} onClose={onClose} />;
    case 'menu':
      return (
        <Sheet title={name} onClose={onClose}>
          <AppText variant="caption" color="textSecondary">
            {formatCoordinates(location)}. In a formula:{' '}
            <AppText variant="smallCode" color="syntaxReference">{`{wx.${isCurrent ? 'current' : id}.temp}`}</AppText>
          </AppText>
          <Card>
            {isCurrent && <ListRow icon="crosshairs-gps" title="Update now" trailing={null} onPress={handleLocate} />}
            {!isCurrent && <ListRow icon="pencil-outline" title="Rename" onPress={() => setOpenSheet('rename')} />}
            {!isCurrent && (
              <ListRow
                icon="clock-outline"
                title="Time zone"
                subtitle={formatTimeZoneName(tz)}
                onPress={() => setOpenSheet('timeZone')}
              />
            )}
            {index > 0 && (
              <ListRow icon="arrow-up" title="Move up" trailing={null} onPress={() => handleMove(index - 1)} />
            )}
            {index < locations.length - 1 && (
              <ListRow icon="arrow-down" title="Move down" trailing={null} onPress={() => handleMove(index + 1)} />
            )}
            <ListRow
              icon="trash-can-outline"
              iconColor="error"
              title="Delete"
              trailing={null}
              onPress={() => setOpenSheet('delete')}
            />
          </Card>
        </Sheet>
      );
  }
}
