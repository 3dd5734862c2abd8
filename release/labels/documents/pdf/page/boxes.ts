import { groupConnected, listPairs } from '../grouping';

/** In points, from the bottom left corner of the page as it is displayed. */
export interface Box {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

export type Interval = Pick<Box, 'left' | 'right'>;

export function getWidth(box: Interval): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.top - box.bottom;
}

export function getBoundingBox(boxes: Box[]): Box {
  return boxes.reduce<Box>(
    (bounds, box) => ({
      left: Math.min(bounds.left, box.left),
      right: Math.max(bounds.right, box.right),
      bottom: Math.min(bounds.bottom, box.bottom),
      top: Math.max(bounds.top, box.top),
    }),
    { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity },
  );
}

export function containsCenter(outer: Box, inner: Box): boolean {
  const [x, y] = [getCenterX(inner), getCenterY(inner)];
  return x >= outer.left && x < outer.right && y >= outer.bottom && y < outer.top;
}

/** Whether at most `maxDistance` separates the boxes along each axis. */
export function areNear(first: Box, second: Box, maxDistance: number): boolean {
  return (
    Math.max(first.left - second.right, second.left - first.right) <= maxDistance &&
    Math.max(first.bottom - second.top, second.bottom - first.top) <= maxDistance
  );
}

export function getCenterX(box: Interval): number {
  return (box.left + box.right) / 2;
}

export function getCenterY(box: Box): number {
  return (box.bottom + box.top) / 2;
}

/** Replaces boxes within `maxDistance` of each other by their bounding box, until none are. */
export function mergeBoxes(boxes: Box[], maxDistance: number): Box[] {
  const groups = groupConnected(boxes, (first, second) => areNear(first, second, maxDistance));
  const mergedBoxes = groups.map(getBoundingBox);
  return groups.length === boxes.length ? mergedBoxes : mergeBoxes(mergedBoxes, maxDistance);
}

/** The spaces between `intervals`, which run from left to right. */
export function listGaps(intervals: Interval[]): Interval[] {
  return listPairs(intervals).map(([first, second]) => ({ left: first.right, right: second.left }));
}

/** Negative for intervals that lie apart. */
export function getOverlap(first: Interval, second: Interval): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}
