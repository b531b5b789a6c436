import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { editorActions, selectHasUnsavedChanges } from '../../store/editorSlice';
import { useAppNavigation } from '../useAppNavigation';
import { useEditorSelector, useEditorStore } from './useEditorState';

export interface BlockedExit {
  /** Repeats the navigation action that was blocked: Back, or the reset that a widget tap causes. */
  continueExit(): void;
  discardAndExit(): void;
  cancelExit(): void;
}

/** Blocks navigation away from unsaved changes. Returns the blocked attempt, or null. */
export function useExitGuard(): BlockedExit | null {
  const navigation = useAppNavigation();
  const store = useEditorStore();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(useEditorSelector(selectHasUnsavedChanges), ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && {
      continueExit: () => navigation.dispatch(blockedAction),
      discardAndExit: () => {
        store.dispatch(editorActions.discardChanges());
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
      cancelExit: () => setBlockedAction(null),
    }
  );
}
