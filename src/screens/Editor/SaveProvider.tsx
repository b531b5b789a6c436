import type { ReactElement, ReactNode } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DraftSaverContext, useDraftSaver } from '../../hooks/editor/useDraftSaver';
import { useExitGuard } from '../../hooks/editor/useExitGuard';
import { SavePromptSheet } from './SavePromptSheet';

interface SaveProviderProps {
  children: ReactNode;
}

/** Provides Save to its children, and asks the questions that saving and leaving raise. */
export function SaveProvider({ children }: SaveProviderProps): ReactElement {
  const saver = useDraftSaver();
  const blockedExit = useExitGuard();

  return (
    <DraftSaverContext value={saver}>
      {children}
      {saver.prompt && <SavePromptSheet prompt={saver.prompt} onClose={saver.closePrompt} />}
      {blockedExit && (
        <ConfirmSheet
          title="Discard your changes?"
          message="This design has changes that aren’t saved."
          choices={[
            {
              label: 'Save and leave',
              onPress: () => {
                blockedExit.cancelExit();
                saver.requestSave(blockedExit.continueExit);
              },
            },
            { label: 'Discard changes', variant: 'destructive', onPress: blockedExit.discardAndExit },
          ]}
          cancelLabel="Keep editing"
          onClose={blockedExit.cancelExit}
        />
      )}
    </DraftSaverContext>
  );
}
