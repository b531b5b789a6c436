import type { SurfaceSupport } from '../../services/WidgetHost';
import type { Template } from '../../types/template';
import type { WidgetInstance } from '../../types/widgetInstance';
import type { Runtime } from '../runtime';
import { readTemplate } from '../templates/readTemplate';

/** A surface that is not an app widget: the lock-screen notification or the launcher plugin. */
export interface ReservedHost {
  readonly isEnabled: boolean;
  /** Null if the surface is off or no template has been chosen. */
  readonly assignment: { readonly instance: WidgetInstance; readonly template: Template } | null;
  readonly support: SurfaceSupport;
}

export async function readReservedHost({ services, repositories }: Runtime, hostId: number): Promise<ReservedHost> {
  const [hostWidgets, support, instances] = await Promise.all([
    services.widgetHost.listWidgets(),
    services.widgetHost.getSurfaceSupport(),
    repositories.instances.readAll(),
  ]);
  const isEnabled = hostWidgets.some(widget => widget.hostId === hostId);
  const instance = isEnabled ? instances.find(candidate => candidate.hostId === hostId) : undefined;
  const template = instance && (await readTemplate(repositories, instance.templateId));
  return { isEnabled, assignment: instance && template ? { instance, template } : null, support };
}
