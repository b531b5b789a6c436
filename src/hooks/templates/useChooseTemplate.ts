import { useState } from 'react';
import { compileTemplate } from '../../engine/template/compileTemplate';
import { assignTemplate } from '../../tasks/widgets/assignTemplate';
import type { Template } from '../../types/template';
import { useAppNavigation } from '../useAppNavigation';
import { useExclusiveCommand } from '../useExclusiveCommand';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';
import { useStoredData } from '../useStoredData';

interface TemplateChoice {
  /** Null chooses Blank. */
  chooseTemplate: (template: Template | null) => void;
  /** The chosen template, while it waits for the user's first location. */
  templateAwaitingLocation: Template | null;
  /** Opens `templateAwaitingLocation`. */
  resumeChoice: () => void;
  cancelChoice: () => void;
}

/** Opens a template in the Editor, after assigning it to the widget `hostId` if there is one. */
export function useChooseTemplate(hostId: number | undefined): TemplateChoice {
  const navigation = useAppNavigation();
  const { locations } = useStoredData('locations');
  const runtime = useRuntime();
  const reportFailure = useReportFailure();
  const { runExclusively } = useExclusiveCommand();
  const [templateAwaitingLocation, setTemplateAwaitingLocation] = useState<Template | null>(null);

  async function assignAndOpen(template: Template | null): Promise<void> {
    const params = { templateId: template?.id ?? null, hostId };
    if (hostId === undefined) return navigation.navigate('Editor', params);
    if (template) await assignTemplate(runtime, hostId, template.id);
    // `replace` acts on the top screen, which is another one if the user has gone back meanwhile.
    if (navigation.isFocused()) navigation.replace('Editor', params);
  }

  function openTemplate(template: Template | null): void {
    runExclusively(() => assignAndOpen(template).catch(reportFailure));
  }

  return {
    templateAwaitingLocation,
    chooseTemplate(template) {
      const needsLocation = template !== null && compileTemplate(template).dependencies.locationReferences.size > 0;
      if (needsLocation && locations.length === 0) setTemplateAwaitingLocation(template);
      else openTemplate(template);
    },
    resumeChoice() {
      setTemplateAwaitingLocation(null);
      openTemplate(templateAwaitingLocation);
    },
    cancelChoice: () => setTemplateAwaitingLocation(null),
  };
}
