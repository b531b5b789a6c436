import type { ContainerLayer, Layer } from '../../../types/layer';
import { clamp } from '../../../utils/clamp';
import { isContainerLayer } from '../../template/layerTree';
import type { LayerPosition } from './layerStructure';

export interface LayerRow {
  readonly layer: Layer;
  readonly parent: ContainerLayer | null;
  /** 0 at the top level. */
  readonly depth: number;
  readonly isExpanded: boolean;
}

export interface DropTarget {
  readonly position: LayerPosition;
  /** The index of the row that the insertion line precedes; the row count for the end of the list. */
  readonly gapIndex: number;
  readonly depth: number;
}

/** A row or column is listed in reading order; overlapping layers are listed front first. */
export function isListedFrontFirst(parent: ContainerLayer | null): boolean {
  return parent === null || parent.props.layout === 'overlay';
}

/** Flattens the tree for the layer list. */
export function listLayerRows(layers: readonly Layer[], collapsedIds: ReadonlySet<string>): LayerRow[] {
  const rows: LayerRow[] = [];
  function appendRows(siblings: readonly Layer[], parent: ContainerLayer | null, depth: number): void {
    for (const layer of isListedFrontFirst(parent) ? [...siblings].reverse() : siblings) {
      const isExpanded = isContainerLayer(layer) && !collapsedIds.has(layer.id);
      rows.push({ layer, parent, depth, isExpanded });
      if (isExpanded) appendRows(layer.props.children, layer, depth + 1);
    }
  }
  appendRows(layers, null, 0);
  return rows;
}

/**
 * Resolves a drag of the row at `draggedIndex` to the gap before `gapIndex`. At the end of a group the gap belongs to
 * several levels, and `preferredDepth` chooses between them.
 */
export function findDropTarget(
  rows: readonly LayerRow[],
  draggedIndex: number,
  gapIndex: number,
  preferredDepth: number,
): DropTarget {
  const draggedDepth = rows[draggedIndex]?.depth ?? 0;
  let subtreeEndIndex = draggedIndex + 1;
  while ((rows[subtreeEndIndex]?.depth ?? -1) > draggedDepth) subtreeEndIndex += 1;
  const isOutsideSubtree = (_: LayerRow, index: number): boolean => index < draggedIndex || index >= subtreeEndIndex;

  const isOwnGap = gapIndex >= draggedIndex && gapIndex <= subtreeEndIndex;
  const clampedGapIndex = isOwnGap ? draggedIndex : clamp(gapIndex, 0, rows.length);
  const otherRows = rows.filter(isOutsideSubtree);
  const rowsAbove = rows.slice(0, clampedGapIndex).filter(isOutsideSubtree);
  const previousRow = rowsAbove.at(-1);
  const maxDepth = previousRow ? previousRow.depth + Number(previousRow.isExpanded) : 0;
  const depth = clamp(preferredDepth, otherRows[rowsAbove.length]?.depth ?? 0, maxDepth);

  const parentLayer = rowsAbove.filter(row => row.depth === depth - 1).pop()?.layer;
  const parent = parentLayer && isContainerLayer(parentLayer) ? parentLayer : null;
  const countSiblings = (candidates: readonly LayerRow[]): number =>
    candidates.filter(row => row.parent === parent).length;
  const index = isListedFrontFirst(parent)
    ? countSiblings(otherRows) - countSiblings(rowsAbove)
    : countSiblings(rowsAbove);
  return { position: { parentId: parent?.id ?? null, index }, gapIndex: clampedGapIndex, depth };
}
