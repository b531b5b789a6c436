import { listUsedLocations } from '../../engine/locations/usedLocations';
import { compileTemplate } from '../../engine/template/compileTemplate';
import type { HostWidget } from '../../services/WidgetHost';
import type { WidgetInstance } from '../../types/widgetInstance';
import type { StorageRuntime } from '../runtime';
import { readTemplate } from '../templates/readTemplate';
import { applyHostChanges } from './applyHostChanges';
import type { PlacedWidget } from './placedWidget';
import { indexByHostId, reconcileInstances } from './reconcileInstances';

export interface PlacedWidgetsResult {
  /** All are due. Clocks come first, so that drawing the others does not delay them. */
  readonly widgets: PlacedWidget[];
  /** The failures that left the result incomplete. */
  readonly errors: unknown[];
}

function isClock(widget: PlacedWidget): boolean {
  return widget.dependencies.triggers.has('minute');
}

/** Resolves to null, after publishing the placeholder, if the widget has no instance or no readable template. */
async function loadPlacedWidget(
  { services, repositories }: StorageRuntime,
  hostWidget: HostWidget,
  instance: WidgetInstance | undefined,
  previousWidget: PlacedWidget | undefined,
): Promise<PlacedWidget | null> {
  const template = instance && (await readTemplate(repositories, instance.templateId));
  if (!instance || !template) {
    await services.widgetHost.publishPlaceholder(hostWidget.hostId);
    return null;
  }
  const { dependencies } = compileTemplate(template);
  const { locations } = await repositories.locations.read();
  return {
    hostWidget,
    instance,
    template,
    dependencies,
    weatherLocationIds: listUsedLocations(dependencies.weatherLocationReferences, locations).map(({ id }) => id),
    nextChangeAtMs: 0,
    publishedFrame: previousWidget?.instance.id === instance.id ? previousWidget.publishedFrame : null,
    storedImageHash: null,
    failureCount: 0,
  };
}

/** Brings the instances up to date with the host, then reads the templates that are placed, and no others. */
export async function loadPlacedWidgets(
  runtime: StorageRuntime,
  previousWidgets: readonly PlacedWidget[],
): Promise<PlacedWidgetsResult> {
  const result: PlacedWidgetsResult = { widgets: [], errors: [] };
  try {
    await applyHostChanges(runtime);
    await reconcileInstances(runtime);
  } catch (error) {
    // The widgets that are already stored stay up to date while the disk is full.
    result.errors.push(error);
  }

  const hostWidgets = await runtime.services.widgetHost.listWidgets();
  const instances = indexByHostId(await runtime.repositories.instances.readAll());
  const widgetsByHostId = new Map(previousWidgets.map(widget => [widget.hostWidget.hostId, widget]));
  for (const hostWidget of hostWidgets) {
    try {
      const { hostId } = hostWidget;
      const widget = await loadPlacedWidget(runtime, hostWidget, instances.get(hostId), widgetsByHostId.get(hostId));
      if (widget) result.widgets.push(widget);
    } catch (error) {
      result.errors.push(error);
    }
  }
  result.widgets.sort((first, second) => Number(isClock(second)) - Number(isClock(first)));
  return result;
}
