import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Toggle } from '../../components/Toggle';
import { useSettings } from '../../hooks/useSettings';
import type { SchedulerStatus } from '../../services/Scheduler';

const MODE_TEXTS: Readonly<Record<SchedulerStatus['mode'], string>> = {
  service: 'Running while the screen is on',
  exactAlarm: 'Not running · using exact alarms',
  inexactAlarm: 'Not running · updates can be late',
  idle: 'Nothing needs them right now',
};

interface SchedulerSectionProps {
  status: SchedulerStatus;
  onOpenBatterySettings: () => void;
}

export function SchedulerSection({ status, onOpenBatterySettings }: SchedulerSectionProps): ReactElement {
  const { settings, updateSettings } = useSettings();

  return (
    <Section
      title="Background"
      footer="Live updates keep clocks and battery levels on time, and Android lists them as a silent notification. Without them, widgets can run late. Either way, Inlay does nothing while the screen is off."
    >
      <Card>
        <ListRow
          icon="lightning-bolt-outline"
          title="Live updates"
          subtitle={MODE_TEXTS[status.mode]}
          trailing={
            <Toggle
              label="Live updates"
              value={settings.isSchedulerServiceEnabled}
              onChange={isSchedulerServiceEnabled => updateSettings({ isSchedulerServiceEnabled })}
            />
          }
        />
        <ListRow
          icon="battery-heart-variant"
          title="Battery optimisation"
          subtitle={status.isBatteryOptimized ? 'On · turn it off if widgets freeze' : 'Off for Inlay'}
          onPress={onOpenBatterySettings}
        />
      </Card>
    </Section>
  );
}
