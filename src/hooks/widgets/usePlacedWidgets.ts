import { useMemo } from 'react';
import type { HostWidget } from '../../services/WidgetHost';
import { getSampleTemplate } from '../../storage/sampleTemplates';
import type { Template } from '../../types/template';
import type { WidgetInstance } from '../../types/widgetInstance';
import { useLiveQuery, type LiveSource } from '../useLiveQuery';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';
import { useStoredData } from '../useStoredData';

export interface AssignedWidget {
  readonly instance: WidgetInstance;
  readonly template: Template;
}

interface PlacedWidgets {
  /** Oldest first. */
  assignedWidgets: readonly AssignedWidget[];
  /** Widgets that show "Tap to choose a design". Null until the host has answered. */
  unassignedWidgets: readonly HostWidget[] | null;
  /** Resolves to the stored instance, or to null after showing why the write failed. */
  setLocked: (instance: WidgetInstance, locked: boolean) => Promise<WidgetInstance | null>;
}

const HOST_WIDGET_SOURCE: LiveSource<readonly HostWidget[]> = {
  readValue: ({ services }) => services.widgetHost.listWidgets(),
  subscribe: ({ widgetRefresher }, listener) => [widgetRefresher.subscribe(listener)],
};

export function usePlacedWidgets(): PlacedWidgets {
  const { repositories } = useRuntime();
  const reportFailure = useReportFailure();
  const instances = useStoredData('instances');
  const templates = useStoredData('templates');
  const { value, hasFailed } = useLiveQuery(HOST_WIDGET_SOURCE, reportFailure);
  const hostWidgets = value ?? (hasFailed ? [] : null);

  const assignedWidgets = useMemo(
    () =>
      [...instances]
        .sort(
          (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt) || first.hostId - second.hostId,
        )
        .flatMap(instance => {
          const template =
            getSampleTemplate(instance.templateId) ?? templates.find(({ id }) => id === instance.templateId);
          return template ? [{ instance, template }] : [];
        }),
    [instances, templates],
  );

  return {
    assignedWidgets,
    unassignedWidgets:
      hostWidgets?.filter(({ hostId }) => !assignedWidgets.some(({ instance }) => instance.hostId === hostId)) ?? null,
    async setLocked(instance, locked) {
      try {
        await repositories.instances.update(instance.id, stored => ({ ...stored, locked }));
        return { ...instance, locked };
      } catch (error) {
        reportFailure(error);
        return null;
      }
    },
  };
}
