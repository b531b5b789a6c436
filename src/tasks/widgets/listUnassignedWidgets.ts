import type { HostWidget } from '../../services/WidgetHost';
import type { StorageRuntime } from '../runtime';

/** The widgets that have no instance, and so show "Tap to choose a design". */
export async function listUnassignedWidgets({ services, repositories }: StorageRuntime): Promise<HostWidget[]> {
  const [hostWidgets, instances] = await Promise.all([
    services.widgetHost.listWidgets(),
    repositories.instances.readAll(),
  ]);
  return hostWidgets.filter(widget => !instances.some(instance => instance.hostId === widget.hostId));
}
