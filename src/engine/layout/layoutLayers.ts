import type { TapRegion } from '../../types/frame';
import type { Box, Rectangle, WidgetSize } from '../../types/geometry';
import type { ResolvedTemplate } from '../template/evaluateTemplate';
import type { ContainerValues, ResolvedLayer } from '../template/resolvedLayer';
import { collectDiagnostics } from './collectDiagnostics';
import { describeLayers } from './describeLayers';
import { type DrawCommand, type DropShadow, getCommandMargin } from './drawCommand';
import type { LayoutEnvironment, PlacedLayer } from './layerContent';
import { anchorLayers } from './layoutContainer';
import { createRotationMatrix, getBoxBounds, multiplyMatrices, translateMatrix } from './matrix';
import { measureLayers } from './measureLayers';
import { intersectRectangles } from './rectangles';
import type { LayerBox, MissingAsset, Scene } from './scene';

/** A scene without the state of its fonts and images, which only the renderer knows. */
export type Layout = Omit<Scene, 'hasUnloadedAssets' | 'assetRevisions'>;

/** What a layer inherits from its ancestors. */
interface ParentState {
  readonly box: Box;
  readonly isFlow: boolean;
  readonly opacity: number;
  readonly isDimmed: boolean;
  readonly clips: readonly Box[];
  readonly seriesIndexes: readonly number[];
}

interface LayoutOutput {
  readonly widgetBounds: Rectangle;
  readonly commands: DrawCommand[];
  readonly boxes: LayerBox[];
  readonly tapRegions: TapRegion[];
  readonly missingAssets: MissingAsset[];
}

const STALE_WEATHER_OPACITY = 0.5;

function getShadow({ compiled: { layer }, values, hasFailed }: ResolvedLayer): DropShadow | null {
  if (hasFailed || !('shadow' in layer) || layer.shadow === null) {
    return null;
  }
  return { color: values['shadow.color'], blur: values['shadow.blur'], x: values['shadow.x'], y: values['shadow.y'] };
}

function createLayerBox({ resolved, content, origin }: PlacedLayer, parent: ParentState): LayerBox {
  const { x, y, rotation } = resolved.values;
  const { width, height } = content;
  const translation = translateMatrix(parent.box.matrix, origin.x, origin.y);
  return {
    layerId: resolved.compiled.layer.id,
    seriesIndexes: parent.seriesIndexes,
    width,
    height,
    matrix:
      rotation === 0
        ? translation
        : multiplyMatrices(translation, createRotationMatrix(rotation, width / 2, height / 2)),
    parent: parent.box,
    isInFlow: parent.isFlow,
    x,
    y,
    rotation,
    isTextClipped: content.isTextClipped ?? false,
    summary: content.summary,
  };
}

function createCommand(
  { resolved, content }: PlacedLayer,
  box: LayerBox,
  opacity: number,
  clips: readonly Box[],
): DrawCommand {
  const { layerId, width, height } = box;
  const matrix = content.isMirrored ? multiplyMatrices(box.matrix, [-1, 0, 0, 1, width, 0]) : box.matrix;
  const shadow = getShadow(resolved);
  const overhang = content.overhang ?? 0;
  const bounds = getBoxBounds(box, getCommandMargin(overhang, shadow));
  return { layerId, figures: content.figures, width, height, matrix, opacity, shadow, clips, overhang, bounds };
}

function getVisibleBounds(box: Box, clips: readonly Box[], widgetBounds: Rectangle): Rectangle | null {
  return [box, ...clips].reduce<Rectangle | null>(
    (bounds, next) => bounds && intersectRectangles(bounds, getBoxBounds(next)),
    widgetBounds,
  );
}

function emitChildren(
  { resolved, content }: PlacedLayer,
  box: LayerBox,
  opacity: number,
  parent: ParentState,
  output: LayoutOutput,
): void {
  const { padding, layout, isClipped } = resolved.values as ContainerValues;
  const { width, height, matrix } = box;
  const state: ParentState = {
    box: {
      width: Math.max(width - 2 * padding, 0),
      height: Math.max(height - 2 * padding, 0),
      matrix: translateMatrix(matrix, padding, padding),
    },
    isFlow: layout !== 'overlay',
    opacity,
    isDimmed: parent.isDimmed || resolved.isWeatherStale,
    clips: isClipped ? [...parent.clips, { width, height, matrix }] : parent.clips,
    seriesIndexes: parent.seriesIndexes,
  };
  const { body } = resolved.compiled;
  for (const child of content.children ?? []) {
    if (body?.indexScope) {
      const seriesIndex = Math.floor(child.childIndex / body.layers.length) + 1;
      emitLayer(child, { ...state, seriesIndexes: parent.seriesIndexes.concat(seriesIndex) }, output);
    } else {
      emitLayer(child, state, output);
    }
  }
}

function emitLayer(placed: PlacedLayer, parent: ParentState, output: LayoutOutput): void {
  const { resolved, content } = placed;
  const { id: layerId, tapAction } = resolved.compiled.layer;
  const box = createLayerBox(placed, parent);
  const dimming = resolved.isWeatherStale && !parent.isDimmed ? STALE_WEATHER_OPACITY : 1;
  const opacity = parent.opacity * dimming * (resolved.hasFailed ? 1 : resolved.values.opacity);

  output.boxes.push(box);
  // Text has no width until its font is loaded, and its command is what makes the renderer load the font.
  const hasArea = (box.width > 0 && box.height > 0) || content.figures[0]?.type === 'text';
  if (content.figures.length > 0 && opacity > 0 && hasArea) {
    output.commands.push(createCommand(placed, box, opacity, parent.clips));
  }
  const tapBounds = tapAction && getVisibleBounds(box, parent.clips, output.widgetBounds);
  if (tapBounds) {
    output.tapRegions.push({ layerId, bounds: tapBounds, action: tapAction });
  }
  if (content.missingAsset) {
    output.missingAssets.push({ ...content.missingAsset, layerId });
  }
  if (content.children) {
    emitChildren(placed, box, opacity, parent, output);
  }
}

/** Scales the design uniformly to fit the widget, centred. */
function getDesignBox({ widthDp: width, heightDp: height }: WidgetSize, size: WidgetSize): Box {
  const scale = Math.min(size.widthDp / width, size.heightDp / height);
  const left = (size.widthDp - width * scale) / 2;
  const top = (size.heightDp - height * scale) / 2;
  return { width, height, matrix: [scale, 0, 0, scale, left, top] };
}

export function layoutLayers(template: ResolvedTemplate, size: WidgetSize, environment: LayoutEnvironment): Layout {
  const { widthDp, heightDp } = size;
  const design = getDesignBox(template.designSize, size);
  const layers = anchorLayers(measureLayers(template.layers, environment), design.width, design.height);
  const root: ParentState = { box: design, isFlow: false, opacity: 1, isDimmed: false, clips: [], seriesIndexes: [] };
  const widgetBounds = { x: 0, y: 0, width: widthDp, height: heightDp };
  const output: LayoutOutput = { widgetBounds, commands: [], boxes: [], tapRegions: [], missingAssets: [] };
  for (const layer of layers) {
    emitLayer(layer, root, output);
  }
  return {
    size: { widthDp, heightDp },
    design,
    commands: output.commands,
    boxes: output.boxes,
    tapRegions: output.tapRegions,
    missingAssets: output.missingAssets,
    description: describeLayers(layers),
    diagnostics: collectDiagnostics(template),
  };
}
