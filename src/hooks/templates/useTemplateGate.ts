import { useCallback } from 'react';
import type { Template } from '../../types/template';
import { usePaidGate } from '../billing/usePaidGate';

/** Runs a command that opens, places or copies a template. A theme's template needs Pro; any other, or Blank, is free. */
export function useTemplateGate(): (template: Template | null, command: () => void) => void {
  const { runIfPaid } = usePaidGate();
  return useCallback(
    (template, command) => (template?.source === 'theme' ? runIfPaid(command) : command()),
    [runIfPaid],
  );
}
