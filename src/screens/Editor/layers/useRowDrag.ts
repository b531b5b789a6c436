import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { findDropTarget, type DropTarget, type LayerRow } from '../../../engine/editing/layers/layerRows';
import { useLayerCommands } from '../../../hooks/editor/useLayerCommands';
import type { Point } from '../../../types/geometry';
import { clamp } from '../../../utils/clamp';

/** The sideways distance that moves the drop one level in or out. */
const DEPTH_STEP_DP = 32;
const AUTO_SCROLL_INTERVAL_MS = 16;
const AUTO_SCROLL_STEP_DP = 8;

export interface ListMetrics {
  readonly rows: readonly LayerRow[];
  readonly rowHeight: number;
  /** The height of the list that the toolbar does not cover. */
  readonly visibleHeight: number;
  readonly getScrollOffset: () => number;
  readonly scrollTo: (offset: number) => void;
}

interface DragState {
  readonly layerId: string;
  readonly translation: Point;
  readonly startOffset: number;
  readonly offset: number;
}

/** Distances are from the top of the list's visible part. */
export interface DraggedRow {
  readonly index: number;
  readonly top: number;
  readonly dropTarget: DropTarget;
  readonly dropLineTop: number;
  readonly hasScrolled: boolean;
}

interface RowDrag {
  readonly draggedRow: DraggedRow | null;
  readonly updateDrag: (layerId: string, translation: Point) => void;
  readonly endDrag: (isDropped: boolean) => void;
}

function resolveDrag(
  { layerId, translation, startOffset, offset }: DragState,
  { rows, rowHeight }: ListMetrics,
): DraggedRow {
  const index = rows.findIndex(row => row.layer.id === layerId);
  const top = index * rowHeight - startOffset + translation.y;
  const preferredDepth = (rows[index]?.depth ?? 0) + Math.round(translation.x / DEPTH_STEP_DP);
  const nearestIndex = Math.round((top + offset) / rowHeight);
  const dropTarget = findDropTarget(
    rows,
    index,
    nearestIndex > index ? nearestIndex + 1 : nearestIndex,
    preferredDepth,
  );
  return {
    index,
    top,
    dropTarget,
    dropLineTop: dropTarget.gapIndex * rowHeight - offset,
    hasScrolled: offset !== startOffset,
  };
}

/** -1 or 1 while the row has been dragged towards an edge of the list and lies past it; otherwise 0. */
function getScrollDirection(top: number, translationY: number, { rowHeight, visibleHeight }: ListMetrics): number {
  const isPastEdge = translationY < 0 ? top < 0 : top + rowHeight > visibleHeight;
  return isPastEdge ? Math.sign(translationY) : 0;
}

/** Drags a row to another position or level, and scrolls the list while the row is at its edge. */
export function useRowDrag(metrics: ListMetrics): RowDrag {
  const { moveLayer } = useLayerCommands();
  const [drag, setDrag] = useState<DragState | null>(null);
  // Gesture callbacks keep their identity for the memoised rows, and can run twice between renders.
  const dragRef = useRef(drag);
  const metricsRef = useRef(metrics);
  useLayoutEffect(() => {
    metricsRef.current = metrics;
  });

  const storeDrag = useCallback((nextDrag: DragState | null) => {
    dragRef.current = nextDrag;
    setDrag(nextDrag);
  }, []);

  const draggedRow = drag && resolveDrag(drag, metrics);
  const scrollDirection = draggedRow ? getScrollDirection(draggedRow.top, drag.translation.y, metrics) : 0;
  useEffect(() => {
    if (scrollDirection === 0) return;
    const timer = setInterval(() => {
      if (!dragRef.current) return;
      const { rows, rowHeight, visibleHeight, scrollTo } = metricsRef.current;
      const maxOffset = Math.max(rows.length * rowHeight - visibleHeight, dragRef.current.startOffset);
      const offset = clamp(dragRef.current.offset + scrollDirection * AUTO_SCROLL_STEP_DP, 0, maxOffset);
      scrollTo(offset);
      storeDrag({ ...dragRef.current, offset });
    }, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scrollDirection, storeDrag]);

  const updateDrag = useCallback(
    (layerId: string, translation: Point) => {
      const offset = metricsRef.current.getScrollOffset();
      storeDrag({ startOffset: offset, offset, ...dragRef.current, layerId, translation });
    },
    [storeDrag],
  );

  const endDrag = useCallback(
    (isDropped: boolean) => {
      const finalDrag = dragRef.current;
      storeDrag(null);
      if (finalDrag && isDropped)
        moveLayer(finalDrag.layerId, resolveDrag(finalDrag, metricsRef.current).dropTarget.position);
    },
    [storeDrag, moveLayer],
  );

  return { draggedRow, updateDrag, endDrag };
}
