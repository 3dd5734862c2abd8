import dropRightWhile from 'lodash/dropRightWhile';

import type { DosingBlock } from '@/models/label/dosing';

import {
  groupLines,
  listLinesAboveRows,
  readCaption,
  type LineGroup,
} from '@release/labels/documents/pdf/line-groups';
import { unwrapLines } from '@release/labels/documents/pdf/paragraphs';
import { LIST_MARKER, type TextLine } from '@release/labels/documents/pdf/text-line';

import { opensWideCell } from './table-evidence';

const SENTENCE_END = /[.:](?: |$)/;

function startsWithProse({ kind, lines: [firstLine] }: LineGroup): boolean {
  if (!firstLine || opensWideCell(firstLine)) return false;
  return kind === 'body' || (kind === 'columns' && firstLine.layout === 'body');
}

/**
 * The index of the last group of the table that starts at `startIndex`. Prose always ends a table,
 * and the headings above that prose belong to it.
 */
function findTableEnd(groups: LineGroup[], startIndex: number, caption: string | null): number {
  let endIndex = startIndex;
  for (let index = startIndex + 1; ; index++) {
    const group = groups[index];
    // A long table repeats its caption on each page.
    const isOtherTable = group?.kind === 'caption' && readCaption(group) !== caption;
    if (!group || startsWithProse(group) || isOtherTable) return endIndex;
    if (group.kind !== 'heading') endIndex = index;
  }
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

/** Section 4.2 from text without positions, with each table replaced by an `omittedTable`. */
export function readTextDosing(lines: TextLine[]): DosingBlock[] {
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
    lastTableIndex = findTableEnd(groups, index, caption);
  });
  blocks.push({ kind: 'text', text: unwrapLines(textGroups.flatMap((group) => group.lines)) });
  return blocks.filter((block) => block.kind !== 'text' || block.text !== '');
}
