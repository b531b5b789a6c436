import { FALLBACK_FONT_ID } from '../../constants/defaultAssets';
import type { ContainerLayer } from '../../types/layer';
import { formatCount } from '../../utils/formatCount';
import { ERROR_TEXT } from '../expression/fieldResults';
import { createLayer } from '../template/createLayer';
import type {
  BitmapValues,
  ContainerValues,
  IconValues,
  ProgressValues,
  ResolvedLayer,
  ShapeValues,
  TextValues,
} from '../template/resolvedLayer';
import type { Fill } from './drawCommand';
import type { LayerContent, LayoutEnvironment, MeasuredLayer } from './layerContent';
import { layoutContainer } from './layoutContainer';
import { layoutBitmap, layoutIcon } from './layoutImages';
import { layoutProgress, layoutShape } from './layoutShapes';
import { layoutText, type TextSpecification } from './layoutText';

const ERROR_COLOR = '#FFFF453A';
const ERROR_LABEL = createLayer('text', 'error', { props: { text: ERROR_TEXT, font: FALLBACK_FONT_ID } })
  .props as TextSpecification;
const LAYOUT_LABELS = { overlay: 'Group', row: 'Row', column: 'Column' };

// Pass the same environment object for as long as its answers stay the same.
const contentCaches = new WeakMap<LayoutEnvironment, WeakMap<ResolvedLayer, LayerContent>>();

function getFill({ compiled: { layer }, values }: ResolvedLayer): Fill {
  if (!('gradient' in layer) || layer.gradient === null) {
    return values.color;
  }
  return {
    startColor: values['gradient.startColor'],
    endColor: values['gradient.endColor'],
    angle: values['gradient.angle'],
  };
}

function summarizeContainer(layer: ContainerLayer, values: ContainerValues): string {
  const layerCount = formatCount(layer.props.children.length, 'layer');
  return layer.kind === 'series'
    ? `${Math.round(values.count)} × ${layerCount}`
    : `${LAYOUT_LABELS[values.layout]} · ${layerCount}`;
}

function layoutContent(resolved: ResolvedLayer, environment: LayoutEnvironment): LayerContent {
  if (resolved.hasFailed) {
    return layoutText(ERROR_LABEL, ERROR_COLOR, environment.measureText);
  }
  const { layer } = resolved.compiled;
  switch (layer.kind) {
    case 'text':
      return layoutText(resolved.values as TextValues, getFill(resolved), environment.measureText);
    case 'shape':
      return layoutShape(resolved.values as ShapeValues, getFill(resolved));
    case 'progress':
      return layoutProgress(resolved.values as ProgressValues, getFill(resolved));
    case 'bitmap':
      return layoutBitmap(resolved.values as BitmapValues);
    case 'icon':
      return layoutIcon(resolved.values as IconValues, environment);
    case 'group':
    case 'series': {
      const values = resolved.values as ContainerValues;
      return layoutContainer(values, measureLayers(resolved.children, environment), summarizeContainer(layer, values));
    }
  }
}

/** Returns the visible layers with their sizes. A layer that `environment` has measured before costs one look-up. */
export function measureLayers(layers: readonly ResolvedLayer[], environment: LayoutEnvironment): MeasuredLayer[] {
  const contentCache = contentCaches.get(environment) ?? new WeakMap<ResolvedLayer, LayerContent>();
  contentCaches.set(environment, contentCache);

  const measuredLayers: MeasuredLayer[] = [];
  let childIndex = 0;
  for (const resolved of layers) {
    if (resolved.values.visibleExpr !== false) {
      let content = contentCache.get(resolved);
      if (!content) {
        content = layoutContent(resolved, environment);
        contentCache.set(resolved, content);
      }
      measuredLayers.push({ resolved, childIndex, content });
    }
    childIndex++;
  }
  return measuredLayers;
}
