import { Circle, DashPathEffect, Group, Line, Points } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { COLORS } from '../../../constants/theme';
import { getBoxPoint } from '../../../engine/editing/canvas/boxGeometry';
import { CORNERS, listHandles } from '../../../engine/editing/canvas/selectionHandles';
import type { Guide } from '../../../engine/editing/canvas/snapping';
import { toScreenPoint, type Viewport } from '../../../engine/editing/canvas/viewport';
import type { Scene } from '../../../engine/layout/scene';
import type { Box, Point, Rectangle } from '../../../types/geometry';

const HANDLE_RADIUS_DP = 5.5;
/** A month grid has 42 repetitions; outlining more would bury the template. */
const MAX_OUTLINED_REPETITION_COUNT = 42;

interface SelectionOverlayProps {
  scene: Scene;
  selectedLayerId: string | null;
  viewport: Viewport;
  visibleArea: Rectangle;
  guides: readonly Guide[];
}

/** Draws in screen dp, so that lines and handles keep their size at every zoom. Skia components have no context. */
export function SelectionOverlay({
  scene,
  selectedLayerId,
  viewport,
  visibleArea,
  guides,
}: SelectionOverlayProps): ReactElement {
  const [selectedBox, ...repetitions] = scene.boxes.filter(box => box.layerId === selectedLayerId);
  const widgetBox: Box = { width: scene.size.widthDp, height: scene.size.heightDp, matrix: [1, 0, 0, 1, 0, 0] };

  const getOutline = (box: Box): Point[] =>
    [...CORNERS, ...CORNERS.slice(0, 1)].map(corner => toScreenPoint(viewport, getBoxPoint(box, corner)));
  const getGuidePoint = ({ axis, position }: Guide, extent: number): Point =>
    toScreenPoint(viewport, axis === 'x' ? { x: position, y: extent } : { x: extent, y: position });

  return (
    <Group style="stroke" strokeWidth={1}>
      {(guides.length > 0 || scene.commands.length === 0) && (
        <Points mode="polygon" points={getOutline(widgetBox)} color={COLORS.textHint}>
          <DashPathEffect intervals={[4, 4]} />
        </Points>
      )}
      {repetitions.length < MAX_OUTLINED_REPETITION_COUNT &&
        repetitions.map((box, index) => (
          <Points key={index} mode="polygon" points={getOutline(box)} color={COLORS.accent} opacity={0.35} />
        ))}
      {selectedBox && (
        <Points mode="polygon" points={getOutline(selectedBox)} color={COLORS.accent} strokeWidth={1.5} />
      )}
      {guides.map(guide => (
        <Line
          key={`${guide.axis}${guide.position}`}
          p1={getGuidePoint(guide, guide.start)}
          p2={getGuidePoint(guide, guide.end)}
          color={COLORS.syntaxPattern}
        />
      ))}
      {selectedBox &&
        listHandles(selectedBox, viewport, visibleArea).map((handle, index) => (
          <Group key={index} color={COLORS.accent} strokeWidth={1.5}>
            {handle.type === 'rotate' && <Line p1={handle.stemStart} p2={handle.position} />}
            <Circle
              c={handle.position}
              r={HANDLE_RADIUS_DP}
              style="fill"
              color={handle.type === 'rotate' ? COLORS.background : COLORS.textPrimary}
            />
            <Circle c={handle.position} r={HANDLE_RADIUS_DP} />
          </Group>
        ))}
    </Group>
  );
}
