import type { ScreenRect, ScreenSize } from '../types';

/** Two rectangles that are at least this far apart never share a cell. */
export const CELL_SIZE = 4;

export interface OccupancyGrid {
  add(rect: ScreenRect): void;
  addPoint(x: number, y: number): void;
  intersects(rect: ScreenRect): boolean;
}

/** Records which parts of the screen are taken. Whatever lies outside `size` is ignored. */
export function createOccupancyGrid(size: ScreenSize): OccupancyGrid {
  const columnCount = Math.ceil(size.width / CELL_SIZE);
  const rowCount = Math.ceil(size.height / CELL_SIZE);
  const cells = new Uint8Array(columnCount * rowCount);

  function getCellRange({ x, y, width, height }: ScreenRect) {
    return {
      left: Math.max(0, Math.floor(x / CELL_SIZE)),
      right: Math.max(0, Math.min(columnCount, Math.ceil((x + width) / CELL_SIZE))),
      top: Math.max(0, Math.floor(y / CELL_SIZE)),
      bottom: Math.min(rowCount, Math.ceil((y + height) / CELL_SIZE)),
    };
  }

  return {
    add(rect) {
      const { left, right, top, bottom } = getCellRange(rect);
      for (let row = top; row < bottom; row++) {
        cells.fill(1, row * columnCount + left, row * columnCount + right);
      }
    },

    addPoint(x, y) {
      if (x >= 0 && x < size.width && y >= 0 && y < size.height) {
        cells[Math.floor(y / CELL_SIZE) * columnCount + Math.floor(x / CELL_SIZE)] = 1;
      }
    },

    intersects(rect) {
      const { left, right, top, bottom } = getCellRange(rect);
      for (let row = top; row < bottom; row++) {
        if (cells.subarray(row * columnCount + left, row * columnCount + right).includes(1)) {
          return true;
        }
      }
      return false;
    },
  };
}
