import type { ContainerLayer, Layer } from '../../types/layer';

export function isContainerLayer(layer: Layer): layer is ContainerLayer {
  return layer.kind === 'group' || layer.kind === 'series';
}

/** Returns every layer in drawing order: a container precedes its children. */
export function flattenLayers(layers: readonly Layer[]): Layer[] {
  const result: Layer[] = [];
  function appendLayers(siblings: readonly Layer[]): void {
    for (const layer of siblings) {
      result.push(layer);
      if (isContainerLayer(layer)) {
        appendLayers(layer.props.children);
      }
    }
  }
  appendLayers(layers);
  return result;
}

/** Returns the layer's ancestors, outermost first, followed by the layer. Empty if `layerId` is unknown. */
export function findLayerPath(layers: readonly Layer[], layerId: string): Layer[] {
  for (const layer of layers) {
    if (layer.id === layerId) {
      return [layer];
    }
    const path = isContainerLayer(layer) ? findLayerPath(layer.props.children, layerId) : [];
    if (path.length > 0) {
      return [layer, ...path];
    }
  }
  return [];
}

export function findLayer(layers: readonly Layer[], layerId: string): Layer | null {
  return findLayerPath(layers, layerId).pop() ?? null;
}

/** Transforms every layer, children first. Arrays and layers in which nothing changed keep their identity. */
export function mapLayers(layers: readonly Layer[], transformLayer: (layer: Layer) => Layer): readonly Layer[] {
  const result: Layer[] = [];
  for (const layer of layers) {
    result.push(transformLayer(isContainerLayer(layer) ? mapChildren(layer, transformLayer) : layer));
  }
  return result.every((layer, index) => layer === layers[index]) ? layers : result;
}

function mapChildren<Type extends ContainerLayer>(layer: Type, transformLayer: (layer: Layer) => Layer): Type {
  const children = mapLayers(layer.props.children, transformLayer);
  return children === layer.props.children ? layer : { ...layer, props: { ...layer.props, children } };
}
