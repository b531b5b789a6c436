import type { LayerRow } from '../../../engine/editing/layers/layerRows';
import { getLayerTitle } from '../../../engine/editing/layers/layerTitle';
import type { Scene } from '../../../engine/layout/scene';
import { isContainerLayer } from '../../../engine/template/layerTree';
import { getLayerIcon } from './layerKindIcons';
import type { LayerListRowProps } from './LayerListRow';

export type RowDescription = Omit<LayerListRowProps, 'height' | 'isSelected' | 'isDimmed' | 'handlers'>;

/** Gives each row its subtitle: the layer's first error, or else what it shows in `scene`. */
export function describeLayerRows(rows: readonly LayerRow[], scene: Scene): RowDescription[] {
  // Reversed, so that the first entry for a layer wins.
  const summaries = new Map(scene.boxes.map(box => [box.layerId, box.summary] as const).reverse());
  const errors = new Map(scene.diagnostics.map(({ layerId, error }) => [layerId, error.message] as const).reverse());

  return rows.map(({ layer, depth, isExpanded }, index) => ({
    layerId: layer.id,
    icon: getLayerIcon(layer),
    isContainer: isContainerLayer(layer),
    title: getLayerTitle(layer),
    summary: layer.isHidden ? 'Hidden' : (errors.get(layer.id) ?? summaries.get(layer.id) ?? 'Not shown now'),
    hasError: !layer.isHidden && errors.has(layer.id),
    isHidden: layer.isHidden,
    depth,
    isExpanded,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}
