import { pinTemplate } from '../../tasks/widgets/pinTemplate';
import type { Template } from '../../types/template';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';

/** Asks the launcher to place a template. `onUnsupported` is called if the launcher does not take such requests. */
export function usePinTemplate(onUnsupported: (template: Template) => void): (template: Template) => void {
  const runtime = useRuntime();
  const reportFailure = useReportFailure();

  return template =>
    pinTemplate(runtime, template).then(outcome => {
      if (outcome === 'unsupported') onUnsupported(template);
    }, reportFailure);
}
