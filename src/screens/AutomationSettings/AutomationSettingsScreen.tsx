import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Toggle } from '../../components/Toggle';
import { useAutomation } from '../../hooks/useAutomation';
import { useCopyText } from '../../hooks/useCopyText';
import { SetupSection } from './SetupSection';
import { VariablesSection } from './VariablesSection';

const TITLE = 'Automation';
const POLL_INTERVAL_MS = 2000;

export function AutomationSettingsScreen(): ReactElement {
  const { query, setEnabled, regenerateToken, deleteVariables } = useAutomation(POLL_INTERVAL_MS);
  const copyText = useCopyText();
  const state = query.value;

  if (!state) return <QueryFallback title={TITLE} query={query} />;

  return (
    <ScrollScreen title={TITLE}>
      <Card>
        <ListRow
          icon="robot-outline"
          title="Receive variables"
          subtitle={state.isEnabled ? 'From the tasks you set up' : 'Off · other apps can’t send any'}
          trailing={<Toggle label="Receive variables" value={state.isEnabled} onChange={setEnabled} />}
        />
      </Card>
      {state.isEnabled ? (
        <SetupSection configuration={state} onCopy={copyText} onRegenerateToken={regenerateToken} />
      ) : (
        <EmptyState
          icon="transit-connection-variant"
          title="Show anything on a widget"
          message="Steps, the song that’s playing, the heating: whatever Tasker, MacroDroid or Automate knows. Switch on to set it up."
        />
      )}
      {(state.isEnabled || state.variables.length > 0) && (
        <VariablesSection
          variables={state.variables}
          nowMs={state.nowMs}
          onCopy={copyText}
          onDelete={deleteVariables}
        />
      )}
    </ScrollScreen>
  );
}
