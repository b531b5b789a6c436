import type { Repositories } from '../../storage/createRepositories';
import type { EditorTarget, StoredDraft } from '../../types/draft';

export function getDraftId({ templateId, hostId }: EditorTarget): string {
  return `${hostId ?? 'unplaced'}_${templateId ?? ''}`;
}

export async function readLatestDraft(repositories: Repositories): Promise<StoredDraft | null> {
  const storedDrafts = await repositories.drafts.readAll();
  return storedDrafts.sort((first, second) => second.updatedAtMs - first.updatedAtMs)[0] ?? null;
}
