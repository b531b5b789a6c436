import { useState, type ReactElement } from 'react';
import { ActionField } from '../../../components/ActionField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SheetPanel } from '../../../components/SheetPanel';
import { LAYER_KIND_LABELS } from '../../../engine/template/layerProperties';
import type { PropertySection } from '../../../engine/template/propertyDefinition';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import { useDraftLayer } from '../../../hooks/editor/useEditorState';
import { FieldScrollView } from '../fields/FieldScrollView';
import { LayerHeading } from './LayerHeading';
import { SectionFields } from './SectionFields';

interface LayerPropertiesSheetProps {
  /** May change while the sheet is open; the selected tab is kept. */
  layerId: string;
  onClose: () => void;
}

/** Fills its parent, which covers the area between the canvas and the keyboard. */
export function LayerPropertiesSheet({ layerId, onClose }: LayerPropertiesSheetProps): ReactElement | null {
  const layer = useDraftLayer(layerId);
  const { updateLayer } = useDraftCommands();
  const [tab, setTab] = useState<PropertySection | 'tap'>('content');
  if (!layer) return null;

  const tabOptions = [
    { value: 'content', label: LAYER_KIND_LABELS[layer.kind] },
    { value: 'style', label: 'Style' },
    { value: 'position', label: 'Position' },
    { value: 'tap', label: 'Tap' },
  ] as const;

  return (
    <SheetPanel height="100%" onClose={onClose}>
      <FieldScrollView key={layerId}>
        <LayerHeading layer={layer} onDone={onClose} />
        <SegmentedControl role="tab" label="Layer properties" options={tabOptions} value={tab} onChange={setTab} />
        {tab === 'tap' ? (
          <ActionField
            label="Tap action"
            action={layer.tapAction}
            onChange={tapAction => updateLayer(layerId, current => ({ ...current, tapAction }))}
          />
        ) : (
          <SectionFields key={tab} layer={layer} section={tab} />
        )}
      </FieldScrollView>
    </SheetPanel>
  );
}
