import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { listDestinations } from '../../../engine/editing/layers/layerOperations';
import { getFrontPosition } from '../../../engine/editing/layers/layerStructure';
import { getLayerTitle } from '../../../engine/editing/layers/layerTitle';
import { findLayerPath } from '../../../engine/template/layerTree';
import { useDraftTemplate } from '../../../hooks/editor/useEditorState';
import { useLayerCommands } from '../../../hooks/editor/useLayerCommands';
import { LAYER_KIND_ICONS } from './layerKindIcons';

interface DestinationSheetProps {
  layerId: string;
  onClose: () => void;
}

/** Lists the groups and series that the layer can move into. */
export function DestinationSheet({ layerId, onClose }: DestinationSheetProps): ReactElement {
  const template = useDraftTemplate();
  const { moveLayer } = useLayerCommands();

  const handleChoose = (parentId: string): void => {
    onClose();
    moveLayer(layerId, getFrontPosition(template, parentId));
  };

  return (
    <Sheet title="Move into" onClose={onClose}>
      <Card>
        {listDestinations(template, layerId).map(destination => (
          <ListRow
            key={destination.id}
            title={getLayerTitle(destination)}
            subtitle={findLayerPath(template.layers, destination.id).slice(0, -1).map(getLayerTitle).join(' › ')}
            icon={LAYER_KIND_ICONS[destination.kind]}
            trailing={null}
            onPress={() => handleChoose(destination.id)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
