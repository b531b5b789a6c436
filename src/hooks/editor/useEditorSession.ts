import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { AppStore } from '../../store/createAppStore';
import { editorActions, selectHasUnsavedChanges } from '../../store/editorSlice';
import { createDraftWriter, type DraftWriter } from '../../tasks/drafts/createDraftWriter';
import { openDraft, type OpenedDraft } from '../../tasks/drafts/openDraft';
import { getDraftId } from '../../tasks/drafts/storedDrafts';
import type { Draft, EditorTarget } from '../../types/draft';
import type { WidgetSize } from '../../types/geometry';
import type { Unsubscribe } from '../../types/subscription';
import { describeFailure } from '../describeFailure';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import { useEditorStore } from './useEditorState';

type SessionState =
  | { readonly status: 'loading' | 'missing' }
  | { readonly status: 'failed'; readonly message: string }
  | { readonly status: 'open'; readonly widgetSize: WidgetSize | null };

export interface EditorSession {
  readonly state: SessionState;
  /** Null unless an earlier session left unsaved changes about which the user has yet to decide. */
  readonly recovery: { restoreDraft(): void; discardDraft(): void } | null;
}

/** Stores each change after a delay, and at once when the app leaves the foreground or the subscription ends. */
function persistChanges(store: AppStore, writer: DraftWriter): Unsubscribe {
  let previous = store.getState().editor;
  const unsubscribeFromStore = store.subscribe(() => {
    const { editor } = store.getState();
    if (editor.draft === previous.draft && editor.savedDraft === previous.savedDraft) return;
    previous = editor;
    writer.scheduleWrite(editor.target, selectHasUnsavedChanges(editor) ? editor.draft : null);
  });
  const appStateSubscription = AppState.addEventListener('change', writer.flushWrite);
  return () => {
    unsubscribeFromStore();
    appStateSubscription.remove();
    writer.flushWrite();
  };
}

/** Loads the target into the store while the calling screen is mounted, and releases it afterwards. */
export function useEditorSession({ templateId, hostId }: EditorTarget, shouldResumeDraft: boolean): EditorSession {
  const runtime = useRuntime();
  const store = useEditorStore();
  const showToast = useToast();
  const reportFailure = useReportFailure();
  const [state, setState] = useState<SessionState>({ status: 'loading' });
  const [recoveredDraft, setRecoveredDraft] = useState<Draft | null>(null);

  useEffect(() => {
    const writer = createDraftWriter(runtime, error =>
      showToast(`Your changes aren’t backed up. ${describeFailure(error)}`),
    );
    let isClosed = false;
    let stopPersisting: Unsubscribe | undefined;

    function startSession(opened: OpenedDraft | null): void {
      if (isClosed) return;
      if (!opened) return setState({ status: 'missing' });
      store.dispatch(editorActions.openDraft({ target: opened.target, draft: opened.draft }));
      stopPersisting = persistChanges(store, writer);
      if (shouldResumeDraft && opened.recoveredDraft)
        store.dispatch(editorActions.editDraft({ draft: opened.recoveredDraft }));
      else setRecoveredDraft(opened.recoveredDraft);
      setState({ status: 'open', widgetSize: opened.widgetSize });
    }

    openDraft(runtime, { templateId, hostId }).then(startSession, error =>
      setState({ status: 'failed', message: describeFailure(error) }),
    );
    return () => {
      isClosed = true;
      stopPersisting?.();
      store.dispatch(editorActions.closeDraft());
      void runtime.widgetRefresher.releaseUnplacedAssets();
    };
  }, [runtime, store, showToast, templateId, hostId, shouldResumeDraft]);

  return {
    state,
    recovery: recoveredDraft && {
      restoreDraft: () => {
        store.dispatch(editorActions.editDraft({ draft: recoveredDraft }));
        setRecoveredDraft(null);
      },
      discardDraft: () => {
        runtime.repositories.drafts.remove(getDraftId(store.getState().editor.target)).catch(reportFailure);
        setRecoveredDraft(null);
      },
    },
  };
}
