import { getBoundingBox, getHeight, getWidth, type Box } from './boxes';

export interface Shape extends Box {
  /** A `line` is horizontal or vertical, and a `drawing` has a curve or a slanted edge. */
  kind: 'line' | 'drawing' | 'image' | 'verticalText';
}

/** The number of coordinates after each of PDF.js's path commands: move, line, curve and close. */
const COORDINATE_COUNTS = [2, 2, 6, 0];
const [MOVE_TO, CURVE_TO, CLOSE_PATH] = [0, 2, 3];
const MAX_LINE_THICKNESS_POINTS = 3.1;
const MAX_SLANT_POINTS = 1;

interface Subpath {
  points: Box[];
  isCurved: boolean;
}

function splitSubpaths(commands: number[], placePoint: (x: number, y: number) => Box): Subpath[] {
  const subpaths: Subpath[] = [];
  for (let index = 0; index < commands.length;) {
    const command = commands[index] ?? CLOSE_PATH;
    index += 1 + (COORDINATE_COUNTS[command] ?? 0);
    if (command === MOVE_TO) subpaths.push({ points: [], isCurved: false });
    const subpath = subpaths.at(-1);
    if (!subpath) continue;
    const [x = 0, y = 0] = commands.slice(index - 2, index);
    subpath.points.push(
      ...(command === CLOSE_PATH ? subpath.points.slice(0, 1) : [placePoint(x, y)]),
    );
    subpath.isCurved ||= command === CURVE_TO;
  }
  return subpaths.filter(({ points }) => points.length > 1);
}

function getThickness(box: Box): number {
  return Math.min(getWidth(box), getHeight(box));
}

/** Word paints a border as a thin filled rectangle, and other programs stroke it. Shading is left out. */
export function readPath(
  commands: number[],
  isStroked: boolean,
  placePoint: (x: number, y: number) => Box,
): Shape[] {
  return splitSubpaths(commands, placePoint).flatMap(({ points, isCurved }): Shape[] => {
    const bounds = getBoundingBox(points);
    const edges = points.slice(1).map((_, index) => getBoundingBox(points.slice(index, index + 2)));
    if (getThickness(bounds) <= MAX_LINE_THICKNESS_POINTS) return [{ ...bounds, kind: 'line' }];
    if (isCurved || edges.some((edge) => getThickness(edge) > MAX_SLANT_POINTS)) {
      return [{ ...bounds, kind: 'drawing' }];
    }
    return isStroked ? edges.map((edge) => ({ ...edge, kind: 'line' })) : [];
  });
}
