import { type ReactElement, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StepList } from '../../components/StepList';
import type { AutomationConfiguration } from '../../services/Automation';

const SETUP_METHODS = [
  { value: 'plugin', label: 'Plugin' },
  { value: 'broadcast', label: 'Broadcast' },
] as const;

const PLUGIN_STEPS = [
  'In Tasker, MacroDroid or Automate, add a plugin action and choose Inlay.',
  'Enter a name, such as steps, and its value.',
  'Type {auto.steps} in any text layer.',
];

interface SetupSectionProps {
  configuration: AutomationConfiguration;
  onCopy: (label: string, text: string) => void;
  onRegenerateToken: () => void;
}

export function SetupSection({ configuration, onCopy, onRegenerateToken }: SetupSectionProps): ReactElement {
  const [method, setMethod] = useState<'plugin' | 'broadcast'>('plugin');
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const setupValues = [
    { label: 'Action', text: configuration.broadcastAction },
    { label: 'Package', text: configuration.packageName },
    { label: 'Token', text: configuration.token },
  ];

  const handleConfirm = (): void => {
    setIsConfirmationOpen(false);
    onRegenerateToken();
  };

  return (
    <Section title="Send a variable">
      <SegmentedControl label="Set-up method" options={SETUP_METHODS} value={method} onChange={setMethod} />
      {method === 'plugin' ? (
        <Card variant="padded">
          <StepList steps={PLUGIN_STEPS} />
        </Card>
      ) : (
        <>
          <Card>
            {setupValues.map(({ label, text }) => (
              <ListRow
                key={label}
                title={label}
                subtitle={
                  <AppText selectable variant="smallCode" color="liveValue">
                    {text}
                  </AppText>
                }
                trailing={
                  <IconButton
                    icon="content-copy"
                    label={`Copy ${label.toLowerCase()}`}
                    size={20}
                    color="accent"
                    onPress={() => onCopy(label, text)}
                  />
                }
              />
            ))}
          </Card>
          <AppText variant="caption" color="textHint">
            Send an intent to a broadcast receiver with three extras: name, value and token. Keep the token private.
          </AppText>
          <Button label="New token" icon="key-change" variant="neutral" onPress={() => setIsConfirmationOpen(true)} />
        </>
      )}
      {isConfirmationOpen && (
        <ConfirmSheet
          title="Replace the token?"
          message="Tasks that use the old token stop working. Paste the new one into each broadcast, and save each plugin action again."
          choices={[{ label: 'Replace token', variant: 'destructive', onPress: handleConfirm }]}
          onClose={() => setIsConfirmationOpen(false)}
        />
      )}
    </Section>
  );
}
