import type { Draft, EditorTarget } from '../../types/draft';
import type { Runtime } from '../runtime';
import { getDraftId } from './storedDrafts';

/** The longest time for which an edit exists only in memory. */
export const DRAFT_WRITE_DELAY_MS = 1000;

export interface DraftWriter {
  /** Replaces the pending write. A null `draft` removes the draft that this writer stored. */
  scheduleWrite(target: EditorTarget, draft: Draft | null): void;
  /** Starts the pending write at once. */
  flushWrite(): void;
}

/** Stores the unsaved changes of one editing session. `onError` receives the first of consecutive failures. */
export function createDraftWriter({ services, repositories }: Runtime, onError: (error: unknown) => void): DraftWriter {
  let pendingWrite: { target: EditorTarget; draft: Draft | null } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let ownedDraftId: string | null = null;
  let hasFailed = false;

  function trackWrite(write: Promise<void>): void {
    write.then(
      () => (hasFailed = false),
      error => {
        if (!hasFailed) onError(error);
        hasFailed = true;
      },
    );
  }

  function flushWrite(): void {
    clearTimeout(timer);
    if (!pendingWrite) return;
    const { target, draft } = pendingWrite;
    pendingWrite = null;
    const id = getDraftId(target);
    if (draft) trackWrite(repositories.drafts.write({ id, ...target, draft, updatedAtMs: services.clock.getNowMs() }));
    // Saving a copy changes the target, and with it the id.
    if (ownedDraftId !== null && (!draft || ownedDraftId !== id)) trackWrite(repositories.drafts.remove(ownedDraftId));
    ownedDraftId = draft && id;
  }

  return {
    flushWrite,
    scheduleWrite: (target, draft) => {
      if (!pendingWrite) timer = setTimeout(flushWrite, DRAFT_WRITE_DELAY_MS);
      pendingWrite = { target, draft };
      if (draft) ownedDraftId ??= getDraftId(target);
      else flushWrite();
    },
  };
}
