import type { SkCanvas } from '@shopify/react-native-skia';
import type { Scene } from '../../src/engine/layout/scene';
import type { Renderer } from '../../src/rendering/Renderer';
import { type Skia, TileMode } from '../../src/rendering/skiaTypes';
import type { WidgetSize } from '../../src/types/geometry';
import { convertCellsToDp, convertDpToCells } from '../../src/utils/gridSize';

const COLUMN_COUNT = 12;
const MARGIN_DP = 36;
const DENSITY = 1.5;
const WALLPAPER_COLORS = ['#2F6353', '#1A3340', '#1D2238', '#2B1D3A'];

/** In cells. */
interface GridArea {
  readonly column: number;
  readonly row: number;
  readonly columnCount: number;
  readonly rowCount: number;
}

function areAreasOverlapping(first: GridArea, second: GridArea): boolean {
  return (
    first.column < second.column + second.columnCount &&
    second.column < first.column + first.columnCount &&
    first.row < second.row + second.rowCount &&
    second.row < first.row + first.rowCount
  );
}

/** Returns the first free area in reading order, as a launcher does. */
function findFreeArea(size: WidgetSize, usedAreas: readonly GridArea[]): GridArea {
  const columnCount = Math.min(convertDpToCells(size.widthDp), COLUMN_COUNT);
  const rowCount = convertDpToCells(size.heightDp);
  for (let cellIndex = 0; ; cellIndex++) {
    const area = { column: cellIndex % COLUMN_COUNT, row: Math.floor(cellIndex / COLUMN_COUNT), columnCount, rowCount };
    if (area.column + columnCount <= COLUMN_COUNT && !usedAreas.some(used => areAreasOverlapping(area, used))) {
      return area;
    }
  }
}

function drawWallpaper(skia: Skia, canvas: SkCanvas, { widthDp, heightDp }: WidgetSize): void {
  const colors = WALLPAPER_COLORS.map(color => skia.Color(color));
  const paint = skia.Paint();
  paint.setShader(skia.Shader.MakeLinearGradient({ x: 0, y: 0 }, { x: 0, y: heightDp }, colors, null, TileMode.Clamp));
  canvas.drawRRect({ rect: skia.XYWHRect(0, 0, widthDp, heightDp), rx: MARGIN_DP, ry: MARGIN_DP }, paint);
}

/** Returns a PNG in base64 of the scenes on a launcher grid, the tallest first and otherwise in the given order. */
export function drawGallery(skia: Skia, renderer: Renderer, scenes: readonly Scene[]): string {
  const sortedScenes = [...scenes].sort((first, second) => second.size.heightDp - first.size.heightDp);
  const areasByScene = new Map<Scene, GridArea>();
  for (const scene of sortedScenes) {
    areasByScene.set(scene, findFreeArea(scene.size, [...areasByScene.values()]));
  }
  const areas = [...areasByScene.values()];
  const size = {
    widthDp: convertCellsToDp(Math.max(...areas.map(area => area.column + area.columnCount))) + 2 * MARGIN_DP,
    heightDp: convertCellsToDp(Math.max(...areas.map(area => area.row + area.rowCount))) + 2 * MARGIN_DP,
  };

  const surface = skia.Surface.Make(Math.round(size.widthDp * DENSITY), Math.round(size.heightDp * DENSITY));
  if (!surface) {
    throw new Error(`Surface.Make failed for a gallery of ${size.widthDp} × ${size.heightDp} dp`);
  }
  const canvas = surface.getCanvas();
  canvas.scale(DENSITY, DENSITY);
  drawWallpaper(skia, canvas, size);
  for (const [scene, { column, row, columnCount, rowCount }] of areasByScene) {
    canvas.save();
    canvas.translate(
      MARGIN_DP + convertCellsToDp(column + columnCount) - (convertCellsToDp(columnCount) + scene.size.widthDp) / 2,
      MARGIN_DP + convertCellsToDp(row + rowCount) - (convertCellsToDp(rowCount) + scene.size.heightDp) / 2,
    );
    renderer.drawScene(canvas, scene);
    canvas.restore();
  }
  return surface.makeImageSnapshot().encodeToBase64();
}
