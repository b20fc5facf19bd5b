import type { MapPath } from '../content/types';
import type { Projection } from '../projection';
import type { ScreenPoint, ScreenSize } from '../types';
import { CELL_SIZE, createOccupancyGrid } from './createOccupancyGrid';
import type { OccupancyGrid } from './createOccupancyGrid';

function isOutside(start: ScreenPoint, end: ScreenPoint, { width, height }: ScreenSize): boolean {
  return (
    (start.x < 0 && end.x < 0) ||
    (start.y < 0 && end.y < 0) ||
    (start.x > width && end.x > width) ||
    (start.y > height && end.y > height)
  );
}

/** Marks the cells that the centre lines of the bold paths cross. */
export function createLineGrid(
  paths: readonly MapPath[],
  project: Projection,
  size: ScreenSize,
): OccupancyGrid {
  const grid = createOccupancyGrid(size);
  for (const { style, worldPoints } of paths) {
    if (style === 'fadedLine' || worldPoints.length === 0) {
      continue;
    }
    let start = project(worldPoints[0]);
    for (let index = 1; index < worldPoints.length; index++) {
      const end = project(worldPoints[index]);
      if (!isOutside(start, end, size)) {
        const deltaX = end.x - start.x;
        const deltaY = end.y - start.y;
        const stepCount = Math.ceil(Math.hypot(deltaX, deltaY) / CELL_SIZE);
        for (let step = 0; step < stepCount; step++) {
          grid.addPoint(
            start.x + (deltaX * step) / stepCount,
            start.y + (deltaY * step) / stepCount,
          );
        }
      }
      start = end;
    }
  }
  return grid;
}
