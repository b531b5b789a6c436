import { deleteTemplate, duplicateTemplate, renameTemplate } from '../../tasks/templates/templateLibrary';
import type { Template } from '../../types/template';
import { formatCount } from '../../utils/formatCount';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';
import { useStoredData } from '../useStoredData';
import { useToast } from '../useToast';

/** No command rejects: a failure is shown in a toast. */
interface TemplateCommands {
  /** `Used by 2 widgets`, or null if no widget uses the template. */
  describeUsage: (template: Template) => string | null;
  duplicateTemplate: (template: Template) => void;
  renameTemplate: (template: Template, name: string) => void;
  deleteTemplate: (template: Template) => void;
}

const formatUsage = (widgetCount: number): string => `Used by ${formatCount(widgetCount, 'widget')}`;

export function useTemplateCommands(): TemplateCommands {
  const runtime = useRuntime();
  const instances = useStoredData('instances');
  const showToast = useToast();
  const reportFailure = useReportFailure();

  return {
    describeUsage({ id }) {
      const widgetCount = instances.filter(({ templateId }) => templateId === id).length;
      return widgetCount > 0 ? formatUsage(widgetCount) : null;
    },
    duplicateTemplate: template =>
      duplicateTemplate(runtime, template).then(() => showToast('Copied to Mine'), reportFailure),
    renameTemplate: ({ id }, name) => renameTemplate(runtime, id, name).catch(reportFailure),
    deleteTemplate: ({ id, name }) =>
      deleteTemplate(runtime, id).then(
        result => showToast(result.type === 'inUse' ? formatUsage(result.widgetCount) : `Deleted “${name}”`),
        reportFailure,
      ),
  };
}
