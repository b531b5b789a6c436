import type { Template } from '../../types/template';
import { convertDpToCells } from '../../utils/gridSize';

/** Null is the Blank tile. */
export type Tile = Template | null;

export function isWideTile(tile: Tile): boolean {
  return tile !== null && convertDpToCells(tile.widthDp) > 2;
}

/** A wide tile fills a row. A narrow tile moves up beside an earlier one that is alone, so that rows have no gaps. */
export function arrangeTiles(tiles: readonly Tile[]): Tile[][] {
  const rows: Tile[][] = [];
  let incompleteRow: Tile[] | null = null;
  for (const tile of tiles) {
    if (isWideTile(tile)) {
      rows.push([tile]);
    } else if (incompleteRow) {
      incompleteRow.push(tile);
      incompleteRow = null;
    } else {
      incompleteRow = [tile];
      rows.push(incompleteRow);
    }
  }
  return rows;
}
