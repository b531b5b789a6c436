import { useEffect, useMemo, useState } from 'react';
import { getSampleTemplate, SAMPLE_IDS } from '../../storage/sampleTemplates';
import { listDetachedTemplates } from '../../tasks/widgets/listDetachedTemplates';
import type { Template, TemplateSource } from '../../types/template';
import { useAssetRelease } from '../assets/useAssetRelease';
import { useThemes } from '../themes/useThemes';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';
import { useStoredData } from '../useStoredData';

interface TemplateLibrary {
  /** User templates are newest first. */
  templatesBySource: Readonly<Record<TemplateSource, readonly Template[]>>;
  /** The templates of widgets that a launcher's restore disconnected. */
  detachedTemplates: readonly Template[];
}

/** Releases the fonts and images of the library's thumbnails when the screen closes. */
export function useTemplateLibrary(): TemplateLibrary {
  const runtime = useRuntime();
  const reportFailure = useReportFailure();
  const storedTemplates = useStoredData('templates');
  const themes = useThemes();
  const instances = useStoredData('instances');
  const [detachedTemplates, setDetachedTemplates] = useState<readonly Template[]>([]);

  useEffect(() => {
    listDetachedTemplates(runtime).then(setDetachedTemplates, reportFailure);
  }, [runtime, instances, storedTemplates, reportFailure]);

  useAssetRelease();

  const templatesBySource = useMemo(
    () => ({
      sample: SAMPLE_IDS.map(getSampleTemplate).filter(template => template !== null),
      user: storedTemplates
        .filter(({ source }) => source === 'user')
        .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
      theme: themes.flatMap(({ templates }) => templates),
    }),
    [storedTemplates, themes],
  );

  return { templatesBySource, detachedTemplates };
}
