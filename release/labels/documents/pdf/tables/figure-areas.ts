import { groupConnected, listPairs } from '../grouping';
import {
  areNear,
  getBoundingBox,
  getCenterX,
  getHeight,
  getWidth,
  mergeBoxes,
  type Box,
} from '../page/boxes';
import { assembleWordLines, listWordsIn, listWordsOutside, type WordLine } from '../page/words';
import { isBodyLine, startsAtMargin, type Margins } from '../pdf-lines';
import { CAPTION_NUMBER, LIST_MARKER } from '../text-line';
import type { RuledPage } from './rulings';

/** A smaller shape is a bullet or a sign. */
const MIN_FIGURE_SIZE_POINTS = 20;
const MAX_CHART_GAP_POINTS = 40;
const MAX_BAR_DISTANCE_POINTS = 8;
const MAX_FORMULA_LINE_COUNT = 6;
const MIN_LABEL_INDENT_POINTS = 10;
const TYPED_BAR = /[-–—_─]{8}/;
const ARITHMETIC = /[=×*]| x |140 ?[-–] ?age/;

function hasUnderlinedNumerator([line, nextLine]: [WordLine, WordLine]): boolean {
  const numerator = getBoundingBox(line.words.filter((word) => word.isUnderlined));
  const denominator = getBoundingBox(nextLine.segments.at(-1) ?? []);
  return (
    ARITHMETIC.test(line.text) &&
    !LIST_MARKER.test(nextLine.text) &&
    areNear(numerator, denominator, MAX_BAR_DISTANCE_POINTS) &&
    denominator.left > numerator.left + 2 &&
    getCenterX(denominator) < numerator.right
  );
}

/** On one line a fraction would lose its division. */
function findFractions(lines: WordLine[], rulings: Box[]): Box[] {
  const typedBars = lines.flatMap((line) => line.words).filter(({ text }) => TYPED_BAR.test(text));
  const barredLines = [...rulings, ...typedBars]
    .map((bar) => ({
      bar,
      nearLines: lines.filter((line) => areNear(line, bar, MAX_BAR_DISTANCE_POINTS)),
    }))
    .filter(
      ({ bar, nearLines }) =>
        nearLines.some((line) => line.baseline > bar.top) &&
        nearLines.some((line) => line.baseline < bar.bottom - 1),
    )
    .map(({ nearLines }) => nearLines);
  return [...barredLines, ...listPairs(lines).filter(hasUnderlinedNumerator)].map(getBoundingBox);
}

/** A fraction is often set in a table without borders. */
export function isFormula(area: Box, page: RuledPage): boolean {
  const lines = assembleWordLines(listWordsIn(area, page.words));
  const words = lines.flatMap((line) => line.words);
  const bars = page.horizontals.filter((ruling) => areNear(ruling, area, MAX_BAR_DISTANCE_POINTS));
  return (
    lines.length <= MAX_FORMULA_LINE_COUNT &&
    words.some(({ text }) => text.trim() === '=') &&
    bars.every((bar) => getWidth(bar) < getWidth(area) - MAX_BAR_DISTANCE_POINTS) &&
    (bars.length > 0 || words.some((word) => word.isUnderlined || TYPED_BAR.test(word.text)))
  );
}

/** Arrows and curves, with the boxes and lines that no prose separates from them. */
function findCharts(drawings: Box[], parts: Box[], proseLines: Box[]): Box[] {
  const areConnected = (first: Box, second: Box): boolean =>
    areNear(first, second, MAX_CHART_GAP_POINTS) &&
    !proseLines.some(
      (line) =>
        line.top < Math.max(first.bottom, second.bottom) &&
        line.bottom > Math.min(first.top, second.top),
    );
  const shapes = mergeBoxes(drawings, 2);
  return groupConnected([...shapes, ...parts], areConnected)
    .filter((group) => group.some((box) => shapes.includes(box)))
    .map(getBoundingBox);
}

function isLarge(box: Box): boolean {
  return Math.max(getWidth(box), getHeight(box)) > MIN_FIGURE_SIZE_POINTS;
}

/** Flow charts and formulas, whose words make no sense in reading order. */
export function findFigureAreas(page: RuledPage, tableAreas: Box[], margins: Margins): Box[] {
  const lines = assembleWordLines(listWordsOutside(tableAreas, page.words));
  const isLoose = (ruling: Box): boolean =>
    !tableAreas.some((area) => areNear(area, ruling, MAX_BAR_DISTANCE_POINTS));
  const isChartLabel = (line: WordLine): boolean =>
    line.left > margins.left + MIN_LABEL_INDENT_POINTS &&
    line.segments.every((segment) => getWidth(getBoundingBox(segment)) < getWidth(margins) / 2) &&
    !/[.:]$/.test(line.text) &&
    !LIST_MARKER.test(line.text);
  const charts = findCharts(
    page.shapes.filter(({ kind }) => kind === 'drawing'),
    [
      ...tableAreas,
      ...lines.filter(isChartLabel),
      ...[...page.horizontals, ...page.verticals].filter(isLoose),
    ],
    lines.filter((line) => startsAtMargin(line, margins) || CAPTION_NUMBER.test(line.text)),
  );
  const formulaLines = lines.filter(
    (line) => !isBodyLine(line, margins) || ARITHMETIC.test(line.text),
  );
  return mergeBoxes(
    [...charts, ...findFractions(formulaLines, page.horizontals.filter(isLoose))],
    0,
  ).filter(isLarge);
}

export function findPictures(page: RuledPage): Box[] {
  return mergeBoxes(
    page.shapes.filter(({ kind }) => kind === 'image'),
    2,
  ).filter(isLarge);
}
