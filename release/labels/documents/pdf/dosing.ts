import dropRightWhile from 'lodash/dropRightWhile';
import findLastIndex from 'lodash/findLastIndex';

import type { DosingBlock } from '@/models/label/label';

import {
  groupLines,
  listLinesAboveRows,
  readCaption,
  TEMPLATE_HEADING,
  type LineGroup,
} from './line-groups';
import { unwrapLines } from './paragraphs';
import { LIST_MARKER, type TextLine } from './text-line';

/** "Refer to Table 5" introduces no table that lacks a caption, and may stand in a cell. */
const TABLE_INTRODUCTION = /\b(?:table(?! ?\d)|below|as follows|following|formula)\b/i;
const SENTENCE_END = /[.:](?: |$)/;
const MAX_BODY_GROUPS_IN_TABLE = 3;

/** Whether the rows after `groups` may belong to the table before them, as after a tall cell. */
function mayLieInsideTable(groups: LineGroup[]): boolean {
  const bodyGroups = groups.filter((group) => group.kind === 'body');
  const startsNewSubject = bodyGroups
    .flatMap((group) => group.lines)
    .some(({ text }) => TEMPLATE_HEADING.test(text) || TABLE_INTRODUCTION.test(text));
  return bodyGroups.length <= MAX_BODY_GROUPS_IN_TABLE && !startsNewSubject;
}

/** The number of `groups`, which follow a table's last row, that may be its cells or footnotes. */
function countTrailingGroups(groups: LineGroup[]): number {
  const bodyIndex = groups.findIndex((group) => group.kind === 'body');
  const groupsBeforeBody = bodyIndex === -1 ? groups : groups.slice(0, bodyIndex);
  return findLastIndex(groupsBeforeBody, (group) => group.kind !== 'heading') + 1;
}

/** The number of `groups` that belong to a table, whose first group precedes them. */
function countTableGroups(groups: LineGroup[], caption: string | null): number {
  let groupCount = 0;
  let pendingGroups: LineGroup[] = [];
  for (const group of groups) {
    if (group.kind !== 'caption' && group.kind !== 'columns') {
      pendingGroups.push(group);
      continue;
    }
    // A long table repeats its caption on each page.
    const isOtherTable = group.kind === 'caption' && readCaption(group) !== caption;
    if (isOtherTable || !mayLieInsideTable(pendingGroups)) break;
    groupCount += pendingGroups.length + 1;
    pendingGroups = [];
  }
  return groupCount + countTrailingGroups(pendingGroups);
}

/** No heading, sentence or list item. Above a table it is a header cell or a flow chart's box. */
function isFragment({ kind, text }: LineGroup): boolean {
  return kind === 'unknown' && !SENTENCE_END.test(text) && !LIST_MARKER.test(text);
}

/** Without a caption, a table may start above its first certain row, or inside that row's group. */
function listLinesAboveTable(textGroups: LineGroup[], firstTableGroup: LineGroup): TextLine[] {
  if (firstTableGroup.kind === 'caption') return textGroups.flatMap((group) => group.lines);
  return [
    ...dropRightWhile(textGroups, isFragment).flatMap((group) => group.lines),
    ...dropRightWhile(listLinesAboveRows(firstTableGroup), (line) => !/[.:]$/.test(line.text)),
  ];
}

/** Section 4.2 with each table, and all that may be a part of it, replaced by an `omittedTable`. */
export function readDosing(lines: TextLine[]): DosingBlock[] {
  const groups = groupLines(lines);
  const blocks: DosingBlock[] = [];
  let textGroups: LineGroup[] = [];
  let lastTableIndex = -1;
  groups.forEach((group, index) => {
    if (index <= lastTableIndex) return;
    if (group.kind !== 'caption' && group.kind !== 'columns') {
      textGroups.push(group);
      return;
    }
    const caption = readCaption(group);
    blocks.push(
      { kind: 'text', text: unwrapLines(listLinesAboveTable(textGroups, group)) },
      { kind: 'omittedTable', caption },
    );
    textGroups = [];
    lastTableIndex = index + countTableGroups(groups.slice(index + 1), caption);
  });
  blocks.push({ kind: 'text', text: unwrapLines(textGroups.flatMap((group) => group.lines)) });
  return blocks.filter((block) => block.kind !== 'text' || block.text !== '');
}
