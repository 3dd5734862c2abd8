import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { groupConsecutive } from '../grouping';
import {
  containsCenter,
  getBoundingBox,
  getCenterX,
  getCenterY,
  listGaps,
  mergeBoxes,
  type Box,
  type Interval,
} from '../page/boxes';
import { assembleWordLines, listWordsIn, type Word } from '../page/words';
import type { RuledPage } from './rulings';

interface Strip extends Box {
  /** The horizontal extent of each column of text, from left to right. */
  columns: Interval[];
  /** The gaps between `columns` that hold no ruling. */
  unruledGaps: Interval[];
}

const MAX_SPACE_POINTS = 3.5;

function includesX({ left, right }: Interval, x: number): boolean {
  return x > left && x < right;
}

function findTextColumns(words: Word[]): Box[] {
  const phrases = assembleWordLines(words)
    .flatMap((line) => line.segments)
    .flatMap((segment) =>
      groupConsecutive(
        segment,
        ({ tag }, previous) => !!tag && !!previous.tag && tag !== previous.tag,
      ),
    )
    .map((phrase) => ({ ...getBoundingBox(phrase), bottom: 0, top: 0 }));
  return sortBy(mergeBoxes(phrases, MAX_SPACE_POINTS), 'left');
}

function describeStrip(strip: Box, page: RuledPage): Strip {
  const y = getCenterY(strip);
  const rulingXs = page.verticals
    .filter(({ bottom, top }) => bottom < y && top > y)
    .map(getCenterX);
  const compartments = groupBy(
    listWordsIn(strip, page.words),
    (word) => rulingXs.filter((x) => x < getCenterX(word)).length,
  );
  const columnGroups = Object.values(compartments).map(findTextColumns);
  const columns = columnGroups.flat();
  const unruledGaps = columnGroups.flatMap(listGaps);
  return { ...strip, columns, unruledGaps };
}

/** Few x coordinates such that each unruled gap holds one. `knownXs` win a tie. */
function chooseDividerXs(strips: Strip[], knownXs: number[]): number[] {
  const columns = strips.flatMap((strip) => strip.columns);
  const countAt = (intervals: Interval[], x: number): number =>
    intervals.filter((interval) => includesX(interval, x)).length;
  const dividerXs: number[] = [];
  let gaps = strips.flatMap((strip) => strip.unruledGaps);
  while (gaps.length > 0) {
    const openGaps = gaps;
    const candidates = [...knownXs, ...gaps.flatMap((gap) => [gap.right - 1, getCenterX(gap)])];
    const dividerX =
      maxBy(candidates, (x) => countAt(openGaps, x) - countAt(columns, x) / columns.length) ?? 0;
    dividerXs.push(dividerX);
    gaps = gaps.filter((gap) => !includesX(gap, dividerX));
  }
  return dividerXs;
}

/** Vertical rulings for the columns that only white space separates. `rows` lie between horizontal ones. */
export function inferColumnDividers(rows: Box[], page: RuledPage): Box[] {
  const area = getBoundingBox(rows);
  const strips = rows.map((row) => describeStrip(row, page));
  const knownXs = [
    ...page.verticals.filter((ruling) => containsCenter(area, ruling)).map(getCenterX),
    ...page.horizontals.flatMap(({ pieces }) => pieces.map(({ left }) => left)),
  ];
  const dividerXs = chooseDividerXs(strips, knownXs);
  return strips.flatMap(({ columns, bottom, top }) => {
    const isTitleRow = columns.length === 1 && dividerXs.every((x) => x > (columns[0]?.left ?? 0));
    if (isTitleRow) return [];
    return dividerXs
      .filter((x) => !columns.some((column) => includesX(column, x)))
      .map((x) => ({ left: x, right: x, bottom, top }));
  });
}
