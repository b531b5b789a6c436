import { useState } from 'react';
import { compileTemplate } from '../engine/template/compileTemplate';
import type { Template } from '../types/template';
import { useAppNavigation } from './useAppNavigation';
import { useStoredData } from './useStoredData';
import { useTemplateCommands } from './useTemplateCommands';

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
  const { assignToWidget } = useTemplateCommands();
  const [templateAwaitingLocation, setTemplateAwaitingLocation] = useState<Template | null>(null);

  function openTemplate(template: Template | null): void {
    const params = { templateId: template?.id ?? null, hostId };
    if (hostId === undefined) navigation.navigate('Editor', params);
    else if (template) assignToWidget(template, hostId, () => navigation.replace('Editor', params));
    else navigation.replace('Editor', params);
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
