import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { groupConsecutive } from '../grouping';
import {
  areNear,
  getBoundingBox,
  getCenterX,
  getCenterY,
  getHeight,
  getWidth,
  type Box,
} from '../page/boxes';
import type { PageContent } from '../page/page-content';
import { applyUnderlines, findUnderlinedWords } from '../page/words';

interface Ruling extends Box {
  /** Word paints a border cell by cell, so the pieces end where the columns do. */
  pieces: Box[];
}

export interface RuledPage extends PageContent {
  horizontals: Ruling[];
  verticals: Ruling[];
}

const COLLINEAR_TOLERANCE_POINTS = 0.6;
const MAX_DASH_GAP_POINTS = 3;
const MIN_RULING_LENGTH_POINTS = 4.5;

function joinPieces(
  pieces: Box[],
  getOffset: (box: Box) => number,
  start: 'left' | 'bottom',
): Ruling[] {
  const collinearGroups = groupConsecutive(
    sortBy(pieces, getOffset),
    (piece, previous) => getOffset(piece) - getOffset(previous) > COLLINEAR_TOLERANCE_POINTS,
  );
  return collinearGroups.flatMap((group) => {
    const rulings: Ruling[] = [];
    for (const piece of sortBy(group, start)) {
      const ruling = rulings.at(-1);
      if (ruling && areNear(ruling, piece, MAX_DASH_GAP_POINTS)) {
        Object.assign(ruling, getBoundingBox([ruling, piece])).pieces.push(piece);
      } else {
        rulings.push({ ...getBoundingBox([piece]), pieces: [piece] });
      }
    }
    return rulings.filter(
      (ruling) => Math.max(getWidth(ruling), getHeight(ruling)) > MIN_RULING_LENGTH_POINTS,
    );
  });
}

/** Sorts a page's lines into underlines, which mark its words, and rulings. */
export function findRulings(page: PageContent): RuledPage {
  const [lines, shapes] = partition(page.shapes, ({ kind }) => kind === 'line');
  const [widePieces, tallPieces] = partition(lines, (line) => getWidth(line) > getHeight(line));
  const verticals = joinPieces(tallPieces, getCenterX, 'bottom');
  const [underlines, horizontals] = partition(
    joinPieces(widePieces, getCenterY, 'left'),
    (line) =>
      !verticals.some((vertical) => areNear(vertical, line, 1)) &&
      findUnderlinedWords(line, page.words).length > 0,
  );
  return {
    ...page,
    words: applyUnderlines(page.words, underlines),
    shapes,
    horizontals,
    verticals,
  };
}
