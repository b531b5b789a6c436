import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ManualPlacementContext } from '../hooks/templates/usePinTemplate';
import { useRuntime } from '../hooks/useRuntime';
import { ManualPlacementSheet } from './ManualPlacementSheet';

interface ManualPlacementProviderProps {
  children: ReactNode;
}

/** Above the navigator, because a toast can request a pin after the screen that showed it has closed. */
export function ManualPlacementProvider({ children }: ManualPlacementProviderProps): ReactElement {
  const { widgetHost } = useRuntime().services;
  const [templateName, setTemplateName] = useState<string | null>(null);

  // Following the steps causes a launch request, whose screen the sheet would cover.
  useEffect(() => widgetHost.subscribeToLaunchRequests(() => setTemplateName(null)), [widgetHost]);

  return (
    <ManualPlacementContext value={setTemplateName}>
      {children}
      {templateName !== null && (
        <ManualPlacementSheet templateName={templateName} onClose={() => setTemplateName(null)} />
      )}
    </ManualPlacementContext>
  );
}
