import { useEffect, useMemo, useState } from 'react';
import type { HostWidget } from '../services/WidgetHost';
import { getSampleTemplate } from '../storage/sampleTemplates';
import type { Template } from '../types/template';
import type { WidgetInstance } from '../types/widgetInstance';
import { useReportFailure } from './useReportFailure';
import { useRuntime } from './useRuntime';
import { useStoredData } from './useStoredData';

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

export function usePlacedWidgets(): PlacedWidgets {
  const { services, repositories, widgetRefresher } = useRuntime();
  const reportFailure = useReportFailure();
  const instances = useStoredData('instances');
  const templates = useStoredData('templates');
  const [hostWidgets, setHostWidgets] = useState<readonly HostWidget[] | null>(null);

  useEffect(() => {
    function loadHostWidgets(): void {
      services.widgetHost.listWidgets().then(setHostWidgets, error => {
        setHostWidgets([]);
        reportFailure(error);
      });
    }
    loadHostWidgets();
    return widgetRefresher.subscribe(loadHostWidgets);
  }, [services, widgetRefresher, reportFailure]);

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
