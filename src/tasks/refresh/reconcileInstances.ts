import type { HostWidget } from '../../services/WidgetHost';
import type { Repositories } from '../../storage/createRepositories';
import type { WidgetInstance } from '../../types/widgetInstance';
import type { StorageRuntime } from '../runtime';
import { removeDetachedInstance } from '../widgets/detachedInstances';

/** Of several items with one `hostId`, keeps the first. */
export function indexByHostId<Item extends { readonly hostId: number }>(items: readonly Item[]): Map<number, Item> {
  return new Map(items.map(item => [item.hostId, item] as const).reverse());
}

// Both moves write the destination first, so that an interruption cannot lose the record.
async function detachInstance(repositories: Repositories, instance: WidgetInstance): Promise<void> {
  await repositories.hostRecords.update(records => ({
    ...records,
    detachedInstances: [instance, ...records.detachedInstances.filter(({ id }) => id !== instance.id)],
  }));
  await repositories.instances.remove(instance.id);
}

async function reattachInstance(repositories: Repositories, hostId: number): Promise<WidgetInstance | undefined> {
  const { detachedInstances } = await repositories.hostRecords.read();
  const instance = detachedInstances.find(candidate => candidate.hostId === hostId);
  if (instance) {
    await repositories.instances.write(instance);
    await removeDetachedInstance(repositories, instance.id);
  }
  return instance;
}

function applyHostGeometry(instance: WidgetInstance, { surface, sizes }: HostWidget): WidgetInstance {
  const { widthDp, heightDp } = sizes[0] ?? instance;
  const isUnchanged = surface === instance.surface && widthDp === instance.widthDp && heightDp === instance.heightDp;
  return isUnchanged ? instance : { ...instance, surface, widthDp, heightDp };
}

/** Makes the stored instances match the host's widgets: their presence, surface and size. */
export async function reconcileInstances({ services, repositories }: StorageRuntime): Promise<void> {
  // In the other order, a widget that is placed and assigned between the two reads would be detached.
  const instances = await repositories.instances.readAll();
  const hostWidgets = await services.widgetHost.listWidgets();
  const instancesByHostId = indexByHostId(instances);
  const hostWidgetsById = indexByHostId(hostWidgets);

  for (const instance of instances) {
    if (!hostWidgetsById.has(instance.hostId)) await detachInstance(repositories, instance);
  }
  for (const hostWidget of hostWidgets) {
    const instance =
      instancesByHostId.get(hostWidget.hostId) ?? (await reattachInstance(repositories, hostWidget.hostId));
    if (instance && applyHostGeometry(instance, hostWidget) !== instance) {
      await repositories.instances.update(instance.id, stored => applyHostGeometry(stored, hostWidget));
    }
  }
}
