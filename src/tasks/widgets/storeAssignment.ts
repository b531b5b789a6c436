import type { Repositories } from '../../storage/createRepositories';
import type { InstanceSettings } from '../../types/draft';
import { createId } from '../../utils/createId';
import { createSerialQueue, type EnqueueOperation } from '../../utils/createSerialQueue';
import type { StorageRuntime } from '../runtime';
import { readTemplate } from '../templates/readTemplate';
import { listDetachedWidgetInstances, removeDetachedInstance } from './detachedInstances';

// Two overlapping assignments to a new widget would each create an instance.
const queuesByRepositories = new WeakMap<Repositories, EnqueueOperation>();

async function writeAssignment(
  { services, repositories }: StorageRuntime,
  hostId: number,
  templateId: string,
  settings?: InstanceSettings,
): Promise<void> {
  const hostWidget = (await services.widgetHost.listWidgets()).find(widget => widget.hostId === hostId);
  const template = await readTemplate(repositories, templateId);
  if (!hostWidget || !template) return;

  const instance = (await repositories.instances.readAll()).find(candidate => candidate.hostId === hostId);
  if (instance) {
    await repositories.instances.update(instance.id, stored => ({ ...stored, templateId, ...settings }));
    return;
  }

  const detachedInstances = await listDetachedWidgetInstances(repositories);
  const predecessor = hostId > 0 ? detachedInstances.find(candidate => candidate.templateId === templateId) : undefined;
  const { widthDp, heightDp } = hostWidget.sizes[0] ?? template;
  await repositories.instances.write({
    id: createId(),
    hostId,
    templateId,
    widthDp,
    heightDp,
    surface: hostWidget.surface,
    locked: predecessor?.locked ?? false,
    tapAction: predecessor?.tapAction ?? null,
    ...settings,
    createdAt: new Date(services.clock.getNowMs()).toISOString(),
  });
  if (predecessor) await removeDetachedInstance(repositories, predecessor.id);
}

/**
 * Creates or updates the instance of `hostId`, in one write. A new instance replaces a detached instance of the same
 * template, and without `settings` inherits its lock and tap action. Does nothing if the widget or the template no
 * longer exists.
 */
export function storeAssignment(
  runtime: StorageRuntime,
  hostId: number,
  templateId: string,
  settings?: InstanceSettings,
): Promise<void> {
  const enqueue = queuesByRepositories.get(runtime.repositories) ?? createSerialQueue();
  queuesByRepositories.set(runtime.repositories, enqueue);
  return enqueue(() => writeAssignment(runtime, hostId, templateId, settings));
}
