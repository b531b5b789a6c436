import type { Box, Rectangle } from '../../types/geometry';
import type { DrawCommand } from '../layout/drawCommand';
import { getBoxBounds } from '../layout/matrix';
import { intersectRectangles } from '../layout/rectangles';
import type { Scene } from '../layout/scene';
import type { SceneFinding } from './finding';
import type { TextCommand } from './textCommands';

/** Covers the side bearings of glyphs. */
const TOLERANCE_DP = 1.5;

/** Returns null if the command's clips hide the whole box. */
function getUnclippedBounds(box: Box, { clips }: DrawCommand): Rectangle | null {
  return clips.reduce<Rectangle | null>(
    (bounds, clip) => bounds && intersectRectangles(bounds, getBoxBounds(clip)),
    getBoxBounds(box),
  );
}

/** Returns the message for a box that the design's edge cuts, or null. A shape or bitmap may bleed past the edge. */
function describePosition(bounds: Rectangle, designBounds: Rectangle, canBleed: boolean): string | null {
  const visibleBounds = intersectRectangles(bounds, designBounds);
  if (visibleBounds === null) {
    return 'It lies outside the widget, so it can’t be seen.';
  }
  const overflowDp = Math.max(bounds.width - visibleBounds.width, bounds.height - visibleBounds.height);
  return overflowDp > TOLERANCE_DP && !canBleed ? 'It runs over the edge of the widget.' : null;
}

export function findOutsideLayers(scene: Scene, texts: readonly TextCommand[]): SceneFinding[] {
  const designBounds = getBoxBounds(scene.design);
  const inkBoxes = new Map(texts.map(({ command, inkBox }) => [command, inkBox]));
  return scene.commands.flatMap(command => {
    const bounds = getUnclippedBounds(inkBoxes.get(command) ?? command, command);
    const canBleed = command.figures.every(({ type }) => type !== 'text');
    const message = bounds && describePosition(bounds, designBounds, canBleed);
    return message ? [{ type: 'outsideWidget', layerId: command.layerId, message }] : [];
  });
}
