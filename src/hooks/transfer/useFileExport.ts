import { useState } from 'react';
import { exportTheme, type NewTheme } from '../../tasks/themes/exportTheme';
import { exportTemplate } from '../../tasks/transfer/exportTemplate';
import type { Template } from '../../types/template';
import type { ExportResult, Refusal } from '../../types/transfer';
import { usePaidGate } from '../billing/usePaidGate';
import { describeFailure } from '../describeFailure';
import { useExclusiveCommand } from '../useExclusiveCommand';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';

/** Each command opens the paywall first for a free user. */
interface FileExport {
  isBusy: boolean;
  /** Why the last export failed. */
  refusal: Refusal | null;
  saveTemplate: (template: Template) => void;
  saveTheme: (theme: NewTheme, onSaved: () => void) => void;
  dismissRefusal: () => void;
}

export function useFileExport(): FileExport {
  const runtime = useRuntime();
  const showToast = useToast();
  const { runIfPaid } = usePaidGate();
  const { isRunning: isBusy, runExclusively } = useExclusiveCommand();
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function runExport(name: string, saveFile: () => Promise<ExportResult>, onSaved?: () => void): Promise<void> {
    setRefusal(null);
    try {
      const result = await saveFile();
      if (result.type === 'refused') setRefusal(result.refusal);
      if (result.type !== 'saved') return;
      showToast(`Exported “${name}”`);
      onSaved?.();
    } catch (error) {
      setRefusal({ title: 'Couldn’t save the file', message: describeFailure(error) });
    }
  }

  const startExport = (...parameters: Parameters<typeof runExport>): void =>
    runIfPaid(() => runExclusively(() => runExport(...parameters)));

  return {
    isBusy,
    refusal,
    saveTemplate: template => startExport(template.name, () => exportTemplate(runtime, template)),
    saveTheme: (theme, onSaved) => startExport(theme.name, () => exportTheme(runtime, theme), onSaved),
    dismissRefusal: () => setRefusal(null),
  };
}
