import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { ActionField } from '../../../components/ActionField';
import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SheetPanel } from '../../../components/SheetPanel';
import { getLayerTitle } from '../../../engine/editing/layers/layerTitle';
import { LAYER_KIND_LABELS } from '../../../engine/template/layerProperties';
import { findLayer } from '../../../engine/template/layerTree';
import type { PropertySection } from '../../../engine/template/propertyDefinition';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import { useEditorSelector } from '../../../hooks/editor/useEditorState';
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
  // Only what the frame of the sheet shows, so that editing a field does not render it again.
  const layer = useEditorSelector(({ draft }) => {
    const draftLayer = findLayer(draft.template.layers, layerId);
    return draftLayer && { kind: draftLayer.kind, title: getLayerTitle(draftLayer), tapAction: draftLayer.tapAction };
  }, shallowEqual);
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
        <LayerHeading layerId={layerId} title={layer.title} onDone={onClose} />
        <SegmentedControl role="tab" label="Layer properties" options={tabOptions} value={tab} onChange={setTab} />
        {tab === 'tap' ? (
          <>
            <ActionField
              label="Tap action"
              action={layer.tapAction}
              onChange={tapAction => updateLayer(layerId, current => ({ ...current, tapAction }))}
            />
            <AppText variant="caption" color="textHint">
              Runs when this layer is tapped on the home screen, whether or not the widget is locked.
            </AppText>
          </>
        ) : (
          <SectionFields key={tab} layerId={layerId} section={tab} />
        )}
      </FieldScrollView>
    </SheetPanel>
  );
}
