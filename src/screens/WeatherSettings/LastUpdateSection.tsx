import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { WEATHER_FAILURE_TEXTS } from '../../constants/weatherFailureTexts';
import { formatElapsedTime } from '../../engine/time/formatElapsedTime';
import { NO_DEPENDENCIES } from '../../engine/variables/dependencies';
import { useLiveSnapshot } from '../../hooks/useLiveSnapshot';
import type { WeatherStatus } from '../../types/weatherRequest';

interface LastUpdateSectionProps {
  statuses: readonly WeatherStatus[];
}

function describeStatus({ fetchedAtMs, failureCause }: WeatherStatus, nowMs: number): string {
  const age = fetchedAtMs === null ? 'Not updated yet' : `Updated ${formatElapsedTime(nowMs - fetchedAtMs)}`;
  return failureCause ? `${WEATHER_FAILURE_TEXTS[failureCause].summary} · ${age}` : age;
}

export function LastUpdateSection({ statuses }: LastUpdateSectionProps): ReactElement | null {
  const snapshot = useLiveSnapshot(NO_DEPENDENCIES);
  if (snapshot === null) return null;

  // The key section explains the failures that concern the key.
  const failureCause = statuses
    .map(status => status.failureCause)
    .find(cause => cause !== null && cause !== 'missingKey' && cause !== 'keyRefused');

  return (
    <Section title="On your widgets" footer={failureCause ? WEATHER_FAILURE_TEXTS[failureCause].advice : undefined}>
      {statuses.length === 0 ? (
        <Notice icon="leaf" message="No widget shows weather, so nothing is downloaded." />
      ) : (
        <Card>
          {statuses.map(status => (
            <ListRow
              key={status.locationId}
              icon={status.failureCause ? 'alert-outline' : 'map-marker-outline'}
              iconColor={status.failureCause ? 'warning' : undefined}
              title={snapshot.locations.find(location => location.id === status.locationId)?.name ?? status.locationId}
              subtitle={describeStatus(status, snapshot.nowMs)}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
