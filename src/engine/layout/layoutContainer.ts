import type { ContainerValues } from '../template/resolvedLayer';
import { ANCHOR_FRACTIONS } from './anchors';
import type { LayerContent, MeasuredLayer, PlacedLayer } from './layerContent';

interface Arrangement {
  /** The content box, without the padding. */
  readonly width: number;
  readonly height: number;
  readonly children: readonly PlacedLayer[];
}

const ALIGNMENT_FRACTIONS = { start: 0, center: 0.5, end: 1, baseline: 0 };

function placeLayer({ resolved, childIndex, content }: MeasuredLayer, left: number, top: number): PlacedLayer {
  return { resolved, childIndex, content, origin: { x: left + resolved.values.x, y: top + resolved.values.y } };
}

function getLargest(layers: readonly MeasuredLayer[], getLength: (layer: MeasuredLayer) => number): number {
  return layers.reduce((largest, layer) => Math.max(largest, getLength(layer)), 0);
}

function getBaseline({ content }: MeasuredLayer): number {
  return content.baseline ?? content.height;
}

/** The length of the smallest parent whose edges the anchored, unrotated layer does not cross on its inner side. */
function getRequiredLength(length: number, offset: number, anchorFraction: number): number {
  if (anchorFraction === 0.5) {
    return length + 2 * Math.abs(offset);
  }
  return anchorFraction === 0 ? length + offset : length - offset;
}

/** Places each layer at its anchor in a box of `width` by `height`. */
export function anchorLayers(layers: readonly MeasuredLayer[], width: number, height: number): PlacedLayer[] {
  return layers.map(layer => {
    const fraction = ANCHOR_FRACTIONS[layer.resolved.values.anchor];
    return placeLayer(layer, (width - layer.content.width) * fraction.x, (height - layer.content.height) * fraction.y);
  });
}

function arrangeOverlay(
  layers: readonly MeasuredLayer[],
  fixedWidth: number | null,
  fixedHeight: number | null,
): Arrangement {
  const width =
    fixedWidth ??
    getLargest(layers, ({ content, resolved: { values } }) =>
      getRequiredLength(content.width, values.x, ANCHOR_FRACTIONS[values.anchor].x),
    );
  const height =
    fixedHeight ??
    getLargest(layers, ({ content, resolved: { values } }) =>
      getRequiredLength(content.height, values.y, ANCHOR_FRACTIONS[values.anchor].y),
    );
  return { width, height, children: anchorLayers(layers, width, height) };
}

function arrangeFlow(
  layers: readonly MeasuredLayer[],
  { layout, gap, alignment }: ContainerValues,
  fixedWidth: number | null,
  fixedHeight: number | null,
): Arrangement {
  const isRow = layout === 'row';
  const baseline = isRow && alignment === 'baseline' ? getLargest(layers, getBaseline) : null;
  const getBaselineShift = (layer: MeasuredLayer): number => (baseline === null ? 0 : baseline - getBaseline(layer));
  const getCrossLength = ({ content }: MeasuredLayer): number => (isRow ? content.height : content.width);
  const crossLength =
    (isRow ? fixedHeight : fixedWidth) ?? getLargest(layers, layer => getBaselineShift(layer) + getCrossLength(layer));

  const children: PlacedLayer[] = [];
  let mainOffset = 0;
  for (const layer of layers) {
    const crossOffset =
      (crossLength - getCrossLength(layer)) * ALIGNMENT_FRACTIONS[alignment] + getBaselineShift(layer);
    children.push(isRow ? placeLayer(layer, mainOffset, crossOffset) : placeLayer(layer, crossOffset, mainOffset));
    mainOffset += (isRow ? layer.content.width : layer.content.height) + gap;
  }
  const mainLength = layers.length > 0 ? Math.max(mainOffset - gap, 0) : 0;
  return isRow
    ? { width: fixedWidth ?? mainLength, height: crossLength, children }
    : { width: crossLength, height: fixedHeight ?? mainLength, children };
}

export function layoutContainer(
  values: ContainerValues,
  layers: readonly MeasuredLayer[],
  summary: string,
): LayerContent {
  const totalPadding = 2 * values.padding;
  const fixedWidth = values.width > 0 ? Math.max(values.width - totalPadding, 0) : null;
  const fixedHeight = values.height > 0 ? Math.max(values.height - totalPadding, 0) : null;
  const { width, height, children } =
    values.layout === 'overlay'
      ? arrangeOverlay(layers, fixedWidth, fixedHeight)
      : arrangeFlow(layers, values, fixedWidth, fixedHeight);
  const [firstChild] = children;
  return {
    width: values.width || width + totalPadding,
    height: values.height || height + totalPadding,
    figures: [],
    summary,
    baseline: firstChild && values.padding + firstChild.origin.y + getBaseline(firstChild),
    children,
  };
}
