import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { ReservedHostTemplate } from '../../components/ReservedHostTemplate';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { StepList } from '../../components/StepList';
import { SurfaceIllustration } from '../../components/SurfaceIllustration';
import { Toggle } from '../../components/Toggle';
import { LAUNCHER_HOST_ID } from '../../constants/hostIds';
import { usePaidGate } from '../../hooks/billing/usePaidGate';
import { useLauncherPlugin } from '../../hooks/widgets/useLauncherPlugin';

const TITLE = 'Lawnchair';
const INSTALL_STEP = 'Install Smartspacer, the free app that fills At a Glance.';
const SETUP_STEPS = [
  'In Lawnchair’s settings, open At a Glance and choose Smartspacer as the provider.',
  'In Smartspacer, open Targets and add Inlay.',
  'Switch on above and choose a design. Wide, low ones fit best.',
];

export function LauncherSettingsScreen(): ReactElement {
  const { query, setEnabled, openSmartspacer } = useLauncherPlugin();
  const { isPaid, runIfPaid } = usePaidGate();
  const state = query.value;

  if (!state) return <QueryFallback title={TITLE} query={query} />;
  if (state.support.launcherPlugin === 'unsupported') {
    return (
      <ScrollScreen title={TITLE}>
        <EmptyState
          icon="cellphone-off"
          title="Needs Android 10 or later"
          message="At a Glance can’t show designs on this phone. You can still add Inlay to Lawnchair as an ordinary widget."
        />
      </ScrollScreen>
    );
  }

  const isInstalled = state.support.launcherPlugin === 'installed';

  return (
    <ScrollScreen title={TITLE}>
      <Card>
        {!state.assignment && <SurfaceIllustration />}
        <ListRow
          icon="view-agenda-outline"
          title="Show in At a Glance"
          subtitle={isPaid || state.isEnabled ? 'At the top of Lawnchair’s home screen' : 'Part of Inlay Pro'}
          trailing={<Toggle label="Show in At a Glance" value={state.isEnabled} onChange={setEnabled} />}
        />
      </Card>
      {state.isEnabled && !isInstalled && (
        <Notice tone="warning" title="Smartspacer isn’t installed" message="Your design appears once it is set up." />
      )}
      {state.isEnabled && (
        <ReservedHostTemplate hostId={LAUNCHER_HOST_ID} assignment={state.assignment} runIfAllowed={runIfPaid} />
      )}
      <Section title="Set up" footer="Ordinary Inlay widgets are free on every launcher, Lawnchair included.">
        <Card variant="padded">
          <StepList steps={isInstalled ? SETUP_STEPS : [INSTALL_STEP, ...SETUP_STEPS]} />
        </Card>
        <Button
          label={isInstalled ? 'Open Smartspacer' : 'Get Smartspacer'}
          icon="open-in-new"
          variant="secondary"
          onPress={openSmartspacer}
        />
      </Section>
    </ScrollScreen>
  );
}
