import type { MenuItem } from '../../../components/MenuSheet';
import { createBitmapLayer, createDefaultLayer } from '../../../engine/editing/layers/newLayers';
import { LAYER_KIND_LABELS } from '../../../engine/template/layerProperties';
import { useBitmapImport } from '../../../hooks/assets/useBitmapImport';
import { useLayerCommands } from '../../../hooks/editor/useLayerCommands';
import { useExclusiveCommand } from '../../../hooks/useExclusiveCommand';
import { LAYER_KIND_ICONS } from './layerKindIcons';

const ADDABLE_KINDS = ['text', 'shape', 'bitmap', 'icon', 'progress', 'series'] as const;

/** One item per kind of layer, which adds it in front of the children of `parentId`. */
export function useAddLayerItems(parentId: string | null, onChooseSeries: () => void): MenuItem[] {
  const { addLayer } = useLayerCommands();
  const { importBitmap } = useBitmapImport();
  const { runExclusively } = useExclusiveCommand();

  async function addBitmapLayer(): Promise<void> {
    const bitmap = await importBitmap();
    if (bitmap) addLayer(size => createBitmapLayer(bitmap, size), parentId);
  }

  function addLayerOfKind(kind: (typeof ADDABLE_KINDS)[number]): void {
    if (kind === 'series') onChooseSeries();
    else if (kind === 'bitmap') runExclusively(addBitmapLayer);
    else addLayer(size => createDefaultLayer(kind, size), parentId);
  }

  return ADDABLE_KINDS.map(kind => ({
    label: LAYER_KIND_LABELS[kind],
    icon: LAYER_KIND_ICONS[kind],
    onPress: () => addLayerOfKind(kind),
  }));
}
