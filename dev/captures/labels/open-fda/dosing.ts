import sortBy from 'lodash/sortBy';

import type { DosingBlock } from '@/models/label/dosing';

import { isDosingHighlights } from './highlights';
import { maskCrossReferences } from './repetition';
import { cleanText, restoreLineBreaks } from './section-text';
import { splitSubsections } from './subsections';
import { readTableMarkup, type MarkupTable } from './table-markup';

/** While the text is formatted, a table is its index between two object replacement characters. */
const PLACEHOLDER = /\ufffc(\d*)\ufffc/g;
const OMITTED_TABLE: DosingBlock = { kind: 'omittedTable', caption: null };

/** A caption with no table in the rest of its subsection: the rows are run-on text or a picture. */
const UNMARKED_TABLE =
  /(?<!\b(?:in|to|and|or|per|from|[Ss]ee) )Table \d+[.:] [A-Z][^\ufffc]*?(?=\n2\.\d|$)/g;

const TABLE_REFERENCE = /\bTable \d+/g;

/** The offset that lies `characterCount` characters after `start`, not counting spaces. */
function skipCharacters(text: string, start: number, characterCount: number): number {
  let offset = start;
  for (let remainingCount = characterCount; remainingCount > 0; offset++) {
    if (text[offset] !== ' ') remainingCount--;
  }
  return offset;
}

/** A table's markup and its copy in the text differ in white space only. */
function removeSpaces(text: string): string {
  return text.replace(/\s+/g, '');
}

function insertPlaceholder(text: string, table: MarkupTable, tableIndex: number): string {
  const placeholder = `\ufffc${tableIndex}\ufffc`;
  const characters = removeSpaces(table.runOnText);
  // A table that is only a picture has no words by which to find its position.
  if (characters === '') return `${text} ${placeholder}`;
  const characterIndex = removeSpaces(text).indexOf(characters);
  // openFDA lists a table twice where it repeats a subsection.
  if (characterIndex === -1) return text;
  const start = skipCharacters(text, 0, characterIndex);
  const end = skipCharacters(text, start, characters.length);
  return `${text.slice(0, start)} ${placeholder} ${text.slice(end)}`;
}

/** Longest table first, since a short table may be an excerpt of a long one. */
function insertPlaceholders(text: string, tables: MarkupTable[]): string {
  return sortBy(tables, (table) => -table.runOnText.length).reduce(
    (result, table) => insertPlaceholder(result, table, tables.indexOf(table)),
    text,
  );
}

function formatText(text: string, tables: MarkupTable[], brandNames: string[]): string {
  const expandTables = (part: string): string =>
    part.replace(PLACEHOLDER, (_, index: string) =>
      cleanText(tables[Number(index)]?.runOnText ?? ''),
    );
  const { preamble, subsections } = splitSubsections(cleanText(text), 2, brandNames);
  const isHighlights = isDosingHighlights(
    expandTables(preamble),
    expandTables(subsections.join(' ')),
  );
  return restoreLineBreaks(isHighlights ? subsections : [preamble, ...subsections]);
}

/** A picture of a table leaves no markup and no caption, only the sentence that refers to it. */
function linkMissingTables(blocks: DosingBlock[]): DosingBlock[] {
  const references = blocks.flatMap((block) =>
    block.kind === 'text' ? (maskCrossReferences(block.text).match(TABLE_REFERENCE) ?? []) : [],
  );
  const tableCount = blocks.filter((block) => block.kind !== 'text').length;
  return new Set(references).size > tableCount ? [...blocks, OMITTED_TABLE] : blocks;
}

/** Section 2, with the run-on copy of each table replaced by the cells of its markup. */
export function readUsDosing(
  text: string,
  tableMarkups: string[],
  brandNames: string[],
): DosingBlock[] {
  const tables = tableMarkups.map(readTableMarkup);
  const characters = removeSpaces(text);
  // A table that cannot be found is still somewhere in the text, so none of it is safe to show.
  const areAllFound = tables.every((table) => characters.includes(removeSpaces(table.runOnText)));
  if (!areAllFound) return [OMITTED_TABLE];

  const blocks = formatText(insertPlaceholders(text, tables), tables, brandNames)
    .replace(UNMARKED_TABLE, '\ufffc\ufffc')
    .split(PLACEHOLDER)
    .flatMap((part, index): DosingBlock[] => {
      const isTableIndex = index % 2 === 1;
      if (isTableIndex) return tables[Number.parseInt(part, 10)]?.blocks ?? [OMITTED_TABLE];
      return part.trim() ? [{ kind: 'text', text: part.trim() }] : [];
    });
  return linkMissingTables(blocks);
}
