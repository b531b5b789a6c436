import { createContext } from 'react';
import { pinTemplate } from '../../tasks/widgets/pinTemplate';
import type { Template } from '../../types/template';
import { useReportFailure } from '../useReportFailure';
import { useRequiredContext } from '../useRequiredContext';
import { useRuntime } from '../useRuntime';

/** Opens the steps to place the template by hand. */
export const ManualPlacementContext = createContext<((templateName: string) => void) | null>(null);

/** Sends a pin request, or shows the manual steps if the launcher does not take such requests. */
export function usePinTemplate(): (template: Template) => void {
  const showManualPlacement = useRequiredContext(ManualPlacementContext, 'ManualPlacementContext');
  const runtime = useRuntime();
  const reportFailure = useReportFailure();

  return template =>
    pinTemplate(runtime, template).then(outcome => {
      if (outcome === 'unsupported') showManualPlacement(template.name);
    }, reportFailure);
}
