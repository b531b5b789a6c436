import { useMemo, type ReactElement } from 'react';
import type { FileImport } from '../../hooks/transfer/useFileImport';
import type { TemplateFile } from '../../types/transfer';
import { describeThemeContent } from '../../utils/describeThemeContent';
import { formatGridSize } from '../../utils/gridSize';
import { ReviewSheet } from './ReviewSheet';

interface TemplateReviewSheetProps {
  fileImport: FileImport;
  file: TemplateFile;
}

export function TemplateReviewSheet({
  fileImport,
  file: { template, assets },
}: TemplateReviewSheetProps): ReactElement {
  const templates = useMemo(() => [template], [template]);
  const summaryParts = [formatGridSize(template), describeThemeContent({ ...assets, templates: [] })];

  return (
    <ReviewSheet
      fileImport={fileImport}
      name={template.name}
      summary={summaryParts.filter(part => part !== '').join(' · ')}
      confirmLabel="Import"
      templates={templates}
      assets={assets}
    />
  );
}
