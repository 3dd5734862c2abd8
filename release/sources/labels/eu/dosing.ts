import findLastIndex from 'lodash/findLastIndex';

import type { DosingBlock } from '@/models/label/label';

import { unwrapLines } from './paragraphs';
import { CAPTION_NUMBER, type TextLine } from './text-line';

/** Lines that no gap separates. */
interface LineGroup {
  lines: TextLine[];
  kind: 'caption' | 'columns' | 'body' | 'heading' | 'unknown';
}

const FOOTNOTE_MARK = String.raw`[*†‡§¶#^¹²³⁴⁵⁶⁷⁸⁹]|\(?[a-z\d][.)]? ?[A-Z]`;
const ABBREVIATION_KEY = String.raw`Abbreviations?\b|\S+ ?=|[A-Z]{2,}:`;
const FOOTNOTE = new RegExp(`^(?:${FOOTNOTE_MARK}|${ABBREVIATION_KEY})`);
/** On one line a fraction loses its division. The usual one is the creatinine clearance formula. */
const FRACTION = /-{8}|140 ?[-–] ?age/;
const HEADING = /^(?!.*\d ?(?:mg|m[lL]|micro))[A-Z][^.:]{2,90}:?$/;
/** Headings of the SmPC template, which no table continues past. */
const TEMPLATE_HEADING = /^(?:Special populations|Paediatric population|Method of administration)/;
const TABLE_INTRODUCTION = /\b(?:table|below|as follows|following|formula)\b/i;
const MAX_BODY_GROUPS_IN_TABLE = 3;
const MAX_CAPTION_LENGTH = 200;

function startsGroup(line: TextLine, previousLine: TextLine): boolean {
  // A sentence that wraps before its last words, "... is given in\nTable 1. The ...", is no caption.
  const isWrapped = previousLine.isFull && /[a-z(]$/.test(previousLine.text);
  return line.separator !== 'none' || (CAPTION_NUMBER.test(line.text) && !isWrapped);
}

function classifyLines(lines: TextLine[]): LineGroup['kind'] {
  const text = lines.map((line) => line.text).join(' ');
  if (CAPTION_NUMBER.test(text)) return 'caption';
  if (FRACTION.test(text) || lines.some((line) => line.layout === 'columns')) return 'columns';
  if (FOOTNOTE.test(text)) return 'unknown';
  if (TEMPLATE_HEADING.test(text) || lines.some((line) => line.layout === 'body')) return 'body';
  return HEADING.test(text) ? 'heading' : 'unknown';
}

function groupLines(lines: TextLine[]): LineGroup[] {
  const groups: TextLine[][] = [];
  lines.forEach((line, index) => {
    const previousLine = lines[index - 1];
    if (!previousLine || startsGroup(line, previousLine)) groups.push([]);
    groups.at(-1)?.push(line);
  });
  return groups.map((group) => ({ lines: group, kind: classifyLines(group) }));
}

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

/** The index after the last group of the table that starts at `startIndex`. */
function findTableEnd(groups: LineGroup[], startIndex: number): number {
  let endIndex = startIndex + 1;
  let index = endIndex;
  for (; index < groups.length && groups[index]?.kind !== 'caption'; index++) {
    if (groups[index]?.kind !== 'columns') continue;
    if (!mayLieInsideTable(groups.slice(endIndex, index))) break;
    endIndex = index + 1;
  }
  return endIndex + countTrailingGroups(groups.slice(endIndex, index));
}

function listLinesAboveRows({ lines }: LineGroup): TextLine[] {
  const firstRowIndex = lines.findIndex((line) => line.layout === 'columns');
  return firstRowIndex === -1 ? lines : lines.slice(0, firstRowIndex);
}

function readCaption(group: LineGroup): string | null {
  if (group.kind !== 'caption') return null;
  // Only the wording can tell a caption's second line from the table's first row.
  const lines = listLinesAboveRows(group).map((line) => ({ ...line, isFull: false }));
  const [caption] = unwrapLines(lines).split('\n');
  if (caption && caption.length <= MAX_CAPTION_LENGTH) return caption;
  return group.lines[0]?.text.match(/^\D+\d+/)?.[0] ?? null;
}

/** The sentences that stand directly above a table which has no caption. */
function listIntroductionLines(group: LineGroup): TextLine[] {
  if (group.kind === 'caption') return [];
  const lines = listLinesAboveRows(group);
  return lines.slice(0, findLastIndex(lines, (line) => /[.:]$/.test(line.text)) + 1);
}

/** Section 4.2 with each table, and all that may be a part of it, replaced by an `omittedTable`. */
export function readDosing(lines: TextLine[]): DosingBlock[] {
  const groups = groupLines(lines);
  const blocks: DosingBlock[] = [];
  let textLines: TextLine[] = [];
  let tableEndIndex = 0;
  groups.forEach((group, index) => {
    if (index < tableEndIndex) return;
    if (group.kind !== 'caption' && group.kind !== 'columns') {
      textLines.push(...group.lines);
      return;
    }
    blocks.push(
      { kind: 'text', text: unwrapLines([...textLines, ...listIntroductionLines(group)]) },
      { kind: 'omittedTable', caption: readCaption(group) },
    );
    textLines = [];
    tableEndIndex = findTableEnd(groups, index);
  });
  blocks.push({ kind: 'text', text: unwrapLines(textLines) });
  return blocks.filter((block) => block.kind !== 'text' || block.text !== '');
}
