import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import { useDraftInstance, useDraftTemplate } from '../../../hooks/editor/useEditorState';
import type { Template } from '../../../types/template';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FieldFrame } from '../fields/FieldFrame';
import { FieldScrollView } from '../fields/FieldScrollView';
import { TextControl } from '../fields/TextControl';
import { PinTemplateButton } from '../PinTemplateButton';
import { TemplateSizeFields } from './TemplateSizeFields';
import { InstanceFields } from './InstanceFields';

const SCALE_MODE_OPTIONS = [
  { value: 'fit', label: 'Fit' },
  { value: 'adaptive', label: 'Scale and fill' },
  { value: 'responsive', label: 'Stretch' },
] as const;

const SCALE_MODE_HINTS: Readonly<Record<Template['scaleMode'], string>> = {
  fit: 'The whole design grows or shrinks, and keeps its shape.',
  adaptive: 'The design grows or shrinks, then its layers follow their anchors to the widget’s edges.',
  responsive: 'Layers keep their size and follow their anchors to the widget’s edges.',
};

function getNameError(name: string): string | null {
  if (name.trim() === '') return 'Enter a name.';
  return name.length > MAX_NAME_LENGTH ? `Use up to ${MAX_NAME_LENGTH} characters.` : null;
}

export function WidgetTab(): ReactElement {
  const { name, scaleMode } = useDraftTemplate();
  const { hasWidget } = useDraftInstance();
  const { updateTemplate, endUndoStep } = useDraftCommands();

  return (
    <FieldScrollView>
      <TextControl
        label="Design name"
        value={name}
        getError={getNameError}
        onChange={text => updateTemplate(template => ({ ...template, name: text }), 'template:name')}
        onChangeEnd={endUndoStep}
      />
      <TemplateSizeFields />
      <FieldFrame label="When resized">
        <SegmentedControl
          label="When resized"
          options={SCALE_MODE_OPTIONS}
          value={scaleMode}
          onChange={mode =>
            updateTemplate(template => (mode === scaleMode ? template : { ...template, scaleMode: mode }))
          }
        />
        <AppText variant="caption" color="textHint">
          {SCALE_MODE_HINTS[scaleMode]}
        </AppText>
      </FieldFrame>
      {hasWidget ? <InstanceFields /> : <PinTemplateButton />}
    </FieldScrollView>
  );
}
