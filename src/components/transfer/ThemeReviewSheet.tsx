import { useState, type ReactElement } from 'react';
import type { FileImport } from '../../hooks/transfer/useFileImport';
import { useStoredData } from '../../hooks/useStoredData';
import type { ThemeManifest } from '../../types/themePackage';
import type { ThemeArchive } from '../../types/transfer';
import { describeThemeContent } from '../../utils/describeThemeContent';
import { Notice } from '../Notice';
import { ReviewSheet } from './ReviewSheet';

interface ThemeReviewSheetProps {
  fileImport: FileImport;
  archive: ThemeArchive;
}

const describeAuthor = ({ author }: ThemeManifest): string => (author === '' ? '' : ` by ${author}`);

export function ThemeReviewSheet({ fileImport, archive }: ThemeReviewSheetProps): ReactElement {
  const { manifest, templates, assets } = archive;
  const themePackages = useStoredData('themePackages');
  // Kept in state, since the installation writes a record with this id while the sheet is open.
  const [previous] = useState(() => themePackages.find(({ id }) => id === manifest.id));

  return (
    <ReviewSheet
      fileImport={fileImport}
      name={manifest.name}
      summary={`Theme${describeAuthor(manifest)}\n${describeThemeContent({ ...assets, templates })}`}
      confirmLabel={previous ? 'Update' : 'Install'}
      templates={templates}
      assets={assets}
      initialLocationIds={previous?.locationIds}
    >
      {previous && (
        <Notice
          icon="update"
          title={`Replaces “${previous.name}”${describeAuthor(previous)}`}
          message="Widgets that show its designs get the new versions. Your own copies stay as they are."
        />
      )}
    </ReviewSheet>
  );
}
