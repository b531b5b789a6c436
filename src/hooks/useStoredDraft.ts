import { useEffect, useState } from 'react';
import { readLatestDraft } from '../tasks/drafts/storedDrafts';
import type { StoredDraft } from '../types/draft';
import { useAppNavigation } from './useAppNavigation';
import { useReportFailure } from './useReportFailure';
import { useRuntime } from './useRuntime';

interface StoredDraftApi {
  /** The most recent unsaved draft; null if there is none. */
  storedDraft: StoredDraft | null;
  resumeStoredDraft: () => void;
  discardStoredDraft: () => void;
}

export function useStoredDraft(): StoredDraftApi {
  const { repositories } = useRuntime();
  const navigation = useAppNavigation();
  const reportFailure = useReportFailure();
  const [storedDraft, setStoredDraft] = useState<StoredDraft | null>(null);

  useEffect(() => {
    const updateStoredDraft = (): void => void readLatestDraft(repositories).then(setStoredDraft, reportFailure);
    updateStoredDraft();
    return repositories.drafts.subscribe(updateStoredDraft);
  }, [repositories, reportFailure]);

  return {
    storedDraft,
    resumeStoredDraft: () => {
      if (!storedDraft) return;
      const { templateId, hostId } = storedDraft;
      navigation.navigate('Editor', { templateId, hostId: hostId ?? undefined, shouldResumeDraft: true });
    },
    discardStoredDraft: () => {
      if (storedDraft) repositories.drafts.remove(storedDraft.id).catch(reportFailure);
    },
  };
}
