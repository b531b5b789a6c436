import type { ReactElement } from 'react';
import type { FileImport } from '../../hooks/transfer/useFileImport';
import { RefusalSheet } from './RefusalSheet';
import { TemplateReviewSheet } from './TemplateReviewSheet';
import { ThemeReviewSheet } from './ThemeReviewSheet';

interface ImportSheetProps {
  fileImport: FileImport;
}

/** The sheet for the current step of an import, if it has one. */
export function ImportSheet({ fileImport }: ImportSheetProps): ReactElement | null {
  const { candidate, refusal, chooseFile, dismiss } = fileImport;
  if (candidate?.kind === 'template') return <TemplateReviewSheet fileImport={fileImport} file={candidate.file} />;
  if (candidate?.kind === 'theme') return <ThemeReviewSheet fileImport={fileImport} archive={candidate.archive} />;
  return refusal && <RefusalSheet refusal={refusal} onChooseFile={chooseFile} onClose={dismiss} />;
}
