import { useEffect, useState } from 'react';
import type { LocationMapping } from '../../engine/transfer/templateLocations';
import type { PickedDocument } from '../../services/DocumentPicker';
import { installTheme, readThemeArchive } from '../../tasks/themes/installTheme';
import { importTemplate, readTemplateFile } from '../../tasks/transfer/importTemplate';
import type { Refusal, TemplateFile, ThemeArchive } from '../../types/transfer';
import { usePaidGate } from '../billing/usePaidGate';
import { describeFailure } from '../describeFailure';
import { useExclusiveCommand } from '../useExclusiveCommand';
import { useRuntime } from '../useRuntime';

export type ImportKind = 'template' | 'theme';

export type ImportCandidate =
  | { readonly kind: 'template'; readonly file: TemplateFile }
  | { readonly kind: 'theme'; readonly archive: ThemeArchive; readonly document: PickedDocument };

export interface FileImport {
  /** True while a file is being chosen, read or stored. */
  readonly isBusy: boolean;
  /** The file that awaits the user's confirmation. */
  readonly candidate: ImportCandidate | null;
  /** Why the last file was not imported. With a `candidate`, confirming again retries. */
  readonly refusal: Refusal | null;
  /** Opens the paywall first for a free user. */
  chooseFile(): void;
  confirm(mapping: LocationMapping): void;
  /** Does nothing while `isBusy`. */
  dismiss(): void;
}

/** Imports a template file or installs a theme package. `onStored` receives the template or the package. */
export function useFileImport(kind: ImportKind, onStored: (item: { id: string; name: string }) => void): FileImport {
  const runtime = useRuntime();
  const { runIfPaid } = usePaidGate();
  const { isRunning: isBusy, runExclusively } = useExclusiveCommand();
  const [candidate, setCandidate] = useState<ImportCandidate | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  useEffect(() => {
    // A theme's assets are read from its document until it is installed or dismissed.
    if (candidate?.kind === 'theme') return () => void candidate.document.release();
  }, [candidate]);

  function runStep(failureTitle: string, step: () => Promise<void>): void {
    runExclusively(() => {
      setRefusal(null);
      return step().catch(error => setRefusal({ title: failureTitle, message: describeFailure(error) }));
    });
  }

  async function readCandidate(): Promise<void> {
    const document = await runtime.services.documentPicker.pickDocument();
    if (!document) return;
    let isDocumentNeeded = false;
    try {
      const result = await (kind === 'theme' ? readThemeArchive(document) : readTemplateFile(document));
      isDocumentNeeded = 'archive' in result;
      if (result.type === 'refused') setRefusal(result.refusal);
      else if ('archive' in result) setCandidate({ kind: 'theme', archive: result.archive, document });
      else setCandidate({ kind: 'template', file: result.file });
    } finally {
      if (!isDocumentNeeded) await document.release();
    }
  }

  async function storeCandidate(mapping: LocationMapping): Promise<void> {
    if (!candidate) return;
    const result = await (candidate.kind === 'theme'
      ? installTheme(runtime, candidate.archive, mapping)
      : importTemplate(runtime, candidate.file, mapping));
    setCandidate(null);
    if (result.type === 'refused') setRefusal(result.refusal);
    else onStored(result.type === 'installed' ? result.theme : result.template);
  }

  return {
    isBusy,
    candidate,
    refusal,
    chooseFile: () => runIfPaid(() => runStep('Couldn’t open the file', readCandidate)),
    confirm: mapping => runStep('Couldn’t save it', () => storeCandidate(mapping)),
    dismiss() {
      if (isBusy) return;
      setCandidate(null);
      setRefusal(null);
    },
  };
}
