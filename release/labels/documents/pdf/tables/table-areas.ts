import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';

import { groupConnected, groupConsecutive, listPairs } from '../grouping';
import {
  areNear,
  getBoundingBox,
  getHeight,
  getWidth,
  getOverlap,
  listGaps,
  mergeBoxes,
  type Box,
  type Interval,
} from '../page/boxes';
import {
  assembleWordLines,
  listWordsIn,
  listWordsOutside,
  type Word,
  type WordLine,
} from '../page/words';
import { hasColumnGap, isBodyLine, type Margins } from '../pdf-lines';
import { CAPTION_NUMBER } from '../text-line';
import type { RuledPage } from './rulings';

const TOUCH_DISTANCE_POINTS = 2;
const EDGE_TOLERANCE_POINTS = 4;
const MIN_COLUMN_WIDTH_POINTS = 50;
const MIN_TABLE_WIDTH_POINTS = 120;
/** The most space between two lines that no blank line separates. */
const MAX_LINE_GAP_POINTS = 11;
const MAX_ROW_HEIGHT_PER_LINE_POINTS = 22;
const MIN_PROSE_WIDTH_RATIO = 0.75;

/** Grids and boxes. */
function findRuledAreas({ horizontals, verticals }: RuledPage): Box[] {
  return groupConnected([...horizontals, ...verticals], (first, second) =>
    areNear(first, second, TOUCH_DISTANCE_POINTS),
  )
    .map(getBoundingBox)
    .filter((area) => Math.min(getWidth(area), getHeight(area)) > 2 * EDGE_TOLERANCE_POINTS);
}

function classifyBand(band: Box, words: Word[]): 'columns' | 'spanningRow' | 'prose' {
  const lines = assembleWordLines(listWordsIn(band, words));
  if (lines.some((line) => CAPTION_NUMBER.test(line.text))) return 'prose';
  const proseLines = lines.filter(
    (line) => !hasColumnGap(line) && getWidth(line) > getWidth(band) * MIN_PROSE_WIDTH_RATIO,
  );
  const areSideBySide = ([upper, lower]: [Box, Box]): boolean => upper.bottom < lower.top - 1;
  const rowCount =
    lines.filter(hasColumnGap).length + listPairs(lines).filter(areSideBySide).length;
  if (rowCount > proseLines.length) return 'columns';
  const isTight = getHeight(band) < MAX_ROW_HEIGHT_PER_LINE_POINTS + 10 * (lines.length - 1);
  return lines.length > 0 && lines.length <= 2 && isTight ? 'spanningRow' : 'prose';
}

/** Rows between horizontal rulings of one width, in a table without vertical ones. */
function findBands(horizontals: Box[], words: Word[]): Box[] {
  const stacks = groupConnected(
    horizontals.filter((ruling) => getWidth(ruling) > MIN_TABLE_WIDTH_POINTS),
    (first, second) =>
      Math.abs(first.left - second.left) + Math.abs(first.right - second.right) <
      EDGE_TOLERANCE_POINTS,
  );
  return stacks.flatMap((stack) => {
    const bands = listPairs(sortBy(stack, ({ top }) => -top)).map(getBoundingBox);
    const kinds = bands.map((band) => classifyBand(band, words));
    return bands.filter(
      (_, index) => kinds.slice(index).find((kind) => kind !== 'spanningRow') === 'columns',
    );
  });
}

/** Authors put a caption and footnotes in one-cell rows, which are left to the prose. */
function findTaggedAreas({ words }: RuledPage): Box[] {
  const isOneCell = (row: Word[]): boolean => row.every(({ tag }) => tag === row[0]?.tag);
  const tables = groupBy(
    words.filter(({ tag }) => tag),
    'tag.tableIndex',
  );
  return Object.values(tables).flatMap((tableWords) => {
    const rows = Object.values(groupBy(tableWords, 'tag.rowIndex'));
    const cellWords = dropRightWhile(dropWhile(rows, isOneCell), isOneCell).flat();
    return cellWords.length > 0 ? getBoundingBox(cellWords) : [];
  });
}

function listColumnGaps(line: WordLine): Interval[] {
  return listGaps(line.segments.map(getBoundingBox));
}

function shareGap([upperLine, lowerLine]: [WordLine, WordLine]): boolean {
  return listColumnGaps(upperLine).some((upper) =>
    listColumnGaps(lowerLine).some((lower) => getOverlap(upper, lower) > 0),
  );
}

/** Columns made with tabs, and rows that lie just outside the rulings of `areas`. */
function findAlignedAreas(page: RuledPage, areas: Box[], margins: Margins): Box[] {
  const isProse = (line: WordLine): boolean =>
    isBodyLine(line, margins) || CAPTION_NUMBER.test(line.text);
  const groups = groupConsecutive(
    assembleWordLines(listWordsOutside(areas, page.words)),
    (line, previousLine) =>
      isProse(line) ||
      isProse(previousLine) ||
      areas.some(({ top }) => top < previousLine.top && top > line.top),
  );
  return groups.flatMap((lines) => {
    const rows = lines.filter((line) => hasColumnGap(line) && !isProse(line));
    const lastRow = rows.at(-1);
    if (!lastRow) return [];
    const followingLines = lines.slice(lines.indexOf(lastRow));
    const secondColumnLeft = listColumnGaps(lastRow)[0]?.right ?? 0;
    const wrappedLines = takeWhile(
      listPairs(followingLines),
      ([upper, lower]) =>
        upper.bottom - lower.top < MAX_LINE_GAP_POINTS &&
        (lower.right < secondColumnLeft || lower.left > lastRow.left + EDGE_TOLERANCE_POINTS),
    );
    const area = getBoundingBox([...rows, ...wrappedLines.flat()]);
    const rulings = page.horizontals.filter(
      (ruling) =>
        areNear(ruling, area, MAX_LINE_GAP_POINTS) &&
        getWidth(ruling) > getWidth(area) &&
        !page.verticals.some((vertical) =>
          areNear(vertical, { ...ruling, right: ruling.left }, TOUCH_DISTANCE_POINTS),
        ),
    );
    return rulings.length > 0 || listPairs(rows).some(shareGap)
      ? getBoundingBox([area, ...rulings])
      : [];
  });
}

/** A row that a page break cuts has no ruling below it, and may have text in a later column only. */
function includeCutRow(area: Box, words: Word[]): Box {
  const rest = getBoundingBox(words.filter(({ top }) => top < area.bottom));
  const isCutRow =
    areNear(area, rest, MAX_LINE_GAP_POINTS) && rest.left > area.left + MIN_COLUMN_WIDTH_POINTS;
  return isCutRow ? getBoundingBox([area, rest]) : area;
}

/** Where rulings, tags or aligned columns show a table or a box. */
export function findTableAreas(page: RuledPage, margins: Margins): Box[] {
  const ruledAreas = findRuledAreas(page);
  const areas = mergeBoxes(
    [
      ...ruledAreas,
      ...findBands(page.horizontals, listWordsOutside(ruledAreas, page.words)),
      ...findTaggedAreas(page),
    ],
    0,
  );
  return mergeBoxes([...areas, ...findAlignedAreas(page, areas, margins)], 0).map((area) =>
    includeCutRow(area, page.words),
  );
}
