import type { MapPath } from '../content/types';
import { createProjection, getWorldScale } from '../projection';
import type { ScreenPoint, ScreenSize, Viewport } from '../types';
import { CELL_SIZE, createOccupancyGrid, type OccupancyGrid } from './createOccupancyGrid';

function isOutside(start: ScreenPoint, end: ScreenPoint, { width, height }: ScreenSize): boolean {
  return (
    (start.x < 0 && end.x < 0) ||
    (start.y < 0 && end.y < 0) ||
    (start.x > width && end.x > width) ||
    (start.y > height && end.y > height)
  );
}

function addSegment(grid: OccupancyGrid, start: ScreenPoint, end: ScreenPoint) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const stepCount = Math.ceil(Math.hypot(deltaX, deltaY) / CELL_SIZE);
  for (let step = 0; step < stepCount; step++) {
    grid.addPoint(start.x + (deltaX * step) / stepCount, start.y + (deltaY * step) / stepCount);
  }
}

/** Marks the cells that the centre lines of the bold paths cross, to within a cell. */
export function createLineGrid(paths: readonly MapPath[], viewport: Viewport): OccupancyGrid {
  const grid = createOccupancyGrid(viewport);
  const project = createProjection(viewport);
  const minSquaredStep = (CELL_SIZE / getWorldScale(viewport.zoom)) ** 2;

  for (const { worldPoints } of paths.filter(({ style }) => style !== 'fadedLine')) {
    let worldStart = worldPoints[0];
    let start = project(worldStart);
    for (const worldEnd of worldPoints) {
      const deltaX = worldEnd.x - worldStart.x;
      const deltaY = worldEnd.y - worldStart.y;
      // At city zoom most points of an alignment share a cell with the previous one.
      if (deltaX * deltaX + deltaY * deltaY >= minSquaredStep) {
        const end = project(worldEnd);
        if (!isOutside(start, end, viewport)) {
          addSegment(grid, start, end);
        }
        worldStart = worldEnd;
        start = end;
      }
    }
  }
  return grid;
}
