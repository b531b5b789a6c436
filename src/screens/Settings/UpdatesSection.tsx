import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Section } from '../../components/Section';
import { Toggle } from '../../components/Toggle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { useLockScreen } from '../../hooks/widgets/useLockScreen';
import { useWidgetStatus } from '../../hooks/widgets/useWidgetStatus';
import { formatCount } from '../../utils/formatCount';

function formatInterval(minutes: number): string {
  return minutes < 60 ? formatCount(minutes, 'minute') : formatCount(minutes / 60, 'hour');
}

const INTERVAL_OPTIONS = [5, 15, 30, 60, 120, 180].map(value => ({ value, label: formatInterval(value) }));

export function UpdatesSection(): ReactElement {
  const navigation = useAppNavigation();
  const { settings, updateSettings } = useSettings();
  const widgetStatus = useWidgetStatus();
  const lockScreen = useLockScreen();
  const [isIntervalSheetOpen, setIsIntervalSheetOpen] = useState(false);

  return (
    <Section title="Updates">
      <Card>
        <ListRow
          icon="heart-pulse"
          iconColor={widgetStatus.hasProblems ? 'warning' : undefined}
          title="Widget status"
          subtitle={widgetStatus.summary}
          onPress={() => navigation.navigate('WidgetStatus')}
        />
        <ListRow
          icon="timer-outline"
          title="Update at most every"
          subtitle={formatInterval(settings.minIntervalMin)}
          onPress={() => setIsIntervalSheetOpen(true)}
        />
        <ListRow
          icon="cellphone-lock"
          title="Lock screen"
          subtitle={lockScreen.summary}
          onPress={() => navigation.navigate('LockScreenSettings')}
          trailing={
            <Toggle label="Show on the lock screen" value={lockScreen.isEnabled} onChange={lockScreen.setEnabled} />
          }
        />
        <ListRow
          icon="view-agenda-outline"
          title="Lawnchair"
          subtitle="Show a design in At a Glance"
          onPress={() => navigation.navigate('LauncherSettings')}
        />
      </Card>
      {isIntervalSheetOpen && (
        <OptionSheet
          title="Update at most every"
          message="For weather, calendar, network and storage. Clocks and the battery are always up to date."
          options={INTERVAL_OPTIONS}
          value={settings.minIntervalMin}
          onChange={minIntervalMin => updateSettings({ minIntervalMin })}
          onClose={() => setIsIntervalSheetOpen(false)}
        />
      )}
    </Section>
  );
}
