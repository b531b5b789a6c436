import type { HostChange } from '../../services/WidgetHost';
import type { RestoreJournal } from '../../types/hostRecords';
import type { WidgetInstance } from '../../types/widgetInstance';
import type { StorageRuntime } from '../runtime';
import { storeAssignment } from '../widgets/storeAssignment';

type RestoredChange = Extract<HostChange, { type: 'restored' }>;

/** Android's `INVALID_APPWIDGET_ID`. No widget has it, so an instance that is given it becomes detached. */
const INVALID_HOST_ID = 0;

function createRestoreJournal(change: RestoredChange, instances: readonly WidgetInstance[]): RestoreJournal {
  const getRestoredHostId = (hostId: number): number =>
    change.newHostIds[change.oldHostIds.indexOf(hostId)] ??
    (change.newHostIds.includes(hostId) ? INVALID_HOST_ID : hostId);
  const entries = instances.map(instance => [instance.id, getRestoredHostId(instance.hostId)]);
  return { changeId: change.id, hostIdsByInstanceId: Object.fromEntries(entries) };
}

async function applyRestore({ repositories }: StorageRuntime, change: RestoredChange): Promise<void> {
  const instances = await repositories.instances.readAll();
  const { restoreJournal: storedJournal, detachedInstances } = await repositories.hostRecords.read();
  const restoreJournal =
    storedJournal?.changeId === change.id
      ? storedJournal
      : createRestoreJournal(change, [...instances, ...detachedInstances]);

  function restoreHostId(instance: WidgetInstance): WidgetInstance {
    const hostId = restoreJournal.hostIdsByInstanceId[instance.id] ?? instance.hostId;
    return hostId === instance.hostId ? instance : { ...instance, hostId };
  }

  await repositories.hostRecords.update(records => ({
    restoreJournal,
    detachedInstances: records.detachedInstances.map(restoreHostId),
  }));
  for (const instance of instances) {
    await repositories.instances.update(instance.id, restoreHostId);
  }
}

async function applyDeletion({ repositories }: StorageRuntime, hostId: number): Promise<void> {
  const instance = (await repositories.instances.readAll()).find(candidate => candidate.hostId === hostId);
  if (instance) await repositories.instances.remove(instance.id);

  // A refresh that ran between the removal and its report has detached the instance.
  await repositories.hostRecords.update(records => {
    const detachedInstances = records.detachedInstances.filter(candidate => candidate.hostId !== hostId);
    return detachedInstances.length === records.detachedInstances.length ? records : { ...records, detachedInstances };
  });
}

function applyHostChange(runtime: StorageRuntime, change: HostChange): Promise<void> {
  switch (change.type) {
    case 'pinned':
      return storeAssignment(runtime, change.hostId, change.templateId);
    case 'deleted':
      return applyDeletion(runtime, change.hostId);
    case 'restored':
      return applyRestore(runtime, change);
  }
}

/** Each change is acknowledged after its effect is stored, and can be applied again if that is interrupted. */
export async function applyHostChanges(runtime: StorageRuntime): Promise<void> {
  const { widgetHost } = runtime.services;
  for (const change of await widgetHost.listHostChanges()) {
    await applyHostChange(runtime, change);
    await widgetHost.acknowledgeHostChanges([change.id]);
  }
  await runtime.repositories.hostRecords.update(records =>
    records.restoreJournal ? { ...records, restoreJournal: null } : records,
  );
}
