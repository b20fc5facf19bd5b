import type { MarkerAnchor, ScreenPoint, ScreenRect, ScreenSize } from '../types';

/** Where a label lies relative to its point: -1 is left or above, 1 is right or below. */
export interface Placement {
  anchor: MarkerAnchor;
  directionX: -1 | 0 | 1;
  directionY: -1 | 0 | 1;
}

export const CENTER_PLACEMENT: Placement = { anchor: 'center', directionX: 0, directionY: 0 };

/** In order of preference. */
export const SIDE_PLACEMENTS: readonly Placement[] = [
  { anchor: 'left', directionX: 1, directionY: 0 },
  { anchor: 'right', directionX: -1, directionY: 0 },
  { anchor: 'bottom', directionX: 0, directionY: -1 },
  { anchor: 'top', directionX: 0, directionY: 1 },
  { anchor: 'bottom-left', directionX: 1, directionY: -1 },
  { anchor: 'top-right', directionX: -1, directionY: 1 },
  { anchor: 'top-left', directionX: 1, directionY: 1 },
  { anchor: 'bottom-right', directionX: -1, directionY: -1 },
];

/** A corner placement clears the dot vertically, so it can stay close to it horizontally. */
export function getOffset({ directionX, directionY }: Placement, distance: number): ScreenPoint {
  const distanceX = directionY === 0 ? distance : distance / 2;
  return { x: Math.ceil(distanceX) * directionX, y: Math.ceil(distance) * directionY };
}

export function getLabelRect(
  point: ScreenPoint,
  { width, height }: ScreenSize,
  placement: Placement,
  offset: ScreenPoint,
): ScreenRect {
  return {
    x: point.x + offset.x + (width * (placement.directionX - 1)) / 2,
    y: point.y + offset.y + (height * (placement.directionY - 1)) / 2,
    width,
    height,
  };
}

export function getSquare({ x, y }: ScreenPoint, radius: number): ScreenRect {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

export function inflateRect({ x, y, width, height }: ScreenRect, margin: number): ScreenRect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns how far a label centred on `centerX` must move sideways to lie within `bounds`. */
export function getShiftIntoBounds(centerX: number, width: number, bounds: ScreenRect): number {
  const leftOverflow = bounds.x - (centerX - width / 2);
  const rightOverflow = centerX + width / 2 - (bounds.x + bounds.width);
  return Math.ceil(Math.max(0, leftOverflow)) - Math.ceil(Math.max(0, rightOverflow));
}
