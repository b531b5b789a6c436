import type { Repositories } from '../../storage/createRepositories';
import type { WidgetInstance } from '../../types/widgetInstance';

/** Leaves out the instances of reserved host ids, which are detached only while their surface is switched off. */
export async function listDetachedWidgetInstances(repositories: Repositories): Promise<WidgetInstance[]> {
  const { detachedInstances } = await repositories.hostRecords.read();
  return detachedInstances.filter(instance => instance.hostId >= 0);
}

export async function removeDetachedInstance(repositories: Repositories, instanceId: string): Promise<void> {
  await repositories.hostRecords.update(records => ({
    ...records,
    detachedInstances: records.detachedInstances.filter(instance => instance.id !== instanceId),
  }));
}
