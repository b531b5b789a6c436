import { type ReactElement, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatElapsedTime } from '../../engine/time/formatElapsedTime';
import type { AutomationVariable } from '../../services/Automation';
import { formatCount } from '../../utils/formatCount';

const PAGE_SIZE = 20;

interface VariablesSectionProps {
  variables: readonly AutomationVariable[];
  nowMs: number;
  onCopy: (label: string, text: string) => void;
  onDelete: (names: readonly string[]) => void;
}

export function VariablesSection({ variables, nowMs, onCopy, onDelete }: VariablesSectionProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [namesToDelete, setNamesToDelete] = useState<readonly string[] | null>(null);

  const handleConfirm = (): void => {
    onDelete(namesToDelete ?? []);
    setNamesToDelete(null);
  };

  return (
    <Section
      title="Received"
      accessory={
        variables.length > 0 && (
          <AppText variant="small" color="textHint">
            Tap to copy
          </AppText>
        )
      }
    >
      <Card>
        {variables.length === 0 && (
          <ListRow icon="tray-arrow-down" title="Nothing yet" subtitle="Run your task, and its variable appears here" />
        )}
        {variables.slice(0, visibleCount).map(({ name, value, updatedAt }) => {
          const reference = `{auto.${name}}`;
          return (
            <ListRow
              key={name}
              title={name}
              subtitle={
                <>
                  <AppText variant="caption" color="liveValue" numberOfLines={2}>
                    {value === '' ? '(empty)' : value}
                  </AppText>
                  <AppText variant="small" color="textHint">
                    {formatElapsedTime(nowMs - Date.parse(updatedAt))}
                  </AppText>
                </>
              }
              onPress={() => onCopy(reference, reference)}
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  label={`Delete ${name}`}
                  size={20}
                  color="textSecondary"
                  onPress={() => setNamesToDelete([name])}
                />
              }
            />
          );
        })}
      </Card>
      {variables.length > visibleCount && (
        <Button label="Show more" variant="secondary" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
      {variables.length > 1 && (
        <Button
          label="Delete all"
          variant="neutral"
          onPress={() => setNamesToDelete(variables.map(({ name }) => name))}
        />
      )}
      {namesToDelete && (
        <ConfirmSheet
          title={`Delete ${namesToDelete.length === 1 ? namesToDelete[0] : formatCount(namesToDelete.length, 'variable')}?`}
          message="Widgets show “--” until your automation app sends a new value."
          choices={[{ label: 'Delete', variant: 'destructive', onPress: handleConfirm }]}
          onClose={() => setNamesToDelete(null)}
        />
      )}
    </Section>
  );
}
